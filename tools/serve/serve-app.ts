import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Where the app finds its backend. Being a path, it suits any port. */
export const BACKEND_PATH = '/api';

/** Metro puts a hash of the content in these files' names. */
export const HASHED_FILES = /^\/?(_expo\/static|assets)\//;

export interface AppServer {
  url: string;
  close: () => Promise<void>;
}

interface Options {
  /** A folder that `buildWeb` made. */
  dist: string;
  /** 0 takes a free one. */
  port: number;
  backend: Hono;
}

/** Serves the built app and its backend, to this machine only. */
export async function serveApp({ dist, port, backend }: Options): Promise<AppServer> {
  const app = new Hono().route(BACKEND_PATH, backend).get(
    '*',
    async (context, next) => {
      await next();
      const unchanging = context.res.ok && HASHED_FILES.test(context.req.path);
      context.header('Cache-Control', unchanging ? 'max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({
      root: dist,
      precompressed: true,
      // Every screen is the one page. A missing file must stay a 404, or it would be cached as HTML.
      rewriteRequestPath: (asked) =>
        path.extname(asked) || asked.startsWith(`${BACKEND_PATH}/`) ? asked : '/index.html',
    }),
  );

  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
