import type { Billing, BillingStatus } from '../../src/services/types';
import type { Cell } from '../../src/utils/createCell';

/** `refuses` fails a purchase or restore; `unreachable` fails a status check too. */
type StoreMood = 'sells' | 'cancels' | 'refuses' | 'unreachable';

export interface BillingKnobs {
  premium: Cell<boolean>;
  /** Whether the store holds an earlier purchase to restore. */
  purchasedBefore: Cell<boolean>;
  appStore: Cell<StoreMood>;
}

export function createLocalBilling({
  premium,
  purchasedBefore,
  appStore,
}: BillingKnobs): Billing {
  async function getStatus(): Promise<BillingStatus> {
    if (appStore.current() === 'unreachable') {
      throw new Error('The store could not be reached');
    }
    return { premium: premium.current() };
  }

  async function grantIf(entitled: boolean): Promise<BillingStatus> {
    if (appStore.current() === 'refuses') {
      throw new Error('The store refused');
    }
    if (entitled && appStore.current() === 'sells') {
      premium.set(true);
    }
    return getStatus();
  }

  return {
    getStatus,
    purchase: () => grantIf(true),
    restore: () => grantIf(purchasedBefore.current()),
  };
}
