import type { Page, Request } from '@playwright/test';
import { glob } from 'tinyglobby';

import { expectSaved, pick, saveToAlbum } from '../clips/browser';
import { bubble, tapPet, waitForTimer } from '../live/drive';
import { appDist, clipPath, expect, test } from './support';
import { getButton } from './support/controls';

const CLIP = 'dog-spaniel-sit';

/** What a browser adds to a request by itself, apart from cookies and the referring page. */
const BROWSER_HEADER =
  /^(accept|accept-\w+|connection|content-length|host|origin|sec-.+|user-agent)$/;

test.use({ camera: CLIP, serviceWorkers: 'allow' });

async function addPetAndTakeQuiz(page: Page) {
  await getButton(page, 'I understand').click();
  await getButton(page, 'Add a pet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await page.getByRole('radio', { name: 'Dog' }).click();
  await getButton(page, 'Save').click();
  for (let question = 1; question <= 5; question++) {
    await expect(page.getByText(`Question ${question} of 5`)).toBeVisible();
    await page.getByRole('radio').first().click();
  }
  await getButton(page, 'Done').click();
}

async function subscribeAndRecord(page: Page) {
  await tapPet(page);
  await expect(bubble(page)).toBeVisible();
  await getButton(page, 'Record with Premium').click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Done').click();
  await expect(bubble(page)).toBeVisible();
  await getButton(page, 'Record').click();
  await waitForTimer(page, 2);
  await getButton(page, 'Stop recording').click();
  await expectSaved(page);
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
}

async function exportFromAlbumAndPlay(page: Page) {
  await tapPet(page);
  await pick(page, clipPath(CLIP), 'Album');
  await getButton(page, 'Export captioned clip').click();
  await expectSaved(page);
  await saveToAlbum(page);
  await getButton(page, 'Clips').click();
  await page
    .getByRole('button', { name: /^Biscuit, .*\d:\d\d/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/clip\?/);
}

async function deleteAllData(page: Page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: /^Delete all data/ }).click();
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'I understand')).toBeVisible();
}

test('a full use of the app asks only for its own files and the two payment calls', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests: Request[] = [];
  const sockets: string[] = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => sockets.push(socket.url()));

  for (const visit of [
    addPetAndTakeQuiz,
    subscribeAndRecord,
    exportFromAlbumAndPlay,
    deleteAllData,
  ]) {
    await page.goto('/');
    await test.step(visit.name, () => visit(page));
    await page.evaluate(() => reportError(new Error('Crash reports are off')));
  }

  // The whole address must match, so nothing can ride along in a query.
  const files = ['', ...(await glob('**', { cwd: appDist }))];
  const own = new Set(files.map((file) => `${baseURL}/${file}`));
  const isOwnFile = (request: Request) =>
    request.method() === 'GET' && own.has(decodeURIComponent(request.url()));
  const others = requests.filter(
    (request) => !isOwnFile(request) && !/^(blob|data):/.test(request.url()),
  );

  const calls = await Promise.all(
    others.map(async (request) => ({
      call: `${request.method()} ${request.url().replace(/[0-9A-Z]{24}$/, ':id')}`,
      headers: Object.keys(await request.allHeaders()).filter((name) => !BROWSER_HEADER.test(name)),
      body: request.postData(),
    })),
  );
  const check = { call: `GET ${baseURL}/api/subscriptions/:id`, headers: [], body: null };
  expect(calls).toEqual([
    { call: `POST ${baseURL}/api/subscriptions`, headers: ['idempotency-key'], body: null },
    check,
    check,
  ]);
  expect(sockets).toEqual([]);
  expect(await context.cookies()).toEqual([]);

  // The record takes in the workers too: only they fetch the models.
  const models = requests.filter((request) => request.url().endsWith('.tflite'));
  expect(new Set(models.map((request) => request.serviceWorker() !== null))).toEqual(
    new Set([true, false]),
  );
});
