import { randomBytes } from 'node:crypto';

import {
  ID_ALPHABET,
  ID_LENGTH,
  type Subscription,
  type SubscriptionStatus,
} from '../src/features/premium/subscription';
import type { Database } from './database';
import type { SubscriptionRow } from './migrations';
import { statusAt, type Term } from './terms';

export function newSubscriptionId(): string {
  // 256 is a multiple of the alphabet's length, so every letter is equally likely.
  return Array.from(randomBytes(ID_LENGTH), (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join(
    '',
  );
}

function present(row: SubscriptionRow, now = new Date()): Subscription {
  return { id: row.id, status: statusAt(row, now), validUntil: row.valid_until };
}

const rows = (database: Database) => database.selectFrom('subscriptions').selectAll();

/** Makes a subscription, or returns the one that this key has already made. */
export async function createSubscription(
  database: Database,
  term: Term,
  idempotencyKey: string | null,
): Promise<Subscription> {
  const row = await database
    .insertInto('subscriptions')
    .values({
      id: newSubscriptionId(),
      idempotency_key: idempotencyKey,
      created_at: new Date().toISOString(),
      ...term,
    })
    // This update changes nothing. Unlike DO NOTHING, it lets one statement return the first row.
    .onConflict((conflict) =>
      conflict.column('idempotency_key').doUpdateSet({ idempotency_key: idempotencyKey }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return present(row);
}

export async function findSubscription(
  database: Database,
  id: string,
): Promise<Subscription | undefined> {
  const row = await rows(database).where('id', '=', id).executeTakeFirst();
  return row && present(row);
}

/** Applies `change` to the stored term, afresh if someone else changed that term meanwhile. */
export async function changeSubscription(
  database: Database,
  id: string,
  change: (term: Term) => Term,
): Promise<Subscription | undefined> {
  const before = await rows(database).where('id', '=', id).executeTakeFirst();
  if (!before) return undefined;
  const after = await database
    .updateTable('subscriptions')
    .set(change(before))
    .where('id', '=', id)
    .where('status', '=', before.status)
    .where('valid_until', 'is not distinct from', before.valid_until)
    .returningAll()
    .executeTakeFirst();
  return after ? present(after) : changeSubscription(database, id, change);
}

/** The newest first. */
export async function listSubscriptions(
  database: Database,
  { status, limit }: { status?: SubscriptionStatus; limit: number },
): Promise<(Subscription & { createdAt: string })[]> {
  const now = new Date();
  let query = rows(database).orderBy('created_at', 'desc').limit(limit);
  if (status === 'EXPIRED') {
    query = query.where('valid_until', '<=', now.toISOString());
  } else if (status) {
    query = query
      .where('status', '=', status)
      .where((is) => is('valid_until', 'is', null).or('valid_until', '>', now.toISOString()));
  }
  const found = await query.execute();
  return found.map((row) => ({ ...present(row, now), createdAt: row.created_at }));
}
