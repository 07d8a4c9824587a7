import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  Icon,
  Touchable,
  useStableCallback,
  useStyles,
  type IconName,
} from '../../components';
import { showLatest, zoomStep } from '../engine/commands';
import type { Rest } from '../engine/state';
import type { Link } from '../link';
import { chartStyles } from '../styles/Chart.styles';
import { MAX_BARS, MIN_BARS } from '../view/viewport';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 130;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** Repeats while it is held. */
function RoundButton({ icon, label, disabled, onPress }: RoundButtonProps) {
  const styles = useStyles(chartStyles);
  const [held, setHeld] = useState(false);
  const press = useStableCallback(onPress);
  if (held && disabled) {
    setHeld(false);
  }

  useEffect(() => {
    if (held) {
      press();
      const timer = setInterval(press, REPEAT_EVERY_MS);
      return () => clearInterval(timer);
    }
  }, [held, press]);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      delayLongPress={REPEAT_AFTER_MS}
      onPress={press}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={styles.buttonTarget}
      contentStyle={styles.buttonContent}
    >
      <View style={styles.buttonFace}>
        <View collapsable={false} style={disabled && styles.faded}>
          <Icon name={icon} size="sm" color="text" />
        </View>
      </View>
    </Touchable>
  );
}

interface Props extends Pick<Rest, 'count' | 'atLatest'> {
  link: Link;
  /** In a column beside the plot. Otherwise they float over the volume, clear of the latest bars. */
  upright?: boolean;
}

/** Latest comes and goes without shifting the zoom buttons under the thumb. */
export const ViewButtons = memo(({ link, count, atLatest, upright }: Props) => {
  const styles = useStyles(chartStyles);
  return (
    <View style={upright ? styles.buttonColumn : styles.buttons}>
      <RoundButton
        icon="minus"
        label="Zoom out"
        disabled={count >= MAX_BARS}
        onPress={() => link.runStaged(zoomStep, -1)}
      />
      <RoundButton
        icon="plus"
        label="Zoom in"
        disabled={count <= MIN_BARS}
        onPress={() => link.runStaged(zoomStep, 1)}
      />
      {!atLatest && (
        <RoundButton
          icon="chevron-double-right"
          label="Latest"
          onPress={() => link.runStaged(showLatest)}
        />
      )}
    </View>
  );
});
