import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { pickNames } from './pick-names';

const load = createRequire(__filename);

/** The name and default export of each `chosen` file in a folder, or else of all, in name order. */
export function loadModules<T>(folder: string, chosen: string[]): [string, T][] {
  const names = readdirSync(folder).flatMap((file) => /^([^.]+)\.ts$/.exec(file)?.[1] ?? []);
  return pickNames(names.sort(), chosen).map((name) => [
    name,
    (load(path.resolve(folder, `${name}.ts`)) as { default: T }).default,
  ]);
}
