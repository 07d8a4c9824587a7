export { findProblem, findRemovalProblem } from './check';
export {
  buildHolding,
  realizedIncome,
  type Held,
  type Holding,
} from './holding';
export { byDateAndEntry, nextEntryStamp } from './order';
export { sharesAround, sharesAt } from './preview';
export { exchangeRate, markIn, pairsBetween, type Quotes } from './prices';
export { cashFlow, faultInTerms, grossAmount, NO_TERMS, TRADES } from './terms';
export { totalHoldings, type Total, type Totals } from './totals';
export {
  SIDES,
  type Entry,
  type Place,
  type Problem,
  type Reason,
  type Side,
  type Terms,
} from './types';
export { isClosed, openBooks, type BookFigures } from './valuation';
