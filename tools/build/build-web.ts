import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { loadProjectEnv } from '@expo/env';
import { glob } from 'tinyglobby';

import { BACKEND_PATH } from '../serve/serve-app';
import { fingerprint } from './fingerprint';
import { generate } from './generate';
import { runExpo } from './run-bin';
import { writeServiceWorker } from './service-worker';

export const WEB_DIST = 'dist/web';

interface Options {
  outDir: string;
  /** Build settings, over those of this process. */
  env?: Record<string, string>;
}

/** Makes the production web app in `outDir`, unless what is there was made from the same inputs. */
export async function buildWeb({ outDir, env }: Options): Promise<void> {
  loadProjectEnv('.', { mode: 'production', silent: true });
  const settings = {
    EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL ?? BACKEND_PATH,
    ...env,
  };
  const stampFile = path.join(outDir, '.fingerprint');
  const stamp = await fingerprint({ ...process.env, ...settings });
  if (existsSync(stampFile)) {
    if ((await readFile(stampFile, 'utf8')) === stamp) return;
  } else if (existsSync(outDir) && (await readdir(outDir)).length > 0) {
    throw new Error(
      `${outDir} holds files that are not a build of this app. Name an empty folder.`,
    );
  }

  console.log('Building the app. The first time takes a few minutes.');
  await generate();
  // A failed build must leave the last one whole.
  const draft = await mkdtemp(path.join(tmpdir(), 'pet-camera-'));
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', draft], settings);
    await writeServiceWorker(draft);
    await compress(draft);
    await rm(outDir, { recursive: true, force: true });
    // Marked as ours but stale until the copy is whole.
    await mkdir(outDir, { recursive: true });
    await writeFile(stampFile, '');
    await cp(draft, outDir, { recursive: true });
    await writeFile(stampFile, stamp);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

async function compress(dist: string): Promise<void> {
  const files = await glob('**/*.{css,js,ttf,wasm}', { cwd: dist, absolute: true });
  await Promise.all(
    files.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
  );
}
