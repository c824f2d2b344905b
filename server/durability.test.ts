import { randomUUID } from 'node:crypto';

import { operate } from '@test/backend/commands';
import { describeOnEachDatabase, describeOnPostgres } from '@test/backend/each-database';

const KILLS = 20;
const CLIENTS = 16;

describeOnEachDatabase((site) => {
  test(`SIGKILL under load, ${KILLS} times, loses no acknowledged subscription and doubles none`, async () => {
    const acknowledged: string[] = [];
    const unanswered: string[] = [];

    for (let kill = 0; kill < KILLS; kill++) {
      const backend = await site.start({ REQUESTS_PER_MINUTE: '1000000' });
      const killAt = acknowledged.length + 20 + 3 * kill;
      const client = async () => {
        for (;;) {
          const key = unanswered.pop() ?? randomUUID();
          const answer = await backend.subscribe(key).catch(() => undefined);
          if (!answer) return key;
          if (acknowledged.push(answer.id) === killAt) void backend.stop('SIGKILL');
        }
      };
      unanswered.push(...(await Promise.all(Array.from({ length: CLIENTS }, client))));
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
      await backend.stop('SIGKILL');
    }

    // A request cut short may have been stored. Sent again, it must count once either way.
    const backend = await site.start();
    for (const key of unanswered) acknowledged.push((await backend.subscribe(key)).id);

    const stored = await operate(site.database, 'list', '--limit', '100000');
    expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
  }, 600_000);
});

describeOnPostgres((site, server) => {
  test('answers 503 while the database is down, and carries on when it is back', async () => {
    const backend = await site.start();
    const subscription = await backend.subscribe();

    await server().stop();
    const routes = ['/health', `/subscriptions/${subscription.id}`];
    const answers = await Promise.all(routes.map((route) => fetch(backend.url + route))).finally(
      server().start,
    );

    expect(answers.map(({ status }) => status)).toEqual([503, 503]);
    expect(await backend.check(subscription.id)).toEqual(subscription);
    expect(backend.output()).not.toContain(subscription.id);
  });

  test('instances that start together on an empty database all come up', async () => {
    const [first, ...others] = await Promise.all([site.start(), site.start(), site.start()]);
    const subscription = await first.subscribe();
    for (const other of others) expect(await other.check(subscription.id)).toEqual(subscription);
  });
});
