import { readFile } from 'node:fs/promises';

import { glob } from 'tinyglobby';

import { button } from '../clips/browser';
import { appDist, expect, test } from './support';
import { seedApp } from './support/app-state';
import { browserPath } from './support/browser';
import { buildForTests } from './support/build-app';

const dist = `${appDist}-failing`;
test.use({ dist });
test.skip(!browserPath, 'needs Chrome or Chromium');

test.beforeAll(async () => {
  test.setTimeout(900_000);
  await buildForTests(dist, { PAYMENT_STAND_IN: 'failing' });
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
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('The payment service refused the request');

  await page.reload();
  await expect(button(page, 'Subscribe')).toBeVisible();
  const stored = await page.evaluate(() =>
    localStorage.getItem('pet-camera-kept/entitlement/current'),
  );
  expect(JSON.parse(stored!).value).toMatchObject({ status: 'none', subscriptionId: null });
});

test('only the build setting brings the stand-in into a bundle', async () => {
  expect([await holdsStandIn(dist), await holdsStandIn(appDist)]).toEqual([true, false]);
});
