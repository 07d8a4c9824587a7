import {
  refreshPremium,
  requestPremium,
} from '../../src/store/premium/purchases';
import { selectIsPremium } from '../../src/store/premium/selectors';
import { startPremium } from '../../src/store/premium/startPremium';
import { createPhone, gate, launch, settle } from './support';

async function openApp(overrides) {
  const phone = createPhone(overrides);
  const app = await launch(phone.services);
  return { ...phone, ...app, premium: () => selectIsPremium(app.getState()) };
}

test.each([
  ['purchase', 'sells', false, 'granted'],
  ['purchase', 'cancels', false, 'unchanged'],
  ['purchase', 'refuses', false, 'failed'],
  ['purchase', 'unreachable', false, 'failed'],
  ['restore', 'sells', true, 'granted'],
  ['restore', 'sells', false, 'unchanged'],
  ['restore', 'refuses', true, 'failed'],
])(
  '%s when the app store %s (bought before: %s) is %s',
  async (request, mood, boughtBefore, outcome) => {
    const { dispatch, knobs, premium } = await openApp();
    knobs.appStore.set(mood);
    knobs.purchasedBefore.set(boughtBefore);
    expect(await dispatch(requestPremium(request))).toBe(outcome);
    expect(premium()).toBe(outcome === 'granted');
  },
);

test('a purchase counts only once the status confirms it', async () => {
  const { dispatch, services, premium } = await openApp();
  services.billing.purchase = async () => ({ premium: true });
  expect(await dispatch(requestPremium('purchase'))).toBe('unconfirmed');
  expect(premium()).toBe(false);
});

test('without billing nobody is premium', async () => {
  const { dispatch, premium } = await openApp({ billing: null });
  await dispatch(refreshPremium());
  expect(await dispatch(requestPremium('purchase'))).toBe('failed');
  expect(premium()).toBe(false);
});

test('premium outlives a launch at which the app store is unreachable', async () => {
  const { dispatch, handle, services, knobs } = await openApp();
  await dispatch(requestPremium('purchase'));
  await handle.flush();

  knobs.appStore.set('unreachable');
  const next = await launch(services);
  await next.dispatch(refreshPremium());
  expect(selectIsPremium(next.getState())).toBe(true);
});

test.each(['visible', 'online'])(
  'a lapsed subscription is noticed when the app is %s again',
  async signal => {
    const { dispatch, services, knobs, premium } = await openApp();
    knobs.premium.set(true);
    dispatch(startPremium());
    await settle();
    expect(premium()).toBe(true);

    services[signal].set(false);
    knobs.premium.set(false);
    services[signal].set(true);
    await settle();
    expect(premium()).toBe(false);
  },
);

test('a slow status from before a purchase does not undo it', async () => {
  const { dispatch, services, premium } = await openApp();
  const slow = gate();
  jest.spyOn(services.billing, 'getStatus').mockReturnValueOnce(slow.opened);
  const checking = dispatch(refreshPremium());
  await dispatch(requestPremium('purchase'));
  slow.open({ premium: false });
  await checking;
  expect(premium()).toBe(true);
});
