import { entitlementFrom, NO_ENTITLEMENT } from '@/features/premium/entitlement';
import type { PremiumAccess } from '@/features/premium/gate';
import { changeEntitlement, entitlementReady } from '@/features/premium/store';
import { subscriptionSchema } from '@/features/premium/subscription';

import subscriptions from './subscriptions.json';

const FIXED = {
  premium: subscriptions['stand-in-active'],
  lapsed: subscriptions['stand-in-expired'],
};

/** Stores the entitlement of a user with this access. */
export async function setAccess(access: PremiumAccess): Promise<void> {
  const entitlement =
    access === 'free'
      ? NO_ENTITLEMENT
      : entitlementFrom(subscriptionSchema.parse(FIXED[access]), Date.now());
  await entitlementReady;
  await changeEntitlement(() => ({ ...entitlement, idempotencyKey: null }));
}
