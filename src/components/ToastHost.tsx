import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { createRequiredContext } from '../utils/createRequiredContext';
import { feedbackStyles } from './styles/feedback.styles';
import type { Action } from './types';
import { useStyles } from './useStyles';

const READ_MS = 3000;
const ACT_MS = 6000;

type ShowToast = (message: string, action?: Action) => void;

interface Toast {
  serial: number;
  message: string;
  action?: Action;
}

const [ToastProvider, useToast] = createRequiredContext<ShowToast>('Toast');
export { useToast };

/** Shows one brief message at a time. It outlives the screen that asked for it. */
export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles(feedbackStyles);
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback<ShowToast>((message, action) => {
    setToast(last => ({ serial: (last?.serial ?? 0) + 1, message, action }));
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, []);

  return (
    <ToastProvider value={show}>
      {children}
      {toast && (
        <Snackbar
          key={toast.serial}
          visible
          testID="toast"
          duration={toast.action ? ACT_MS : READ_MS}
          action={
            toast.action && {
              ...toast.action,
              contentStyle: styles.toastAction,
              labelStyle: styles.toastActionLabel,
            }
          }
          onDismiss={() => setToast(now => (now === toast ? null : now))}
          pointerEvents={toast.action ? 'box-none' : 'none'}
          wrapperStyle={
            landscape ? styles.toastPlaceLandscape : styles.toastPlace
          }
          style={[styles.toast, landscape && styles.toastLandscape]}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastProvider>
  );
}
