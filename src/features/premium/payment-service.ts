import type { Subscription } from './subscription';

export type PaymentFailure =
  /** No answer in time, or one that is not the service's own. Says nothing about a subscription. */
  | 'unreachable'
  | 'refused'
  /** The service itself says that it has no such subscription. */
  | 'unknown'
  | 'no-address'
  | 'insecure-address';

export type PaymentAnswer =
  | { subscription: Subscription; /** By the service's clock. */ answeredAtMs?: number }
  | { failure: PaymentFailure };

/** Where a store's billing would go. Neither call rejects. */
export interface PaymentService {
  /** The same key always gives the same subscription, so it is safe to repeat. */
  subscribe(idempotencyKey: string): Promise<PaymentAnswer>;
  check(id: string): Promise<PaymentAnswer>;
}
