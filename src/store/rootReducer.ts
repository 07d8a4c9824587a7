import { combineReducers } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { deviceSlice } from './deviceSlice';
import { connectionSlice } from './market/connectionSlice';
import { quotesSlice } from './market/quotesSlice';
import { savingSlice } from './persistence/savingSlice';
import { recordsReducer, shelfReducer } from './records/reducers';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  shelf: shelfReducer,
  device: deviceSlice.reducer,
  account: accountSlice.reducer,
  saving: savingSlice.reducer,
  sync: syncSlice.reducer,
  connection: connectionSlice.reducer,
  quotes: quotesSlice.reducer,
});
