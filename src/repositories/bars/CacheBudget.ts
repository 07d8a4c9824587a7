import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import PQueue from 'p-queue';
import type { CacheFiles } from '../cache/CacheFiles';
import { Observable } from '../Observable';
import { BarFolder, BARS_ROOT } from './BarFolder';

export const BAR_CACHE_BYTES = 100_000_000;

interface FolderUse {
  path: string;
  bytes: number;
  /** Read from the index only once something has to go. */
  usedAt?: number;
}

/** Holds the cached bars under a size, by removing whole symbols, least recently used first. Its value is the folder last written. */
export class CacheBudget extends Observable<FolderUse | null> {
  private readonly turns = new PQueue({ concurrency: 1 });
  private uses: Map<string, FolderUse> | null = null;

  constructor(
    private readonly files: CacheFiles,
    private readonly capBytes: number,
    private readonly mustStay: (path: string) => boolean,
  ) {
    super(null);
  }

  /** Takes note of a folder that has just been written, and makes room for it. */
  account(path: string, usedAt: number): Promise<void> {
    return this.turns.add(async () => {
      const uses = this.uses ?? (await this.survey());
      const use = { path, usedAt, bytes: await this.files.bytesIn(path) };
      if (use.bytes > 0) {
        await this.trim(uses.set(path, use));
        this.publish(use);
      }
    });
  }

  measure(): Promise<FolderUse[]> {
    return this.turns.add(async () => {
      const uses = this.uses ?? (await this.survey());
      return [...uses.values()];
    });
  }

  clear(): Promise<void> {
    return this.turns.add(async () => {
      this.uses = null;
      await this.files.settled();
      for (const path of await this.paths()) {
        await this.files.remove(path);
      }
    });
  }

  private async paths(): Promise<string[]> {
    const entries = await this.files.store.list(BARS_ROOT);
    return entries
      .filter(entry => entry.isFolder)
      .map(entry => `${BARS_ROOT}/${entry.name}`);
  }

  /** One folder at a time, so that a chart's reads never queue behind hundreds of listings. */
  private async survey(): Promise<Map<string, FolderUse>> {
    const uses = new Map<string, FolderUse>();
    for (const path of await this.paths()) {
      uses.set(path, { path, bytes: await this.files.bytesIn(path) });
    }
    this.uses = uses;
    return uses;
  }

  private async trim(uses: Map<string, FolderUse>): Promise<void> {
    const folders = [...uses.values()];
    let excess = sumBy(folders, 'bytes') - this.capBytes;
    if (excess <= 0) {
      return;
    }
    for (const folder of folders) {
      folder.usedAt ??=
        (await new BarFolder(this.files, folder.path).readIndex())?.usedAt ?? 0;
    }
    for (const { path, bytes } of sortBy(folders, 'usedAt')) {
      if (excess > 0 && !this.mustStay(path)) {
        await this.files.remove(path);
        uses.delete(path);
        excess -= bytes;
      }
    }
  }
}
