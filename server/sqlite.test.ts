import { siteOnSqlite } from '@test/backend/each-database';

import { openSqlite } from './sqlite';

const site = siteOnSqlite();

test('a write that finds the file locked is refused, and the next one is really stored', async () => {
  const backend = await site.start();
  const other = openSqlite(site.database);
  other.prepare('BEGIN IMMEDIATE').run([]);
  const refused = await fetch(`${backend.url}/subscriptions`, { method: 'POST' });
  // `close` alone keeps the lock until the statement above is garbage-collected.
  other.prepare('ROLLBACK').run([]);
  other.close();
  expect(refused.status).toBe(503);

  const subscription = await backend.subscribe();
  await backend.stop('SIGKILL');
  expect(await (await site.start()).check(subscription.id)).toEqual(subscription);
});
