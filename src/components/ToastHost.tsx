import uniqueId from 'lodash/uniqueId';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { createRequiredContext } from '../utils/createRequiredContext';
import { CurrentToast, type Toast } from './ToastBar';
import type { Action } from './types';

const READ_MS = 3000;
const MS_PER_CHARACTER = 80;
const ACT_MS = 6000;

type ShowToast = (message: string, action?: Action) => void;

const [ToastProvider, useToast] = createRequiredContext<ShowToast>('Toast');
export { useToast };

function lifetimeOf({ message, action }: Toast): number {
  return Math.max(action ? ACT_MS : READ_MS, message.length * MS_PER_CHARACTER);
}

/** Holds one brief message at a time, so that it outlives the screen that asked for it. `ToastBar` shows it. */
export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback<ShowToast>((message, action) => {
    const dismiss = () => setToast(null);
    setToast({ key: uniqueId(), message, action, dismiss });
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(toast.dismiss, lifetimeOf(toast));
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastProvider value={show}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ToastProvider>
  );
}
