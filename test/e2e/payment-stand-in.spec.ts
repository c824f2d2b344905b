import { readFile } from 'node:fs/promises';

import { glob } from 'tinyglobby';

import { appDist, expect, test } from './support';
import { seedApp } from './support/app-state';
import { buildForTests } from './support/build-app';
import { getButton } from './support/controls';

const failingDist = `${appDist}-failing`;

test.describe.configure({ timeout: 900_000 });
test.use({
  dist: async ({ requirements: _ }, provide) => {
    await buildForTests(failingDist, { PAYMENT_STAND_IN: 'failing' });
    await provide(failingDist);
  },
});

async function holdsStandIn(build: string) {
  const scripts = await glob('**/*.js', { cwd: build, absolute: true });
  const sources = await Promise.all(scripts.map((script) => readFile(script, 'utf8')));
  return sources.some((source) => source.includes('stand-in-active'));
}

test('acceptance check 12: a failed purchase shows an error, and the user stays free', async ({
  page,
}) => {
  await seedApp(page);
  await page.goto('/premium');
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('The payment service refused the request');

  await page.reload();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  const stored = await page.evaluate(() =>
    localStorage.getItem('pet-camera-kept/entitlement/current'),
  );
  expect(JSON.parse(stored!).value).toMatchObject({ status: 'none', subscriptionId: null });
});

test('only the build setting brings the stand-in into a bundle', async ({ dist }) => {
  expect([await holdsStandIn(dist), await holdsStandIn(appDist)]).toEqual([true, false]);
});
