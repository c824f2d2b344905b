import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Subscription } from '@/features/premium/subscription';

const cwd = path.resolve(__dirname, '../..');
const KEPT_OUTPUT = 100_000;

export interface RunningBackend {
  url: string;
  /** The first things it printed, on both streams. */
  output: () => string;
  /** Resolves to its exit status. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs what `npm run backend` runs, as one process, on a free loopback port. */
export async function startBackend(
  settings: { DATABASE_URL: string } & Record<string, string>,
): Promise<RunningBackend> {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { cwd, env });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const hear = (chunk: Buffer) => {
      if (output.length > KEPT_OUTPUT) return;
      output += chunk.toString();
      const address = /backend at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    closed.then(() => reject(new Error(output)), reject);
  });
  return {
    url,
    output: () => output,
    async stop(signal) {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** Runs the operator's command, and gives what it printed. A failure rejects with its message. */
export async function operate(database: string, ...args: string[]): Promise<Subscription[]> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/operator.ts', '--json', ...args],
    { cwd, env: { ...process.env, DATABASE_URL: database }, maxBuffer: Infinity },
  );
  return stdout.split('\n').flatMap((line) => (line ? [JSON.parse(line) as Subscription] : []));
}
