import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import type { CacheFiles } from './CacheFiles';

export interface Fetched<T> {
  value: T;
  fetchedAt: number;
}

/** The last good reply for each key, with its time, kept in one document. */
export class ReplyCache<T> {
  constructor(
    private readonly files: CacheFiles,
    private readonly folder: string,
    /** How many entries stay besides those that are needed. */
    private readonly spare: number,
  ) {}

  /** The live entries: change them, then `save`. */
  readonly open = once(
    async (): Promise<Map<string, Fetched<T>>> =>
      new Map(
        await this.files.readDocument<[string, Fetched<T>][]>(this.folder),
      ),
  );

  /** Never rejects: on a full disk the entries still serve from memory. */
  async save(neededKeys: readonly string[]): Promise<void> {
    const entries = await this.open();
    const needed = new Set(neededKeys);
    const others = [...entries].filter(([key]) => !needed.has(key));
    sortBy(others, ([, entry]) => -entry.fetchedAt)
      .slice(this.spare)
      .forEach(([key]) => entries.delete(key));
    await this.files.writeDocument(this.folder, [...entries]).catch(() => {});
  }

  bytes(): Promise<number> {
    return this.files.bytesIn(this.folder);
  }

  async clear(): Promise<void> {
    (await this.open()).clear();
    await this.files.remove(this.folder);
  }
}
