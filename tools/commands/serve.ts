import { WEB_DIST } from '../build/build-web';
import { runCommand } from './run-command';
import { serveDemo } from '../serve/serve-demo';

runCommand(([dist = WEB_DIST]) => serveDemo(dist));
