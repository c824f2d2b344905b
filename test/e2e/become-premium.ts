import { expect, type Page } from '@playwright/test';

/** Subscribes as a user would, in English, against the demo backend, and ends on the home screen. */
export async function becomePremium(page: Page): Promise<void> {
  await page.goto('/premium');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible({
    timeout: 30_000,
  });
  await page.goto('/');
}
