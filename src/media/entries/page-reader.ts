import { loadLiteRt } from '@litertjs/core';
import { toUint8Array } from 'js-base64';
import type { ModelName } from '@/pipeline/vision/models';
import { compileModels } from '@/platform/models/litert';
import { serveReader } from '../engine/serve-reader';

// Put here by the build: LiteRT's loader as a `data:` URL, and its binary, gzipped, in base64.
declare const LITERT_LOADER_URL: string;
declare const LITERT_WASM: string;

serveReader(async (models: Record<ModelName, Uint8Array>) => {
  const gzipped = new Blob([toUint8Array(LITERT_WASM)]).stream();
  const binary = new Response(gzipped.pipeThrough(new DecompressionStream('gzip')));
  // Emscripten takes its settings from `Module`, and given the binary it fetches nothing.
  Object.assign(self, { Module: { wasmBinary: await binary.arrayBuffer() } });
  await loadLiteRt(LITERT_LOADER_URL);
  return compileModels(models);
});
