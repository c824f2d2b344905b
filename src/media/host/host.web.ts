import { workerPort } from '../ports';
import type { StartHost } from './types';

export const startHost: StartHost = (onDeath) => {
  const worker = new Worker('/generated/engine.worker.js');
  worker.addEventListener('error', (event) => onDeath(event.message));
  return { port: workerPort(worker), stop: () => worker.terminate() };
};

/** A worker needs no place in the view tree. */
export function VideoEngineHost(): null {
  return null;
}
