import { createStore, del, get, keys, set } from 'idb-keyval';
import PQueue from 'p-queue';
import { createTableFiles } from '../../standIns/files';

export function createIndexedDbFiles() {
  const store = createStore('longwick-files', 'files');
  const running = new PQueue();
  return {
    ...createTableFiles({
      get: path => running.add(() => get<string>(path, store)),
      set: (path, text) => running.add(() => set(path, text, store)),
      delete: path => running.add(() => del(path, store)),
      keys: () => running.add(() => keys<string>(store)),
    }),
    /** Resolves once no operation is running and none follows on from the last. */
    async idle() {
      do {
        await running.onIdle();
        await new Promise(resolve => setTimeout(resolve));
      } while (running.pending > 0);
    },
  };
}
