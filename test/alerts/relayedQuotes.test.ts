import { armAlert } from '../../src/store/alerts/edits';
import { runBackgroundCheck } from '../../src/store/alerts/runBackgroundCheck';
import { startAlerts } from '../../src/store/alerts/startAlerts';
import { refreshQuotes } from '../../src/store/market/refreshQuotes';
import {
  selectQuote,
  selectQuoteFetchedAt,
} from '../../src/store/market/selectors';
import { openRelay } from '../server/support/relay';
import { quoteRow } from '../server/support/scriptedSource';
import { above, createPhone, launch, NOW } from './support';

const HOUR = 3_600_000;

/** A phone behind the backend's own relay, which has had one good quote of AAPL at 110. */
async function behindRelay() {
  const { relay, source, clock } = openRelay();
  await relay.quotes(['AAPL']);
  const fetch = async () => Response.json(await relay.quotes(['AAPL']));
  const { services } = createPhone({ backend: { url: '', fetch } });
  const app = await launch(services);
  app.dispatch(startAlerts());
  function wait(ms) {
    clock.time += ms;
    services.clock.advance(ms);
  }
  const shown = () => [
    selectQuote(app.getState(), 'AAPL').lastPrice,
    selectQuoteFetchedAt(app.getState(), 'AAPL'),
  ];
  return { ...app, source, wait, shown };
}

test.each([
  ['no row', []],
  ['no price', [quoteRow('AAPL', { lastPrice: null })]],
  ['a price of zero', [quoteRow('AAPL', { lastPrice: 0 })]],
  ['a malformed row', [quoteRow('AAPL', { change: 'up' })]],
  ['an older quote', [quoteRow('AAPL', { quotedAt: '2024-04-30T15:00:00Z' })]],
])(
  'when the source sends %s, the last good quote shows with its age and fires nothing',
  async (_, rows) => {
    const { dispatch, handle, alert, source, wait, shown } =
      await behindRelay();
    source.quoteRows = rows;
    wait(HOUR);
    dispatch(armAlert('a', above(109)));
    await dispatch(refreshQuotes());
    await runBackgroundCheck(handle);
    expect(alert('a').state).toBe('active');
    expect(shown()).toEqual([110, Date.parse(NOW)]);

    source.quoteRows = [quoteRow('AAPL')];
    wait(HOUR);
    await dispatch(refreshQuotes());
    expect(alert('a').state).toBe('triggered');
  },
);

test('a quote that the phone already holds keeps the time of its last good fetch', async () => {
  const { dispatch, source, wait, shown } = await behindRelay();
  dispatch(armAlert('a', above(200)));
  wait(HOUR);
  await dispatch(refreshQuotes());
  source.quoteRows = [];
  wait(HOUR);
  await dispatch(refreshQuotes());
  expect(shown()).toEqual([110, Date.parse(NOW) + HOUR]);
});

test('the closing quote, which the source repeats all weekend, still fires', async () => {
  const { dispatch, alert, wait } = await behindRelay();
  dispatch(armAlert('a', above(200)));
  await dispatch(refreshQuotes());
  wait(50 * HOUR);
  dispatch(armAlert('a', above(109)));
  await dispatch(refreshQuotes());
  expect(alert('a').state).toBe('triggered');
});
