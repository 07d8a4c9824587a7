import { View } from 'react-native';
import {
  AppText,
  PageCard,
  ChangeFigure,
  Divider,
  LargeFigure,
  useStyles,
} from '../../../components';
import type { Quote } from '../../../contract/market';
import { useBarHistory } from '../../../hooks/useBarHistory';
import { useAppSelector } from '../../../hooks/useStore';
import { useTimeText } from '../../../hooks/useTimeText';
import { selectSettings } from '../../../store/settings';
import type { PriceSeries } from '../../../types';
import { formatInstant } from '../../../utils/formatDate';
import { changeText, priceText } from '../../../utils/formatQuote';
import { figuresOf, hasDayFigures } from '../helpers';
import { detailsStyles } from '../styles/Details.styles';

function FigureGrid({
  quote,
  daily,
}: {
  quote: Quote;
  daily: PriceSeries | null;
}) {
  const styles = useStyles(detailsStyles);
  const { currencyDisplay } = useAppSelector(selectSettings);
  return (
    <View style={styles.figures}>
      {figuresOf(quote, daily, currencyDisplay).map(({ label, text }) => (
        <View key={label} accessible testID="figure" style={styles.figure}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText weight="bold">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Its own component, so that bars are fetched only for a quote that needs them. */
function FiguresWithBars({ quote }: { quote: Quote }) {
  const { series } = useBarHistory(quote.symbol, 'D');
  return <FigureGrid quote={quote} daily={series} />;
}

export function QuoteCard({ quote }: { quote: Quote }) {
  const quotedAt = useTimeText(now => formatInstant(quote.quotedAt, now));
  const styles = useStyles(detailsStyles);
  const { currencyDisplay } = useAppSelector(selectSettings);
  return (
    <PageCard flush>
      <View accessible style={styles.headline}>
        <View style={styles.caption}>
          <AppText variant="label" color="secondaryText">
            Last price
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {`As of ${quotedAt}`}
          </AppText>
        </View>
        <LargeFigure>{priceText(quote, currencyDisplay)}</LargeFigure>
        <ChangeFigure>{changeText(quote)}</ChangeFigure>
      </View>
      <Divider />
      {hasDayFigures(quote) ? (
        <FigureGrid quote={quote} daily={null} />
      ) : (
        <FiguresWithBars quote={quote} />
      )}
    </PageCard>
  );
}
