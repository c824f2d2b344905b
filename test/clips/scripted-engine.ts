import { act, waitFor } from '@testing-library/react-native';

import { videoEngine } from '@/media';
import type { AnalyseOptions, ExportOptions, JobOptions } from '@/media/types';
import { files, type LocalFile } from '@/platform/files';

import { File, Paths } from '../fakes/expo-file-system';

export function writeStored(path: string, contents: string) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(contents);
  return path;
}

/** Jobs that last until the test ends them, or the app cancels them. */
function jobQueue<Options extends JobOptions>() {
  type Job = Options & { file: LocalFile; end: (error?: Error) => Promise<void> };
  const jobs: Job[] = [];
  return {
    start: (file: LocalFile, options: Options) =>
      new Promise<void>((resolve, reject) => {
        options.signal?.addEventListener('abort', () => reject(new Error('Cancelled')));
        const end = (error?: Error) => act(async () => (error ? reject(error) : resolve()));
        jobs.push({ ...options, file, end });
      }),
    async next() {
      await waitFor(() => expect(jobs.length).toBeGreaterThan(0));
      return jobs.shift()!;
    },
  };
}

/** Stands in for the web view, which needs a browser. The engine's own tests run the real one. */
export function scriptEngine() {
  const info = { width: 720, height: 1280, durationMs: 12_000, hasAudio: true };
  const analyses = jobQueue<AnalyseOptions>();
  const exports = jobQueue<ExportOptions>();
  const calls = {
    warmUp: jest.fn(),
    probe: jest.fn(async () => info),
    analyse: jest.fn(analyses.start),
    export: jest.fn(async (file: LocalFile, options: ExportOptions) => {
      await exports.start(file, options);
      const contents = `captioned ${await new File(file.uri).text()}`;
      return { ...info, path: writeStored(files.temporaryPath('mp4'), contents) };
    }),
    thumbnail: jest.fn(async () => writeStored(files.temporaryPath('jpg'), 'thumbnail')),
  };
  Object.assign(videoEngine, calls);
  return { info, calls, nextAnalysis: analyses.next, nextExport: exports.next };
}
