import type { PaymentAnswer, PaymentService } from '@/features/premium/payment-service';
import { subscriptionSchema } from '@/features/premium/subscription';

import subscriptions from './subscriptions.json';

export const standInId = (kind: 'active' | 'pending' | 'cancelled' | 'expired'): string =>
  subscriptions[`stand-in-${kind}`].id;

async function check(id: string): Promise<PaymentAnswer> {
  const fixed = Object.values(subscriptions).find((subscription) => subscription.id === id);
  return fixed ? { subscription: subscriptionSchema.parse(fixed) } : { failure: 'unknown' };
}

/** What `PAYMENT_STAND_IN=accepting` builds in: a fixed answer for each id, and no network. */
export const payments: PaymentService = { check, subscribe: () => check(standInId('active')) };
