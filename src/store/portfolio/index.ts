export { holdingOf, selectLedger, type Ledger } from './ledgers';
export * from './portfolios';
export * from './rows';
export * from './selectors';
export * from './transactions';
export * from './tradingDates';
