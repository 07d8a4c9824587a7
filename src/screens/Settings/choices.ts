import type { Choice } from '../../components';
import { MARKETS } from '../../contract/market';
import { CHART_TYPES } from '../../contract/records';
import type { Settings } from '../../store/settings';
import { THEME_LABELS, THEME_NAMES } from '../../theme';
import type { CurrencyDisplay } from '../../types';
import { formatMoney } from '../../utils/format';
import { CHART_TYPE_ICONS, CHART_TYPE_LABELS } from '../shared/chartTypes';
import { MARKET_LABELS } from '../shared/marketLabels';

const EXAMPLE_AMOUNT = 1234.5;

const currencyChoice = (value: CurrencyDisplay, label: string) => ({
  value,
  label,
  detail: formatMoney(EXAMPLE_AMOUNT, 'USD', value),
});

export const CHOICES: { [Name in keyof Settings]: Choice<Settings[Name]>[] } = {
  theme: THEME_NAMES.map(value => ({ value, label: THEME_LABELS[value] })),
  defaultChartType: CHART_TYPES.map(value => ({
    value,
    label: CHART_TYPE_LABELS[value],
    icon: CHART_TYPE_ICONS[value],
  })),
  market: [
    { value: null, label: 'All markets' },
    ...MARKETS.map(value => ({ value, label: MARKET_LABELS[value] })),
  ],
  currencyDisplay: [
    currencyChoice('symbol', 'Symbol'),
    currencyChoice('code', 'Code'),
  ],
};
