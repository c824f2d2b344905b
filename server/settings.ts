import * as z from 'zod/mini';

export const DATABASE_FILE = 'subscriptions.db';

export function wholeNumber(min: number, max: number): z.ZodMiniType<number> {
  const error = `Expected a whole number from ${min} to ${max}.`;
  return z.pipe(z.coerce.number(error), z.int(error).check(z.gte(min, error), z.lte(max, error)));
}

const settingsSchema = z.object({
  DATABASE_URL: z._default(
    z
      .string()
      .check(
        z.refine(
          (location) => /^postgres(ql)?:\/\//.test(location) || /^(?!\w{2,}:)./.test(location),
          'Expected a postgres:// address or the path of a SQLite file.',
        ),
      ),
    `data/${DATABASE_FILE}`,
  ),
  HOST: z._default(z.string().check(z.minLength(1, 'Expected an address.')), '127.0.0.1'),
  PORT: z._default(wholeNumber(0, 65535), 8787),
  DEMO: z._default(z.stringbool('Expected true or false.'), false),
  REQUESTS_PER_MINUTE: z._default(wholeNumber(1, 1e9), 120),
  TRUSTED_PROXIES: z._default(wholeNumber(0, 10), 0),
});

/** The backend's environment variables. Throws a message that names each wrong one. */
export function readSettings(): z.infer<typeof settingsSchema> {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
