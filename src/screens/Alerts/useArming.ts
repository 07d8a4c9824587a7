import type { ReactNode } from 'react';
import { useStableCallback } from '../../components';
import {
  useNotificationPermission,
  type PermissionControl,
} from '../../hooks/useNotificationPermission';
import { useAppDispatch } from '../../hooks/useStore';
import { armAlert, canArmAlert } from '../../store/alerts/edits';
import type { AlertRule } from '../../store/alerts/rules';
import { usePremiumPrompt } from '../shared/PremiumPrompt';

export interface Arming {
  /** Resolves with whether the alert is now on. At the limit it shows the prompt. */
  arm(id: string, rule: AlertRule): Promise<boolean>;
  permission: PermissionControl;
  /** Render this anywhere in the screen. */
  prompt: ReactNode;
}

/** Turning the first alert on is the moment to ask for notifications, since their purpose is then plain. */
export function useArming(): Arming {
  const dispatch = useAppDispatch();
  const permission = useNotificationPermission();
  const { prompt, show } = usePremiumPrompt();

  const arm = useStableCallback(async (id: string, rule: AlertRule) => {
    // An alert that fired behind the system's question would use up its one notification.
    if (permission.status === 'undetermined' && dispatch(canArmAlert(id))) {
      await permission.request();
    }
    const armed = dispatch(armAlert(id, rule));
    if (!armed) {
      show('alerts');
    }
    return armed;
  });

  return { arm, permission, prompt };
}
