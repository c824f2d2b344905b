import { startReaderThread } from '../engine/reader-thread';
import { serveEngine } from '../engine/serve';
import { workerPort } from '../ports';

const HEARTBEAT_MS = 5000;

serveEngine(workerPort(self), (app) => {
  const heartbeat = setInterval(() => void app.keepAlive.asEvent(), HEARTBEAT_MS);
  return startReaderThread(new Worker('engine-reader.worker.js'), Promise.resolve(), () =>
    clearInterval(heartbeat),
  );
});
