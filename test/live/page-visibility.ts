import type { Page } from '@playwright/test';

/** A headless page is always visible, so it is told what a switch of tabs would tell it. */
export function setPageHidden(page: Page, isHidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible',
  );
}
