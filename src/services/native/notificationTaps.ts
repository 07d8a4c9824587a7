import type { Notification } from '@notifee/react-native';
import type { Notifier } from '../types';

interface NotificationTaps {
  report(notification?: Notification): void;
  subscribe: Notifier['onTap'];
}

/** Keeps a tap that comes before the navigator does, and passes each on once. */
export function createNotificationTaps(): NotificationTaps {
  const listeners = new Set<(symbol: string) => void>();
  let waiting: string | undefined;
  let lastDelivery: unknown;

  return {
    report(notification) {
      const { symbol, delivery } = notification?.data ?? {};
      // Android can report a launching tap twice: as an event, and as the initial notification.
      if (typeof symbol === 'string' && delivery !== lastDelivery) {
        lastDelivery = delivery;
        waiting = listeners.size === 0 ? symbol : undefined;
        listeners.forEach(listener => listener(symbol));
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      if (waiting) {
        listener(waiting);
        waiting = undefined;
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
