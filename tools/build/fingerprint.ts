import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { glob } from 'tinyglobby';

const INPUTS = ['*.{js,json,ts}', '{assets,public,src,test/payments,tools}/**'];
const NOT_INPUTS = ['public/generated', '**/*.test.*'];
const SETTINGS = /^(EXPO_PUBLIC_|PAYMENT_STAND_IN$)/;

/** A hash of all the files and settings that a build is made from. */
export async function fingerprint(env: Record<string, string | undefined>): Promise<string> {
  const settings = Object.entries(env).filter(([name]) => SETTINGS.test(name));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of (await glob(INPUTS, { ignore: NOT_INPUTS })).sort()) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}
