import type { Page } from '@playwright/test';

import { storedState, type AppState } from '../../support/stored-state';

/** Fills the browser's storage before the app first opens. A reload brings nothing deleted back. */
export async function seedApp(page: Page, state?: AppState): Promise<void> {
  await page.context().addInitScript((stored) => {
    if (location.protocol !== 'http:' || localStorage.seeded) return;
    Object.assign(localStorage, stored, { seeded: true });
  }, storedState(state));
}
