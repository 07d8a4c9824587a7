import { createNotificationTaps } from '../../src/services/native/notificationTaps';

const about = (symbol, delivery) => ({ data: { symbol, delivery } });

test('the tap that launched the app waits for the navigator, and arrives once', () => {
  const taps = createNotificationTaps();
  const opened = [];
  taps.report(about('AAPL', 'first'));

  const stop = taps.subscribe(symbol => opened.push(symbol));
  taps.report(about('AAPL', 'first'));
  stop();
  taps.subscribe(symbol => opened.push(symbol));

  expect(opened).toEqual(['AAPL']);
});

test('a later notification for the same symbol opens it again', () => {
  const taps = createNotificationTaps();
  const opened = [];
  taps.subscribe(symbol => opened.push(symbol));

  taps.report(about('AAPL', 'first'));
  taps.report(undefined);
  taps.report(about('AAPL', 'second'));

  expect(opened).toEqual(['AAPL', 'AAPL']);
});
