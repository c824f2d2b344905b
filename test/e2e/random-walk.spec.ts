import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { setPageHidden } from '../live/page-visibility';
import { SITTING_DOG } from '../live/sitting-dog';
import { becomePremium } from './become-premium';
import { clipPath, expect, test } from './support';
import { seedApp } from './support/app-state';
import { findClickableControls } from './support/controls';

const SEED = Number(process.env.TEST_SEED ?? 1);
const STEP_COUNT = 60;
const START_PATHS = ['/', '/live', '/video'];
const INPUT_TEXTS = ['Rex', '  ', '{name} $& <b>', 'ポチ🐕', 'a'.repeat(200)];
const STEP_DELAYS_MS = [0, 150, 400];

function pickItem<T>(items: T[], randomInteger: number) {
  return items[randomInteger % items.length];
}

async function clickRandomControl(page: Page, randomInteger: number, clickCount: number) {
  const control = pickItem(await findClickableControls(page), randomInteger);
  if (!control) return 'no control';
  await page.mouse.click(control.x, control.y, { clickCount });
  if (control.isEditable) await page.keyboard.insertText(pickItem(INPUT_TEXTS, randomInteger));
  return control.name;
}

const ACTIONS: Record<string, (page: Page, randomInteger: number) => Promise<unknown>> = {
  clickControl: (page, randomInteger) => clickRandomControl(page, randomInteger, 1),
  tripleClickControl: (page, randomInteger) => clickRandomControl(page, randomInteger, 3),
  waitIdle: (page) => page.waitForTimeout(1200),
  scrollPage: (page, randomInteger) => page.mouse.wheel(0, pickItem([-600, 600], randomInteger)),
  async navigateBack(page) {
    if (new URL(page.url()).pathname !== '/') await page.evaluate(() => history.back());
    await page.waitForTimeout(300);
  },
  async reloadPage(page) {
    await page.reload();
  },
  async rotateViewport(page) {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width: height, height: width });
  },
  async toggleVisibility(page) {
    await setPageHidden(page, true);
    await setPageHidden(page, false);
  },
};
const ACTION_WEIGHTS = { clickControl: 15, tripleClickControl: 2, waitIdle: 2 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  randomInteger: fc.nat(),
  delayMs: fc.constantFrom(...STEP_DELAYS_MS),
});

test.use({ camera: SITTING_DOG.clip });

for (const [index, startPath] of START_PATHS.entries()) {
  test(`a random walk from ${startPath} logs no error and always has a control`, async ({
    page,
  }) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('dialog', (dialog) => void dialog.accept());
    // The next action may navigate away before `setFiles` resolves.
    page.on('filechooser', (picker) => picker.setFiles(clipPath(SITTING_DOG.clip)).catch(() => {}));
    await seedApp(page, { pets: [{}, { name: 'Miso', species: 'cat' }] });
    await becomePremium(page);
    await page.goto(startPath);

    const actionLog: string[] = [];
    const seed = SEED * START_PATHS.length + index;
    const steps = fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEP_COUNT });
    for (const { action, randomInteger, delayMs } of steps) {
      await expect(async () => {
        expect(await findClickableControls(page), actionLog.join(' > ')).not.toEqual([]);
      }).toPass({ timeout: 30_000 });
      actionLog.push([action, await ACTIONS[action](page, randomInteger)].join(' '));
      await page.waitForTimeout(delayMs);
      expect(errors, actionLog.join(' > ')).toEqual([]);
    }
  });
}
