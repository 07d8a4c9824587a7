import { AppText, ChangeFigure } from '../../../components';
import type { Quote } from '../../../contract/market';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSettings } from '../../../store/settings';
import { formatPercent } from '../../../utils/format';
import { priceText } from '../../../utils/formatQuote';

export function LastPrice({ quote }: { quote: Quote | undefined }) {
  const { currencyDisplay } = useAppSelector(selectSettings);
  return (
    <AppText variant="small" color="secondaryText">
      {quote ? (
        <>
          Last {priceText(quote, currencyDisplay)}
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
