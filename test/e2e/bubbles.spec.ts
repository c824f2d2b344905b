import type { Page } from '@playwright/test';

import { fillName, NAME_PLACEHOLDER } from '@/pipeline/captions/name';
import { readTemplates } from '@tools/captions/read-templates';

import { bubble, leaveCamera, tapPet } from '../live/drive';
import { SITTING_DOG } from '../live/sitting-dog';
import { makePet } from '../support/pets';
import { expect, test } from './support';
import { seedApp } from './support/app-state';

const DOG_LINES = readTemplates(['en']).filter(({ id }) => id.startsWith('en.sitting.sassy.dog.'));
const NAMED = DOG_LINES.find(({ text }) => text.includes(NAME_PLACEHOLDER))!;

test.use({ camera: { edit: [{ ...SITTING_DOG, seconds: 1 }] } });

/** Stores a deck in which the line with the name comes next. */
function stackDeck(page: Page, name: string) {
  const dealt = DOG_LINES.filter((line) => line !== NAMED).map(({ id }) => id);
  return page.addInitScript(
    ([key, record]) => void (localStorage[key] ??= record),
    [
      `pet-camera/decks/${makePet({ name }).id}`,
      JSON.stringify({ version: 1, value: { dealt, recent: [] } }),
    ],
  );
}

test('a bubble is read out, and after a restart the deck goes on from there', async ({ page }) => {
  await seedApp(page);
  await stackDeck(page, 'Biscuit');
  await page.goto('/live');
  await expect(page.getByRole('img', { name: fillName(NAMED.text, 'Biscuit') })).toBeVisible();
  await expect(page.getByTestId('announcer')).toHaveText(fillName(NAMED.text, 'Biscuit'));

  await page.reload();
  const next = await bubble(page).getAttribute('aria-label');
  expect(DOG_LINES.map(({ text }) => fillName(text, 'Biscuit'))).not.toContain(next);
});

test('names in emoji, or in a script that the bubble’s font lacks, are drawn', async ({ page }) => {
  // Missing glyphs would be the same boxes for each name of a pair.
  const names = ['ポチ🐕', 'ポチ🐈', 'مشمش', 'لولو'];
  await seedApp(page, { pets: names.map((name) => ({ name })) });
  for (const name of names) await stackDeck(page, name);
  await page.goto('/');

  const pictures = new Set();
  for (const name of names) {
    await tapPet(page, name);
    const front = page.getByRole('img', { name: fillName(NAMED.text, name) });
    pictures.add(await front.locator('img').getAttribute('src'));
    await leaveCamera(page);
  }
  expect(pictures.size).toBe(names.length);
});

test('a failed download of Skia is explained, and mends itself', async ({ page }) => {
  await seedApp(page);
  await page.route('**/canvaskit.wasm', (route) => route.abort());
  await page.goto('/live');
  await expect(page.getByText('The bubbles couldn’t be loaded')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('The bubbles couldn’t be loaded')).toBeHidden();
  await page.mouse.click(195, 422);
  await expect(bubble(page)).toBeVisible();
});
