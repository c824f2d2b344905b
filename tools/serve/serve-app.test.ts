import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { serveApp } from './serve-app';

const SCRIPT = '/_expo/static/entry-1a2b.js';
const folder = mkdtempSync(path.join(tmpdir(), 'pet-camera-'));
const dist = path.join(folder, 'dist');
const backend = new Hono().post('/echo', bodyLimit({ maxSize: 100 }), async (context) =>
  context.text(await context.req.text()),
);
let server;
const get = (address) => fetch(server.url + address);

beforeAll(async () => {
  mkdirSync(path.dirname(dist + SCRIPT), { recursive: true });
  writeFileSync(path.join(folder, 'outside.txt'), 'not part of the app');
  writeFileSync(`${dist}/index.html`, 'the page');
  writeFileSync(dist + SCRIPT, 'the script');
  writeFileSync(`${dist + SCRIPT}.gz`, gzipSync('the script'));
  server = await serveApp({ dist, port: 0, backend });
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/settings', '/pet?id=1.5'])(
  '%s gives the page, never a stale one',
  async (route) => {
    const response = await get(route);
    expect(await response.text()).toBe('the page');
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('a script comes compressed, to be kept', async () => {
  const response = await get(SCRIPT);
  expect(await response.text()).toBe('the script');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('the backend answers under /api, also to a request that states no length', async () => {
  const body = new Blob(['hello']).stream();
  const response = await fetch(`${server.url}/api/echo`, { method: 'POST', body, duplex: 'half' });
  expect(await response.text()).toBe('hello');
});

test.each(['/_expo/static/gone.js', '/api/nothing', '/..%2Foutside.txt'])(
  '%s is not found, and that is not kept',
  async (address) => {
    const response = await get(address);
    expect(response.status).toBe(404);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('a port in use is an error', async () => {
  const port = Number(new URL(server.url).port);
  await expect(serveApp({ dist, port, backend })).rejects.toMatchObject({ code: 'EADDRINUSE' });
});
