import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sortBy from 'lodash/sortBy';
import { createPhoneFiles } from '../../src/services/native/files';
import { createMemoryFiles } from '../support/services';

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'longwick-'));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

/** The library's calls on a real disk. As on Android, a move overwrites and a missing path rejects. */
function diskLibrary() {
  return {
    DocumentDirectoryPath: fs.mkdtempSync(path.join(scratch, 'documents-')),
    exists: async file => fs.existsSync(file),
    mkdir: jest.fn(folder => fs.promises.mkdir(folder, { recursive: true })),
    moveFile: fs.promises.rename,
    readFile: file => fs.promises.readFile(file, 'utf8'),
    writeFile: fs.promises.writeFile,
    unlink: file => fs.promises.rm(file, { recursive: true }),
    readDir: async folder =>
      fs
        .readdirSync(folder)
        .map(name =>
          Object.assign(fs.statSync(path.join(folder, name)), { name }),
        ),
  };
}

describe.each([
  ["the phone's files", () => createPhoneFiles(diskLibrary())],
  ['their stand-in', createMemoryFiles],
])('%s', (_name, create) => {
  test('make folders on the way, and list one level with sizes in bytes', async () => {
    const files = create();
    await files.write('bars/EUR%2FUSD/D', '[]');
    await files.write('bars/index', '£1');

    expect(await files.read('bars/index')).toBe('£1');
    expect(sortBy(await files.list('bars'), 'name')).toEqual([
      { name: 'EUR%2FUSD', isFolder: true, bytes: 0 },
      { name: 'index', isFolder: false, bytes: 3 },
    ]);
  });

  test('move a file, but never onto another', async () => {
    const files = create();
    await files.write('old', 'old');
    await files.write('new', 'new');

    await expect(files.move('new', 'old')).rejects.toThrow();
    await files.move('new', 'kept/new');

    expect(await files.read('old')).toBe('old');
    expect(await files.read('kept/new')).toBe('new');
    await expect(files.read('new')).rejects.toThrow();
  });

  test('remove a whole folder, and take a missing one as empty', async () => {
    const files = create();
    await files.write('bars/A/D', '[]');
    await files.write('bars/AAPL/D', '[]');

    await files.remove('bars/A');
    await files.remove('bars/A');

    expect(await files.list('bars/A')).toEqual([]);
    expect(await files.list('bars')).toMatchObject([{ name: 'AAPL' }]);
  });
});

test("the phone's folder is left out of backups", async () => {
  const library = diskLibrary();
  await createPhoneFiles(library).write('quotes', '[]');

  expect(library.mkdir).toHaveBeenCalledWith(
    `${library.DocumentDirectoryPath}/market`,
    { NSURLIsExcludedFromBackupKey: true },
  );
});

test('a file that cannot be removed is an error', async () => {
  const unlink = () => Promise.reject(new Error('read-only'));
  const files = createPhoneFiles({ ...diskLibrary(), unlink });
  await files.write('quotes', '[]');

  await expect(files.remove('quotes')).rejects.toThrow('read-only');
});
