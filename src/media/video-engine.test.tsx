import { disk, File, Paths } from '@test/fakes/expo-file-system';
import { NO_OVERLAY } from '@test/media/overlay';

import { textPort } from './ports';
import { connect, type AppCalls, type EngineCalls, type Remote } from './protocol';
import { IDLE_SECONDS, STALL_SECONDS } from './session';
import { createVideoEngine } from './video-engine';

const PLANNED = { width: 720, height: 1280, durationMs: 5000, hasAudio: true };

/** The app's side, talking to an engine that misbehaves as the test tells it to. */
function engineWith(script: (app: Remote<AppCalls>) => Partial<EngineCalls>) {
  const stop = jest.fn();
  const engine = createVideoEngine(() => {
    const listeners: ((text: string) => void)[] = [];
    const [near, far] = [0, 1].map((end) =>
      textPort(
        (text) => void Promise.resolve().then(() => listeners[1 - end](text)),
        (listener) => (listeners[end] = listener),
      ),
    );
    const calls = {};
    const app = connect<AppCalls>(far, calls);
    Object.assign(calls, script(app));
    void app.ready([]);
    return { port: near, stop };
  });
  const file = new File(Paths.cache, 'picked.mp4');
  file.write('footage');
  return { engine, stop, file };
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
});

test.each([
  ['lost its sound', () => Promise.resolve({ ...PLANNED, hasAudio: false })],
  ['was cropped', () => Promise.resolve({ ...PLANNED, width: 704 })],
  ['stops short', () => Promise.resolve({ ...PLANNED, durationMs: 4000 })],
  ['does not open', () => Promise.reject(new Error('No picture'))],
])('an export that reports success but %s is thrown away', async (_fault, probe) => {
  const { engine, file } = engineWith(() => ({ export: () => Promise.resolve(PLANNED), probe }));
  await expect(engine.export(file, { overlay: NO_OVERLAY })).rejects.toMatchObject({
    reason: 'failed',
  });
  expect(disk.stored()).toEqual([]);
});

test('a slow job is not timed out while it reports, nor by time spent suspended', async () => {
  const { engine, file } = engineWith((app) => ({
    async analyse({ job }) {
      for (let step = 1; step <= 10; step++) {
        await new Promise((resolve) => setTimeout(resolve, (STALL_SECONDS - 2) * 1000));
        await app.samples(job, [], step);
        jest.setSystemTime(Date.now() + 3_600_000);
      }
    },
  }));
  const onSamples = jest.fn();
  await Promise.all([engine.analyse(file, { onSamples }), jest.runAllTimersAsync()]);
  expect(onSamples).toHaveBeenLastCalledWith([], 10);
});

test('an idle engine is stopped, and starts again when it is needed', async () => {
  const { engine, file, stop } = engineWith(() => ({ probe: () => Promise.resolve(PLANNED) }));
  await engine.probe(file);
  jest.advanceTimersByTime((IDLE_SECONDS - 1) * 1000);
  expect(stop).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  expect(stop).toHaveBeenCalledTimes(1);
  expect(await engine.probe(file)).toEqual(PLANNED);
});
