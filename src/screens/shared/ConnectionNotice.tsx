import { Notice, type IconName } from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import { useTimeText } from '../../hooks/useTimeText';
import type { ConnectionState } from '../../repositories/Connection';
import { selectConnection } from '../../store/market/selectors';
import { formatLastUpdated } from '../../utils/formatDate';

const CAUSES: Record<ConnectionState, { words: string; icon: IconName }> = {
  offline: { words: 'Offline', icon: 'cloud-off-outline' },
  unreachable: { words: 'Server unreachable', icon: 'cloud-alert-outline' },
  rateLimited: { words: 'Rate limited', icon: 'timer-sand' },
  online: { words: 'Could not refresh', icon: 'cloud-alert-outline' },
};

interface Props {
  /** When the figures on this screen were fetched. */
  fetchedAt: number | null;
  /** This screen's own refresh failed, even if other requests get through. */
  stale?: boolean;
}

/** Says why the screen's figures may be old, and how old. It takes no room otherwise. */
export function ConnectionNotice({ fetchedAt, stale }: Props) {
  const connection = useAppSelector(selectConnection);
  const age = useTimeText(now =>
    fetchedAt ? formatLastUpdated(fetchedAt, now) : null,
  );

  if (connection === 'online' && !stale) {
    return null;
  }
  const { words, icon } = CAUSES[connection];
  return (
    <Notice
      testID="connection-notice"
      icon={icon}
      message={age ? `${words} · ${age}` : words}
    />
  );
}
