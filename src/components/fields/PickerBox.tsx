import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { fieldStyles } from '../styles/Field.styles';
import { Touchable, type TouchableProps } from '../Touchable';
import { useStyles } from '../useStyles';

interface Props extends Omit<TouchableProps, 'style' | 'contentStyle'> {
  icon: IconName;
  choosing?: boolean;
  invalid: boolean;
  children: ReactNode;
}

/** A field's box, for a value that is picked rather than typed. */
export function PickerBox({
  icon,
  choosing,
  invalid,
  children,
  ...press
}: Props) {
  const styles = useStyles(fieldStyles);
  return (
    <Touchable
      {...press}
      style={[
        styles.box,
        choosing && styles.focused,
        invalid && styles.invalid,
      ]}
      contentStyle={[styles.line, styles.picker]}
    >
      <View style={styles.picked}>{children}</View>
      <Icon name={icon} />
    </Touchable>
  );
}
