import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { subscriptionSchema, type Subscription } from '@/features/premium/subscription';

import { startBackend, type RunningBackend } from './commands';
import { postgresBin, startPostgres, type Postgres } from './postgres';

interface Client extends RunningBackend {
  subscribe: (key?: string) => Promise<Subscription>;
  check: (id: string) => Promise<Subscription>;
}

/** What each test is given: an empty database, and backends on it that are stopped afterwards. */
export interface Site {
  database: string;
  start: (settings?: Record<string, string>) => Promise<Client>;
}

function siteOn(createDatabase: () => Promise<string>): Site {
  const running: RunningBackend[] = [];
  const site: Site = {
    database: '',
    async start(settings) {
      const backend = await startBackend({ DATABASE_URL: site.database, ...settings });
      running.push(backend);
      const ask = async (route: string, request?: RequestInit) =>
        subscriptionSchema.parse(await (await fetch(backend.url + route, request)).json());
      return {
        ...backend,
        subscribe: (key = randomUUID()) =>
          ask('/subscriptions', { method: 'POST', headers: { 'Idempotency-Key': key } }),
        check: (id) => ask(`/subscriptions/${id}`),
      };
    },
  };
  beforeEach(async () => {
    site.database = await createDatabase();
  });
  afterEach(() => Promise.all(running.splice(0).map((backend) => backend.stop('SIGKILL'))));
  return site;
}

export function siteOnSqlite(): Site {
  let folder: string;
  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'pet-camera-'));
  });
  afterAll(() => rm(folder, { recursive: true }));
  return siteOn(async () => path.join(folder, randomUUID(), 'subscriptions.db'));
}

export function describeOnPostgres(tests: (site: Site, server: () => Postgres) => void): void {
  (postgresBin ? describe : describe.skip)('on PostgreSQL', () => {
    let postgres: Postgres;
    beforeAll(async () => {
      postgres = await startPostgres();
    });
    afterAll(() => postgres.remove());
    tests(
      siteOn(() => postgres.createDatabase()),
      () => postgres,
    );
  });
}

export function describeOnEachDatabase(tests: (site: Site) => void): void {
  describe('on SQLite', () => tests(siteOnSqlite()));
  describeOnPostgres(tests);
}
