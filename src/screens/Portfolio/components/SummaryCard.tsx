import type { Held, Quotes, Total } from '../../../ledger';
import { useMoney } from '../useMoney';
import { useTotals } from '../useTotals';
import { FigureCard, type Figure } from './FigureCard';

const MOST_NAMED = 3;

function lacking(what: string, names: string[]): string | false {
  const more = names.length - MOST_NAMED;
  const list = names.slice(0, MOST_NAMED).join(', ');
  return (
    names.length > 0 &&
    `No ${what} yet for ${list}${more > 0 ? ` and ${more} more` : ''}.`
  );
}

interface Props {
  positions: readonly Held[];
  baseCurrency: string;
  quotes: Quotes;
}

export function SummaryCard({ positions, baseCurrency, quotes }: Props) {
  const money = useMoney(baseCurrency);
  const { figures, unpriced, unconverted } = useTotals(
    positions,
    baseCurrency,
    quotes,
  );

  const plain = (label: string, { amount, partial }: Total): Figure => ({
    label,
    text: money.amount(amount),
    partial,
  });
  const signed = (label: string, { amount, partial }: Total): Figure => ({
    label,
    text: money.signed(amount),
    partial,
    signed: true,
  });
  const converted = positions.some(
    ({ holding: { currency } }) =>
      currency !== baseCurrency && !unconverted.includes(currency),
  );

  return (
    <FigureCard
      testID="portfolio-summary"
      headline={{
        main: plain('Total value', figures.value),
        change: signed('Day change', figures.dayChange),
      }}
      figures={[
        plain('Cost', figures.cost),
        signed('Unrealized P/L', figures.unrealized),
        signed('Realized P/L', figures.realized),
        plain('Dividends', figures.dividends),
      ]}
      footnote={[
        converted && `In ${baseCurrency} at current rates.`,
        lacking('price', unpriced),
        lacking(`${baseCurrency} rate`, unconverted),
      ]
        .filter(Boolean)
        .join(' ')}
    />
  );
}
