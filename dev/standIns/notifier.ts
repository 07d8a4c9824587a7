import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/services/types';
import type { Cell } from '../../src/utils/createCell';

export interface NotifierKnobs {
  permission: Cell<NotificationPermission>;
  /** What the user says the first time that the system asks. */
  permissionAnswer: Cell<'granted' | 'denied'>;
  /** Every notification that was shown, oldest first. */
  notifications: Cell<LocalNotification[]>;
  systemSettingsVisits: Cell<number>;
}

interface RecordingNotifier extends Notifier {
  tap(symbol: string): void;
}

/** Like a phone, it asks for permission only once and shows nothing after a denial. */
export function createRecordingNotifier({
  permission,
  permissionAnswer,
  notifications,
  systemSettingsVisits,
}: NotifierKnobs): RecordingNotifier {
  const tapListeners = new Set<(symbol: string) => void>();
  return {
    getStatus: async () => permission.current(),
    async requestPermission() {
      if (permission.current() === 'undetermined') {
        permission.set(permissionAnswer.current());
      }
      return permission.current();
    },
    async notify(notification) {
      if (permission.current() !== 'denied') {
        notifications.set([...notifications.current(), notification]);
      }
    },
    async openSystemSettings() {
      systemSettingsVisits.set(systemSettingsVisits.current() + 1);
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
    tap: symbol => tapListeners.forEach(listener => listener(symbol)),
  };
}
