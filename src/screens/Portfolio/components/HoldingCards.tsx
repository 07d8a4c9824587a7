import { Notice } from '../../../components';
import { markIn, openBooks, realizedIncome, type Held } from '../../../ledger';
import { formatQuantity } from '../../../utils/format';
import { counted } from '../../../utils/counted';
import { SIDE_LABELS } from '../helpers';
import { useMoney } from '../useMoney';
import { useValuationQuotes } from '../useValuationQuotes';
import { FigureCard, type Figure } from './FigureCard';

/** A position's figures: a card for each open book, and what they have earned between them. */
export function HoldingCards({ symbol, holding }: Held) {
  const { currency, problems, realized, dividends } = holding;
  const money = useMoney(currency, symbol);
  const quotes = useValuationQuotes([{ symbol, holding }]);
  const lastPrice = markIn(quotes, symbol, currency)?.lastPrice;
  const books = openBooks(holding, lastPrice);
  const shared: Figure[] = [
    { label: 'Last price', text: money.price(lastPrice) },
    {
      label: 'Realized P/L',
      text: money.signed(realized.toNumber()),
      signed: true,
    },
    { label: 'Dividends', text: money.amount(dividends.toNumber()) },
    {
      label: 'Realized income',
      text: money.signed(realizedIncome(holding)),
      signed: true,
    },
  ];
  const skipped = counted(problems.length, 'transaction');

  return (
    <>
      {problems.length > 0 && (
        <Notice
          inset
          icon="alert-outline"
          message={`Needs review. These figures leave out ${skipped}, marked below. Edit or delete what is wrong.`}
        />
      )}
      {books.map(book => (
        <FigureCard
          key={book.side}
          testID={`${book.side}-position`}
          headline={{
            main: {
              label: `${SIDE_LABELS[book.side]} position`,
              text: money.amount(book.value),
            },
            change: {
              label: 'Unrealized P/L',
              text: money.profit(book.unrealized, book.unrealizedPct),
              signed: true,
            },
          }}
          figures={[
            { label: 'Shares', text: formatQuantity(book.quantity) },
            { label: 'Average price', text: money.price(book.averagePrice) },
            ...(books.length === 1 ? shared : []),
          ]}
        />
      ))}
      {books.length !== 1 && (
        <FigureCard
          figures={shared}
          footnote={books.length === 0 ? 'This position is closed.' : undefined}
        />
      )}
    </>
  );
}
