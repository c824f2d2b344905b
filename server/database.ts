import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

import { logFailure } from './log';
import { migrations, type Tables } from './migrations';
import { openSqlite } from './sqlite';

export type Database = Kysely<Tables>;

/** Short enough that the app gets an answer before it gives up. */
const POSTGRES_TIMEOUT_MS = 8000;

function dialectFor(location: string): Dialect {
  if (!location.includes('://')) return new SqliteDialect({ database: openSqlite(location) });
  const pool = new Pool({
    connectionString: location,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
  });
  // Unheard, an idle connection's failure would end the process. The pool replaces it.
  pool.on('error', logFailure);
  return new PostgresDialect({ pool });
}

/** Opens a `postgres://` address or a SQLite file's path, and brings its tables up to date. */
export async function openDatabase(location: string): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: dialectFor(location) });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error as Error;
  }
  return db;
}
