import type * as Notifee from '@notifee/react-native';
import escape from 'lodash/escape';
import { nanoid } from 'nanoid/non-secure';
import type * as ReactNative from 'react-native';
import { themes } from '../../theme';
import type { KeyValueStore, NotificationPermission, Notifier } from '../types';
import { createNotificationTaps } from './notificationTaps';

const CHANNEL = { id: 'price-alerts', name: 'Price alerts', sound: 'default' };
const ASKED_KEY = 'notification-permission-asked';
const ANDROID_13 = 33;

interface Phone extends Pick<typeof ReactNative, 'Linking' | 'Platform'> {
  keyValue: KeyValueStore;
}

export function createNotifier(
  library: typeof Notifee,
  { Linking, Platform, keyValue }: Phone,
): Notifier {
  const { AndroidImportance, AuthorizationStatus, EventType } = library;
  const notifee = library.default;
  /** On Android, Notifee reads a title and a body as HTML. */
  const asPlainText = (text: string) =>
    Platform.OS === 'android' ? escape(text) : text;

  const taps = createNotificationTaps();
  async function onEvent({ type, detail }: Notifee.Event) {
    if (type === EventType.PRESS) {
      taps.report(detail.notification);
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  async function getStatus(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL.id))
        ? 'denied'
        : 'granted';
    }
    // Android says "denied" before it has ever asked.
    const unasked =
      Platform.OS === 'android'
        ? Platform.Version >= ANDROID_13 && !(await keyValue.getItem(ASKED_KEY))
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return unasked ? 'undetermined' : 'denied';
  }

  return {
    getStatus,

    async requestPermission() {
      await notifee.requestPermission();
      await keyValue.setItem(ASKED_KEY, 'yes');
      return getStatus();
    },

    async notify({ id, title, body, symbol }) {
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { symbol, delivery: nanoid() },
        ios: { sound: 'default' },
        android: {
          channelId: await notifee.createChannel({
            ...CHANNEL,
            importance: AndroidImportance.HIGH,
          }),
          smallIcon: 'ic_notification',
          color: themes.light.colors.accentStrong,
          // Without this, a tap does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    // Notifee's own call does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    onTap(listener) {
      // iOS reports the launching tap as an event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => taps.report(initial?.notification));
      }
      return taps.subscribe(listener);
    },
  };
}
