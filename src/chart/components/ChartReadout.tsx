import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../components';
import { describeBar } from '../describe';
import { placeReadout } from '../engine/settings';
import { chartStyles } from '../styles/Chart.styles';
import type { Chart } from '../useChart';
import type { Size } from '../view/layout';
import { onSize, PictureCanvas } from './PictureCanvas';

interface Props {
  chart: Chart;
  onAppBar?: boolean;
}

/** The figures of the crosshair's bar, else the latest. They are painted, so they follow a finger with no render. */
export function ChartReadout({ chart, onAppBar = false }: Props) {
  const { scene, rest, link } = chart.parts;
  const styles = useStyles(chartStyles);
  const [size, setSize] = useState<Size | null>(null);

  useEffect(() => {
    if (size) {
      link.run(placeReadout, { ...size, onAppBar });
    }
  }, [link, size, onAppBar]);

  return (
    <View
      testID="chart-readout"
      accessible
      role="img"
      aria-label={scene ? describeBar(scene, rest).text : 'No prices yet'}
      style={styles.readout}
      onLayout={onSize(setSize)}
    >
      <PictureCanvas picture={link.pictures.readout} />
    </View>
  );
}
