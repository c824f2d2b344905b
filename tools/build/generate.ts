import { mkdir } from 'node:fs/promises';

import { loadModules } from './load-modules';

/** Runs the steps in tools/generate/: the `chosen` ones, or else all. */
export async function generate(chosen: string[] = []): Promise<void> {
  await mkdir('generated', { recursive: true });
  await mkdir('public/generated', { recursive: true });
  for (const [, step] of loadModules<() => Promise<void>>('tools/generate', chosen)) await step();
}
