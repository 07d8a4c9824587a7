import { PageCard, Row, SectionLabel } from '../../../components';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import type { NotificationPermission } from '../../../services/types';

const DETAILS: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  denied: 'Blocked. Tap to open system settings',
  undetermined: 'Not allowed yet. Tap to allow',
};

export function NotificationSection() {
  const { status, request, openSettings } = useNotificationPermission();
  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <PageCard flush>
        <Row
          icon={status === 'denied' ? 'bell-off-outline' : 'bell-outline'}
          title="Notifications"
          detail={status ? DETAILS[status] : 'Checking…'}
          chevron
          onPress={status === 'undetermined' ? request : openSettings}
        />
      </PageCard>
    </>
  );
}
