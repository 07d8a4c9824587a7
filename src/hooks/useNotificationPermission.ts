import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { NotificationPermission } from '../services/types';

export interface PermissionControl {
  /** Null until the system has answered. */
  status: NotificationPermission | null;
  /** Resolves once the user has answered, whatever the answer. */
  request(): Promise<void>;
  openSettings(): void;
}

/** It changes in the system's settings, so it is read again on each return to the app or the screen. */
export function useNotificationPermission(): PermissionControl {
  const { notifier, visible, crashes } = useServices();
  const [status, setStatus] = useState<NotificationPermission | null>(null);

  const track = useCallback(
    (answer: Promise<NotificationPermission>) =>
      answer.then(setStatus, error => crashes.report(error)),
    [crashes],
  );

  useFocusEffect(
    useCallback(() => {
      track(notifier.getStatus());
      return visible.subscribe(shown => shown && track(notifier.getStatus()));
    }, [notifier, track, visible]),
  );

  return {
    status,
    request: () => track(notifier.requestPermission()),
    openSettings: () =>
      notifier.openSystemSettings().catch(error => crashes.report(error)),
  };
}
