import { shallowEqual } from 'react-redux';
import { ThemeScope } from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { selectChartLook } from '../../store/workspace';
import { ChartDesk } from './components/ChartDesk';

export function ChartScreen({ route }: RouteProps<'Chart'>) {
  const { symbol } = route.params;
  const look = useAppSelector(
    state => selectChartLook(state, symbol),
    shallowEqual,
  );
  return (
    <ThemeScope name={look.theme}>
      <ChartDesk key={symbol} symbol={symbol} look={look} />
    </ThemeScope>
  );
}
