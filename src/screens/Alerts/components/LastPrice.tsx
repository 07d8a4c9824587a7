import { AppText, ChangeFigure } from '../../../components';
import type { Quote } from '../../../contract/market';
import { useAppSelector } from '../../../hooks/useStore';
import { describeLastPrice } from '../../../store/alerts/wording';
import { selectSettings } from '../../../store/settings';
import { formatPercent } from '../../../utils/format';

export function LastPrice({ quote }: { quote: Quote | undefined }) {
  const { currencyDisplay } = useAppSelector(selectSettings);
  return (
    <AppText variant="small" color="secondaryText">
      {quote ? (
        <>
          Last {describeLastPrice(quote, currencyDisplay)}
          {' · '}
          <ChangeFigure variant="small">
            {formatPercent(quote.changePct)}
          </ChangeFigure>
        </>
      ) : (
        'No price yet'
      )}
    </AppText>
  );
}
