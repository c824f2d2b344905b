import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

// Node's own `node:sqlite`, packaged with its binaries so that Node 20 has it too.
import { DatabaseSync } from '@photostructure/sqlite';
import type { SqliteDatabase } from 'kysely';

/** How long the server and the operator's command wait for each other's write. */
const LOCK_TIMEOUT_MS = 5000;

/** Opens or creates the file, in the shape that Kysely's SQLite dialect drives. */
export function openSqlite(file: string): SqliteDatabase {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new DatabaseSync(file, { timeout: LOCK_TIMEOUT_MS });
  // FULL syncs the log at every commit, so what was acknowledged is on the disk.
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return {
    close: () => database.close(),
    prepare(sql) {
      const statement = database.prepare(sql);
      return {
        reader: statement.columns().length > 0,
        all: (parameters): unknown[] => statement.all(...parameters),
        run: (parameters) => statement.run(...parameters),
        iterate: (parameters) => statement.iterate(...parameters),
      };
    },
  };
}
