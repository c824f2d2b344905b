import { operate } from '@test/backend/commands';
import { describeOnEachDatabase } from '@test/backend/each-database';

import { formatRestoreCode } from '../src/features/premium/restore-code';
import { openDatabase } from './database';
import {
  changeSubscription,
  createSubscription,
  findSubscription,
  listSubscriptions,
  newSubscriptionId,
} from './subscriptions';
import { PENDING, renew, type Term } from './terms';

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

test('every place of an id takes all 32 letters, and no id repeats', () => {
  const ids = times(5000, newSubscriptionId);
  expect(new Set(ids).size).toBe(5000);
  expect(times(24, (place) => new Set(ids.map((id) => id[place])).size)).toEqual(
    times(24, () => 32),
  );
});

describeOnEachDatabase((site) => {
  test('the operator activates, renews and cancels while the backend runs', async () => {
    const backend = await site.start();
    const { id, ...fresh } = await backend.subscribe();
    expect(fresh).toEqual({ status: 'PENDING', validUntil: null });
    expect(await operate(site.database, 'list', '--status', 'pending')).toMatchObject([{ id }]);

    const code = formatRestoreCode(id).toLowerCase();
    await operate(site.database, 'activate', code, '--until', '2090-01-31');
    expect(await backend.check(id)).toEqual({
      id,
      status: 'ACTIVE',
      validUntil: '2090-01-31T00:00:00.000Z',
    });

    await operate(site.database, 'renew', code, '--months', '2');
    await operate(site.database, 'cancel', code);
    expect(await backend.check(id)).toEqual({
      id,
      status: 'CANCELLED',
      validUntil: '2090-03-31T00:00:00.000Z',
    });
  });

  test('demo mode activates at once, for a month', async () => {
    const { status, validUntil } = await (await site.start({ DEMO: 'true' })).subscribe();
    expect(status).toBe('ACTIVE');
    expect([28, 29, 30, 31]).toContain(
      Math.round((Date.parse(validUntil!) - Date.now()) / 86_400_000),
    );
  });

  test('50 requests at once with one key, over two instances, make one subscription', async () => {
    const instances = [await site.start(), await site.start()];
    const answers = await Promise.all(times(50, (index) => instances[index % 2].subscribe('key')));
    const stored = await operate(site.database, 'list');
    expect(stored).toHaveLength(1);
    expect(answers.map(({ id }) => id)).toEqual(times(50, () => stored[0].id));
  });

  test('renewals made at the same moment all count', async () => {
    const database = await openDatabase(site.database);
    const { id } = await createSubscription(
      database,
      { status: 'ACTIVE', valid_until: '2090-01-01T00:00:00.000Z' },
      null,
    );
    await Promise.all(
      times(6, () =>
        changeSubscription(database, id, (term) => renew(term, { months: 1 }, new Date())),
      ),
    );
    const renewed = await findSubscription(database, id);
    await database.destroy();
    expect(renewed?.validUntil).toBe('2090-07-01T00:00:00.000Z');
  });

  test('lists by the status that the app is told', async () => {
    const database = await openDatabase(site.database);
    const terms: Term[] = [PENDING, { status: 'CANCELLED', valid_until: null }];
    for (const valid_until of ['2020-01-01T00:00:00.000Z', '2090-01-01T00:00:00.000Z']) {
      terms.push({ status: 'ACTIVE', valid_until }, { status: 'CANCELLED', valid_until });
    }
    for (const term of terms) await createSubscription(database, term, null);

    for (const [status, count] of [
      ['PENDING', 1],
      ['ACTIVE', 1],
      ['CANCELLED', 2],
      ['EXPIRED', 2],
    ] as const) {
      const found = await listSubscriptions(database, { status, limit: 10 });
      expect(found.map((subscription) => subscription.status)).toEqual(times(count, () => status));
    }
    expect(await listSubscriptions(database, { limit: 4 })).toHaveLength(4);
    await database.destroy();
  });
});
