import { loadLiteRt } from '@litertjs/core';

import { MODEL_NAMES, type ModelName, type Models } from '@/pipeline/vision/models';

import { compileModels } from './litert';

const SERVED_AT = '/generated/';

async function fetchModel(name: ModelName): Promise<Uint8Array> {
  const response = await fetch(`${SERVED_AT}${name}.tflite`);
  if (!response.ok) throw new Error(`The ${name} model gave HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** For a classic worker, once in its life: LiteRT cannot be loaded twice. */
export async function loadModels(): Promise<Models> {
  // Without these hooks Emscripten looks for the .wasm file beside the worker's script, and logs
  // LiteRT's routine notes as errors.
  const locateFile = (file: string) => SERVED_AT + file;
  const printErr = (line: string) => /^(INFO|WARNING)/.test(line) || console.error(line);
  Object.assign(self, { Module: { locateFile, printErr } });
  const [[detector, keypoints, posture]] = await Promise.all([
    Promise.all(MODEL_NAMES.map(fetchModel)),
    loadLiteRt(SERVED_AT),
  ]);
  return compileModels({ detector, keypoints, posture });
}
