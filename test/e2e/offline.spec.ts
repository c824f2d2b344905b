import { statSync } from 'node:fs';
import path from 'node:path';

import { glob } from 'tinyglobby';

import { appDist, expect, goOffline, test } from './support';
import { seedApp } from './support/app-state';
import { openFirstScreen } from './support/first-screen';
import { startServer } from './support/server';

test.use({ serviceWorkers: 'allow' });

for (const [screen, state] of [
  ['the disclaimer', undefined],
  ['Pets, in Japanese', { settings: { locale: 'ja' } }],
] as const) {
  test(`under 1 MB is downloaded before ${screen}`, async ({ page }) => {
    if (state) await seedApp(page, state);
    const { bytes, downloads } = await openFirstScreen(page);
    const urls = downloads.map(({ url }) => url);
    expect(urls).toContainEqual(expect.stringMatching(/\/entry-\w+\.js$/));
    expect(urls).not.toContainEqual(expect.stringMatching(/\.(wasm|tflite)$/));
    expect(bytes, JSON.stringify(downloads, null, 1)).toBeLessThan(1_000_000);
  });
}

test('the browser finds the app installable', async ({ page, context }) => {
  await page.goto('/');
  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's window is a private one, and nothing else may stand in the way.
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);
});

test('after one load, every file and screen is there with the server gone', async ({
  page,
  context,
}) => {
  const server = await startServer(appDist);
  await page.goto(server.url);
  await goOffline(page);
  await server.close();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  const files = await glob('**', { cwd: appDist, ignore: ['**/*.gz', 'service-worker.js'] });
  expect(files).toContain('generated/keypoints.tflite');
  const sizes = await page.evaluate(
    (names) =>
      Promise.all(names.map(async (name) => (await (await fetch(`/${name}`)).blob()).size)),
    files,
  );
  expect(sizes).toEqual(files.map((file) => statSync(path.join(appDist, file)).size));

  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page).toHaveURL(`${server.url}/`);
  await page.close();

  const reopened = await context.newPage();
  const failed: string[] = [];
  reopened.on('requestfailed', (request) => failed.push(request.url()));
  await reopened.goto(`${server.url}/settings`);
  await expect(reopened.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(failed).toEqual([]);
});
