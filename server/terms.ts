import type { SubscriptionStatus } from '../src/features/premium/subscription';
import type { SubscriptionRow } from './migrations';

/** The part of a subscription that changes over its life. */
export type Term = Pick<SubscriptionRow, 'status' | 'valid_until'>;

/** How much time to grant: whole months, unless `until` names the end. */
export interface Period {
  months: number;
  until?: Date;
}

export const PENDING: Term = { status: 'PENDING', valid_until: null };

export function statusAt({ status, valid_until }: Term, now: Date): SubscriptionStatus {
  return valid_until !== null && new Date(valid_until) <= now ? 'EXPIRED' : status;
}

/** The same day of a later month, or that month's last day if it is too short. */
function addMonths(start: Date, months: number): Date {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + months);
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}

function activeFrom(start: Date, { months, until }: Period): Term {
  return { status: 'ACTIVE', valid_until: (until ?? addMonths(start, months)).toISOString() };
}

export function activate(term: Term, period: Period, now: Date): Term {
  if (term.status !== 'PENDING') {
    throw new Error(`This subscription is ${statusAt(term, now)}, not PENDING. Use "renew".`);
  }
  return activeFrom(now, period);
}

/** Months are added to the time that is left, so renewing early loses none. */
export function renew(term: Term, period: Period, now: Date): Term {
  if (term.status === 'PENDING') throw new Error('This subscription is PENDING. Use "activate".');
  const paidUntil = new Date(term.valid_until ?? now);
  return activeFrom(paidUntil > now ? paidUntil : now, period);
}

export function cancel({ valid_until }: Term): Term {
  return { status: 'CANCELLED', valid_until };
}
