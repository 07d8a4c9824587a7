import type { FileEntry, FileStore } from '../../src/services/types';

type Eventually<T> = T | Promise<T>;

/** Text by whole path. A `Map` is one. */
interface FileTable {
  get(path: string): Eventually<string | undefined>;
  set(path: string, text: string): unknown;
  delete(path: string): unknown;
  keys(): Eventually<Iterable<string>>;
}

const asPrefix = (folder: string) => folder.replace(/([^/])$/, '$1/');

/** Files and folders over a flat table, refusing what a phone refuses. */
export function createTableFiles(table: FileTable): FileStore {
  async function pathsIn(folder: string): Promise<string[]> {
    const paths = Array.from(await table.keys());
    return paths.filter(path => path.startsWith(asPrefix(folder)));
  }

  async function read(path: string): Promise<string> {
    const text = await table.get(path);
    if (text === undefined) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return text;
  }

  return {
    read,
    async write(path, text) {
      await table.set(path, text);
    },
    async move(from, to) {
      const text = await read(from);
      if ((await table.get(to)) !== undefined) {
        throw new Error(`An item with the name '${to}' already exists`);
      }
      await table.set(to, text);
      await table.delete(from);
    },
    async remove(path) {
      const doomed = [path, ...(await pathsIn(path))];
      await Promise.all(doomed.map(each => table.delete(each)));
    },
    async list(folder) {
      const entries = new Map<string, FileEntry>();
      for (const path of await pathsIn(folder)) {
        const [name, ...deeper] = path
          .slice(asPrefix(folder).length)
          .split('/');
        const isFolder = deeper.length > 0;
        const text = isFolder ? '' : await table.get(path);
        if (text !== undefined) {
          const bytes = new TextEncoder().encode(text).length;
          entries.set(name, { name, isFolder, bytes });
        }
      }
      return Array.from(entries.values());
    },
  };
}
