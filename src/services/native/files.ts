import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../types';

// Not the caches folder, which the system purges. iOS moves this path with each update.
const ROOT = `${DocumentDirectoryPath}/market`;

const absolute = (path: string) => `${ROOT}/${path}`;

async function makeFolderFor(file: string): Promise<void> {
  // Android's backups are off in the manifest.
  await mkdir(ROOT, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(file.slice(0, file.lastIndexOf('/')));
}

/** Each platform reports a missing path with a different error, so ask rather than match it. */
async function rethrowIfPresent(path: string, error: unknown): Promise<void> {
  if (await exists(absolute(path))) {
    throw error;
  }
}

export const phoneFiles: FileStore = {
  read: path => readFile(absolute(path)),

  async write(path, text) {
    await makeFolderFor(absolute(path));
    await writeFile(absolute(path), text);
  },

  async move(from, to) {
    // iOS refuses this by itself; Android would overwrite.
    if (await exists(absolute(to))) {
      throw new Error('The destination exists');
    }
    await makeFolderFor(absolute(to));
    await moveFile(absolute(from), absolute(to));
  },

  remove: path =>
    unlink(absolute(path)).catch(error => rethrowIfPresent(path, error)),

  async list(folder) {
    try {
      return (await readDir(absolute(folder))).map(entry => ({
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
