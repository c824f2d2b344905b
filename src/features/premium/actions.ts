import { randomUUID } from 'expo-crypto';

// By its full name, which is the one that a build with the stand-in replaces.
import { payments } from '@/features/premium/payments';

import { readClock, saveClock, setClock } from './clock';
import { entitlementFrom, isLive, mayReplace, type Entitlement } from './entitlement';
import type { PaymentAnswer, PaymentFailure } from './payment-service';
import { changeEntitlement, entitlementReady, getEntitlement, refreshStanding } from './store';

/** After `answered`, the store holds what the service said. */
export type Outcome = 'answered' | 'kept-better' | 'unsaved' | PaymentFailure;

function entitlementOrFailure(answer: PaymentAnswer): Entitlement | PaymentFailure {
  if ('failure' in answer) return answer.failure;
  if (answer.answeredAtMs !== undefined) setClock(answer.answeredAtMs);
  void saveClock();
  return entitlementFrom(answer.subscription, readClock());
}

async function save(change: Parameters<typeof changeEntitlement>[0]): Promise<Outcome> {
  return (await changeEntitlement(change)) ? 'answered' : 'unsaved';
}

/** Asks about the stored subscription. Only the service's own answer changes it. */
export async function recheck(): Promise<Outcome> {
  const id = getEntitlement().subscriptionId;
  if (!id) return 'answered';
  const result = entitlementOrFailure(await payments.check(id));
  if (typeof result === 'string' && result !== 'unknown') return result;

  // An unknown id is kept, so that Premium returns once a backend's lost data is put back.
  const news = result === 'unknown' ? ({ status: 'none' } as const) : result;
  // A slow answer may arrive after another subscription has taken this one's place.
  const outcome = await save((present) => (present.subscriptionId === id ? news : {}));
  return result === 'unknown' ? result : outcome;
}

/** Takes up the subscription with this id, unless the present one is worth more. */
export async function restore(id: string): Promise<Outcome> {
  await entitlementReady;
  if (id === getEntitlement().subscriptionId) return recheck();
  const restored = entitlementOrFailure(await payments.check(id));
  if (typeof restored === 'string') return restored;
  return mayReplace(getEntitlement(), restored, readClock()) ? save(() => restored) : 'kept-better';
}

async function requestSubscription(): Promise<Outcome> {
  // The key is stored before it is sent, so a retry repeats it even after a restart.
  const unanswered = getEntitlement().idempotencyKey;
  const idempotencyKey = unanswered ?? randomUUID();
  if (!(await changeEntitlement(() => ({ idempotencyKey })))) return 'unsaved';

  const result = entitlementOrFailure(await payments.subscribe(idempotencyKey));
  if (typeof result === 'string') return result;
  const outcome = await save(() => ({ ...result, idempotencyKey: null }));
  // A key from long ago can bring back a subscription that has since ended.
  const stale = unanswered !== null && outcome === 'answered' && !isLive(refreshStanding());
  return stale ? requestSubscription() : outcome;
}

async function subscribeUnlessLive(): Promise<Outcome> {
  await entitlementReady;
  // A subscription that looks over may have been renewed since it was last checked.
  const checked = await recheck();
  if (checked !== 'answered' && checked !== 'unknown') return checked;
  return isLive(refreshStanding()) ? 'answered' : requestSubscription();
}

let subscribing: Promise<Outcome> | undefined;

/** Never makes a second subscription, however often it is called. */
export function subscribe(): Promise<Outcome> {
  subscribing ??= subscribeUnlessLive().finally(() => (subscribing = undefined));
  return subscribing;
}
