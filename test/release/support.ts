import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Babel and Expo build differently when they think that they are under test.
const NOT_UNDER_TEST = { NODE_ENV: undefined, JEST_WORKER_ID: undefined };
export const env = { ...process.env, ...NOT_UNDER_TEST, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program to its end and returns what it printed. */
export function run(program: string, args: string[], options = {}): string {
  return execFileSync(program, args, {
    env,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    ...options,
  });
}

/** An empty folder that lasts until the end of the file's tests. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'pet-camera-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
