import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const load = createRequire(__filename);

/** The name and default export of each `chosen` file in a folder, or else of all, in name order. */
export function loadModules<T>(folder: string, chosen: string[]): [string, T][] {
  const names = readdirSync(folder).flatMap((file) => /^([^.]+)\.ts$/.exec(file)?.[1] ?? []);
  return (chosen.length > 0 ? chosen : names.sort()).map((name) => {
    if (!names.includes(name)) throw new Error(`"${name}" is not one of: ${names.join(', ')}.`);
    return [name, (load(path.resolve(folder, `${name}.ts`)) as { default: T }).default];
  });
}
