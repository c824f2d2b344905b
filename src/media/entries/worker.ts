import { startReaderThread } from '../engine/reader-thread';
import { serveEngine } from '../engine/serve';
import { workerPort } from '../ports';

const HEARTBEAT_MS = 5000;
/** The heartbeat stops after this long, so that a download that hangs still times out. */
const MODEL_LOAD_TIMEOUT_MS = 5 * 60_000;

serveEngine(workerPort(self), (app) => {
  const heartbeat = setInterval(() => void app.keepAlive.asEvent(), HEARTBEAT_MS);
  const stopHeartbeat = (): void => clearInterval(heartbeat);
  setTimeout(stopHeartbeat, MODEL_LOAD_TIMEOUT_MS);
  return startReaderThread(new Worker('engine-reader.worker.js'), Promise.resolve(), stopHeartbeat);
});
