import { View } from 'react-native';
import {
  ChoiceSheet,
  Divider,
  Notice,
  SwitchRow,
  useStyles,
} from '../../../components';
import { CHART_TYPES } from '../../../contract/records';
import {
  allowsChartType,
  type ChartLook,
  type Workspace,
} from '../../../store/workspace';
import { CHART_TYPE_ICONS, CHART_TYPE_LABELS } from '../../shared/chartTypes';
import { chartSheetStyles } from '../styles/sheets.styles';
import type { ChartSheetProps } from './types';

interface Props extends ChartSheetProps {
  look: ChartLook;
  onChange(patch: Partial<Workspace>): void;
}

export function ChartTypeSheet({ symbol, look, onChange, ...sheet }: Props) {
  const styles = useStyles(chartSheetStyles);
  const choices = CHART_TYPES.map(type => ({
    value: type,
    label: CHART_TYPE_LABELS[type],
    icon: CHART_TYPE_ICONS[type],
    disabled: !allowsChartType(symbol, type),
  }));
  return (
    <ChoiceSheet
      {...sheet}
      title="Chart type"
      choices={choices}
      value={look.chartType}
      onChoose={chartType => onChange({ chartType })}
    >
      {choices.some(choice => choice.disabled) && (
        <View style={styles.note}>
          <Notice
            inset
            tone="info"
            message="Currency pairs have line and area charts only."
          />
        </View>
      )}
      <Divider />
      <SwitchRow
        icon="math-log"
        title="Log scale"
        detail="Equal percentage moves get equal height"
        value={look.logScale}
        onChange={logScale => onChange({ logScale })}
      />
    </ChoiceSheet>
  );
}
