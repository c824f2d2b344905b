import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

/** Real footage is not ours to publish, so it lies beside the repository, in `../shared`. */
export function sharedPath(...parts: string[]): string {
  return path.resolve(__dirname, '../../../shared', ...parts);
}

export function clipPath(id: string): string {
  return sharedPath('data/clips', `${id}.mp4`);
}

/** What this machine lacks for the tests on real footage. */
export const missingForFootage: string[] = [
  ...(existsSync(sharedPath('data/clips')) ? [] : ['../shared']),
  ...['ffmpeg', 'ffprobe'].filter((program) => !which.sync(program, { nothrow: true })),
];
