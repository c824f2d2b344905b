import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { runCommand } from '../tools/commands/run-command';
import { createApp } from './app';
import { openDatabase } from './database';
import { readSettings } from './settings';

runCommand(async () => {
  const settings = readSettings();
  const database = await openDatabase(settings.DATABASE_URL);
  const app = createApp(database, {
    demo: settings.DEMO,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestLog: true,
  });

  const server = serve({ fetch: app.fetch, hostname: settings.HOST, port: settings.PORT });
  await once(server, 'listening');
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const { port } = server.address() as AddressInfo;
  console.log(`Subscription backend at http://${settings.HOST}:${port}`);
  if (settings.DEMO) console.log('Demo mode: every new subscription is active at once.');

  await stopped;
  await once(server.close(), 'close');
  await database.destroy();
});
