import type { Portfolio } from '../../types';
import { deviceChanged } from '../deviceSlice';
import {
  deleteRecords,
  newId,
  nextPosition,
  positionsAfterMove,
  saveRecords,
  selectRecord,
} from '../records';
import type { AppThunk } from '../types';
import { selectPortfolios, selectPositions } from './selectors';

type Details = Pick<Portfolio, 'name' | 'baseCurrency'>;

/** Adds a portfolio, shows it, and gives its id. */
export const createPortfolio =
  (details: Details): AppThunk<string> =>
  (dispatch, getState) => {
    const id = newId();
    const position = nextPosition(selectPortfolios(getState()));
    const data = { ...details, position };
    dispatch(saveRecords([{ kind: 'portfolio', id, data }]));
    dispatch(deviceChanged({ portfolioId: id }));
    return id;
  };

export const changePortfolio =
  (id: string, patch: Partial<Details>): AppThunk =>
  (dispatch, getState) => {
    const portfolio = selectRecord(getState(), 'portfolio', id);
    if (portfolio) {
      const data = { ...portfolio, ...patch };
      dispatch(saveRecords([{ kind: 'portfolio', id, data }]));
    }
  };

/** Its transactions are hidden with it, so it comes back whole if another phone has since added one. */
export const deletePortfolio = (id: string): AppThunk =>
  deleteRecords([{ kind: 'portfolio', id }]);

/** Puts `symbol` where `target` stands in the manual order. */
export const movePosition =
  (portfolioId: string, symbol: string, target: string): AppThunk =>
  (dispatch, getState) => {
    const positions = selectPositions(getState(), portfolioId);
    const [from, to] = [symbol, target].map(wanted =>
      positions.findIndex(row => row.symbol === wanted),
    );
    dispatch(
      saveRecords(
        positionsAfterMove(positions, from, to).map(row => ({
          kind: 'position',
          id: row.id,
          data: { portfolioId, symbol: row.symbol, position: row.position },
          automatic: row.symbol !== symbol,
        })),
      ),
    );
  };
