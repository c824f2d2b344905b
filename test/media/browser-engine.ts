import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Overlay, VideoError } from '@/media';
import type { Sample } from '@/pipeline/types';

import type { app } from './in-page';

declare global {
  interface Window {
    app: typeof app;
  }
}

/** Bundles a file as the web build would resolve its imports. */
export function bundleForBrowser(file: string) {
  return buildSync({
    entryPoints: [file],
    resolveExtensions: ['.web.ts', '.ts', '.mjs', '.js'],
    bundle: true,
    write: false,
  }).outputFiles[0].text;
}

/** Opens a bare page on the app's origin, with the app's engine and files but none of its screens. */
export async function openEngine(page: Page) {
  await page.route('**/bare-engine', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type="file">' }),
  );
  await page.goto('/bare-engine');
  await page.unrouteAll();
  await page.addScriptTag({ content: bundleForBrowser(path.join(__dirname, 'in-page.ts')) });

  const pick = (file: string) => page.setInputFiles('input', file);

  async function save(stored: string, to: string) {
    const download = page.waitForEvent('download');
    await page.evaluate(async (stored) => {
      const { uri } = await window.app.files.open(stored);
      Object.assign(document.createElement('a'), { href: uri, download: 'file' }).click();
    }, stored);
    await (await download).saveAs(to);
  }

  return {
    pick,

    /** Resolves to the video's facts, or to why it cannot be opened. */
    async probe(file: string) {
      await pick(file);
      return page.evaluate(() =>
        window.app.videoEngine
          .probe(window.app.picked())
          .catch(({ reason, detail }: VideoError) => ({ reason, detail })),
      );
    },

    async analyse(file: string) {
      await pick(file);
      // Playwright's own serialiser is slow on thousands of objects.
      const json = await page.evaluate(async () => {
        const batches: unknown[] = [];
        await window.app.videoEngine.analyse(window.app.picked(), {
          onSamples: (samples, analysedMs) => batches.push({ samples, analysedMs }),
        });
        return JSON.stringify(batches);
      });
      const batches = JSON.parse(json) as { samples: Sample[]; analysedMs: number }[];
      return { batches, samples: batches.flatMap(({ samples }) => samples) };
    },

    async export(file: string, overlay: Overlay, to: string) {
      await pick(file);
      const exported = await page.evaluate(
        (overlay) =>
          window.app.videoEngine.export(window.app.picked(), { overlay }).catch((error: Error) => {
            throw new Error(`${error.message} (${String(error.cause)})`);
          }),
        overlay,
      );
      await save(exported.path, to);
      return exported;
    },

    async thumbnail(file: string, atMs: number, to: string) {
      await pick(file);
      const stored = await page.evaluate(
        (atMs) => window.app.videoEngine.thumbnail(window.app.picked(), { atMs }),
        atMs,
      );
      await save(stored, to);
    },
  };
}
