import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, Segments, useStyles } from '../../../../components';
import { sharesAt } from '../../../../ledger';
import { toDecimalText } from '../../../../utils/parseDecimal';
import type { FieldsProps } from '../../form/useEntryForm';
import { formStyles } from '../../styles/TransactionForm.styles';
import { NumberField } from './NumberField';

const WAYS = [
  { value: 'perShare', label: 'Per share' },
  { value: 'total', label: 'Total' },
] as const;

interface Props extends FieldsProps {
  /** A saved share count stays as it is, whatever the ledger says now. */
  keepsShares: boolean;
}

function PerShareFields({ form, context, keepsShares }: Props) {
  const { ledger, place } = context;
  const { getFieldState, resetField } = form;

  // The count follows the date until the user types their own.
  useEffect(() => {
    if (!keepsShares && !getFieldState('shares').isDirty) {
      const { long } = sharesAt(ledger, place);
      resetField('shares', { defaultValue: long ? toDecimalText(long) : '' });
    }
  }, [keepsShares, ledger, place, getFieldState, resetField]);

  return (
    <>
      <NumberField
        form={form}
        name="perShare"
        label="Amount per share"
        suffix={place.currency}
      />
      <NumberField form={form} name="shares" label="Shares" />
    </>
  );
}

export function DividendFields(props: Props) {
  const { form } = props;
  const { currency } = props.context.place;
  const styles = useStyles(formStyles);
  const { field } = useController({ control: form.control, name: 'paidAs' });
  return (
    <>
      <Field label="Enter as">
        <Segments
          label="Enter as"
          options={WAYS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      <View style={styles.pair}>
        {field.value === 'perShare' ? (
          <PerShareFields {...props} />
        ) : (
          <NumberField
            form={form}
            name="amount"
            label="Total amount"
            suffix={currency}
          />
        )}
      </View>
      <View style={styles.pair}>
        <NumberField
          form={form}
          name="fee"
          label="Fee or tax withheld"
          placeholder="0"
          suffix={currency}
        />
      </View>
    </>
  );
}
