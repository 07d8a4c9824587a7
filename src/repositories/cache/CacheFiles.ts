import sum from 'lodash/sum';
import type { FileEntry, FileStore } from '../../services/types';
import { seal, unseal } from './envelope';

const DRAFT = 'draft';

function newestGeneration(entries: FileEntry[]): number {
  return Math.max(0, ...entries.map(entry => Number(entry.name) || 0));
}

/**
 * Checked files, on a store whose writes can be cut short.
 *
 * A plain file is written once and never changed. A document, which changes, is
 * a folder that holds its newest numbered generation. Whatever cannot be read
 * is a miss. What passes its checksum is what this format wrote, so it is not
 * checked again field by field.
 */
export class CacheFiles {
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(readonly store: FileStore) {}

  read<T>(path: string): Promise<T | null> {
    return this.store
      .read(path)
      .then(text => unseal(text) as T)
      .catch(() => null);
  }

  /** The file appears whole or not at all. Its name must be new. */
  async create(folder: string, name: string, value: unknown): Promise<void> {
    await this.store.write(`${folder}/${DRAFT}`, seal(value));
    await this.store.move(`${folder}/${DRAFT}`, `${folder}/${name}`);
  }

  readDocument<T>(folder: string): Promise<T | null> {
    return this.inTurn(folder, async () => {
      const generation = newestGeneration(await this.store.list(folder));
      return generation > 0 ? this.read<T>(`${folder}/${generation}`) : null;
    }).catch(() => null);
  }

  /** A kill at any step leaves the old value or the new. */
  writeDocument(folder: string, value: unknown): Promise<void> {
    return this.inTurn(folder, async () => {
      const old = await this.store.list(folder);
      await this.create(folder, String(newestGeneration(old) + 1), value);
      for (const { name } of old) {
        await this.store.remove(`${folder}/${name}`);
      }
    });
  }

  remove(folder: string): Promise<void> {
    return this.inTurn(folder, () => this.store.remove(folder));
  }

  async bytesIn(folder: string): Promise<number> {
    const sizes = (await this.store.list(folder)).map(entry =>
      entry.isFolder ? this.bytesIn(`${folder}/${entry.name}`) : entry.bytes,
    );
    return sum(await Promise.all(sizes));
  }

  /** Resolves when the tasks begun so far have ended. */
  async settled(): Promise<void> {
    await Promise.all([...this.turns.values()]);
  }

  /** Runs the tasks of one folder one after another. */
  inTurn<T>(folder: string, task: () => Promise<T>): Promise<T> {
    const result = (this.turns.get(folder) ?? Promise.resolve()).then(task);
    const end = (): void => {
      if (this.turns.get(folder) === turn) {
        this.turns.delete(folder);
      }
    };
    const turn = result.then(end, end);
    this.turns.set(folder, turn);
    return result;
  }
}
