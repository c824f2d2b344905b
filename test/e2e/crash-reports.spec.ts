import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { CRASH_COLLECTOR_PORT, expect, test } from './support';
import { seedApp } from './support/app-state';
import { expectAccessible } from './support/axe';
import { getButton } from './support/controls';

const SECRETS =
  'Biscuit file:///var/mobile/Biscuit%20naps.mov blob:http://localhost/9 8CXS04FZ6027HY79J1NKS4RA';

let received: { headers: string; body: string }[];
const events = () => received.map(({ body }) => JSON.parse(body.split('\n')[2]));
const messages = () => events().map((event) => event.exception.values[0].value);

const collector = createServer((request, response) => {
  void text(request).then((body) => {
    received.push({ headers: Object.keys(request.headers).join(), body });
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  });
});
const openCollector = () => once(collector.listen(CRASH_COLLECTOR_PORT, '127.0.0.1'), 'listening');
const closeCollector = () => collector.close().closeAllConnections();

test.beforeEach(async () => {
  received = [];
  await openCollector();
});
test.afterEach(closeCollector);

const toggle = (page: Page) => page.getByRole('switch', { name: 'Anonymous crash reports' });
const sentryStarted = (page: Page) => page.waitForFunction(() => window.onerror !== null);
const queued = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('crash-reports')));

function throwUncaught(page: Page, message: string) {
  return page.evaluate((said) => reportError(new TypeError(said)), message);
}

test('off, on, off and on: scrubbed events go out only while the switch is on', async ({
  page,
}) => {
  await seedApp(page);
  await page.goto('/settings');
  await expect(toggle(page)).not.toBeChecked();
  await throwUncaught(page, 'Cannot start');
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);

  await toggle(page).click();
  await sentryStarted(page);
  await throwUncaught(page, `Cannot open ${SECRETS}`);
  await expect.poll(messages).toEqual(['Cannot open …']);

  await toggle(page).click();
  await throwUncaught(page, 'Cannot decode');
  await toggle(page).click();
  await page.evaluate((said) => void Promise.reject(new Error(said)), `Cannot export ${SECRETS}`);
  await expect.poll(messages).toEqual(['Cannot open …', 'Cannot export …']);

  expect(await queued(page)).toEqual([]);
  for (const { headers, body } of received) {
    expect(headers).not.toMatch(/cookie|referer/);
    expect(body).not.toMatch(/Biscuit|8CXS|:\/|mobile|localhost|\/settings/);
    expect(body.split('\n')).toHaveLength(3);
  }
  expect(Object.keys(events()[0]).sort().join(' ')).toBe(
    'environment event_id exception level platform release sdk tags timestamp',
  );
  expect(events()[0].sdk).toMatchObject({
    name: 'sentry.javascript.react-native',
    settings: { infer_ip: 'never' },
  });
});

test.describe('a report that cannot be sent', () => {
  test.beforeEach(async ({ page }) => {
    closeCollector();
    await seedApp(page, { settings: { crashReports: true } });
    await page.goto('/settings');
    await sentryStarted(page);
    await throwUncaught(page, `Cannot open ${SECRETS}`);
    await expect.poll(() => queued(page)).toHaveLength(1);
  });

  test('troubles nobody, and goes out after a restart', async ({ page }) => {
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.goto('about:blank');
    await openCollector();
    await page.goto('/');
    await expect.poll(messages).toEqual(['Cannot open …']);
    expect(await queued(page)).toEqual([]);
  });

  test('is dropped when the switch goes off', async ({ page }) => {
    await toggle(page).click();
    await expect.poll(() => queued(page)).toEqual([]);
  });
});

test('a screen that throws is reported with its place in the code, and offers a way back', async ({
  page,
}) => {
  await seedApp(page, { settings: { crashReports: true } });
  // The Premium screen formats its price as it renders.
  await page.addInitScript(() => {
    if (location.pathname !== '/premium') return;
    Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
      construct() {
        throw new RangeError('Invalid number for Biscuit');
      },
    });
  });
  await page.goto('/premium');
  await expect(page.getByText('Your pets and clips are safe.')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(messages).toEqual(['Invalid number for …']);
  expect(events()[0].exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ filename: expect.stringMatching(/^premium-\w+\.js$/) }),
  );

  await getButton(page, 'Back to my pets').click();
  await expect(page.getByRole('button', { name: /^Biscuit/ })).toBeVisible();
});
