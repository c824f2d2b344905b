import { Tracker } from '@/pipeline/vision/tracker';

import { analyzeFrames, type Analysis } from '../analyze/analyze-frames';
import { decodeFrames, type DecodeOptions } from '../node/frames';
import { loadModels } from '../node/models';
import type { Models } from '@/pipeline/vision/models';

let models: Promise<Models> | undefined;

export async function analyze(file: string, options?: DecodeOptions): Promise<Analysis> {
  return analyzeFrames(await (models ??= loadModels()), decodeFrames(file, options));
}

/** For each sample with a pet: its time, the pet's number, then the posture model's input row. */
export async function track(file: string, options?: DecodeOptions): Promise<number[][]> {
  const tracker = new Tracker(await (models ??= loadModels()));
  const rows: number[][] = [];
  for await (const frame of decodeFrames(file, options)) {
    const found = await tracker.follow(frame);
    if (found) rows.push([frame.t, found.petNumber, ...found.latest.values]);
  }
  return rows;
}
