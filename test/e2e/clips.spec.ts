import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import fc from 'fast-check';

import {
  expectSaved,
  exportVideo,
  openVideo,
  storedFiles,
  storeFiles,
  storeRecords,
} from '../clips/browser';
import { framesOf } from '../clips/footage';
import { ffmpeg } from '../media/ffmpeg';
import { scene } from '../support/bubble-scene';
import { makePet } from '../support/pets';
import { becomePremium } from './become-premium';
import { clipPath, expect, requireShared, test } from './support';
import { seedApp } from './support/app-state';
import { expectAccessible } from './support/axe';
import { getButton } from './support/controls';

requireShared();

const FRAMES = 45;
let video: string;

test.beforeEach(async ({ page }) => {
  video = test.info().outputPath('spaniel.mp4');
  await ffmpeg`-i ${clipPath('dog-spaniel-sit')} -r 30 -t ${FRAMES / 30} -preset ultrafast ${video}`;
  await seedApp(page);
  await becomePremium(page);
});

const tiles = (page: Page) => page.getByRole('button', { name: /, 0:0\d/ });

test('acceptance 10: a deleted pet’s two clips stay, as "Unknown pet"', async ({ page }) => {
  await exportVideo(page, video);
  await exportVideo(page, video);
  await page.goto('/');
  await page
    .getByRole('button', { name: /Biscuit/ })
    .first()
    .click({ delay: 1000 });
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete pet, keep clips').click();
  await expect(page.getByText('Add your first pet')).toBeVisible();

  await getButton(page, 'Clips').click();
  await expect(tiles(page)).toContainText(['Unknown pet', 'Unknown pet']);
  await expect(tiles(page).first().locator('img')).toHaveJSProperty('naturalWidth', 480);
  await expectAccessible(page);

  await tiles(page).first().click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /[12]/);
  await expectAccessible(page);
  await getButton(page, 'Delete clip').click();
  await getButton(page, 'Delete').click();
  await expect(tiles(page)).toHaveCount(1);
  expect(Object.keys(await storedFiles(page))).toHaveLength(2);

  await page.goto('/settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'I understand').click();
  expect(Object.keys(await storedFiles(page))).toEqual([]);
  await getButton(page, 'Clips').click();
  await expect(page.getByText('No clips yet')).toBeVisible();
  await expectAccessible(page);
});

test('a full disk, before or during an export, leaves no partial clip and loses none', async ({
  page,
  context,
}) => {
  await exportVideo(page, video);
  const before = await storedFiles(page);
  const { usage = 0 } = await page.evaluate(() => navigator.storage.estimate());
  const devTools = await context.newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devTools.send('Storage.overrideQuotaForOrigin', {
      origin: new URL(page.url()).origin,
      quotaSize,
    });
  const reportFree = (bytes: number) =>
    page.evaluate(`navigator.storage.estimate = async () => ({ usage: 0, quota: ${bytes} }); null`);
  const refusal = page.getByText('needs 200 MB of free space');

  await openVideo(page, video);
  await reportFree(199e6);
  await getButton(page, 'Export captioned clip').click();
  await expect(refusal).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await reportFree(1e9);
  await setQuota(usage + 20_000);
  await getButton(page, 'Export captioned clip').click();
  await expect(refusal).toBeVisible();
  expect(await storedFiles(page)).toEqual(before);

  await setQuota();
  await getButton(page, 'Try again').click();
  await expectSaved(page);
  await getButton(page, 'Clips').click();
  await expect(tiles(page)).toHaveCount(2);
});

test('closing the page at 20 random moments of an export leaves only whole clips, and loses nothing', async ({
  page,
  context,
}) => {
  test.slow();
  const seed = Number(process.env.TEST_SEED ?? 1);
  const shares = fc.sample(fc.noBias(fc.nat(1000)), { seed, numRuns: 20 });
  const [firstId, ...ids] = [0, ...shares].map(() => randomUUID());
  const { id: petId, createdAt } = makePet();
  const timeline = scene(() => ({ x: 0.5, y: 0.3 }));
  const recordings = [firstId, ...ids].map((id) => ({ id, petId, createdAt, timeline }));
  // A page of the app would tidy the footage away before its records are there.
  await page.goto('/generated/manifest.json');
  await storeFiles(
    page,
    recordings.map(({ id }) => `recordings/${id}`),
    await readFile(video),
  );
  await storeRecords(page, 'recordings', recordings);

  async function startExport(id: string) {
    const tab = await context.newPage();
    await tab.goto(`/export?id=${id}`);
    await tab.waitForFunction(() => /Export|Saved/.test(document.title));
    return tab;
  }

  const first = await startExport(firstId);
  const started = Date.now();
  await first.waitForFunction(() => document.title.includes('Saved'));
  const exportMs = Date.now() - started;
  await first.close();
  const earlier = Object.entries(await storedFiles(page)).filter(([path]) =>
    path.startsWith('clips/'),
  );

  for (const [i, share] of shares.entries()) {
    const tab = await startExport(ids[i]);
    await tab.waitForTimeout((exportMs * share) / 1000);
    await tab.close();
  }

  await page.goto('/');
  const stored = async (pattern: RegExp) =>
    Object.entries(await storedFiles(page)).filter(([path]) => pattern.test(path));
  await expect(async () => {
    const keys = await page.evaluate(() => Object.keys(localStorage));
    const clipIds = keys.flatMap((key) => key.split('/clips/').slice(1));
    expect(await stored(/^tmp/)).toHaveLength(0);
    expect(await stored(/^clips/)).toHaveLength(2 * clipIds.length);

    const unfinished = ids.filter((id) => !clipIds.includes(id));
    expect(unfinished).not.toEqual([]);
    expect(await stored(/^recordings/)).toHaveLength(unfinished.length);
    expect(await page.getByText('Finish your recording').count()).toBe(unfinished.length);
  }).toPass({ timeout: 60_000 });

  expect(await storedFiles(page)).toMatchObject(Object.fromEntries(earlier));
  for (const [, contents] of await stored(/mp4$/)) {
    const clip = test.info().outputPath('clip.mp4');
    await writeFile(clip, contents);
    expect(await framesOf(clip)).toHaveLength(FRAMES);
  }
});
