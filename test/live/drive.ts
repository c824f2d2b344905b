import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Timeline } from '@/pipeline/types';

import { observed } from './observe';
import { getButton } from '../e2e/support/controls';

export const bubble = (page: Page) => page.getByTestId('caption-bubble').last();
export const hint = (page: Page) => page.getByText('Point at your cat or dog');

export const tapPet = (page: Page, name = 'Biscuit') =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

/** Loads the models with one visit, so that the next reads the camera from its first frame. */
export async function warmUp(page: Page) {
  await page.goto('/');
  await tapPet(page);
  await bubble(page).waitFor();
  await leaveCamera(page);
}

export async function leaveCamera(page: Page) {
  await getButton(page, 'Back').click();
  await page.locator('video').waitFor({ state: 'detached' });
}

export async function readTimerSeconds(page: Page) {
  return Number((await page.getByRole('timer').innerText()).slice(-2));
}

export async function waitForTimer(page: Page, seconds: number) {
  await page.waitForFunction(
    (least) => Number(document.querySelector('[role=timer]')?.textContent.slice(-2)) >= least,
    seconds,
  );
}

export async function readRecordedTimeline(page: Page): Promise<Timeline> {
  await page.waitForFunction(() => window.observed.recording);
  return JSON.parse((await observed(page)).recording!).value.timeline;
}

/** Saves the footage that the camera handed to the export, and gives the timeline that went with it. */
export async function saveRecording(page: Page, file: string): Promise<Timeline> {
  const timeline = await readRecordedTimeline(page);
  const dataUrl = await page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result as string);
        reader.readAsDataURL(window.footage!);
      }),
  );
  await writeFile(file, dataUrl.split('base64,')[1], 'base64');
  return timeline;
}
