import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { getClips } from '@/features/clips/store';
import { VideoError } from '@/media';
import { biscuit, engine, launch, press, resetPhone } from '@test/clips/phone';
import { disk, File, Paths } from '@test/fakes/expo-file-system';
import { setAccess } from '@test/payments/access';
import { scene } from '@test/support/bubble-scene';

import { tidyFootage } from './housekeeping';
import { handOverRecording } from './recordings';

const timeline = scene(() => ({ x: 0.4, y: 0.6 }), { text: 'Seated. Iconic.' });
const ONLY_THE_FOOTAGE = [expect.stringMatching(/^recordings\//)];

const listeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState).addEventListener.mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

const moveAppTo = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  });

beforeEach(async () => {
  AppState.currentState = 'active';
  await resetPhone();
  await launch();
});

async function record() {
  const footage = new File(Paths.cache, 'camera.mov');
  footage.write('footage');
  await act(() =>
    handOverRecording({ footage: { uri: footage.uri }, timeline, petId: biscuit.id }),
  );
}

async function expectToFinish() {
  const job = await engine.nextExport();
  expect(job.overlay.timeline).toEqual(timeline);
  await job.end();
  await screen.findByText('Saved to Clips');
  const [clip, ...others] = getClips();
  expect(others).toEqual([]);
  await waitFor(() => expect(disk.stored()).toEqual([clip.thumbnailUri, clip.fileUri]));
  expect(await new File(Paths.document, clip.fileUri).text()).toBe('captioned footage');
}

test('a recording shows its progress, becomes a clip, and its footage goes', async () => {
  await record();
  await waitFor(() => expect(engine.calls.export).toHaveBeenCalled());
  act(() => engine.calls.export.mock.calls[0][1].onProgress?.(0.426));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
  await expectToFinish();
  expect(getClips()).toMatchObject([
    { petId: biscuit.id, source: 'live', durationMs: 12_000, cover: { text: 'Seated. Iconic.' } },
  ]);
});

test('under 200 MB it is refused, and at 200 MB it goes ahead', async () => {
  disk.freeBytes = 199_999_999 + 'footage'.length;
  await record();
  await screen.findByText(/needs 200 MB of free space/);
  expect(engine.calls.export).not.toHaveBeenCalled();

  disk.freeBytes += 1;
  await press('Try again');
  await expectToFinish();
});

test('a cancelled recording outlasts a restart and an iOS update', async () => {
  await record();
  const { signal } = await engine.nextExport();
  await press('Cancel');
  expect(signal?.aborted).toBe(true);
  await screen.findByText(/Your recording is safe/);

  screen.unmount();
  disk.moveContainer();
  await tidyFootage();
  await launch();
  await press(/Finish your recording/);
  await expectToFinish();
});

test('a failed recording stays until the user discards it', async () => {
  await record();
  await (await engine.nextExport()).end(new VideoError('damaged'));
  await press('Discard recording');
  await press('Cancel');
  expect(disk.stored()).toEqual(ONLY_THE_FOOTAGE);

  await press('Discard recording');
  await press('Discard');
  await waitFor(() => expect(disk.stored()).toEqual([]));
  expect(screen.queryByText('Finish your recording')).toBeNull();
});

test.each([
  ['its thumbnail', () => engine.calls.thumbnail.mockRejectedValueOnce(new VideoError('failed'))],
  [
    'its record',
    () => jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('full')),
  ],
])('a clip that fails at %s leaves nothing, and can be tried again', async (_, sabotage) => {
  await record();
  const job = await engine.nextExport();
  sabotage();
  await job.end();
  await screen.findByText('Export stopped');
  expect(getClips()).toEqual([]);
  expect(disk.stored()).toEqual(ONLY_THE_FOOTAGE);

  await press('Try again');
  await expectToFinish();
});

test('the background stops an export, but Control Centre does not', async () => {
  await record();
  const { signal } = await engine.nextExport();
  await moveAppTo('inactive');
  expect(signal?.aborted).toBe(false);
  await moveAppTo('background');
  expect(signal?.aborted).toBe(true);

  await moveAppTo('active');
  await screen.findByText(/was interrupted/);
  await press('Try again');
  await expectToFinish();
});

test('a recording that ends in the background is stored, and exported on return', async () => {
  await moveAppTo('background');
  await record();
  await screen.findByRole('progressbar');
  expect(disk.stored()).toEqual(ONLY_THE_FOOTAGE);
  expect(engine.calls.export).not.toHaveBeenCalled();

  await moveAppTo('active');
  await expectToFinish();
});

test('a recording that holds no video is cleared away, and the user is told', async () => {
  engine.calls.probe.mockRejectedValue(new VideoError('damaged'));
  await record();
  await (await engine.nextExport()).end(new VideoError('damaged'));
  await screen.findByText('The recording was cut off');
  await waitFor(() => expect(disk.stored()).toEqual([]));
});

test('if Premium lapsed while recording, the footage waits for it', async () => {
  await act(() => setAccess('lapsed'));
  await record();
  await press('Try again');
  await screen.findByText('The Premium screen');
  expect(engine.calls.export).not.toHaveBeenCalled();
  expect(disk.stored()).toEqual(ONLY_THE_FOOTAGE);
});
