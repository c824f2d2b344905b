import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CANDIDATES = [
  'google-chrome',
  'google-chrome-stable',
  'chromium',
  'chromium-browser',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
];

/** The system's own browser: Playwright's has no H.264. */
export const browserPath: string | undefined =
  process.env.CHROME_PATH ||
  CANDIDATES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []).at(0);

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
} satisfies BrowserContextOptions;

export const CAMERA_PERMISSIONS = ['camera', 'microphone'];

/** With no `cameraFile` the browser has no camera, whatever the machine has. */
export function launchOptions(cameraFile?: string, args: string[] = []): LaunchOptions {
  const camera = cameraFile
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`]
    : ['--use-fake-device-for-media-stream=device-count=0'];
  return { executablePath: browserPath, args: [...camera, ...args] };
}
