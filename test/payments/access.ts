import { entitlementFrom, NO_ENTITLEMENT } from '@/features/premium/entitlement';
import { changeEntitlement, entitlementReady } from '@/features/premium/store';
import { subscriptionSchema } from '@/features/premium/subscription';

import subscriptions from './subscriptions.json';

const FIXED = {
  premium: subscriptions['stand-in-active'],
  lapsed: subscriptions['stand-in-expired'],
};

/** Stores the entitlement of a user with this access. */
export async function setAccess(access: 'free' | keyof typeof FIXED): Promise<void> {
  const entitlement =
    access === 'free'
      ? NO_ENTITLEMENT
      : entitlementFrom(subscriptionSchema.parse(FIXED[access]), Date.now());
  await entitlementReady;
  await changeEntitlement(() => ({ ...entitlement, idempotencyKey: null }));
}
