import { operate } from '@test/backend/commands';
import { siteOnSqlite } from '@test/backend/each-database';

const site = siteOnSqlite();
const code = 'A'.repeat(24);

test.each([
  [['activate', code], 'No subscription in this database has that code.'],
  [['cancel', 'ABC'], 'Expected a restore code'],
  [['renew', code, '--months', '1.5'], 'Expected a whole number from 1 to 120.'],
  [['renew', code, '--until', '2090-02-30'], 'Expected a date such as'],
  [['renew', code, '--until', '2020-01-01'], 'Expected a date in the future.'],
  [['renew', code, '--until', '2090-01-01', '--months', '2'], 'cannot be used with'],
  [['list', '--status', 'paid'], 'Expected one of PENDING, ACTIVE, CANCELLED, EXPIRED.'],
])('%j fails with "%s"', async (args, message) => {
  await expect(operate(site.database, ...args)).rejects.toThrow(message);
});
