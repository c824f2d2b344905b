import { buildWeb, WEB_DIST } from '../build/build-web';
import { runCommand } from './run-command';

runCommand(([outDir = WEB_DIST]) => buildWeb({ outDir }));
