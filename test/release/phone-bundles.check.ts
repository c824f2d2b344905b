import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_NAMES } from '@/pipeline/vision/models';

import { run, temporaryFolder } from './support';

const exported = temporaryFolder();
const read = (file) => readFileSync(path.join(exported, file));
const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

beforeAll(() => {
  // Hermes ships no compiler for Linux on Arm.
  const plain = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform=ios', '--platform=android'];
  run('npx', ['expo', 'export', ...platforms, ...plain, '--source-maps', '--output-dir', exported]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle, sources, assetHashes;
  beforeAll(() => {
    const files = JSON.parse(read('metadata.json')).fileMetadata[platform];
    bundle = read(files.bundle);
    sources = JSON.parse(read(`${files.bundle}.map`)).sources;
    assetHashes = files.assets.map((asset) => hashOf(read(asset.path)));
  });
  const ownSources = () => sources.filter((file) => !file.includes('node_modules'));

  test.each([
    ...MODEL_NAMES.map((name) => `assets/models/${name}.tflite`),
    'generated/engine/page.html',
  ])('holds %s, byte for byte', (file) => {
    expect(assetHashes).toContain(hashOf(readFileSync(file)));
  });

  test('holds no test, tool, server or browser code', () => {
    expect(ownSources()).toContain('/src/features/premium/payments.ts');
    const strays = /^\/(test|tools|server)\/|\.(test|web)\./;
    expect(ownSources().filter((file) => strays.test(file))).toEqual([]);
    const testLibraries = /node_modules\/(@?jest|@testing-library|@playwright|fast-check)/;
    expect(sources.filter((file) => testLibraries.test(file))).toEqual([]);
  });

  test('holds no payment stand-in', () => {
    expect(bundle.includes('/subscriptions')).toBe(true);
    expect(bundle.includes('stand-in-active')).toBe(false);
  });
});
