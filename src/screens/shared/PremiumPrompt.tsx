import { useState, type ReactNode } from 'react';
import {
  AppText,
  ActionButton,
  Sheet,
  useStableCallback,
} from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import {
  FREE_LIMITS,
  PREMIUM_LIMITS,
  type LimitName,
} from '../../store/premium/limits';
import { selectIsPremium } from '../../store/premium/selectors';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseButtons } from './PurchaseButtons';

const FREE_ALLOWANCE: Record<LimitName, string> = {
  lists: `${FREE_LIMITS.lists} lists`,
  symbols: `${FREE_LIMITS.symbols} symbols in each list`,
  portfolios: `${FREE_LIMITS.portfolios} portfolio`,
  alerts: `${FREE_LIMITS.alerts} active alerts`,
};

interface PremiumPrompt {
  /** Render this anywhere in the screen. */
  prompt: ReactNode;
  /** Says which limit was reached, and offers Premium to a user who lacks it. */
  show(reason: LimitName): void;
}

export function usePremiumPrompt(): PremiumPrompt {
  const premium = useAppSelector(selectIsPremium);
  const [reached, setReached] = useState<LimitName | 'premiumCap' | null>(null);
  const close = () => setReached(null);
  const show = useStableCallback((reason: LimitName) =>
    setReached(premium ? 'premiumCap' : reason),
  );

  const prompt =
    reached === 'premiumCap' ? (
      <Sheet open onClose={close} title="Alert limit reached">
        <AppText color="secondaryText">
          Premium includes {PREMIUM_LIMITS.alerts} active alerts. Turn one off
          to make room.
        </AppText>
        <ActionButton label="OK" onPress={close} />
      </Sheet>
    ) : (
      <Sheet open={reached !== null} onClose={close} title="Longwick Premium">
        <AppText color="secondaryText">
          The free plan includes {reached && FREE_ALLOWANCE[reached]}. Premium
          gives you:
        </AppText>
        <PremiumBenefits />
        <PurchaseButtons onGranted={close} />
      </Sheet>
    );
  return { prompt, show };
}
