import { siteOnSqlite } from '@test/backend/each-database';

import { problemSchema } from '../src/features/premium/subscription';
import { logFailure } from './log';

const site = siteOnSqlite();

async function problemOf(response: Response) {
  return [response.status, problemSchema.parse(await response.json()).error];
}

test('names what is wrong with a request', async () => {
  const { url } = await site.start();
  const post = (request: object) => fetch(`${url}/subscriptions`, { method: 'POST', ...request });
  const tooLarge = 'x'.repeat(1025);

  for (const id of ['A'.repeat(24), 'short', '%00', "'%20OR%201=1--", '%E0%A4%A']) {
    expect(await problemOf(await fetch(`${url}/subscriptions/${id}`))).toEqual([
      404,
      'unknown_subscription',
    ]);
  }
  expect(await problemOf(await fetch(`${url}/subscriptions`))).toEqual([404, 'unknown_route']);
  expect(await problemOf(await post({ headers: { 'Idempotency-Key': 'k'.repeat(256) } }))).toEqual([
    400,
    'bad_request',
  ]);
  expect((await post({ body: tooLarge.slice(1) })).status).toBe(201);
  expect(await problemOf(await post({ body: tooLarge }))).toEqual([413, 'too_large']);
  const chunked = { body: new Blob([tooLarge]).stream(), duplex: 'half' };
  expect(await problemOf(await post(chunked))).toEqual([413, 'too_large']);
});

test('without a key, each request makes a subscription', async () => {
  const { url } = await site.start();
  const post = async () => (await fetch(`${url}/subscriptions`, { method: 'POST' })).text();
  expect(await post()).not.toBe(await post());
});

describe('the rate limit', () => {
  async function statusesFor(url: string, forwardedFor: string[]) {
    const statuses = [];
    for (const addresses of forwardedFor) {
      const headers = { 'X-Forwarded-For': addresses };
      statuses.push((await fetch(`${url}/subscriptions`, { method: 'POST', headers })).status);
    }
    return statuses;
  }

  test('says when to come back, ignores a claimed address, and spares the health check', async () => {
    const { url } = await site.start({ REQUESTS_PER_MINUTE: '2' });
    expect(await statusesFor(url, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
      201, 201, 429,
    ]);

    const limited = await fetch(`${url}/subscriptions/${'A'.repeat(24)}`);
    expect(Number(limited.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(await problemOf(limited)).toEqual([429, 'too_many_requests']);
    expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  });

  test('behind a proxy, counts each client by the address that the proxy saw', async () => {
    const { url } = await site.start({ REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: '1' });
    expect(await statusesFor(url, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual([
      201, 201, 429,
    ]);
  });
});

test('a page on another origin may send its key and read the time, and nothing is cached', async () => {
  const { url } = await site.start();
  const preflight = await fetch(`${url}/subscriptions`, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'idempotency-key' },
  });
  expect(preflight.headers.get('Access-Control-Allow-Headers')).toBe('idempotency-key');

  const { headers } = await fetch(`${url}/subscriptions`, { method: 'POST' });
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toBe('Date');
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('the log holds each route and status, but no id, key or address', async () => {
  const backend = await site.start();
  const { id } = await backend.subscribe('my-secret-key');
  await backend.check(id);
  await fetch(`${backend.url}/wrong/${id}`);
  expect(await backend.stop()).toBe(0);

  const [, ...lines] = backend.output().trim().split('\n');
  const entry = (method: string, route: string, status: number) => ({
    time: expect.any(String),
    ms: expect.any(Number),
    method,
    route,
    status,
  });
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    entry('POST', '/subscriptions', 201),
    entry('GET', '/subscriptions/:id', 200),
    entry('GET', '/*', 404),
  ]);
});

test('an id inside a failure is not logged', () => {
  const printed = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  logFailure(new Error(`Key (id)=(${'7K'.repeat(12)}) already exists`));
  expect(printed).toHaveBeenCalledWith(expect.stringContaining('Key (id)=([id]) already exists'));
});

test.each([
  ['PORT', 'eighty'],
  ['DEMO', 'perhaps'],
  ['DATABASE_URL', 'mysql://127.0.0.1/subscriptions'],
])('refuses to start with %s=%s, and names it', async (name, value) => {
  await expect(site.start({ [name]: value })).rejects.toThrow(name);
});
