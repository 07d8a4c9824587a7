import { ChoiceSheet, type Choice, type IconName } from '../../../components';
import { THEME_LABELS, THEME_NAMES, type ThemeName } from '../../../theme';
import type { ChartSheetProps } from './types';

const ICONS: Record<ThemeName, IconName> = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  highContrast: 'contrast-circle',
};

const CHOICES: Choice<ThemeName | null>[] = [
  { value: null, label: 'Same as the app', icon: 'cellphone' },
  ...THEME_NAMES.map(name => ({
    value: name,
    label: THEME_LABELS[name],
    icon: ICONS[name],
  })),
];

interface Props extends ChartSheetProps {
  value: ThemeName | null;
  onChoose(name: ThemeName | null): void;
}

export function ThemeSheet({ symbol, ...sheet }: Props) {
  return (
    <ChoiceSheet
      {...sheet}
      title="Chart theme"
      subtitle={`For ${symbol} only`}
      choices={CHOICES}
    />
  );
}
