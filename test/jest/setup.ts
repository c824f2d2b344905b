import { readdirSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { dependencies } from '../../package.json';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });

// test/fakes/<module name>.ts stands in for that module. Other files there are the fakes' helpers.
const fakes = path.join(__dirname, '../fakes');
for (const file of readdirSync(fakes, { recursive: true, encoding: 'utf8' })) {
  const name = /^([^.]+)\.tsx?$/.exec(file)?.[1].replaceAll(path.sep, '/');
  if (name && Object.keys(dependencies).some((pkg) => `${name}/`.startsWith(`${pkg}/`))) {
    jest.doMock(name, () => jest.requireActual(path.join(fakes, file)));
  }
}
