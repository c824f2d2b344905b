import { startReaderThread } from '../engine/reader-thread';
import { serveEngine } from '../engine/serve';
import { workerPort } from '../ports';

serveEngine(workerPort(self), () =>
  startReaderThread(new Worker('engine-reader.worker.js'), Promise.resolve()),
);
