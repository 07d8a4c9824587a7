import capitalize from 'lodash/capitalize';
import chunk from 'lodash/chunk';
import { View } from 'react-native';
import { Icon, Touchable, useStyles, useTheme } from '../../../components';
import { INKS, type Ink } from '../../../theme';
import { chartSheetStyles } from '../styles/sheets.styles';

/** Where one line is too short, they wrap into two even ones. */
const HALVES = chunk(INKS, INKS.length / 2);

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
  const swatch = (ink: Ink) => (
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
  );
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.inks}>
      {HALVES.map(half => (
        <View key={half[0]} style={styles.inkLine}>
          {half.map(swatch)}
        </View>
      ))}
    </View>
  );
}
