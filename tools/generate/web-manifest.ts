import { copyFile, writeFile } from 'node:fs/promises';

import { description } from '../../package.json';
import { APP_NAME } from '../../src/ui/app-name';
import { stage } from '../../src/ui/tokens';

const ICONS = [
  { src: 'pwa-192.png', sizes: '192x192', purpose: 'any' },
  { src: 'pwa-512.png', sizes: '512x512', purpose: 'any' },
  { src: 'pwa-maskable-512.png', sizes: '512x512', purpose: 'maskable' },
];

/** Writes what makes the web app installable. */
export default async function writeWebManifest(): Promise<void> {
  for (const { src } of ICONS) await copyFile(`assets/icons/${src}`, `public/generated/${src}`);
  const manifest = {
    id: '/',
    name: APP_NAME,
    short_name: APP_NAME,
    description,
    start_url: '/',
    scope: '/',
    display: 'standalone',
    background_color: stage.night,
    theme_color: stage.night,
    icons: ICONS.map((icon) => ({ ...icon, type: 'image/png' })),
  };
  await writeFile('public/generated/manifest.json', JSON.stringify(manifest));
}
