import { generate } from '../build/generate';
import { runCommand } from './run-command';

runCommand(generate);
