import type { Page, Route } from '@playwright/test';

import { serveApp } from '@tools/serve/serve-app';

import { createApp } from '../../server/app';
import { openDatabase } from '../../server/database';
import { operate } from '../backend/commands';
import { expect, test as base } from './support';
import { seedApp } from './support/app-state';
import { expectAccessible } from './support/axe';
import { getButton } from './support/controls';

const DAY_MS = 86_400_000;
const CALLS = '**/api/subscriptions{,/*}';

const databaseFile = () => base.info().outputPath('subscriptions.db');
const operator = (...args: string[]) => operate(databaseFile(), ...args);

// The real backend as an operator runs it: nothing is active until they say so.
const test = base.extend({
  baseURL: async ({ dist }, provide) => {
    const database = await openDatabase(databaseFile());
    const backend = createApp(database, { demo: false, requestsPerMinute: 120, trustedProxies: 0 });
    const server = await serveApp({ dist, port: 0, backend });
    await provide(server.url);
    await server.close();
    await database.destroy();
  },
});

test.use({ permissions: ['clipboard-read', 'clipboard-write'], timezoneId: 'UTC' });
test.beforeEach(({ page }) => seedApp(page));

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function request(page: Page) {
  await page.goto('/premium');
  await getButton(page, 'Subscribe').dblclick();
  await expect(heading(page, 'Waiting for activation')).toBeVisible();
  return page.getByText(/^\w{4}(-\w{4}){5}$/).innerText();
}

async function subscribe(page: Page, until: string) {
  const code = await request(page);
  await operator('activate', code, '--until', until);
  await page.reload();
  await expect(heading(page, 'You have Premium')).toBeVisible();
  return code;
}

test('a subscription waits for the operator, starts by itself, and outlasts its cancellation', async ({
  page,
}) => {
  await page.goto('/premium');
  await expect(page.getByText('$2.99 a month')).toBeVisible();
  await expectAccessible(page);

  const code = await request(page);
  await operator('activate', code, '--until', '2090-05-01');
  await expect(page.getByRole('alert')).toContainText('Premium is on');
  await expect(page.getByText('Active until May 1, 2090.')).toBeVisible();
  expect(await operator('list')).toHaveLength(1);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);

  await operator('cancel', code);
  await page.reload();
  await expect(page.getByText('Cancelled. You keep Premium until May 1, 2090.')).toBeVisible();
});

test('after a reinstall the copied code restores Premium, and a mistyped one says so', async ({
  page,
}) => {
  const code = await subscribe(page, '2090-05-01');
  await getButton(page, 'Copy code').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  await page.goto('/api/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/premium');

  await getButton(page, 'Restore').click();
  const field = page.getByRole('textbox', { name: 'Restore code' });
  await expect(field).toBeFocused();
  await field.fill(code.slice(0, -1) + (code.endsWith('7') ? '8' : '7'));
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('No subscription was found');
  await expectAccessible(page);

  await field.clear();
  await field.press('ControlOrMeta+V');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Premium is on');
});

test('Premium ends while the app stays open, and can be asked for again', async ({ page }) => {
  const code = await subscribe(page, '2090-05-01');
  await operator('renew', code, '--until', new Date(Date.now() + 20_000).toISOString());
  await getButton(page, 'Restore').click();
  await expect(page.getByText(/^Active until (?!May 1, 2090)/)).toBeVisible();
  await expect(heading(page, 'Premium has ended')).toBeVisible();

  await getButton(page, 'Subscribe').click();
  await expect(heading(page, 'Waiting for activation')).toBeVisible();
  expect(await operator('list')).toMatchObject([{ status: 'PENDING' }, { status: 'EXPIRED' }]);
});

test('an answer that is lost times out, and a retry after a restart makes no second subscription', async ({
  page,
}) => {
  await page.route(CALLS, (route) => route.fetch(), { times: 1 });
  await page.goto('/premium');
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't reach payment service");
  const stored = await operator('list');
  expect(stored).toHaveLength(1);

  await request(page);
  expect(await operator('list')).toEqual(stored);
});

test('a subscriber keeps Premium through a 500, a captive portal and broken JSON', async ({
  page,
}) => {
  await subscribe(page, '2090-05-01');
  const answers: Parameters<Route['fulfill']>[0][] = [
    { status: 500, body: 'Internal Server Error' },
    { contentType: 'text/html', body: '<h1>Welcome to the hotel</h1>' },
    { contentType: 'application/json', body: '{"status":"EXPIRED"' },
  ];
  for (const answer of answers) {
    await page.route(CALLS, (route) => route.fulfill(answer));
    await page.reload();
    await getButton(page, 'Restore').click();
    await expect(page.getByRole('alert')).toContainText("Couldn't reach payment service");
    await expect(heading(page, 'You have Premium')).toBeVisible();
  }
});

test('offline, Premium has three days of grace, and turning the clock back brings none', async ({
  page,
}) => {
  const endMs = Date.now() + DAY_MS;
  await subscribe(page, new Date(endMs).toISOString());
  await page.route(CALLS, (route) => route.abort('internetdisconnected'));
  for (const [days, title] of [
    [2.9, 'You have Premium'],
    [3.1, 'Premium is paused'],
    [-30, 'Premium is paused'],
  ] as const) {
    await page.clock.setFixedTime(endMs + days * DAY_MS);
    await page.reload();
    await expect(heading(page, title)).toBeVisible();
  }
});
