import { buildWeb, WEB_DIST } from '../build/build-web';
import { serveDemo } from '../serve/serve-demo';
import { runCommand } from './run-command';

runCommand(async () => {
  await buildWeb({ outDir: WEB_DIST });
  await serveDemo(WEB_DIST);
});
