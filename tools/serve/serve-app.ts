import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { listen, type AppServer } from './listen';

/** Where the app finds its backend. Being a path, it suits any port. */
export const BACKEND_PATH = '/api';

/** Metro puts a hash of the content in these files' names. */
export const HASHED_FILES = /^\/?(_expo\/static|assets)\//;

interface Options {
  /** A folder that `buildWeb` made. */
  dist: string;
  /** 0 takes a free one. */
  port: number;
  backend: Hono;
}

/** Serves the built app and its backend, to this machine only. */
export function serveApp({ dist, port, backend }: Options): Promise<AppServer> {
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
  return listen(app, port);
}
