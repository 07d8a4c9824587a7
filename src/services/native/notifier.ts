import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { nanoid } from 'nanoid/non-secure';
import { Linking, Platform } from 'react-native';
import { themes } from '../../theme';
import type { KeyValueStore, NotificationPermission, Notifier } from '../types';

const CHANNEL = {
  id: 'price-alerts',
  name: 'Price alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ASKED_KEY = 'notification-permission-asked';
const ANDROID_13 = 33;

/** On Android, Notifee reads a title and a body as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? escape(text) : text;

/** Listens from launch, and keeps a tap that comes before the navigator does. */
function listenForTaps(): Notifier['onTap'] {
  const listeners = new Set<(symbol: string) => void>();
  let waiting: Notification | undefined;
  let lastDelivery: unknown;

  function tapped(notification?: Notification) {
    const { symbol, delivery } = notification?.data ?? {};
    waiting = listeners.size === 0 ? notification : undefined;
    // Android can report a launching tap twice: as an event, and as the initial notification.
    if (!waiting && typeof symbol === 'string' && delivery !== lastDelivery) {
      lastDelivery = delivery;
      listeners.forEach(listener => listener(symbol));
    }
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      tapped(detail.notification);
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return listener => {
    listeners.add(listener);
    tapped(waiting);
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => tapped(initial?.notification));
    }
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createNotifier(keyValue: KeyValueStore): Notifier {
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
          channelId: await notifee.createChannel(CHANNEL),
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

    onTap: listenForTaps(),
  };
}
