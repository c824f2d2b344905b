// npm run icons: draws assets/icons afresh from the app's own illustrations.
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { launchOptions } from '../../test/e2e/support/browser';
import { runCommand } from '../commands/run-command';

runCommand(async () => {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'artwork.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: {
      'react-native': 'react-native-web',
      '@react-native/assets-registry/registry': 'react-native-web/dist/modules/AssetRegistry',
    },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
  });
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  await page.addScriptTag({ content: outputFiles[0].text });
  for (const icon of await page.locator('[title]').all()) {
    const file = `assets/icons/${await icon.getAttribute('title')}`;
    await icon.locator('svg').screenshot({ path: file, omitBackground: true });
    console.log(file);
  }
  await browser.close();
});
