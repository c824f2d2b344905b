import * as z from 'zod/mini';
import { create } from 'zustand';

import { createCollection } from '@/platform/storage/collection';

import { clockReady, readClock } from './clock';
import { entitlementSchema, NO_ENTITLEMENT, standingOf, type Standing } from './entitlement';

const recordSchema = z.extend(entitlementSchema, {
  /** The key of a Subscribe that has had no answer yet, to be sent again by the next. */
  idempotencyKey: z.nullable(z.string()),
});
type EntitlementRecord = z.infer<typeof recordSchema>;

const NO_RECORD: EntitlementRecord = { ...NO_ENTITLEMENT, idempotencyKey: null };

// "Delete all data" spares it, since nothing else could restore the subscription.
const stored = createCollection({
  name: 'entitlement',
  version: 1,
  schema: recordSchema,
  keptOnErase: true,
});

interface PremiumState {
  loaded: boolean;
  entitlement: EntitlementRecord;
  standing: Standing;
}

export const usePremium = create<PremiumState>(() => ({
  loaded: false,
  entitlement: NO_RECORD,
  standing: 'none',
}));

/** Judges the stored entitlement by the present time, and tells the screens. */
export function refreshStanding(): Standing {
  const entitlement = stored.useStore.getState().records.current ?? NO_RECORD;
  const standing = standingOf(entitlement, readClock());
  usePremium.setState({ entitlement, standing });
  return standing;
}

export const entitlementReady: Promise<void> = Promise.all([stored.ready, clockReady]).then(() => {
  stored.useStore.subscribe(refreshStanding);
  refreshStanding();
  usePremium.setState({ loaded: true });
});

export function getEntitlement(): EntitlementRecord {
  return usePremium.getState().entitlement;
}

/** `change` sees the record as it is at its turn to write. Resolves to false if the write failed. */
export async function changeEntitlement(
  change: (present: EntitlementRecord) => Partial<EntitlementRecord>,
): Promise<boolean> {
  let found = false;
  const changed = (present: EntitlementRecord): EntitlementRecord => {
    found = true;
    return { ...present, ...change(present) };
  };
  // `update` passes over a record that is missing or damaged.
  return (
    (await stored.update('current', changed)) &&
    (found || stored.put('current', changed(getEntitlement())))
  );
}
