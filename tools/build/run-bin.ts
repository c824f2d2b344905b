import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a package's script, such as `expo/bin/cli`, on this Node and this terminal. */
export async function runBin(
  script: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [`node_modules/${script}`, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [status, signal] = (await once(child, 'exit')) as [number | null, string | null];
  if (status !== 0) throw new Error(`${script} ${args.join(' ')} failed (${status ?? signal}).`);
}

/** Building needs no account and no network. */
export function runExpo(args: string[], env?: Record<string, string>): Promise<void> {
  return runBin('expo/bin/cli', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env });
}
