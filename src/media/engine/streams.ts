import { CustomSource, StreamTarget } from 'mediabunny';
import { CHUNK_BYTES, type JobCalls, type Remote, type RemoteFile } from '../protocol';
import { VideoError } from '../video-error';

/** The engine's line to the app, for one job. */
export interface Job extends RemoteFile {
  app: Remote<JobCalls>;
}

export function sourceOf({ app, job, size }: Job): CustomSource {
  return new CustomSource({
    getSize: () => size,
    read: (start, end) =>
      new ReadableStream<Uint8Array>({
        async pull(controller) {
          const chunk = await app.read(job, start, Math.min(end, start + CHUNK_BYTES));
          if (chunk.length === 0) throw new VideoError('unreadable');
          start += chunk.length;
          controller.enqueue(chunk);
          if (start === end) controller.close();
        },
      }),
    // Every read is a round trip to the app, so reading ahead pays as it does over a network.
    prefetchProfile: 'network',
    // A read ahead that fails is tried again, and reported, if its bytes are ever needed.
    handleUnhandledError: () => {},
  });
}

export async function writeOut(
  { app, job }: Job,
  position: number,
  bytes: Uint8Array,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await app.write(job, position + start, bytes.slice(start, start + CHUNK_BYTES));
  }
}

export function targetOf(job: Job): StreamTarget {
  return new StreamTarget(
    new WritableStream({ write: ({ position, data }) => writeOut(job, position, data) }),
    { chunked: true, chunkSize: CHUNK_BYTES },
  );
}
