import { useState } from 'react';
import {
  Divider,
  Icon,
  IconButton,
  Notice,
  Row,
  Sheet,
  TextField,
  useStableCallback,
  useStyles,
} from '../../../components';
import { isCurrencyPair } from '../../../contract/market';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  hasVolume,
  studyTitle,
  takesInk,
  type IndicatorDefinition,
} from '../../../indicators';
import {
  addIndicator,
  editIndicator,
  refusalToAdd,
  removeIndicator,
  usualSetup,
  type ActiveIndicator,
  type IndicatorSetup,
} from '../../../store/workspace';
import type { PriceSeries } from '../../../types';
import { chartSheetStyles } from '../styles/sheets.styles';
import { IndicatorCatalogue } from './IndicatorCatalogue';
import { IndicatorForm } from './IndicatorForm';
import { InkDot } from './InkPicker';
import { SheetSection } from './SheetSection';
import type { ChartSheetProps } from './types';

interface RowProps {
  indicator: ActiveIndicator;
  onEdit(): void;
  onRemove(): void;
}

function ActiveRow({ indicator, onEdit, onRemove }: RowProps) {
  const styles = useStyles(chartSheetStyles);
  const { definition, params, ink } = indicator;
  const title = studyTitle(definition, params);
  return (
    <Row
      aria-label={`Edit ${title}`}
      title={title}
      detail={definition.name}
      onPress={onEdit}
      style={styles.withButton}
      trailing={
        <>
          {takesInk(definition) && <InkDot ink={ink} />}
          <Icon name="tune-variant" />
        </>
      }
      accessory={
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${title}`}
          onPress={onRemove}
        />
      }
    />
  );
}

interface Props extends ChartSheetProps {
  series: PriceSeries | null;
  active: readonly ActiveIndicator[];
}

export function IndicatorSheet({
  open,
  onClose,
  symbol,
  series,
  active,
}: Props) {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [refused, setRefused] = useState<IndicatorDefinition>();
  // The last form stays mounted while it slides away. `serial` makes the next one afresh.
  const [form, setForm] = useState<{
    serial: number;
    open: boolean;
    initial: IndicatorSetup | ActiveIndicator;
  }>();
  const refusal = refused && refusalToAdd(active, refused);
  // After a refusal, only those whose removal would make room.
  const listed = refusal
    ? active.filter(({ definition }) => definition.pane === refused.pane)
    : active;

  function close() {
    setQuery('');
    setRefused(undefined);
    onClose();
  }

  function openForm(initial: IndicatorSetup) {
    setForm({ serial: (form?.serial ?? 0) + 1, open: true, initial });
  }

  function save(
    setup: IndicatorSetup,
    before: IndicatorSetup | ActiveIndicator = setup,
  ) {
    dispatch(
      'saved' in before
        ? editIndicator(symbol, before, setup)
        : addIndicator(symbol, setup),
    );
    close();
  }

  const ifRoom =
    (act: (setup: IndicatorSetup) => void) =>
    (definition: IndicatorDefinition) =>
      refusalToAdd(active, definition)
        ? setRefused(definition)
        : act(usualSetup(active, definition));
  const onAdd = useStableCallback(ifRoom(save));
  const onSetUp = useStableCallback(ifRoom(openForm));

  const header = (
    <>
      <TextField
        label="Search"
        placeholder="RSI, moving average, volume"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        accessory={
          query ? (
            <IconButton
              icon="close-circle"
              label="Clear search"
              onPress={() => setQuery('')}
            />
          ) : null
        }
      />
      {refusal && <Notice inset message={refusal} />}
    </>
  );
  return (
    <>
      <Sheet
        open={open}
        onClose={close}
        title="Indicators"
        header={header}
        tall
        flush
      >
        {active.length > 0 && (refusal || !query.trim()) && (
          <SheetSection title="On this chart">
            {listed.map((indicator, index) => (
              <ActiveRow
                key={index}
                indicator={indicator}
                onEdit={() => openForm(indicator)}
                onRemove={() => dispatch(removeIndicator(symbol, indicator))}
              />
            ))}
            <Divider />
          </SheetSection>
        )}
        <IndicatorCatalogue
          query={query.trim()}
          lacksVolume={series ? !hasVolume(series) : isCurrencyPair(symbol)}
          onAdd={onAdd}
          onSetUp={onSetUp}
        />
      </Sheet>
      {form && (
        <IndicatorForm
          key={form.serial}
          open={form.open}
          initial={form.initial}
          submitLabel={'saved' in form.initial ? 'Apply' : 'Add'}
          onClose={() => setForm({ ...form, open: false })}
          onSubmit={setup => save(setup, form.initial)}
        />
      )}
    </>
  );
}
