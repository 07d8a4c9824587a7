import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import Animated from 'react-native-reanimated';
import { AppText } from './AppText';
import { fadeIn, toastStyles } from './styles/ToastBar.styles';
import { useTheme } from './ThemeScope';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { useStyles } from './useStyles';

export interface Toast {
  key: string;
  message: string;
  action?: Action;
  dismiss(): void;
}

export const CurrentToast = createContext<Toast | null>(null);

/** The current toast, as a row for its screen to place. */
export function ToastBar() {
  const { colors } = useTheme();
  const styles = useStyles(toastStyles);
  const toast = useContext(CurrentToast);
  const focused = useIsFocused();
  // A screen skips a toast from before it opened, so that it does not shift as that ends.
  const [earlier] = useState(toast);
  if (!toast || toast === earlier || !focused) {
    return null;
  }
  const { key, message, action, dismiss } = toast;
  return (
    <Animated.View
      key={key}
      role="status"
      aria-live="polite"
      testID="toast"
      style={[styles.bar, fadeIn]}
    >
      <AppText
        variant="small"
        weight="medium"
        color="page"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          rippleColor={colors.outline}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        >
          <AppText
            variant="small"
            weight="bold"
            color="accentTint"
            style={styles.action}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}
