import { type BirpcReturn, createBirpc } from 'birpc';

import type { Box, Size } from '@/pipeline/types';

import type { ReaderWorker } from './reader-worker.web';
import type { OpenReader } from './types';

export interface CameraFrame {
  t: number;
  picture: Size;
  video: HTMLVideoElement;
  /** The part of the video that is the picture, in pixels: less than all of it when zoomed in. */
  crop: Box;
}

type Connection = BirpcReturn<ReaderWorker>;

let connection: Promise<Connection> | undefined;

function connect(): Promise<Connection> {
  if (connection) return connection;
  const worker = new Worker('/generated/reader.worker.js');
  const rpc = createBirpc<ReaderWorker>(
    {},
    {
      post: (call: { a: unknown[] }) =>
        worker.postMessage(
          call,
          call.a.filter((argument) => argument instanceof ImageBitmap),
        ),
      on: (receive) => worker.addEventListener('message', ({ data }) => receive(data)),
      off() {
        worker.terminate();
        connection = undefined;
      },
      // The first download takes as long as the network needs.
      timeout: -1,
    },
  );
  worker.addEventListener('error', () => discard(rpc));
  connection = rpc.restart().then(() => rpc);
  connection.catch(() => discard(rpc));
  return connection;
}

/** WebAssembly that has failed once stays broken, so the next attempt gets a new worker. */
function discard(rpc: Connection): void {
  if (!rpc.$closed) rpc.$close();
}

export const openReader: OpenReader<CameraFrame> = async () => {
  const rpc = await connect();
  await rpc.restart();
  return async ({ t, video, crop }) => {
    const bitmap = await createImageBitmap(video);
    const sample = rpc.read(bitmap, crop, t);
    sample.catch(() => discard(rpc));
    return sample;
  };
};

export function preloadReader(): void {
  void connect();
}
