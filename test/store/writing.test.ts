import pick from 'lodash/pick';
import { deviceChanged } from '../../src/store/deviceSlice';
import { retrySave, selectSaveFailed } from '../../src/store/persistence';
import {
  MANIFEST_KEY,
  type Manifest,
} from '../../src/store/persistence/manifest';
import { startSaving } from '../../src/store/persistence/saving';
import { SAVED_SLICES } from '../../src/store/persistence/sections';
import { createMemoryKeyValue, createTestServices } from '../support/services';
import { launch } from './app';
import { item, list, transaction, transactions } from './drafts';
import {
  atEachOperation,
  createFaultyKeyValue,
  FAULTS,
} from './faultyKeyValue';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const launchOn = (contents = new Map<string, string>()) =>
  launch(
    createTestServices({ keyValue: createFaultyKeyValue(new Map(contents)) }),
  );

type App = Awaited<ReturnType<typeof launchOn>>;

const restart = (app: App) => launchOn(app.services.keyValue.contents);
const savedPart = (app: App) => JSON.stringify(pick(app.state(), SAVED_SLICES));

function strayKeys({ contents }: ReturnType<typeof createMemoryKeyValue>) {
  const manifest: Manifest = JSON.parse(contents.get(MANIFEST_KEY)!);
  const used = [
    MANIFEST_KEY,
    ...manifest.sections.flatMap(section => section.pieces),
  ];
  return [...contents.keys()].filter(key => !used.includes(key));
}

/** Two pages of transactions, the first in several pieces. */
async function usedPhone() {
  const app = await launchOn();
  app.save(list('old'), ...transactions(260, { note: 'n'.repeat(1000) }));
  await app.flush();
  return app;
}

function editSeveralKinds(app: App) {
  app.save(list('new'), item('new', 'AAPL'), transaction('t0', { price: 1 }));
  app.remove(list('old'), transaction('t259'));
  app.dispatch(deviceChanged({ listId: 'new' }));
}

test('an edit is stored unasked, and is there after a restart', async () => {
  const app = await usedPhone();
  editSeveralKinds(app);
  await jest.advanceTimersByTimeAsync(50);
  expect(savedPart(await restart(app))).toBe(savedPart(app));
});

const STARTS = { 'first save': launchOn, 'later save': usedPhone };

for (const [name, start] of Object.entries(STARTS)) {
  test.each(FAULTS)(
    `a ${name} with a fault (%s) at any operation leaves all the old data or all the new`,
    async fault => {
      const phone = await start();
      const outcomes = new Set<string>();

      await atEachOperation(async operations => {
        const app = await restart(phone);
        const { keyValue } = app.services;
        const before = savedPart(app);
        editSeveralKinds(app);
        const after = savedPart(app);

        keyValue.breakAfter(operations, fault);
        await jest.advanceTimersByTimeAsync(50);
        const struck = keyValue.struck();
        const found = savedPart(await restart(app));
        outcomes.add({ [before]: 'old', [after]: 'new' }[found] ?? 'mixed');
        expect(found === after || selectSaveFailed(app.state())).toBe(true);

        keyValue.mend();
        await app.dispatch(retrySave());
        expect(selectSaveFailed(app.state())).toBe(false);
        expect(savedPart(await restart(app)) === after).toBe(true);

        app.save(list('one more'));
        await app.flush();
        expect(strayKeys(keyValue)).toEqual([]);
        return struck;
      });
      expect([...outcomes]).toEqual(['old', 'new']);
    },
  );
}

test('a full disk shows as not saved, takes no more room, and is retried on return to the app', async () => {
  const app = await usedPhone();
  const { keyValue, knobs } = app.services;
  const stop = app.dispatch(startSaving());
  const room = keyValue.contents.size + 2;
  const full = jest
    .spyOn(keyValue, 'setItem')
    .mockImplementation(async (key, value) => {
      if (keyValue.contents.size >= room) {
        throw new Error('database or disk is full');
      }
      keyValue.contents.set(key, value);
    });

  editSeveralKinds(app);
  await expect(app.flush()).rejects.toThrow('full');
  expect(selectSaveFailed(app.state())).toBe(true);
  expect(app.listNames()).toEqual(['new']);
  expect(strayKeys(keyValue)).toEqual([]);

  knobs.visible.set(false);
  await jest.advanceTimersByTimeAsync(0);
  full.mockRestore();
  knobs.visible.set(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(selectSaveFailed(app.state())).toBe(false);
  expect((await restart(app)).listNames()).toEqual(['new']);
  stop();
});

test('an edit made during a slow write is stored after it', async () => {
  const app = await launchOn();
  const { keyValue } = app.services;
  let delay = 1000;
  jest.spyOn(keyValue, 'setItem').mockImplementation(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, delay));
    keyValue.contents.set(key, value);
  });

  app.save(list('tech', 'First'));
  await jest.advanceTimersByTimeAsync(100);
  delay = 1;
  app.save(list('tech', 'Second'));
  await jest.advanceTimersByTimeAsync(2000);
  expect((await restart(app)).listNames()).toEqual(['Second']);
});

test('opening writes nothing, and an edit writes only its own page', async () => {
  const app = await restart(await usedPhone());
  const setItem = jest.spyOn(app.services.keyValue, 'setItem');
  await app.flush();
  expect(setItem).not.toHaveBeenCalled();

  app.save(list('new'));
  await app.flush();
  const [[, page], [lastKey]] = setItem.mock.calls;
  expect(Object.keys(JSON.parse(page))).toEqual(['old', 'new']);
  expect(lastKey).toBe(MANIFEST_KEY);
  expect(setItem).toHaveBeenCalledTimes(2);
});

test.each(['株', '📈', 'a📈', '"\\\0'])(
  'long notes of %j are cut into values under 500 kB, and survive being stored as UTF-8',
  async text => {
    const app = await launchOn();
    app.save(...transactions(250, { note: text.repeat(2000 / text.length) }));
    await app.flush();

    const { contents } = app.services.keyValue;
    for (const [key, value] of contents) {
      expect(Buffer.byteLength(value)).toBeLessThan(500_000);
      contents.set(key, Buffer.from(value).toString());
    }
    expect(savedPart(await restart(app)) === savedPart(app)).toBe(true);
  },
);

test('two runs that take turns on one storage leave it readable', async () => {
  const first = await usedPhone();
  const second = await launch(first.services);
  second.save(transaction('t0', { price: 1 }));
  await second.flush();
  first.save(list('new'));
  await first.flush();
  expect(savedPart(await restart(first)) === savedPart(first)).toBe(true);
});
