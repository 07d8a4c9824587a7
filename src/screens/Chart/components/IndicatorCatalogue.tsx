import { memo } from 'react';
import { EmptyView, IconButton, Row, useStyles } from '../../../components';
import {
  INDICATOR_GROUPS,
  searchIndicators,
  type IndicatorDefinition,
} from '../../../indicators';
import { chartSheetStyles } from '../styles/sheets.styles';
import { SheetSection } from './SheetSection';

const PLACES = { overlay: 'overlays', sub: 'sub-panes' };

interface Props {
  query: string;
  lacksVolume: boolean;
  onSetUp(definition: IndicatorDefinition): void;
  /** Adds it as it usually is, without asking. */
  onAdd(definition: IndicatorDefinition): void;
}

function Catalogue({ query, lacksVolume, onSetUp, onAdd }: Props) {
  const styles = useStyles(chartSheetStyles);
  const sections = query
    ? [{ title: 'Matches', indicators: searchIndicators(query) }]
    : INDICATOR_GROUPS.map(({ name, indicators }) => ({
        title: `${name} · ${PLACES[indicators[0].pane]}`,
        indicators,
      }));

  if (sections[0].indicators.length === 0) {
    return (
      <EmptyView
        icon="magnify"
        title="No indicator matches"
        message="Try a name or its initials, such as Bollinger or RSI."
      />
    );
  }
  return sections.map(({ title, indicators }) => (
    <SheetSection key={title} title={title}>
      {indicators.map(definition => {
        const { id, name, short, summary, needsVolume } = definition;
        const disabled = lacksVolume && needsVolume;
        return (
          <Row
            key={id}
            title={name.includes(short) ? name : `${name} (${short})`}
            detail={
              disabled ? 'Needs volume, which this symbol lacks' : summary
            }
            disabled={disabled}
            onPress={() => onSetUp(definition)}
            accessory={
              <IconButton
                icon="plus"
                label={`Add ${name}`}
                color="accentStrong"
                disabled={disabled}
                onPress={() => onAdd(definition)}
              />
            }
            style={styles.withButton}
          />
        );
      })}
    </SheetSection>
  ));
}

/** Sixty rows, which need not render again each time that the chart behind them does. */
export const IndicatorCatalogue = memo(Catalogue);
