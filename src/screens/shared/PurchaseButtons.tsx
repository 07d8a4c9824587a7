import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, Notice, useStyles, useToast } from '../../components';
import { useAppDispatch } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import {
  requestPremium,
  type PremiumOutcome,
  type PremiumRequest,
} from '../../store/premium/purchases';
import { premiumStyles } from './styles/premium.styles';

/** A cancelled purchase was the user's own choice, and needs no words. */
const PROBLEMS: Record<
  PremiumRequest,
  Partial<Record<PremiumOutcome, string>>
> = {
  purchase: {
    failed: 'The purchase did not go through. Try again.',
    unconfirmed:
      'The app store has not confirmed your purchase yet. Tap Restore purchase in a moment.',
  },
  restore: {
    unchanged: 'The app store has no Premium purchase for this account.',
    failed: 'The app store could not restore purchases. Try again.',
    unconfirmed:
      'The app store has not confirmed your purchase yet. Try again in a moment.',
  },
};

/** Buys or restores Premium, or says that this build cannot. */
export function PurchaseButtons({ onGranted }: { onGranted?(): void }) {
  const { billing } = useServices();
  const styles = useStyles(premiumStyles);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [pending, setPending] = useState<PremiumRequest | null>(null);
  const [problem, setProblem] = useState<string>();

  if (!billing) {
    return (
      <Notice
        inset
        tone="info"
        message="Purchases are unavailable in this version of Longwick."
      />
    );
  }

  async function send(request: PremiumRequest) {
    setPending(request);
    setProblem(undefined);
    const outcome = await dispatch(requestPremium(request));
    setPending(null);
    setProblem(PROBLEMS[request][outcome]);
    if (outcome === 'granted') {
      toast('Premium is on');
      onGranted?.();
    }
  }

  const sends = (request: PremiumRequest) => ({
    busy: pending === request,
    disabled: pending !== null,
    onPress: () => send(request),
  });

  return (
    <View style={styles.stack}>
      {problem && <Notice inset message={problem} />}
      <ActionButton label="Get Premium" {...sends('purchase')} />
      <ActionButton
        kind="text"
        label="Restore purchase"
        {...sends('restore')}
      />
    </View>
  );
}
