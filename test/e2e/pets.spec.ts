import type { Page } from '@playwright/test';

import { makePet } from '../support/pets';
import { expect, test } from './support';
import { seedApp } from './support/app-state';
import { getButton } from './support/controls';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('acceptance checks 1 and 2: from a fresh install to a sassy beagle', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('For entertainment only')).toBeVisible();
  await getButton(page, 'I understand').click();
  await expect(heading(page, 'Add your first pet')).toBeVisible();

  await getButton(page, 'Add a pet').click();
  await page.getByRole('radio', { name: 'Dog' }).click();
  await field(page, 'Name').fill('Biscuit');
  await field(page, 'Breed').fill('beag');
  await getButton(page, 'Beagle').click();
  await getButton(page, 'Save').dblclick();
  for (const name of ['a fan', 'you to fetch', 'spa package', 'interior design', 'hairdo']) {
    await page.getByRole('radio', { name }).click();
  }
  await expect(heading(page, 'Sassy')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Biscuit, Dog · Beagle · Sassy')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Dog · Beagle · Sassy')).toHaveCount(1);
  await expect(page).toHaveTitle('Pets · Pet Camera');
});

test('acceptance check 3: an empty name blocks Save, with an error beside it', async ({ page }) => {
  await seedApp(page, { pets: [] });
  await page.goto('/pet');
  await getButton(page, 'Save').click();

  await expect(field(page, 'Name')).toHaveAccessibleDescription("Enter your pet's name.");
  await expect(field(page, 'Name')).toBeFocused();
  await getButton(page, 'Back').click();
  await expect(heading(page, 'Add your first pet')).toBeVisible();
});

test('no link gets past the disclaimer', async ({ page }) => {
  await seedApp(page, { settings: { disclaimerAccepted: false } });
  const routes = 'live video export clips clip?id=1 premium settings pet quiz (app)/live _sitemap';
  for (const route of routes.split(' ')) {
    await page.goto(`/${route}`);
    await expect(page.getByRole('button'), route).toHaveText(['I understand']);
  }
});

test('after "Delete all data", Back does not get past the disclaimer either', async ({ page }) => {
  await seedApp(page);
  await page.goto('/');
  await page.goto('/settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'I understand')).toBeVisible();

  await page.goBack();
  await getButton(page, 'I understand').click();
  await expect(heading(page, 'Add your first pet')).toBeVisible();
});

test("the browser's Back asks before typed text is lost", async ({ page }) => {
  await seedApp(page);
  await page.goto('/');
  await getButton(page, 'Add a pet').click();
  await field(page, 'Name').fill('Mochi');
  // Playwright would wait for a page that never comes.
  const pressBack = () => void page.goBack().catch(() => undefined);
  pressBack();
  await getButton(page, 'Cancel').click();
  await expect(field(page, 'Name')).toHaveValue('Mochi');
  await expect(page).toHaveURL('/pet');

  pressBack();
  await getButton(page, 'Discard').click();
  await expect(heading(page, 'Pets')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('odd names show exactly as typed', async ({ page }) => {
  const names = ['{name}', '$&', '<b>', 'ポチ🐕', '\\u0041'];
  await seedApp(page, { pets: names.map((name) => ({ name })) });
  await page.goto('/');
  for (const name of names) {
    await page.getByText(name, { exact: true }).hover();
    await page.mouse.down();
    await expect(heading(page, name)).toBeVisible();
    await page.mouse.up();
    await getButton(page, 'Delete').click();
    await expect(heading(page, `Delete ${name}?`)).toBeVisible();
    await getButton(page, 'Cancel').click();
  }
});

test("two tabs see, and do not undo, each other's changes", async ({ page, context }) => {
  await seedApp(page);
  const other = await context.newPage();
  for (const tab of [page, other]) await tab.goto(`/pet?id=${makePet().id}`);
  await field(page, 'Name').fill('Sir Biscuit');
  await field(other, 'Breed').fill('Sofa wolf');
  await getButton(page, 'Save').click();
  await expect(heading(page, 'Pets')).toBeVisible();
  await getButton(other, 'Save').click();

  for (const tab of [page, other]) {
    await expect(getButton(tab, 'Sir Biscuit, Dog · Sofa wolf · Sassy')).toBeVisible();
    await getButton(tab, 'Settings').click();
  }
  await page.getByRole('radio', { name: 'Chatty' }).press('Space');
  await other.getByRole('switch').press('Space');
  await page.reload();
  for (const tab of [page, other]) {
    await expect(tab.getByRole('radio', { name: 'Chatty' })).toBeChecked();
    await expect(tab.getByRole('switch')).toBeChecked();
  }
});

test('with storage full and one record damaged, the user is told and nothing is lost', async ({
  page,
}) => {
  await seedApp(page);
  await page.goto('/pet');
  await field(page, 'Name').fill('Mochi');
  await page.evaluate(() => {
    localStorage.setItem('pet-camera/pets/chewed', '{"version":1,"va');
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        // That much does not fit. Half of it may.
      }
    }
  });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("couldn't be saved");
  await expect(field(page, 'Name')).toHaveValue('Mochi');

  await page.goto('/');
  await expect(getButton(page, /^Biscuit/)).toBeVisible();
  await expect(page.getByText("1 saved pet can't be opened")).toBeVisible();
  expect(await page.evaluate(() => localStorage['pet-camera/pets/chewed'])).toBe(
    '{"version":1,"va',
  );
});

test('of 200 pets only those near the screen are drawn, and the last can be reached', async ({
  page,
}) => {
  await seedApp(page, { pets: Array.from({ length: 200 }, (_, i) => ({ name: `Pet ${i + 1}` })) });
  await page.goto('/');
  await getButton(page, /^Pet 1,/).hover();
  const last = page.getByLabel('Edit or delete Pet 200');
  while ((await last.count()) === 0) await page.mouse.wheel(0, 1000);

  await expect.poll(() => page.getByLabel('Edit or delete').count()).toBeLessThan(50);
  await last.click();
  await getButton(page, 'Edit').click();
  await expect(field(page, 'Name')).toHaveValue('Pet 200');
});

for (const [locale, accept, lang] of [
  ['pt-BR', 'Entendi', 'pt-BR'],
  ['ko', 'I understand', 'en'],
]) {
  test.describe(`a browser set to ${locale}`, () => {
    test.use({ locale });
    test(`gets ${lang}`, async ({ page }) => {
      await page.goto('/');
      await expect(getButton(page, accept)).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', lang);
    });
  });
}
