import type { RecordData } from '../../contract/records';
import {
  findProblem,
  findRemovalProblem,
  nextEntryStamp,
  type Problem,
} from '../../ledger';
import type { Transaction } from '../../types';
import { localDate } from '../../utils/formatDate';
import {
  deleteRecords,
  newId,
  nextPosition,
  positionId,
  saveRecords,
  selectLive,
  selectRecord,
  type RecordDraft,
} from '../records';
import type { AppThunk, RootState } from '../types';
import { selectLedger } from './ledgers';
import { createPortfolio } from './portfolios';

export const FIRST_PORTFOLIO_NAME = 'My portfolio';

interface TransactionDraft
  extends Omit<RecordData<'transaction'>, 'portfolioId' | 'createdAt'> {
  /** Of the transaction that it replaces. */
  id?: string;
  /** Without one, a first portfolio is made in the transaction's currency. */
  portfolioId?: string;
}

/** A symbol that is new to a portfolio goes to the end of its manual order. */
function missingPlace(
  state: RootState,
  portfolioId: string,
  symbol: string,
): RecordDraft[] {
  const id = positionId(portfolioId, symbol);
  if (selectRecord(state, 'position', id)) {
    return [];
  }
  const position = nextPosition(selectLive(state, 'position'));
  const data = { portfolioId, symbol, position };
  return [{ kind: 'position', id, data, automatic: true }];
}

/** Adds or replaces a transaction. If the ledger refuses it, gives the reason and changes nothing. */
export const recordTransaction =
  ({ id = newId(), ...draft }: TransactionDraft): AppThunk<Problem | null> =>
  (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const saved = selectLedger(getState(), draft.portfolioId, draft.symbol);
    const createdAt =
      saved.find(row => row.id === id)?.createdAt ?? nextEntryStamp(saved, now);
    const candidate = { ...draft, id, createdAt };
    const problem = findProblem(saved, candidate, localDate(now));
    if (problem) {
      return problem;
    }

    const portfolioId =
      draft.portfolioId ??
      dispatch(
        createPortfolio({
          name: FIRST_PORTFOLIO_NAME,
          baseCurrency: draft.currency,
        }),
      );
    dispatch(
      saveRecords([
        ...missingPlace(getState(), portfolioId, draft.symbol),
        { kind: 'transaction', id, data: { ...candidate, portfolioId } },
      ]),
    );
    return null;
  };

/** Deletes a transaction, unless another depends on it: then it gives that one's problem. */
export const removeTransaction =
  ({ id, portfolioId, symbol }: Transaction): AppThunk<Problem | null> =>
  (dispatch, getState) => {
    const saved = selectLedger(getState(), portfolioId, symbol);
    const problem = findRemovalProblem(saved, id);
    if (!problem) {
      dispatch(deleteRecords([{ kind: 'transaction', id }]));
    }
    return problem;
  };
