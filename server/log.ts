import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import { ID_ALPHABET, ID_LENGTH } from '../src/features/premium/subscription';

// An id is all that it takes to use a subscription, so none may reach a log.
const ANY_ID = new RegExp(`[${ID_ALPHABET}]{${ID_LENGTH},}`, 'g');

function line(fields: object): string {
  return JSON.stringify({ time: new Date().toISOString(), ...fields });
}

/** Logs the route's pattern, never the path that was asked for or who asked. */
export const logRequests: MiddlewareHandler = async (c, next) => {
  const start = performance.now();
  await next();
  const ms = Math.round(performance.now() - start);
  console.log(line({ method: c.req.method, route: routePath(c), status: c.res.status, ms }));
};

export function logFailure(error: Error): void {
  console.error(line({ error: (error.stack ?? error.message).replace(ANY_ID, '[id]') }));
}
