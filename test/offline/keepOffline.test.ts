import { keepOffline } from '../../src/store/market/keepOffline';
import {
  controlTime,
  expectBars,
  launch,
  launchStore,
  MINUTE,
  settle,
  setUp,
  visit,
  wait,
} from './support/phone';

controlTime();

describe('Keep offline', () => {
  async function keepUntilPage(page, interrupt) {
    const { market, phone } = setUp();
    const app = await launchStore(phone);
    const states = [];
    app.kept.subscribe(kept => states.push(kept.ACME));
    market.inTransit = address =>
      /before/.test(address) && --page === 0 && interrupt({ app, phone });
    app.dispatch(keepOffline('ACME', true));
    await settle();
    return { market, phone, app, states };
  }

  test('downloads the whole history with rising progress', async () => {
    const { market, phone, states } = await keepUntilPage(Infinity);
    const tenths = states.flatMap(state =>
      state?.phase === 'downloading' ? Math.round(state.fraction * 10) : [],
    );
    expect([...new Set(tenths)]).toEqual([0, 2, 4, 6, 8, 10]);
    expect(states.at(-1)).toEqual({
      phase: 'complete',
      since: market.bars('ACME')[0].date,
    });

    phone.online.set(false);
    for (const compression of ['D', 'W', 'M']) {
      const { series, edge } = await visit(
        launch(phone),
        Infinity,
        compression,
      );
      expectBars(series, market.bars('ACME', compression));
      expect(edge).toBe('start');
    }
  });

  test('Cancel asks for no further page', async () => {
    const { market, states } = await keepUntilPage(2, ({ app }) =>
      app.dispatch(keepOffline('ACME', false)),
    );
    await wait(5 * MINUTE);
    expect(market.takeRequests(/compression=D&before/)).toHaveLength(2);
    expect(states.at(-1)).toBeUndefined();
  });

  test('resumes after a lost network and a restart, and fetches no page twice', async () => {
    const { market, phone, app } = await keepUntilPage(3, world =>
      world.phone.online.set(false),
    );
    expect(app.kept.current().ACME.phase).toBe('interrupted');
    await app.quit();
    const again = await launchStore(phone);
    phone.online.set(true);
    await settle();
    expect(again.kept.current().ACME.phase).toBe('complete');
    const pages = market.takeRequests(/before/);
    expect(new Set(pages).size).toBe(pages.length);
  });

  test('on a full disk it says so at the first page, and finishes once there is room', async () => {
    const { market, phone } = setUp();
    const write = jest
      .spyOn(phone.files, 'write')
      .mockRejectedValue(new Error('ENOSPC'));
    const app = await launchStore(phone);
    app.dispatch(keepOffline('ACME', true));
    await settle();
    expect(app.kept.current().ACME.phase).toBe('unsaved');
    expect(market.takeRequests(/before/)).toEqual([]);
    write.mockRestore();
    await wait(MINUTE);
    expect(app.kept.current().ACME.phase).toBe('complete');
  });

  test('a piece found damaged offline is downloaded again on reconnect', async () => {
    const { market, phone, app } = await keepUntilPage(Infinity);
    const { contents } = phone.files;
    const oldest = [...contents.keys()].findLast(path => /pieces/.test(path));
    contents.set(oldest, 'garbage');
    phone.online.set(false);
    expect((await visit(app, Infinity)).edge).toBe('offline');

    phone.online.set(true);
    await settle();
    phone.online.set(false);
    expectBars(
      (await visit(launch(phone), Infinity)).series,
      market.bars('ACME'),
    );
  });

  test('stays whole through a split, without the chart being opened', async () => {
    const { market, phone } = await keepUntilPage(Infinity);
    market.split('ACME', 5);
    phone.clock.advance(360 * MINUTE);
    await wait(MINUTE);
    phone.online.set(false);
    expectBars(
      (await visit(launch(phone), Infinity)).series,
      market.bars('ACME'),
    );
  });
});
