import type { Page } from '@playwright/test';
import { openEngine } from '../media/browser-engine';
import { expect, test } from './support';

const startWriting = (page: Page) =>
  page.evaluate(async () => {
    const path = window.app.files.temporaryPath('mp4');
    await (await window.app.files.openWriter(path)).write(0, new Uint8Array(1000));
    return path;
  });

test('a kept file survives a reload, and can be listed, moved and removed', async ({ page }) => {
  await openEngine(page);
  await page.evaluate(() =>
    window.app.files.keep({ uri: URL.createObjectURL(new Blob(['footage'])) }, 'recordings/1.webm'),
  );

  await openEngine(page);
  const seen = await page.evaluate(async () => {
    const { files } = window.app;
    await files.clearTemporary();
    await files.move('recordings/1.webm', 'clips/1.webm');
    const { uri } = await files.open('clips/1.webm');
    const read = () =>
      fetch(uri).then(
        (response) => response.text(),
        () => 'gone',
      );
    const look = async () => [
      await files.list('clips'),
      await files.exists('clips/1.webm'),
      await read(),
    ];
    const before = await look();
    await Promise.all(['clips', 'nothing/here'].map(files.remove));
    return { before, after: await look(), left: await files.list('recordings') };
  });

  expect(seen).toEqual({
    before: [['clips/1.webm'], true, 'footage'],
    after: [[], false, 'gone'],
    left: [],
  });
});

test("a tab's unfinished file is cleared only once that tab has gone", async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  await Promise.all([page, other].map(openEngine));
  const paths = await Promise.all([page, other].map(startWriting));
  const survivors = () =>
    page.evaluate(async (paths) => {
      await window.app.files.clearTemporary();
      return Promise.all(paths.map(window.app.files.exists));
    }, paths);

  expect(await survivors()).toEqual([true, true]);
  await other.close();
  await expect.poll(survivors).toEqual([true, false]);
});
