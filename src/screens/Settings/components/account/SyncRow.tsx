import { IconButton, Row, type IconName } from '../../../../components';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useServices } from '../../../../services/ServicesContext';
import { selectAccount } from '../../../../store/account/selectors';
import { selectUnsentCount } from '../../../../store/sync/outbox';
import { selectSync, syncRequested } from '../../../../store/sync/syncSlice';
import type { ThemeColors } from '../../../../theme';
import { formatInstant } from '../../../../utils/formatDate';
import { counted } from '../../../../utils/counted';

interface Look {
  title: string;
  icon: IconName;
  color?: keyof ThemeColors;
}

const PAUSED: Look = {
  title: 'Sync paused',
  icon: 'cloud-off-outline',
  color: 'noticeText',
};
const SYNCING: Look = { title: 'Syncing…', icon: 'cloud-sync-outline' };
const SYNCED: Look = { title: 'Synced', icon: 'cloud-check-outline' };

export function SyncRow() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { session, lastSyncAt } = useAppSelector(selectAccount);
  const { running, problem } = useAppSelector(selectSync);
  const unsent = useAppSelector(selectUnsentCount);

  const pausedBy = session === 'expired' ? 'Your session has ended.' : problem;
  const progress = running || unsent > 0 ? SYNCING : SYNCED;
  // Only a pause adds lines, so that changing a setting does not shift the rows under the finger.
  const lines = [
    pausedBy,
    pausedBy && unsent > 0 && `${counted(unsent, 'change')} waiting`,
    lastSyncAt === null
      ? 'Not synced yet'
      : `Last sync ${formatInstant(lastSyncAt, clock.now())}`,
  ];

  return (
    <Row
      {...(pausedBy ? PAUSED : progress)}
      testID="sync-status"
      detail={lines.filter(Boolean).join('\n')}
      accessory={
        session === 'active' && (
          <IconButton
            icon="sync"
            label="Sync now"
            disabled={running}
            onPress={() => dispatch(syncRequested())}
          />
        )
      }
    />
  );
}
