import { useEffect, useState } from 'react';
import type { LocalNotification } from '../../../src/services/types';
import type { Cell } from '../../../src/utils/createCell';
import { styles } from './standIns.styles';

const SHOWN_FOR_MS = 5000;

interface Props {
  notifications: Cell<LocalNotification[]>;
  onTap(symbol: string): void;
}

/** Shows each new notification for a moment, where a phone's banner would be. */
export function NotificationToast({ notifications, onTap }: Props) {
  const [shown, setShown] = useState<LocalNotification>();
  useEffect(
    () => notifications.subscribe(all => setShown(all.at(-1))),
    [notifications],
  );
  useEffect(() => {
    const timer = setTimeout(() => setShown(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) {
    return null;
  }
  return (
    <button
      data-testid="notification"
      style={styles.toast}
      onClick={() => {
        setShown(undefined);
        onTap(shown.symbol);
      }}
    >
      <div style={styles.toastTitle}>{shown.title}</div>
      {shown.body}
    </button>
  );
}
