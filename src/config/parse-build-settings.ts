import * as z from 'zod/mini';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const pathOnSameOrigin = z.string().check(z.regex(/^\/(?![/\\])/));

const schema = z.object({
  EXPO_PUBLIC_BACKEND_URL: z.optional(
    z.union([webAddress, pathOnSameOrigin], 'must be an http or https address, or a path'),
  ),
  EXPO_PUBLIC_PRICE: z._default(
    z.string().check(z.regex(/^\d+(\.\d+)?$/, 'must be a number such as 2.99')),
    '2.99',
  ),
  EXPO_PUBLIC_CURRENCY: z._default(
    z.string().check(z.regex(/^[A-Z]{3}$/, 'must be a currency code such as USD')),
    'USD',
  ),
  EXPO_PUBLIC_SENTRY_DSN: z.optional(webAddress),
});

export interface BuildSettings {
  backendUrl: string | undefined;
  /** Of the monthly plan, in `currency`. */
  price: number;
  currency: string;
  sentryDsn: string | undefined;
}

/** Throws an error that names each variable with a wrong value. An empty variable is an unset one. */
export function parseBuildSettings(env: Record<string, string | undefined>): BuildSettings {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) throw new Error(`Wrong build settings:\n${z.prettifyError(error)}`);
  return {
    backendUrl: data.EXPO_PUBLIC_BACKEND_URL,
    price: Number(data.EXPO_PUBLIC_PRICE),
    currency: data.EXPO_PUBLIC_CURRENCY,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
  };
}
