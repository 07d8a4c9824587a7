import type { PersistedState } from 'redux-persist';
import { RECORD_KINDS, recordDataSchemas } from '../../src/contract/records';
import { deviceChanged } from '../../src/store/deviceSlice';
import { openStore } from '../../src/store/openStore';
import { UnreadableData } from '../../src/store/persistence/UnreadableData';
import { createGuardedStorage } from '../../src/store/persistence/guardedStorage';
import { MANIFEST_KEY } from '../../src/store/persistence/manifest';
import { STORED_FORMAT } from '../../src/store/persistence/migrations';
import { selectLive } from '../../src/store/records';
import { allRecords } from '../../src/store/records/table';
import { selectSettings } from '../../src/store/settings';
import { selectRefused, selectUnsentCount } from '../../src/store/sync/outbox';
import version1 from '../fixtures/store/version-1.json';
import { createTestServices } from '../support/services';
import { launch } from './app';
import { atEachOperation, createFaultyKeyValue } from './faultyKeyValue';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const savedPhone = () =>
  createTestServices({
    keyValue: createFaultyKeyValue(new Map(Object.entries(version1))),
  });

/** Gives the store every chance to write. */
async function provoke({ store, flush }: ReturnType<typeof openStore>) {
  store.dispatch(deviceChanged({ premium: true }));
  await jest.advanceTimersByTimeAsync(60_000);
  await flush();
}

async function expectRefusalToOpen(
  services: ReturnType<typeof savedPhone>,
  message: RegExp,
) {
  const before = new Map(services.keyValue.contents);
  const handle = openStore(services);
  await expect(handle.load()).rejects.toThrow(message);
  await provoke(handle);
  expect(services.keyValue.contents).toEqual(before);
}

test('data saved in format 1 opens whole', async () => {
  const app = await launch(savedPhone());
  for (const kind of RECORD_KINDS) {
    expect(app.live(kind)).toHaveLength(1);
    expect(
      recordDataSchemas[kind].safeParse(app.live(kind)[0]).error,
    ).toBeUndefined();
  }
  expect(app.live('transaction')[0]).toMatchObject({
    symbol: 'SAP.DE',
    date: '2024-01-03',
    quantity: 10.5,
    price: 136.44,
    note: 'Before "Q4" 📈',
  });
  expect(app.live('drawing')[0].points).toHaveLength(2);
  expect(app.live('workspace')[0].indicators).toHaveLength(1);

  const state = app.state();
  expect(selectSettings(state).theme).toBe('dark');
  expect(state.device).toMatchObject({ listId: 'tech', keptSymbols: ['AAPL'] });
  expect(state.account).toMatchObject({
    owner: { email: 'investor@example.com' },
    session: 'active',
    revision: 12,
  });
  expect(allRecords(state.records).filter(row => row.deletedAt)).toHaveLength(
    1,
  );
  expect(selectUnsentCount(state)).toBe(2);
  expect(selectRefused(state)).toHaveLength(1);
  expect(allRecords(state.shelf['partner@example.com'])).toHaveLength(1);
});

test('a slow read is waited for, and nothing is written meanwhile', async () => {
  const services = savedPhone();
  const { contents } = services.keyValue;
  jest.spyOn(services.keyValue, 'getItem').mockImplementationOnce(async key => {
    await new Promise(resolve => setTimeout(resolve, 90_000));
    return contents.get(key)!;
  });
  const handle = openStore(services);
  const loaded = handle.load();
  await provoke(handle);
  expect(Object.fromEntries(contents)).toEqual(version1);
  expect(handle.load()).toBe(loaded);

  await jest.advanceTimersByTimeAsync(30_000);
  await loaded;
  expect(selectLive(handle.store.getState(), 'list')).toHaveLength(1);
});

test('a read that fails at any operation writes nothing, and a retry opens the data', async () => {
  const reads = await atEachOperation(async operations => {
    const services = savedPhone();
    const handle = openStore(services);
    services.keyValue.breakAfter(operations, 'fails');
    const error = await handle.load().catch(thrown => thrown);
    if (!services.keyValue.struck()) {
      return false;
    }
    expect(error).toBeInstanceOf(UnreadableData);
    await provoke(handle);
    expect(Object.fromEntries(services.keyValue.contents)).toEqual(version1);

    await handle.load();
    expect(selectLive(handle.store.getState(), 'list')).toHaveLength(1);
    return true;
  });
  expect(reads).toBe(Object.keys(version1).length);
});

test.each([
  ['cut short', (text: string) => text.slice(0, -5)],
  ['emptied', () => ''],
  ['turned to other JSON', () => '{}'],
  ['filled with zeros', (text: string) => '\0'.repeat(text.length)],
])('any value %s is refused and left alone', async (_name, garble) => {
  for (const [key, text] of Object.entries(version1)) {
    const services = savedPhone();
    services.keyValue.contents.set(key, garble(text));
    await expectRefusalToOpen(services, /could not be read/);
  }
});

test('a missing piece is refused, not taken for no data', async () => {
  for (const key of Object.keys(version1).filter(
    name => name !== MANIFEST_KEY,
  )) {
    const services = savedPhone();
    services.keyValue.contents.delete(key);
    await expectRefusalToOpen(services, /could not be read/);
  }
});

test('data from a newer release is left alone, whatever its shape', async () => {
  const services = savedPhone();
  services.keyValue.contents.set(
    MANIFEST_KEY,
    JSON.stringify({ version: STORED_FORMAT.version + 1, parts: 3 }),
  );
  await expectRefusalToOpen(services, /newer version of Longwick/);
});

test('migrations run in order, once', async () => {
  const { keyValue } = savedPhone();
  const keep = (symbol: string) => (state: PersistedState) => {
    const saved = state as PersistedState & {
      device: { keptSymbols: string[] };
    };
    return {
      ...saved,
      device: { keptSymbols: [...saved.device.keptSymbols, symbol] },
    };
  };
  const format = {
    version: 3,
    migrations: { 3: keep('THREE'), 1: keep('ONE'), 2: keep('TWO') },
  };

  for (let run = 0; run < 2; run++) {
    const storage = createGuardedStorage(keyValue, () => {}, format);
    await storage.open();
    const state = await storage.getItem('root');
    expect(state.device.keptSymbols).toEqual(['AAPL', 'TWO', 'THREE']);
    await storage.setItem('root', state);
  }
});

test('after a migration fails every write is refused', async () => {
  const { keyValue } = savedPhone();
  const storage = createGuardedStorage(keyValue, () => {}, {
    version: 2,
    migrations: {
      2: () => {
        throw new TypeError('Unexpected shape');
      },
    },
  });
  await expect(storage.open()).rejects.toThrow(UnreadableData);
  const empty = { device: {}, account: {}, records: {}, shelf: {} };
  await expect(storage.setItem('root', empty)).rejects.toThrow(
    'Nothing is saved',
  );
  expect(Object.fromEntries(keyValue.contents)).toEqual(version1);
});
