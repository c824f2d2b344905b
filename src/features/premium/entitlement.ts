import * as z from 'zod/mini';

import type { Subscription } from './subscription';

const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

const time = z.nullable(z.iso.datetime({ offset: true }));

/** The payment service's last answer. Whether it gives Premium depends on the time: see `standingOf`. */
export const entitlementSchema = z.object({
  subscriptionId: z.nullable(z.string()),
  status: z.enum(['none', 'pending', 'active', 'cancelled', 'expired']),
  validUntil: time,
  lastCheckedAt: time,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  subscriptionId: null,
  status: 'none',
  validUntil: null,
  lastCheckedAt: null,
};

const STATUSES = {
  PENDING: 'pending',
  ACTIVE: 'active',
  CANCELLED: 'cancelled',
  EXPIRED: 'expired',
} as const;

export function entitlementFrom(
  { id, status, validUntil }: Subscription,
  nowMs: number,
): Entitlement {
  return {
    subscriptionId: id,
    status: STATUSES[status],
    validUntil,
    lastCheckedAt: new Date(nowMs).toISOString(),
  };
}

/** What an entitlement amounts to at one moment. */
export type Standing =
  | 'none'
  | 'pending'
  /** Cancelled before it was ever active. */
  | 'declined'
  | 'active'
  /** Cancelled, with time left. */
  | 'ending'
  /** Active when last checked, and now less than three days past its end. */
  | 'grace'
  /** The grace ran out before the service could be asked. */
  | 'unconfirmed'
  | 'ended';

export function standingOf({ status, validUntil }: Entitlement, nowMs: number): Standing {
  if (status === 'none' || status === 'pending') return status;
  if (status === 'expired') return 'ended';
  if (validUntil === null) return 'declined';
  const overdueMs = nowMs - Date.parse(validUntil);
  if (status === 'cancelled') return overdueMs < 0 ? 'ending' : 'ended';
  if (overdueMs < 0) return 'active';
  return overdueMs < GRACE_MS ? 'grace' : 'unconfirmed';
}

export function isPremium(standing: Standing): boolean {
  return standing === 'active' || standing === 'ending' || standing === 'grace';
}

/** Whether a subscription gives Premium, or is about to. Another would be one too many. */
export function isLive(standing: Standing): boolean {
  return isPremium(standing) || standing === 'pending';
}

/** Whether the service's last answer is out of date, or soon will be. */
export function awaitsNews({ status, validUntil }: Entitlement, nowMs: number): boolean {
  if (status === 'none' || status === 'expired') return false;
  return status === 'pending' || (validUntil !== null && Date.parse(validUntil) <= nowMs);
}

/** Whether a restored subscription may take the place of the present one with nothing lost. */
export function mayReplace(present: Entitlement, restored: Entitlement, nowMs: number): boolean {
  const worth = (entitlement: Entitlement): number => {
    const standing = standingOf(entitlement, nowMs);
    if (isPremium(standing)) return Date.parse(entitlement.validUntil ?? '');
    // These two may yet turn out to be paid for, so they outrank one that is known to be over.
    return standing === 'pending' || standing === 'unconfirmed' ? 1 : 0;
  };
  return worth(restored) >= worth(present);
}
