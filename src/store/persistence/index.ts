export { retrySave, selectSaveFailed } from './saving';
