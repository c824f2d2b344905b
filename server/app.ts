import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono, type Context } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';

import {
  IDEMPOTENCY_HEADER,
  subscriptionIdSchema,
  type Problem,
} from '../src/features/premium/subscription';
import type { Database } from './database';
import { logFailure, logRequests } from './log';
import { createSubscription, findSubscription } from './subscriptions';
import { activate, PENDING } from './terms';

export interface AppOptions {
  /** Activates each new subscription at once, for a month. */
  demo: boolean;
  /** For each client address, on this instance. */
  requestsPerMinute: number;
  /** How many of the operator's own proxies stand in front, each adding to X-Forwarded-For. */
  trustedProxies: number;
  /** Prints a line for each request. */
  requestLog?: boolean;
}

const MAX_BODY_BYTES = 1024;
const IDEMPOTENCY_KEY = /^[!-~]{1,255}$/;

const PROBLEM_STATUS = {
  bad_request: 400,
  unknown_subscription: 404,
  unknown_route: 404,
  too_large: 413,
  too_many_requests: 429,
  unavailable: 503,
} as const satisfies Record<Problem['error'], number>;

function problem(c: Context, error: Problem['error'], message: string): Response {
  return c.json({ error, message } satisfies Problem, PROBLEM_STATUS[error]);
}

function clientAddress(c: Context, trustedProxies: number): string {
  // Entries further left than our own proxies' are whatever the client chose to send.
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return (
    forwarded[forwarded.length - trustedProxies]?.trim() ?? getConnInfo(c).remote.address ?? ''
  );
}

export function createApp(database: Database, options: AppOptions): Hono {
  const app = new Hono();
  if (options.requestLog) app.use(logRequests);

  // Any origin may call: there are no cookies, and an id is its own proof.
  // The app sets its clock by the Date header.
  app.use(cors({ allowMethods: ['GET', 'POST'], exposeHeaders: ['Date'] }));
  app.use((c, next) => {
    c.header('Cache-Control', 'no-store');
    return next();
  });

  // Ahead of the rate limit, so that a busy minute never reads as a dead instance.
  app.get('/health', async (c) => {
    await database.selectFrom('subscriptions').select('status').limit(1).execute();
    return c.json({ status: 'ok' });
  });

  app.use(
    rateLimiter({
      windowMs: 60_000,
      limit: options.requestsPerMinute,
      keyGenerator: (c) => clientAddress(c, options.trustedProxies),
      handler: (c) =>
        problem(
          c,
          'too_many_requests',
          `Send at most ${options.requestsPerMinute} requests a minute.`,
        ),
    }),
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (c) => problem(c, 'too_large', `The body may be at most ${MAX_BODY_BYTES} bytes.`),
    }),
  );

  app.post('/subscriptions', async (c) => {
    const key = c.req.header(IDEMPOTENCY_HEADER) ?? null;
    if (key !== null && !IDEMPOTENCY_KEY.test(key)) {
      return problem(
        c,
        'bad_request',
        `${IDEMPOTENCY_HEADER} must be 1 to 255 visible ASCII characters.`,
      );
    }
    const term = options.demo ? activate(PENDING, { months: 1 }, new Date()) : PENDING;
    return c.json(await createSubscription(database, term, key), 201);
  });

  app.get('/subscriptions/:id', async (c) => {
    const id = subscriptionIdSchema.safeParse(c.req.param('id')).data;
    const subscription = id && (await findSubscription(database, id));
    return subscription
      ? c.json(subscription)
      : problem(c, 'unknown_subscription', 'No subscription has this id.');
  });

  // Not `notFound`, which Hono ignores once this app is mounted inside another.
  app.all('*', (c) =>
    problem(c, 'unknown_route', 'Use POST /subscriptions, GET /subscriptions/:id or GET /health.'),
  );
  app.onError((error, c) => {
    logFailure(error);
    return problem(c, 'unavailable', 'The service cannot answer now. Try again later.');
  });

  return app;
}
