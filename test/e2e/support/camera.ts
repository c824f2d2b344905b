import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import type { Size } from '@/pipeline/types';

import { clipPath } from '../../support/footage';
import { launchOptions } from './browser';

/** Times are in seconds. */
export type Shot = {
  /** A clip's id in `../shared/data/clips`, or any video's absolute path. */
  clip: string;
  from?: number;
  /** More ffmpeg filters, such as `hflip`. */
  filter?: string;
} & ({ to?: number; seconds?: undefined } | { to: number; /** Drawn out to. */ seconds: number });

/** One whole clip, or an edit of several. It loops, from its start each time the camera opens. */
export type Footage = string | { edit: Shot[] };

export interface CameraOptions {
  camera?: Footage;
  cameraSize?: Size;
}

export const CAMERA_SIZE: Size = { width: 640, height: 480 };

function filtersOf(shot: Shot, { width, height }: Size): string {
  const { from = 0, to, seconds, filter } = shot;
  return [
    `trim=start=${from}${to === undefined ? '' : `:end=${to}`}`,
    `setpts=(PTS-STARTPTS)*${seconds === undefined ? 1 : seconds / (to - from)}`,
    'fps=30',
    // The last frame is not drawn out with the others.
    seconds && `tpad=stop=-1:stop_mode=clone,trim=duration=${seconds}`,
    filter,
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`,
    `pad=${width}:${height}:-1:-1,setsar=1,format=yuv420p`,
  ]
    .filter(Boolean)
    .join(',');
}

async function writeCameraFile(footage: Footage, size: Size, file: string): Promise<void> {
  const shots: Shot[] = typeof footage === 'string' ? [{ clip: footage }] : footage.edit;
  const inputs = shots.flatMap(({ clip }) => ['-i', path.isAbsolute(clip) ? clip : clipPath(clip)]);
  const graph = [
    ...shots.map((shot, index) => `[${index}:v]${filtersOf(shot, size)}[shot${index}]`),
    `${shots.map((_, index) => `[shot${index}]`).join('')}concat=n=${shots.length},fps=30`,
  ].join(';');
  await promisify(execFile)('ffmpeg', ['-v', 'error', ...inputs, '-filter_complex', graph, file]);
}

/** Starts a browser whose camera shows real footage. Chromium takes the file only at launch. */
export async function launchWithCamera(
  { camera, cameraSize = CAMERA_SIZE }: CameraOptions,
  args?: string[],
): Promise<Browser> {
  if (!camera) return chromium.launch(launchOptions(undefined, args));
  const folder = await mkdtemp(path.join(tmpdir(), 'pet-camera-'));
  const file = path.join(folder, 'camera.y4m');
  await writeCameraFile(camera, cameraSize, file);
  const browser = await chromium.launch(launchOptions(file, args));
  return browser.on('disconnected', () => rmSync(folder, { recursive: true, force: true }));
}
