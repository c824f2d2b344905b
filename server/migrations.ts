import type { Migration } from 'kysely';

import type { SubscriptionStatus } from '../src/features/premium/subscription';

/** Times are ISO strings in UTC, which sort and compare alike in SQLite and PostgreSQL. */
export interface SubscriptionRow {
  id: string;
  idempotency_key: string | null;
  /** Expiry is not stored: it follows from `valid_until`. */
  status: Exclude<SubscriptionStatus, 'EXPIRED'>;
  valid_until: string | null;
  created_at: string;
}

/** The tables as they are after the last migration. */
export interface Tables {
  subscriptions: SubscriptionRow;
}

/**
 * Run in name order. Add to these; never change one that has been released. On SQLite a
 * migration is not one transaction, so each step must be safe to run again after a crash.
 */
export const migrations: Record<string, Migration> = {
  '001-subscriptions': {
    up: (database) =>
      database.schema
        .createTable('subscriptions')
        .ifNotExists()
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('idempotency_key', 'text', (column) => column.unique())
        .addColumn('status', 'text', (column) => column.notNull())
        .addColumn('valid_until', 'text')
        .addColumn('created_at', 'text', (column) => column.notNull())
        .execute(),
  },
};
