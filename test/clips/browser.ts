import { expect, type Page } from '@playwright/test';
import { getButton } from '../e2e/support/controls';

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

export async function pick(page: Page, file: Upload, buttonName = 'Choose a video') {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}

export async function openVideo(page: Page, file: Upload) {
  await page.goto('/video');
  await pick(page, file);
}

/** Waits until the whole video is analysed. */
export async function analysed(page: Page) {
  await page.getByRole('slider').waitFor();
  await page.getByText('Reading postures').waitFor({ state: 'detached', timeout: 150_000 });
}

export async function expectSaved(page: Page) {
  const outcome = page.getByRole('heading', { name: /Saved to Clips|Export stopped/ });
  expect(await outcome.textContent({ timeout: 120_000 })).toBe('Saved to Clips');
}

export async function exportVideo(page: Page, file: string) {
  await openVideo(page, file);
  await getButton(page, 'Export captioned clip').click();
  await expectSaved(page);
}

export async function saveToAlbum(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Save to album').click();
  return (await download).path();
}

/** Every file that the app stores, by path. */
export async function storedFiles(page: Page) {
  const found = await page.evaluate(async () => {
    const urls: [string, string][] = [];
    const folders = [
      ['', await navigator.storage.getDirectory()] as [string, FileSystemDirectoryHandle],
    ];
    for (const [path, folder] of folders) {
      for await (const entry of folder.values()) {
        if (entry instanceof FileSystemDirectoryHandle)
          folders.push([`${path}${entry.name}/`, entry]);
        if (!(entry instanceof FileSystemFileHandle)) continue;
        const reader = new FileReader();
        reader.readAsDataURL(await entry.getFile());
        await new Promise((read) => reader.addEventListener('loadend', read));
        urls.push([path + entry.name, reader.result as string]);
      }
    }
    return urls;
  });
  return Object.fromEntries(
    found.map(([path, url]) => [path, Buffer.from(url.split(',')[1], 'base64')]),
  );
}

/** Writes the same contents to each path, a folder deep, among the app's files. */
export async function storeFiles(page: Page, paths: string[], contents: Buffer) {
  await page.evaluate(
    async (given) => {
      const root = await navigator.storage.getDirectory();
      const bytes = Uint8Array.from(atob(given.base64), (letter) => letter.charCodeAt(0));
      for (const [folder, name] of given.paths.map((path) => path.split('/'))) {
        const parent = await root.getDirectoryHandle(folder, { create: true });
        const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
        await stream.write(bytes);
        await stream.close();
      }
    },
    { paths, base64: contents.toString('base64') },
  );
}

export async function storeRecords(page: Page, collection: string, values: { id: string }[]) {
  const entries = values.map((value) => [
    `pet-camera/${collection}/${value.id}`,
    JSON.stringify({ version: 1, value }),
  ]);
  await page.evaluate(
    (all) => all.forEach(([key, text]) => localStorage.setItem(key, text)),
    entries,
  );
}
