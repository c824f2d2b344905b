import { loadProjectEnv } from '@expo/env';

import { openDemoBackend } from '../../server/demo';
import { generate } from '../build/generate';
import { runExpo } from '../build/run-bin';
import { listen } from '../serve/listen';
import { DEMO_DATA_DIR } from '../serve/serve-demo';
import { runCommand } from './run-command';

/** Fixed, since the address is part of Metro's cache key and Android needs it forwarded. */
const BACKEND_PORT = 7388;

// Runs one of Expo's development commands, beside a demo backend unless another is named.
runCommand(async (args) => {
  await generate();
  loadProjectEnv('.', { mode: 'development', silent: true });
  if (process.env.EXPO_PUBLIC_BACKEND_URL) return runExpo(args);
  const backend = await openDemoBackend(DEMO_DATA_DIR);
  const server = await listen(backend.app, BACKEND_PORT);
  await runExpo(args, { EXPO_PUBLIC_BACKEND_URL: server.url });
  await server.close();
  await backend.close();
});
