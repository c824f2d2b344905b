// What the app and the backend say to each other. The backend imports this file too.
import * as z from 'zod/mini';

/** Crockford's base 32, which leaves out the letters that people mistake for digits. */
export const ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 120 random bits. */
export const ID_LENGTH = 24;

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

export const SUBSCRIPTION_STATUSES = ['PENDING', 'ACTIVE', 'CANCELLED', 'EXPIRED'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const subscriptionIdSchema = z
  .string()
  .check(z.regex(new RegExp(`^[${ID_ALPHABET}]{${ID_LENGTH}}$`)));

export const subscriptionSchema = z
  .object({
    id: subscriptionIdSchema,
    status: z.enum(SUBSCRIPTION_STATUSES),
    /** Null until the subscription is first activated. */
    validUntil: z.nullable(z.iso.datetime({ offset: true })),
  })
  .check(z.refine(({ status, validUntil }) => status !== 'ACTIVE' || validUntil !== null));
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The body of every 4xx and 5xx answer. */
export const problemSchema = z.object({
  error: z.enum([
    'bad_request',
    'unknown_subscription',
    'unknown_route',
    'too_large',
    'too_many_requests',
    'unavailable',
  ]),
  message: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
