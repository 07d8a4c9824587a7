import type { TransactionType } from '../../contract/records';
import { TRADES, type Entry, type Problem } from '../../ledger';
import { formatDate } from '../../utils/formatDate';
import { counted } from '../../utils/counted';

const NOUNS: Record<TransactionType, string> = {
  Buy: 'purchase',
  Sell: 'sale',
  Short: 'short sale',
  Cover: 'cover',
  Dividend: 'dividend',
  Split: 'split',
};

/** `the sale of 8 shares on 1 Mar 2024` */
export function nameEntry({ type, quantity, date }: Entry): string {
  const size = TRADES[type] ? ` of ${counted(quantity, 'share')}` : '';
  return `the ${NOUNS[type]}${size} on ${formatDate(date)}`;
}

/** What is wrong with an entry, said beside that entry. */
export function explain({ reason, entry, available = 0 }: Problem): string {
  const shares = counted(available, 'share');
  const day = () => formatDate(entry.date);
  switch (reason) {
    case 'INVALID_DATE':
      return 'Choose a date';
    case 'FUTURE_DATE':
      return 'Choose today or an earlier date';
    case 'INVALID_QUANTITY':
      return 'Enter a quantity above 0';
    case 'INVALID_PRICE':
      return 'Enter a price of 0 or more';
    case 'INVALID_RATIO':
      return 'Use whole numbers above 0, such as 3:2 for 1.5:1';
    case 'INVALID_AMOUNT':
      return 'Enter an amount above 0';
    case 'INVALID_FEE':
      return entry.fee > 0
        ? 'Enter less than the dividend'
        : 'Enter a fee of 0 or more';
    case 'MIXED_CURRENCY':
      return `This is in ${entry.currency}, unlike the rest of the position`;
    case 'DUPLICATE_SPLIT':
      return `A split is already recorded on ${day()}`;
    case 'DIVIDEND_WITHOUT_LONG':
      return `You had bought no shares by ${day()}. If you owed this dividend on a short, add it to that short’s fee.`;
    case 'OVERSELL':
      return `You held ${shares} on ${day()}`;
    case 'OVERCOVER':
      return `You had ${shares} sold short on ${day()}`;
  }
}

/** Why a change is refused for what it would do to another entry. */
export function explainKnockOn(problem: Problem): string {
  const { reason, entry, available = 0 } = problem;
  const left = `${available ? 'only ' : ''}${counted(available, 'share')}`;
  const leaving = (lack: string) =>
    `That would leave ${lack} ${nameEntry(
      entry,
    )}. Change or delete that first.`;
  switch (reason) {
    case 'OVERSELL':
      return leaving(`${left} for`);
    case 'OVERCOVER':
      return leaving(`${left} sold short for`);
    case 'DIVIDEND_WITHOUT_LONG':
      return leaving('no purchase before');
    case 'MIXED_CURRENCY':
      return leaving('the position in another currency than');
    default:
      return explain(problem);
  }
}
