import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AppServer } from '@tools/serve/listen';
import { serveApp } from '@tools/serve/serve-app';

import { openDemoBackend } from '../../../server/demo';

/** Serves a built app on a free port, with an empty demo backend. */
export async function startServer(dist: string): Promise<AppServer> {
  if (process.env.E2E_URL) return { url: process.env.E2E_URL, close: async () => {} };
  const dataDir = await mkdtemp(path.join(tmpdir(), 'pet-camera-'));
  const backend = await openDemoBackend(dataDir);
  const server = await serveApp({ dist, port: 0, backend: backend.app });
  return {
    url: server.url,
    close: async () => {
      await server.close();
      await backend.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
