import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStyles } from '../../components';
import { describeBar, describeRange } from '../describe';
import {
  fingersCancel,
  fingersDown,
  fingersMove,
  fingersUp,
} from '../gestures/touches';
import { useFingers, type FingerWorklets } from '../gestures/useFingers';
import { BUTTON_ROOM, chartStyles } from '../styles/Chart.styles';
import type { Chart } from '../useChart';
import { HistoryStatus } from './HistoryStatus';
import { onSize, PictureCanvas } from './PictureCanvas';
import { plotInputs } from './plotInputs';
import { ViewButtons } from './ViewButtons';

const TOUCHES: FingerWorklets = {
  down: fingersDown,
  move: fingersMove,
  up: fingersUp,
  cancel: fingersCancel,
};

interface Props {
  chart: Chart;
  /** Puts the view's buttons beside the plot, for a screen with more width than height to spare. */
  rail?: boolean;
}

/** The panes and their axes, with the controls that move them. */
export function ChartPlot({ chart, rail }: Props) {
  const { options, scene, rest, link, resize } = chart.parts;
  const styles = useStyles(chartStyles);
  const gesture = useFingers(link, TOUCHES);
  const focus = scene && rest && describeBar(scene, rest);
  const buttons = scene && rest && (
    <ViewButtons
      link={link}
      count={rest.count}
      atLatest={rest.atLatest}
      upright={rail}
    />
  );

  const plot = (
    <View
      style={styles.plot}
      onLayout={onSize(size =>
        resize({ ...size, buttonRoom: rail ? 0 : BUTTON_ROOM }),
      )}
    >
      <PictureCanvas picture={link.pictures.plot} />
      {scene && rest && (
        <>
          <GestureDetector gesture={gesture}>
            <View
              testID="chart-plot"
              accessible
              collapsable={false}
              role="slider"
              tabIndex={0}
              aria-label={describeRange(scene.symbol, rest)}
              aria-valuemin={0}
              aria-valuemax={scene.series.day.length - 1}
              aria-valuenow={focus?.bar}
              aria-valuetext={focus?.text}
              style={[styles.touchArea, scene.layout.plot]}
              {...plotInputs(link)}
            />
          </GestureDetector>
          <View
            style={[
              styles.overlay,
              {
                width: scene.layout.plot.width,
                height: scene.layout.panes[0].height,
              },
            ]}
          >
            <HistoryStatus
              edge={options.edge}
              gap={link.gap}
              plotWidth={scene.layout.plot.width}
              paneHeight={scene.layout.panes[0].height}
              onRetry={options.onRetryHistory}
            />
            {!rail && !options.armed && buttons}
          </View>
        </>
      )}
    </View>
  );
  return (
    <View style={styles.withRail}>
      {plot}
      {rail && <View style={styles.rail}>{buttons}</View>}
    </View>
  );
}
