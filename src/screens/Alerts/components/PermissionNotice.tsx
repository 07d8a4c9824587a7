import { Notice } from '../../../components';
import type { PermissionControl } from '../../../hooks/useNotificationPermission';

interface Props {
  permission: PermissionControl;
  anyActive: boolean;
}

export function PermissionNotice({ permission, anyActive }: Props) {
  if (permission.status === 'denied') {
    return (
      <Notice
        icon="bell-off-outline"
        message="Notifications are off, so alerts show only here."
        action={{ label: 'Open settings', onPress: permission.openSettings }}
      />
    );
  }
  // Alerts can arrive by sync on a phone that was never asked.
  return permission.status === 'undetermined' && anyActive ? (
    <Notice
      tone="info"
      icon="bell-outline"
      message="Allow notifications to hear when an alert fires."
      action={{ label: 'Allow', onPress: permission.request }}
    />
  ) : null;
}
