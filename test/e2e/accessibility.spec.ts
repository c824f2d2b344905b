import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { expectAccessible } from './support/axe';

/** Goes from first launch through the pet, quiz and settings screens, checking each. */
async function tour(page: Page) {
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const check = async (heading: string) => {
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await expectAccessible(page);
  };

  await page.goto('/');
  await check('Pet Camera');
  await press('I understand');
  await check('Add your first pet');
  await press('Add a pet');
  await press('Save');
  await page.getByRole('textbox', { name: 'Breed' }).fill('rex');
  await check('New pet');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mochi');
  await press('Save');
  await check('Personality quiz');
  await press('Pick from a list');
  await check('Personality');
  await page.getByRole('radio', { name: 'Dramatic' }).click();
  await check('Dramatic');
  await press('Done');
  await check('Pets');
  await press('Edit or delete Mochi');
  await check('Mochi');
  await page.keyboard.press('Escape');
  await press('Settings');
  await check('Settings');
  await press('Language');
  await check('Language');
  await page.goto('/nowhere');
  await check('Page not found');
}

test('the screens are accessible in the light', async ({ page }) => {
  await tour(page);
});

test.describe('in the dark, on the smallest phone', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('the screens are accessible with text at 200%', async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await tour(page);
    await expect(page.getByText('There is nothing at this address.')).toHaveCSS(
      'font-size',
      '34px',
    );
  });
});
