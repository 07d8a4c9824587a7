import { useState } from 'react';
import { View } from 'react-native';
import type { Chart } from '../../../chart';
import {
  AppText,
  ActionButton,
  DateField,
  Divider,
  Field,
  ProgressTrack,
  Sheet,
  Touchable,
  useStyles,
} from '../../../components';
import type { CalendarDate, Compression } from '../../../contract/calendar';
import type { BarHistory } from '../../../hooks/useBarHistory';
import { useServices } from '../../../services/ServicesContext';
import { localDate } from '../../../utils/formatDate';
import { RANGES, rangeStart } from '../goTo';
import { useGoTo } from '../hooks/useGoTo';
import { chartSheetStyles } from '../styles/sheets.styles';
import { KeepOfflineRow } from './KeepOfflineRow';
import type { ChartSheetProps } from './types';

interface Props extends ChartSheetProps {
  chart: Chart;
  history: BarHistory;
  onCompress(compression: Compression): void;
}

export function GoToSheet({
  open,
  onClose,
  symbol,
  chart,
  history,
  onCompress,
}: Props) {
  const styles = useStyles(chartSheetStyles);
  const today = localDate(useServices().clock.now());
  const [chosen, setChosen] = useState<CalendarDate>();
  const { start, cancel, progress } = useGoTo({
    chart,
    history,
    onCompress,
    onArrive: onClose,
  });

  function showRange(months: number) {
    if (history.series) {
      start({ kind: 'since', date: rangeStart(history.series, months, today) });
    }
  }

  function showDate(date: CalendarDate) {
    setChosen(date);
    start({ kind: 'date', date, count: chart.range?.count ?? 0 });
  }

  function close() {
    cancel();
    onClose();
  }

  const footer = progress !== null && (
    <>
      <View style={styles.progress}>
        <AppText variant="small" color="secondaryText">
          Loading older bars…
        </AppText>
        <ProgressTrack label="Loading older bars" progress={progress} />
      </View>
      <ActionButton kind="outlined" label="Cancel" onPress={cancel} />
    </>
  );
  return (
    <Sheet open={open} onClose={close} title="Go to" footer={footer} flush>
      <View style={styles.fields}>
        <Field label="Range">
          <View style={styles.ranges}>
            {RANGES.map(({ label, months }) => (
              <Touchable
                key={label}
                onPress={() => showRange(months)}
                style={styles.range}
                contentStyle={styles.centred}
              >
                <AppText weight="bold" color="accentStrong">
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        </Field>
        <DateField
          label="Date"
          value={chosen ?? chart.range?.last ?? today}
          onChange={showDate}
        />
      </View>
      <Divider />
      <KeepOfflineRow symbol={symbol} />
    </Sheet>
  );
}
