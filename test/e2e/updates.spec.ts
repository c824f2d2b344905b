import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { writeServiceWorker } from '@tools/build/service-worker';

import { expectSaved } from '../clips/browser';
import { bubble, tapPet, waitForTimer } from '../live/drive';
import { becomePremium } from './become-premium';
import { appDist, expect, offlineCopyKept, test } from './support';
import { seedApp } from './support/app-state';
import { getButton } from './support/controls';

test.use({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  dist: async ({}, provide, { outputDir }) => {
    const copy = path.join(outputDir, 'dist');
    await cp(appDist, copy, { recursive: true, filter: (file) => !file.endsWith('.gz') });
    await provide(copy);
    await rm(copy, { recursive: true, force: true });
  },
});

test.beforeEach(async ({ page }) => {
  await seedApp(page);
  await page.goto('/');
  await offlineCopyKept(page);
});

async function publish(dist: string, version: string) {
  const html = await readFile(path.join(appDist, 'index.html'), 'utf8');
  await writeFile(path.join(dist, 'index.html'), html.replace('<body', `<body id="${version}"`));
  await writeServiceWorker(dist);
}

const returnToTab = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

const expectVersion = (page: Page, version: string) =>
  expect(page.locator(`#${version}`).getByRole('button', { name: /^Biscuit/ })).toBeVisible({
    timeout: 90_000,
  });

test('a new version is taken up at the next visit, and by a tab left open', async ({
  page,
  dist,
}) => {
  await publish(dist, 'second');
  await page.reload();
  await expectVersion(page, 'second');

  await publish(dist, 'third');
  await expect(async () => {
    await returnToTab(page);
    await expect(page.locator('#third')).toBeAttached({ timeout: 2000 });
  }).toPass();
  await expectVersion(page, 'third');
});

test.describe(() => {
  test.use({ camera: 'dog-spaniel-sit' });

  test('a new version waits for a recording and its export, in any tab', async ({
    page,
    context,
    dist,
  }) => {
    await becomePremium(page);
    await tapPet(page);
    await expect(bubble(page)).toBeVisible();
    await publish(dist, 'second');
    await getButton(page, 'Record').click();

    const otherTab = await context.newPage();
    await otherTab.goto('/');
    const isWaiting = () =>
      otherTab.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
    await expect.poll(isWaiting).toBe(true);

    await waitForTimer(page, 2);
    await getButton(page, 'Stop recording').click();
    await expectSaved(page);
    expect(await isWaiting()).toBe(true);

    await page.evaluate(() => history.go(-2));
    await expectVersion(page, 'second');
    await expectVersion(otherTab, 'second');
  });
});
