import {
  armAlert,
  deleteAlert,
  disarmAlert,
} from '../../src/store/alerts/edits';
import { fireAlerts } from '../../src/store/alerts/fireAlerts';
import {
  movePosition,
  recordTransaction,
  selectPositions,
} from '../../src/store/portfolio';
import { positionId } from '../../src/store/records';
import { moveItem, selectItems } from '../../src/store/watch';
import { above, quoteOf } from '../alerts/support';
import { item, list, portfolio, transaction } from '../store/drafts';
import { signedInPhone, syncInTurn } from './phone';
import { createServer } from './server';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const wait = () => jest.setSystemTime(Date.now() + 1000);

let server, first, second;

async function settle() {
  await syncInTurn(second, first, second, first);
  wait();
}

function expectOnBoth(read, expected) {
  expect([read(first), read(second)]).toMatchObject([expected, expected]);
}

beforeEach(async () => {
  server = createServer();
  first = await signedInPhone(server);
  second = await signedInPhone(server);
});

describe('an alert that fires', () => {
  const alerts = phone => phone.live('alert');

  beforeEach(async () => {
    first.dispatch(armAlert('a', above(109)));
    await settle();
  });

  test.each([
    ['edit', armAlert('a', above(150)), [{ value: 150, state: 'active' }]],
    ['switching off', disarmAlert('a'), [{ state: 'disabled' }]],
    ['delete', deleteAlert('a'), []],
  ])('gives way to an earlier %s on another phone', async (_, edit, left) => {
    first.dispatch(edit);
    wait();
    await second.dispatch(fireAlerts([quoteOf()]));
    await settle();
    expectOnBoth(alerts, left);
  });

  test('is triggered on every phone, and can be armed again on any', async () => {
    await second.dispatch(fireAlerts([quoteOf()]));
    await settle();
    expectOnBoth(alerts, [{ state: 'triggered' }]);

    first.dispatch(armAlert('a', above(109)));
    await settle();
    expectOnBoth(alerts, [{ state: 'active' }]);
  });

  test('still carries its own phone’s later edit', async () => {
    first.dispatch(armAlert('a', above(150)));
    wait();
    second.dispatch(armAlert('a', above(105)));
    await second.dispatch(fireAlerts([quoteOf()]));
    await settle();
    expectOnBoth(alerts, [{ value: 105, state: 'triggered' }]);
  });
});

test('renumbering a list brings back no symbol that another phone removed', async () => {
  const tied = ['A', 'B', 'C', 'D'].map(symbol => item('tech', symbol, 1));
  first.save(list('tech'), ...tied);
  await settle();
  first.remove(tied[2]);
  wait();
  second.dispatch(moveItem('tech', 3, 1));
  await settle();
  expectOnBoth(
    phone => selectItems(phone.state(), 'tech').map(row => row.symbol),
    ['A', 'D', 'B'],
  );
});

describe('a position dragged on another phone keeps its place', () => {
  const order = phone =>
    selectPositions(phone.state(), 'main').map(row => row.symbol);
  const buy = symbol => recordTransaction(transaction('', { symbol }).data);

  test('when this one renumbers the portfolio', async () => {
    first.save(portfolio('main'));
    for (const symbol of ['A', 'B', 'C', 'D']) {
      first.save(transaction(symbol, { symbol }), {
        kind: 'position',
        id: positionId('main', symbol),
        data: { portfolioId: 'main', symbol, position: 1 },
      });
    }
    await settle();
    first.dispatch(movePosition('main', 'C', 'A'));
    wait();
    second.dispatch(movePosition('main', 'D', 'B'));
    await settle();
    expectOnBoth(order, ['C', 'A', 'D', 'B']);
  });

  test('when this one records its first trade in that symbol', async () => {
    first.save(portfolio('main'));
    first.dispatch(buy('A'));
    await settle();
    first.dispatch(buy('B'));
    first.dispatch(movePosition('main', 'B', 'A'));
    wait();
    second.dispatch(buy('B'));
    await settle();
    expectOnBoth(order, ['B', 'A']);
  });
});

test('a portfolio that a transaction brings back keeps the name that a third phone gave it', async () => {
  const third = await signedInPhone(server);
  first.save(portfolio('main'));
  await settle();
  await third.sync();
  first.remove(portfolio('main'));
  wait();
  third.save(portfolio('main', 'Pension'));
  wait();
  second.save(transaction('late'));
  await settle();
  await third.sync();
  await settle();
  expectOnBoth(phone => phone.live('portfolio'), [{ name: 'Pension' }]);
});
