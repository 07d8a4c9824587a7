import { View } from 'react-native';
import { AppText, useStyles } from '../../../../components';
import type { FieldsProps } from '../../form/useEntryForm';
import { formStyles } from '../../styles/TransactionForm.styles';
import { NumberField } from './NumberField';

export function SplitFields({ form }: Pick<FieldsProps, 'form'>) {
  const styles = useStyles(formStyles);
  return (
    <View style={styles.hinted}>
      <View style={styles.pair}>
        <NumberField whole form={form} name="ratioTo" label="New shares" />
        <NumberField whole form={form} name="ratioFrom" label="Old shares" />
      </View>
      <AppText variant="small" color="secondaryText">
        A 2:1 split gives 2 new shares for 1 old. 1:10 is a reverse split.
      </AppText>
    </View>
  );
}
