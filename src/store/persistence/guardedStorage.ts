import noop from 'lodash/noop';
import PQueue from 'p-queue';
import {
  createMigrate,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import type { KeyValueStore } from '../../services/types';
import { STORED_FORMAT, type StoredFormat } from './migrations';
import type { Snapshot } from './sections';
import { createSnapshotStore } from './snapshotStore';
import { UnreadableData } from './UnreadableData';

interface GuardedStorage extends Storage {
  /** Reads, parses and migrates the saved state. Until this succeeds every write is refused. */
  open(): Promise<void>;
  /** Waits for writes under way, and tries a failed one again. Rejects if the newest state is not stored. */
  settle(): Promise<void>;
}

/**
 * The storage engine under redux-persist, which on its own overwrites data that
 * it could not read, overlaps its writes, and keeps quiet when one fails.
 */
export function createGuardedStorage(
  keyValue: KeyValueStore,
  onWritten: (failed: boolean) => void,
  { version, migrations }: StoredFormat = STORED_FORMAT,
): GuardedStorage {
  const snapshots = createSnapshotStore(keyValue, version);
  const writes = new PQueue({ concurrency: 1 });
  let opened: { state: PersistedState } | null = null;
  let unwritten: Snapshot | null = null;

  async function readState(): Promise<PersistedState> {
    const saved = await snapshots.read();
    if (!saved) {
      return undefined;
    }
    const _persist = { version: saved.version, rehydrated: false };
    return createMigrate(migrations)({ ...saved.snapshot, _persist }, version);
  }

  async function writeNewest(): Promise<void> {
    const snapshot = unwritten;
    if (!snapshot) {
      return;
    }
    unwritten = null;
    try {
      await snapshots.write(snapshot);
    } catch (error) {
      unwritten ??= snapshot;
      onWritten(true);
      throw error;
    }
    onWritten(false);
  }

  const settle = (): Promise<void> => writes.add(writeNewest);

  return {
    settle,

    async open() {
      try {
        opened = { state: await readState() };
      } catch (error) {
        throw error instanceof UnreadableData
          ? error
          : new UnreadableData('failed');
      }
    },

    getItem: async () => opened?.state,

    async setItem(_key, snapshot: Snapshot) {
      if (!opened) {
        throw new Error('Nothing is saved until the saved data has been read');
      }
      unwritten = { ...snapshot };
      await settle().catch(noop);
    },

    removeItem: () => Promise.reject(new Error('Saved data is never purged')),
  };
}
