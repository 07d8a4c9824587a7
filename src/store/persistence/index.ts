export { retrySave, selectSaveFailed } from './saving';
export { UnreadableData } from './UnreadableData';
