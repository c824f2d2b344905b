import { Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import {
  connect,
  type AppCalls,
  type ModelCalls,
  type EngineCalls,
  type Port,
  type Remote,
  type RemoteFile,
} from '../protocol';
import { VideoError } from '../video-error';
import { analyse } from './analyse';
import { exportVideo } from './export';
import { openVideo, probe, type Video } from './open-video';
import type { ReaderThread } from './reader-thread';
import { sourceOf, type Job } from './streams';
import { thumbnail } from './thumbnail';

/** Lockdown Mode takes these away, and so does a page that is not served securely. */
const NEEDS = ['VideoDecoder', 'OffscreenCanvas', 'WebAssembly'];

/** The whole engine, as both hosts run it. */
export function serveEngine(
  port: Port,
  startReader: (app: Remote<AppCalls & ModelCalls>) => ReaderThread,
): void {
  const inputs = new Map<number, Input>();
  let warmReader: ReaderThread | undefined;

  async function withVideo<T>(
    file: RemoteFile,
    work: (video: Video, job: Job) => Promise<T>,
  ): Promise<T> {
    if (file.size === 0) throw new VideoError('empty');
    const job = { ...file, app };
    const input = new Input({ formats: [MP4, QTFF, WEBM, MATROSKA], source: sourceOf(job) });
    inputs.set(file.job, input);
    try {
      return await work(await openVideo(input, job), job);
    } finally {
      inputs.delete(file.job);
      input.dispose();
    }
  }

  const calls: EngineCalls = {
    warmUp() {
      warmReader ??= startReader(app);
    },
    probe: (file) => withVideo(file, probe),
    analyse(file) {
      const reader = warmReader ?? startReader(app);
      warmReader = undefined;
      return withVideo(file, (video, job) => analyse(video, job, reader)).finally(reader.stop);
    },
    export: (file, overlay) => withVideo(file, (video, job) => exportVideo(video, job, overlay)),
    thumbnail: (file, atMs) => withVideo(file, (video, job) => thumbnail(video, job, atMs)),
    // Disposing of the input makes whatever reads from it throw, which unwinds the job.
    cancel: (job) => inputs.get(job)?.dispose(),
  };

  const app = connect<AppCalls & ModelCalls>(port, calls);
  void app.ready.asEvent(NEEDS.filter((name) => !(name in globalThis)));
}
