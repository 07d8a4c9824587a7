import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStyles } from '../../components';
import { placeOverview } from '../engine/settings';
import { scrubDown, scrubEnd, scrubMove } from '../gestures/scrub';
import { useFingers, type FingerWorklets } from '../gestures/useFingers';
import { chartStyles } from '../styles/Chart.styles';
import type { Chart } from '../useChart';
import { onSize, PictureCanvas } from './PictureCanvas';

const SCRUB: FingerWorklets = {
  down: scrubDown,
  move: scrubMove,
  up: scrubEnd,
  cancel: scrubEnd,
};

/** All loaded history, with a window to drag. Screen readers page through the plot instead. */
export function ChartOverview({ chart }: { chart: Chart }) {
  const { link } = chart.parts;
  const styles = useStyles(chartStyles);
  const gesture = useFingers(link, SCRUB);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="chart-overview"
        aria-hidden
        collapsable={false}
        style={styles.overview}
        onLayout={onSize(size => link.run(placeOverview, size))}
      >
        <PictureCanvas picture={link.pictures.overview} />
      </View>
    </GestureDetector>
  );
}
