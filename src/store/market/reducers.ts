import { connectionSlice } from './connectionSlice';
import { quotesSlice } from './quotesSlice';

export const marketReducers = {
  connection: connectionSlice.reducer,
  quotes: quotesSlice.reducer,
};
