import { View } from 'react-native';
import { AppText, Touchable, useStyles } from '../../../components';
import { COMPRESSIONS, type Compression } from '../../../contract/calendar';
import { BAR_TEXT, dockStyles } from '../styles/Dock.styles';

const LABELS: Record<Compression, string> = {
  D: 'Daily',
  W: 'Weekly',
  M: 'Monthly',
};

interface Props {
  value: Compression;
  onChange(compression: Compression): void;
}

/** Exactly three thumbs wide, which the kit's framed segments are not. */
export function CompressionSwitch({ value, onChange }: Props) {
  const styles = useStyles(dockStyles);
  return (
    <View role="group" aria-label="Bar length" style={styles.group}>
      <View style={styles.track} />
      {COMPRESSIONS.map(compression => {
        const chosen = compression === value;
        return (
          <Touchable
            key={compression}
            aria-label={LABELS[compression]}
            selected={chosen}
            onPress={() => onChange(compression)}
            style={styles.rounded}
            contentStyle={[styles.period, chosen && styles.chosenPeriod]}
          >
            <AppText
              {...BAR_TEXT}
              variant="small"
              weight="bold"
              color={chosen ? 'onAccent' : 'accentStrong'}
            >
              {compression}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
