import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { MODEL_NAMES } from '@/pipeline/vision/models';

const SERVED = 'public/generated';

/** LiteRT picks the first where relaxed SIMD exists, and the second in Safari. */
const RUNTIMES = ['litert_wasm_internal', 'litert_wasm_compat_internal'];

/** What the browser needs to read a pet: LiteRT, the models and the Live Camera's worker. */
export default async function vision(): Promise<void> {
  const files = [
    ...RUNTIMES.flatMap((name) => [`${name}.js`, `${name}.wasm`]).map((file) =>
      require.resolve(`@litertjs/core/wasm/${file}`),
    ),
    ...MODEL_NAMES.map((name) => `assets/models/${name}.tflite`),
  ];
  await Promise.all(files.map((file) => copyFile(file, path.join(SERVED, path.basename(file)))));
  await build({
    entryPoints: ['src/platform/models/reader-worker.web.ts'],
    outfile: path.join(SERVED, 'reader.worker.js'),
    bundle: true,
    minify: true,
    format: 'iife',
  });
}
