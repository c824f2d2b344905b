import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { loadLiteRt } from '@litertjs/core';

import type { ModelName, Models } from '@/pipeline/vision/models';
import { compileModels } from '@/platform/models/litert';

const nodeRequire = createRequire(__filename);
let runtime: Promise<void> | undefined;

/** LiteRT.js expects a worker's globals, so Node is given those that it uses. */
async function startRuntime(): Promise<void> {
  Object.assign(globalThis, {
    self: globalThis,
    Module: { printErr: (line: string) => line.startsWith('ERROR') && console.error(line) },
    importScripts: (file: string) =>
      Object.assign(globalThis, { ModuleFactory: nodeRequire(file) as unknown }),
  });
  // It always looks for WebGPU, and prints a stack trace on finding none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(path.join(__dirname, '../../node_modules/@litertjs/core/wasm/'));
  } finally {
    console.warn = warn;
  }
}

export function loadRuntime(): Promise<void> {
  return (runtime ??= startRuntime());
}

export function readModel(name: ModelName): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, `../../assets/models/${name}.tflite`)));
}

export async function loadModels(): Promise<Models> {
  await loadRuntime();
  return compileModels({
    detector: readModel('detector'),
    keypoints: readModel('keypoints'),
    posture: readModel('posture'),
  });
}
