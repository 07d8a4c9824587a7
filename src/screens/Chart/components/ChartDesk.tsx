import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChartPlot, ChartReadout, useChart } from '../../../chart';
import { ToastBar, useStyles, useTheme } from '../../../components';
import type { Compression } from '../../../contract/calendar';
import { useBarHistory } from '../../../hooks/useBarHistory';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  changeWorkspace,
  selectIndicators,
  type ChartLook,
  type Workspace,
} from '../../../store/workspace';
import { ConnectionNotice } from '../../shared/ConnectionNotice';
import { useDrawingEditor } from '../hooks/useDrawingEditor';
import { useStudies } from '../hooks/useStudies';
import { deskStyles } from '../styles/ChartDesk.styles';
import { ChartHeader } from './ChartHeader';
import { ChartStatus } from './ChartStatus';
import { ChartTypeSheet } from './ChartTypeSheet';
import { DrawingBar } from './DrawingBar';
import { DrawingTextSheet } from './DrawingTextSheet';
import { DrawSheet } from './DrawSheet';
import { GoToSheet } from './GoToSheet';
import { IndicatorSheet } from './IndicatorSheet';
import { ThemeSheet } from './ThemeSheet';
import { Toolbar, type SheetName } from './Toolbar';

interface Props {
  symbol: string;
  look: ChartLook;
}

/** One symbol's chart with everything around it. */
export function ChartDesk({ symbol, look }: Props) {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const styles = useStyles(deskStyles);
  const { left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const sides = { paddingLeft: left, paddingRight: right };
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const history = useBarHistory(symbol, look.compression);
  const { series } = history;
  const indicators = useAppSelector(state => selectIndicators(state, symbol));
  const studies = useStudies(indicators, series);
  const editor = useDrawingEditor(symbol, series);
  const chart = useChart({
    symbol,
    series,
    theme,
    chartType: look.chartType,
    logScale: look.logScale,
    edge: history.edge,
    onNeedBars: history.needBars,
    onRetryHistory: history.retry,
    ...studies,
    ...editor.chartOptions,
  });

  const change = (patch: Partial<Workspace>) =>
    dispatch(changeWorkspace(symbol, patch));
  const compress = (compression: Compression) => change({ compression });
  const sheetNamed = (name: SheetName) => ({
    open: sheet === name,
    onClose: () => setSheet(null),
  });

  return (
    <View style={styles.screen}>
      <ChartHeader
        symbol={symbol}
        history={history}
        readout={landscape && <ChartReadout chart={chart} onAppBar />}
      />
      {!landscape && (
        <View style={[styles.readoutRow, series && styles.ruled]}>
          <ChartReadout chart={chart} />
        </View>
      )}
      {series && (
        <View style={[styles.notice, sides]}>
          <ConnectionNotice
            fetchedAt={history.fetchedAt}
            stale={history.stale}
          />
        </View>
      )}
      <View style={[styles.body, sides]}>
        <View style={styles.body}>
          <ChartPlot chart={chart} rail={landscape} />
          {!series && (
            <View style={styles.status}>
              <ChartStatus symbol={symbol} history={history} />
            </View>
          )}
          <View style={styles.toast}>
            <ToastBar />
          </View>
        </View>
      </View>
      {editor.active && (
        <DrawingBar
          editor={editor}
          chart={chart}
          landscape={landscape}
          onOpenTools={() => setSheet('draw')}
        />
      )}
      {!editor.active && history.status !== 'unknown' && (
        <Toolbar
          chart={chart}
          look={look}
          landscape={landscape}
          hasBars={series !== null}
          indicatorCount={indicators.length}
          onCompress={compress}
          onOpen={setSheet}
        />
      )}

      <ChartTypeSheet
        {...sheetNamed('type')}
        symbol={symbol}
        look={look}
        onChange={change}
      />
      <ThemeSheet
        {...sheetNamed('theme')}
        symbol={symbol}
        value={look.ownTheme}
        onChoose={name => change({ theme: name })}
      />
      <GoToSheet
        {...sheetNamed('goTo')}
        symbol={symbol}
        chart={chart}
        history={history}
        onCompress={compress}
      />
      <IndicatorSheet
        {...sheetNamed('indicators')}
        symbol={symbol}
        series={series}
        active={indicators}
      />
      <DrawSheet
        {...sheetNamed('draw')}
        symbol={symbol}
        editor={editor}
        chart={chart}
        series={series}
      />
      <DrawingTextSheet text={editor.typing} onFinish={editor.finishTyping} />
    </View>
  );
}
