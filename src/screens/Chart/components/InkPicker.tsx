import capitalize from 'lodash/capitalize';
import { View } from 'react-native';
import { Icon, Touchable, useStyles, useTheme } from '../../../components';
import { INKS, type Ink } from '../../../theme';
import { chartSheetStyles } from '../styles/sheets.styles';

export function InkDot({ ink }: { ink: Ink }) {
  const styles = useStyles(chartSheetStyles);
  const { inks } = useTheme();
  return <View style={[styles.dot, { backgroundColor: inks[ink] }]} />;
}

interface Props {
  value: Ink;
  onChange(ink: Ink): void;
}

export function InkPicker({ value, onChange }: Props) {
  const styles = useStyles(chartSheetStyles);
  const { inks } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.inks}>
      {INKS.map(ink => (
        <Touchable
          key={ink}
          role="radio"
          aria-label={capitalize(ink)}
          aria-checked={ink === value}
          onPress={() => onChange(ink)}
          style={styles.round}
          contentStyle={styles.centred}
        >
          <View style={[styles.swatch, { backgroundColor: inks[ink] }]}>
            {ink === value && <Icon name="check" size="sm" color="surface" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
