import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { Unreachable } from '../../src/services/callBackend';
import { selectRecord } from '../../src/store/records';
import { allRecords } from '../../src/store/records/table';
import { list, portfolio, transaction } from '../store/drafts';
import {
  afterKill,
  direct,
  replyLost,
  requestLost,
  signedInPhone,
  syncInTurn,
  type Phone,
} from './phone';
import { createServer, INVESTOR } from './server';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const MINUTE = 60_000;
const ROUTES = { direct, requestLost, replyLost };

/** Few records, so that phones often write the same one. Each write carries a mark of its own. */
const RECORDS = [
  (mark: string) => list('a', mark),
  (mark: string) => list('b', mark),
  (mark: string) => portfolio('main', mark),
  (mark: string) => transaction('buy', { note: mark }),
];

const skew = fc
  .constantFrom(0, 3, -3, 7, -90, 500_000)
  .map(minutes => minutes * MINUTE);

const scenario = (actions: string[]) =>
  fc.record({
    skews: fc.tuple(skew, skew, skew),
    steps: fc.array(
      fc.record({
        action: fc.constantFrom(...actions),
        phone: fc.nat(2),
        record: fc.nat(RECORDS.length - 1),
        route: fc.constantFrom('direct', 'direct', 'requestLost', 'replyLost'),
        pauseMs: fc.constantFrom(1, 1000, 3 * MINUTE),
        jump: skew,
      }),
      { maxLength: 40, size: 'max' },
    ),
  });

type Scenario = ReturnType<typeof scenario> extends fc.Arbitrary<infer S>
  ? S
  : never;

/** Starts a sync and holds back its first reply. Gives the function that lets it finish. */
async function beginSync(phone: Phone, route: typeof direct) {
  let running: Promise<void>;
  const release = await new Promise<() => void>(held => {
    phone.link.route = deliver => {
      phone.link.route = direct;
      return route(deliver).finally(() => new Promise<void>(held));
    };
    running = phone.sync();
  });
  return () => {
    release();
    return running.catch(error => expect(error).toBeInstanceOf(Unreachable));
  };
}

/** Plays the steps, lets the phones settle, and checks that they agree with the server. */
async function play(
  { skews, steps }: Scenario,
  { clocksKnown }: { clocksKnown: boolean },
) {
  const server = createServer({ changesPerReply: 2 });
  const phones: Phone[] = [];
  for (const ms of skews) {
    const phone = await signedInPhone(server);
    phone.services.clock.advance(ms);
    if (clocksKnown) {
      await phone.sync();
      await phone.flush();
    }
    phones.push(phone);
  }

  const underWay = new Map<Phone, () => Promise<void>>();
  const lastWrites = new Map<
    number,
    { mark: string | null; writers: Set<number> }
  >();

  for (const [index, step] of steps.entries()) {
    jest.setSystemTime(Date.now() + step.pauseMs);
    const phone = phones[step.phone];
    const mark = `write ${index}`;
    const draft = RECORDS[step.record](mark);
    const wrote = (left: string | null) =>
      lastWrites.set(step.record, {
        mark: left,
        writers: new Set(lastWrites.get(step.record)?.writers).add(step.phone),
      });
    const finishSync = underWay.get(phone);

    if (step.action === 'save') {
      phone.save(draft);
      wrote(mark);
      await phone.flush();
    } else if (
      step.action === 'delete' &&
      selectRecord(phone.state(), draft.kind, draft.id)
    ) {
      phone.remove(draft);
      wrote(null);
      await phone.flush();
    } else if (step.action === 'sync' && finishSync) {
      underWay.delete(phone);
      await finishSync();
    } else if (step.action === 'sync') {
      underWay.set(phone, await beginSync(phone, ROUTES[step.route]));
    } else if (step.action === 'kill') {
      underWay.delete(phone);
      phones[step.phone] = await afterKill(phone);
    } else if (step.action === 'set clock') {
      phone.services.clock.advance(step.jump);
    }
  }

  await Promise.all([...underWay.values()].map(finish => finish()));
  await syncInTurn(...phones, ...phones);
  jest.clearAllTimers();

  const onServer = sortBy(await server.exchange(INVESTOR), 'id');
  for (const phone of phones) {
    expect(sortBy(allRecords(phone.state().records), 'id')).toEqual(onServer);
  }

  return [...lastWrites].flatMap(([record, { mark, writers }]) => {
    const { kind, id, data } = RECORDS[record](mark ?? '');
    const found = selectRecord(phones[0].state(), kind, id);
    const mayBeRevived =
      kind === 'portfolio' && lastWrites.has(RECORDS.length - 1);
    const newest = mark === null ? undefined : expect.objectContaining(data);
    return mayBeRevived ? [] : [{ found, newest, writers: writers.size }];
  });
}

const ACTIONS = ['save', 'save', 'delete', 'sync', 'sync', 'sync', 'kill'];

test('three phones with wrong clocks, lost replies, kills and edits in flight converge on the newest write', () =>
  fc.assert(
    fc.asyncProperty(scenario(ACTIONS), async steps => {
      for (const { found, newest } of await play(steps, {
        clocksKnown: true,
      })) {
        expect(found).toEqual(newest);
      }
    }),
    { seed: 1, numRuns: 100 },
  ));

test('with clocks that jump and were never corrected they still converge, and no phone loses its own last write', () =>
  fc.assert(
    fc.asyncProperty(scenario([...ACTIONS, 'set clock']), async steps => {
      const records = await play(steps, { clocksKnown: false });
      for (const { found, newest } of records.filter(
        row => row.writers === 1,
      )) {
        expect(found).toEqual(newest);
      }
    }),
    { seed: 2, numRuns: 100 },
  ));
