import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

import { bin, dependencies } from '../../package.json';
import { BUILD_SETTINGS } from '../e2e/support/settings';
import { env, run, temporaryFolder } from './support';

const folder = temporaryFolder();
let server, url;

beforeAll(async () => {
  const packed = run('npm', ['pack', '--silent', '--pack-destination', folder], {
    env: { ...env, ...BUILD_SETTINGS },
  });
  run('tar', ['-xzf', packed.trim()], { cwd: folder });
  // As an install would leave it, but with the locked versions and no download.
  for (const name of Object.keys(dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), link);
  }
  server = spawn(path.join(folder, 'package', bin['pet-camera']), {
    cwd: folder,
    env: { ...env, PORT: '0', PET_CAMERA_DATA: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(server.stdout, 'readable');
  [url] = /http:\/\/localhost:\d+/.exec(server.stdout.read());
});

afterAll(() => server.kill());

test('the packed command serves every file of the built app', async () => {
  const files = globSync('**', { cwd: 'dist/web' });
  expect(files).toContain('generated/keypoints.tflite');
  for (const file of files) {
    const { status } = await fetch(`${url}/${file}`, { method: 'HEAD' });
    expect({ file, status }).toEqual({ file, status: 200 });
  }
});

test('and its backend gives Premium at once', async () => {
  const response = await fetch(`${url}/api/subscriptions`, {
    method: 'POST',
    headers: { 'Idempotency-Key': crypto.randomUUID() },
  });
  expect(await response.json()).toMatchObject({ status: 'ACTIVE' });
});
