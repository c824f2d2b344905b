import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { backendPayments } from './backend-payments';

const ID = 'A'.repeat(24);
const ACTIVE = { id: ID, status: 'ACTIVE', validUntil: '2030-01-01T00:00:00.000Z' };
const RELEASE = { allowInsecure: false };
const json = JSON.stringify;
const problem = (error: string) => json({ error, message: '' });

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('against a server', () => {
  let respond: (response: ServerResponse) => void;
  let requests: IncomingMessage[];
  const server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  const payments = () =>
    backendPayments(`http://127.0.0.1:${(server.address() as AddressInfo).port}/api/`, RELEASE);

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());
  beforeEach(() => {
    requests = [];
  });

  test("makes the two calls, and reads the subscription and the server's time", async () => {
    const date = new Date('2029-12-01T10:00:00Z');
    respond = (response) => response.writeHead(200, { Date: date.toUTCString() }).end(json(ACTIVE));
    const answer = { subscription: ACTIVE, answeredAtMs: date.getTime() };

    expect(await payments().subscribe('key')).toEqual(answer);
    expect(await payments().check(ID)).toEqual(answer);
    expect(
      requests.map(({ method, url, headers }) => [method, url, headers['idempotency-key']]),
    ).toEqual([
      ['POST', '/api/subscriptions', 'key'],
      ['GET', `/api/subscriptions/${ID}`, undefined],
    ]);
  });

  test.each([
    [404, problem('unknown_subscription'), 'unknown'],
    [400, problem('bad_request'), 'refused'],
    [404, problem('unknown_route'), 'unreachable'],
    [429, problem('too_many_requests'), 'unreachable'],
    [503, problem('unavailable'), 'unreachable'],
    [500, 'Internal Server Error', 'unreachable'],
    [500, json({ ...ACTIVE, status: 'EXPIRED' }), 'unreachable'],
    [200, '<html>Sign in to the hotel Wi-Fi</html>', 'unreachable'],
    [404, '<html>Not found</html>', 'unreachable'],
    [404, json({ error: 'Not found' }), 'unreachable'],
    [200, '', 'unreachable'],
    [200, 'null', 'unreachable'],
    [200, json(ACTIVE).slice(0, -5), 'unreachable'],
    [200, json({ ...ACTIVE, status: 'PAUSED' }), 'unreachable'],
    [200, json({ ...ACTIVE, validUntil: null }), 'unreachable'],
    [200, json({ ...ACTIVE, validUntil: 'soon' }), 'unreachable'],
    [200, json({ ...ACTIVE, id: 'B'.repeat(24) }), 'unreachable'],
  ])('%d %s is "%s"', async (status, body, failure) => {
    respond = (response) => response.writeHead(status).end(body);
    expect(await payments().check(ID)).toEqual({ failure });
  });

  test('follows no redirect', async () => {
    respond = (response) => response.writeHead(302, { Location: '/portal' }).end();
    expect(await payments().check(ID)).toEqual({ failure: 'unreachable' });
    expect(requests).toHaveLength(1);
  });

  test('a dropped connection is "unreachable"', async () => {
    respond = (response) => response.destroy();
    expect(await payments().subscribe('key')).toEqual({ failure: 'unreachable' });
  });
});

test.each([
  ['no answer', () => new Promise<Response>(() => undefined)],
  ['a body that never ends', async () => new Response(new ReadableStream())],
])('gives up on %s after exactly 10 s', async (_, stall) => {
  jest.useFakeTimers();
  const fetched = jest.spyOn(globalThis, 'fetch').mockImplementation(stall);
  const answered = jest.fn();
  void backendPayments('https://pay.example', RELEASE).check(ID).then(answered);

  await jest.advanceTimersByTimeAsync(9999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ failure: 'unreachable' });
  expect(fetched.mock.calls[0][1]?.signal?.aborted).toBe(true);
});

test.each([
  [undefined, false, 'no-address'],
  [undefined, true, 'no-address'],
  ['http://pay.example', false, 'insecure-address'],
  ['http://localhost.pay.example', false, 'insecure-address'],
  ['http://127.0.0.1.pay.example', false, 'insecure-address'],
  ['http://localhost@pay.example', false, 'insecure-address'],
  ['http://pay.example', true, undefined],
  ['https://pay.example', false, undefined],
  ['http://localhost:8787', false, undefined],
  ['http://127.0.0.1:8787', false, undefined],
  ['http://[::1]:8787', false, undefined],
])('the address %s (development: %s) fails with %s', async (address, allowInsecure, failure) => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(ACTIVE));
  const answer = await backendPayments(address, { allowInsecure }).check(ID);
  expect(answer).toEqual(failure ? { failure } : { subscription: ACTIVE });
  expect(fetched).toHaveBeenCalledTimes(failure ? 0 : 1);
});
