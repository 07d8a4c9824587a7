import type * as NativeFiles from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../types';

export function createPhoneFiles(fs: typeof NativeFiles): FileStore {
  // Not the caches folder, which the system purges. iOS moves this path with each update.
  const root = `${fs.DocumentDirectoryPath}/market`;
  const absolute = (path: string) => `${root}/${path}`;

  async function makeFolderFor(file: string) {
    // Android's backups are off in the manifest.
    await fs.mkdir(root, { NSURLIsExcludedFromBackupKey: true });
    await fs.mkdir(file.slice(0, file.lastIndexOf('/')));
  }

  /** Each platform reports a missing path with a different error, so ask rather than match it. */
  async function rethrowIfPresent(path: string, error: unknown) {
    if (await fs.exists(absolute(path))) {
      throw error;
    }
  }

  return {
    read: path => fs.readFile(absolute(path)),

    async write(path, text) {
      await makeFolderFor(absolute(path));
      await fs.writeFile(absolute(path), text);
    },

    async move(from, to) {
      // iOS refuses this by itself; Android would overwrite.
      if (await fs.exists(absolute(to))) {
        throw new Error('The destination exists');
      }
      await makeFolderFor(absolute(to));
      await fs.moveFile(absolute(from), absolute(to));
    },

    remove: path =>
      fs.unlink(absolute(path)).catch(error => rethrowIfPresent(path, error)),

    async list(folder) {
      try {
        return (await fs.readDir(absolute(folder))).map(entry => ({
          name: entry.name,
          isFolder: entry.isDirectory(),
          bytes: entry.isDirectory() ? 0 : entry.size,
        }));
      } catch (error) {
        await rethrowIfPresent(folder, error);
        return [];
      }
    },
  };
}
