import clamp from 'lodash/clamp';
import { View } from 'react-native';
import { feedbackStyles } from './styles/feedback.styles';
import { useStyles } from './useStyles';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressTrack({ label, progress }: Props) {
  const styles = useStyles(feedbackStyles);
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
