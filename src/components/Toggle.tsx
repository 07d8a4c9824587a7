import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Row, type RowProps } from './Row';
import { slide, toggleStyles } from './styles/Toggle.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

interface Switchable {
  value: boolean;
  onChange(value: boolean): void;
}

function Track({ on }: { on: boolean }) {
  const styles = useStyles(toggleStyles);
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.thumb, on && styles.thumbOn, slide]} />
    </View>
  );
}

/** A switch by itself, such as a row's accessory. */
export function Toggle({
  label,
  value,
  onChange,
}: Switchable & { label: string }) {
  const styles = useStyles(toggleStyles);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.alone}
    >
      <Track on={value} />
    </Touchable>
  );
}

/** A row that is one switch, from edge to edge. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: Switchable & Pick<RowProps, 'title' | 'detail' | 'icon'>) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
    />
  );
}
