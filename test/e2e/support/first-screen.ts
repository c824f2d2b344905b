import type { Page, Request } from '@playwright/test';

export interface FirstScreen {
  /** Every file asked for before the screen showed, with its compressed size and headers. */
  downloads: { url: string; bytes: number }[];
  bytes: number;
  afterMs: number;
}

/** Opens the app in a page that has never seen it, and waits for its first heading. */
export async function openFirstScreen(page: Page): Promise<FirstScreen> {
  const requests: Request[] = [];
  page.context().on('request', (request) => requests.push(request));
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role=heading]')) return;
      performance.mark('first-screen');
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  const [origin, afterMs] = await page.evaluate(() => [
    performance.timeOrigin,
    performance.getEntriesByName('first-screen')[0].startTime,
  ]);

  const downloads = [];
  for (const request of [...requests]) {
    // A request's timing comes with its response.
    await request.response();
    if (request.timing().startTime > origin + afterMs) continue;
    const { responseBodySize, responseHeadersSize } = await request.sizes();
    downloads.push({ url: request.url(), bytes: responseBodySize + responseHeadersSize });
  }
  return { downloads, bytes: downloads.reduce((sum, { bytes }) => sum + bytes, 0), afterMs };
}
