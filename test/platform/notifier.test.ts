import { createNotifier } from '../../src/services/native/notifier';
import { createTestServices } from '../support/services';

const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };
const IOS = { OS: 'ios', Version: '18.0' };
const ANDROID_12 = { OS: 'android', Version: 32 };
const ANDROID_13 = { OS: 'android', Version: 33 };

function phoneWith(Platform, status, channelBlocked = false) {
  const notifee = {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
    displayNotification: jest.fn(),
    createChannel: async ({ id }) => id,
    isChannelBlocked: async () => channelBlocked,
    getNotificationSettings: async () => ({
      authorizationStatus: AuthorizationStatus[status],
    }),
  };
  const library = {
    default: notifee,
    AuthorizationStatus,
    AndroidImportance: { HIGH: 4 },
  };
  const { keyValue } = createTestServices();
  return {
    notifee,
    launch: () => createNotifier(library, { Platform, keyValue }),
  };
}

test.each([
  [IOS, 'NOT_DETERMINED', 'undetermined'],
  [IOS, 'DENIED', 'denied'],
  [IOS, 'AUTHORIZED', 'granted'],
  [ANDROID_12, 'DENIED', 'denied'],
  [ANDROID_13, 'DENIED', 'undetermined'],
  [ANDROID_13, 'AUTHORIZED', 'granted'],
])('before asking on %j, %s means %s', async (platform, status, meaning) => {
  expect(await phoneWith(platform, status).launch().getStatus()).toBe(meaning);
});

test('a refusal on Android outlives a restart', async () => {
  const { launch } = phoneWith(ANDROID_13, 'DENIED');

  expect(await launch().requestPermission()).toBe('denied');
  expect(await launch().getStatus()).toBe('denied');
});

test('a blocked channel counts as a refusal', async () => {
  const { launch } = phoneWith(ANDROID_13, 'AUTHORIZED', true);

  expect(await launch().getStatus()).toBe('denied');
});

test.each([
  [IOS, 'M&M.NS <b>'],
  [ANDROID_13, 'M&amp;M.NS &lt;b&gt;'],
])('text stays text on %j', async (platform, sent) => {
  const { launch, notifee } = phoneWith(platform, 'AUTHORIZED');
  const text = 'M&M.NS <b>';

  await launch().notify({ id: '1', title: text, body: text, symbol: 'M&M.NS' });

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: sent, body: sent, data: { symbol: 'M&M.NS' } }],
  ]);
});
