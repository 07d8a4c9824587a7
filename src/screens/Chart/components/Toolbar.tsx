import { useWindowDimensions, View } from 'react-native';
import { ChartOverview, type Chart } from '../../../chart';
import { AppText, IconButton, useStyles, useToast } from '../../../components';
import type { Compression } from '../../../contract/calendar';
import { useAppDispatch } from '../../../hooks/useStore';
import { saveWorkspaces, type ChartLook } from '../../../store/workspace';
import { CHART_TYPE_ICONS } from '../../shared/chartTypes';
import {
  BAR_TEXT,
  dockStyles,
  FULL_TOOLBAR_WIDTH,
} from '../styles/Dock.styles';
import { CompressionSwitch } from './CompressionSwitch';
import { Dock } from './Dock';

export type SheetName = 'type' | 'indicators' | 'draw' | 'theme' | 'goTo';

interface Props {
  chart: Chart;
  look: ChartLook;
  landscape: boolean;
  hasBars: boolean;
  indicatorCount: number;
  onCompress(compression: Compression): void;
  onOpen(sheet: SheetName): void;
}

function SaveButton() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const save = () => {
    dispatch(saveWorkspaces()).then(
      () => toast('Chart saved'),
      () =>
        toast('The chart could not be saved', {
          label: 'Retry',
          onPress: save,
        }),
    );
  };
  return <IconButton icon="content-save-outline" label="Save" onPress={save} />;
}

export function Toolbar({
  chart,
  look,
  landscape,
  hasBars,
  indicatorCount,
  onCompress,
  onOpen,
}: Props) {
  const styles = useStyles(dockStyles);
  const narrow = useWindowDimensions().width < FULL_TOOLBAR_WIDTH;
  const strip = (
    <>
      <ChartOverview chart={chart} />
      <IconButton
        icon="calendar-arrow-right"
        label="Go to"
        disabled={!hasBars}
        onPress={() => onOpen('goTo')}
      />
      {narrow && <SaveButton />}
    </>
  );
  return (
    <Dock label="Chart" landscape={landscape} strip={strip}>
      <IconButton
        icon={CHART_TYPE_ICONS[look.chartType]}
        label="Chart type"
        onPress={() => onOpen('type')}
      />
      <CompressionSwitch value={look.compression} onChange={onCompress} />
      <View>
        <IconButton
          icon="function-variant"
          label="Indicators"
          onPress={() => onOpen('indicators')}
        />
        {indicatorCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <AppText
              {...BAR_TEXT}
              variant="caption"
              weight="bold"
              color="onAccent"
              align="center"
            >
              {indicatorCount}
            </AppText>
          </View>
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label="Draw"
        disabled={!hasBars}
        onPress={() => onOpen('draw')}
      />
      <IconButton
        icon="palette-outline"
        label="Theme"
        onPress={() => onOpen('theme')}
      />
      {!narrow && <SaveButton />}
    </Dock>
  );
}
