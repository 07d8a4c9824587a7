import fc from 'fast-check';
import range from 'lodash/range';
import {
  armAlert,
  deleteAlert,
  disarmAlert,
} from '../../src/store/alerts/edits';
import { fireAlerts } from '../../src/store/alerts/fireAlerts';
import { selectAlerts } from '../../src/store/alerts/selectors';
import { refreshPremium } from '../../src/store/premium/purchases';
import {
  selectActiveAlertCount,
  selectCanAddList,
  selectCanAddPortfolio,
  selectCanAddSymbol,
} from '../../src/store/premium/selectors';
import { deleteRecords, saveRecords } from '../../src/store/records';
import { above, createPhone, launch, quoteOf } from './support';

async function openApp() {
  const { services, knobs } = createPhone();
  const app = await launch(services);
  function setPremium(premium) {
    knobs.premium.set(premium);
    return app.dispatch(refreshPremium());
  }
  const arm = (id, value = 200) =>
    app.dispatch(armAlert(`${id}`, above(value)));
  return { ...app, knobs, setPremium, arm };
}

test.each([
  ['list', 3, selectCanAddList, () => ({ name: 'Tech' })],
  [
    'portfolio',
    1,
    selectCanAddPortfolio,
    () => ({ name: 'Main', baseCurrency: 'USD' }),
  ],
  [
    'item',
    50,
    state => selectCanAddSymbol(state, 'tech'),
    n => ({ listId: 'tech', symbol: `S${n}` }),
  ],
])('the free %s limit is %d', async (kind, limit, canAdd, dataOf) => {
  const { dispatch, getState, setPremium } = await openApp();
  for (const n of range(limit)) {
    expect(canAdd(getState())).toBe(true);
    const data = { ...dataOf(n), position: n };
    dispatch(saveRecords([{ kind, id: `${n}`, data }]));
  }
  expect(canAdd(getState())).toBe(false);
  expect(selectCanAddSymbol(getState(), 'another list')).toBe(true);

  await setPremium(true);
  expect(canAdd(getState())).toBe(true);

  await setPremium(false);
  dispatch(deleteRecords([{ kind, id: '0' }]));
  expect(canAdd(getState())).toBe(true);
});

test.each([
  [false, 5],
  [true, 100],
])('with premium %s, %d alerts can be active', async (premium, limit) => {
  const { arm, setPremium, alert } = await openApp();
  await setPremium(premium);
  expect(range(limit + 1).filter(id => arm(id))).toHaveLength(limit);
  expect(alert(`${limit}`)).toBeUndefined();
});

test('after a downgrade every alert stays, can be edited, and fires', async () => {
  const { dispatch, arm, setPremium, knobs } = await openApp();
  await setPremium(true);
  range(8).forEach(id => arm(id));
  await setPremium(false);

  expect(arm('new')).toBe(false);
  expect(arm(7, 300)).toBe(true);
  await dispatch(fireAlerts([quoteOf({ lastPrice: 301 })]));
  expect(knobs.notifications.current()).toHaveLength(8);
});

test('whatever is done, no alert is armed past the limit or fires twice', async () => {
  const steps = fc.array(
    fc.tuple(
      fc.oneof(
        { arbitrary: fc.constant('arm'), weight: 2 },
        fc.constantFrom('disarm', 'delete', 'quote', 'plan'),
      ),
      fc.nat(9),
    ),
    { minLength: 30, maxLength: 60 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async script => {
      const { dispatch, getState, arm, setPremium, knobs } = await openApp();
      // Alert n waits for a price above n.
      const active = new Set();
      let fired = 0;
      for (const [step, n] of script) {
        if (step === 'arm') {
          const room = knobs.premium.current() || active.size < 5;
          expect(arm(n, n)).toBe(room || active.has(n));
          room && active.add(n);
        } else if (step === 'quote') {
          await dispatch(fireAlerts([quoteOf({ lastPrice: n })]));
          fired += range(n).filter(level => active.delete(level)).length;
        } else if (step === 'plan') {
          await setPremium(n < 3);
        } else {
          dispatch((step === 'disarm' ? disarmAlert : deleteAlert)(`${n}`));
          active.delete(n);
        }
        expect(selectActiveAlertCount(getState())).toBe(active.size);
      }
      expect(knobs.notifications.current()).toHaveLength(fired);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('toggling an alert does not move its row', async () => {
  const { dispatch, getState, arm } = await openApp();
  [30, 10, 20].forEach(value => arm(value, value));
  dispatch(disarmAlert('10'));
  expect(selectAlerts(getState()).map(a => a.id)).toEqual(['10', '20', '30']);
});
