import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getClips } from '@/features/clips/store';
import { VideoError } from '@/media';
import type { PostureClass } from '@/pipeline/types';
import { engine, launch, press, resetPhone } from '@test/clips/phone';
import { Directory, disk, Paths } from '@test/fakes/expo-file-system';
import { launchImageLibraryAsync, picker } from '@test/fakes/expo-image-picker';
import { currentPlayer } from '@test/fakes/expo-video';
import { setAccess } from '@test/payments/access';
import { sighting } from '@test/support/sightings';

import { openAlbum } from './open-album';

beforeEach(resetPhone);

async function pick() {
  await launch();
  await act(async () => openAlbum());
}

const layOut = (element: Parameters<typeof fireEvent>[0], width: number, height: number) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });

async function analysis() {
  const job = await engine.nextAnalysis();
  layOut(screen.getByTestId('caption-overlay'), 360, 640);
  layOut(screen.getByRole('slider'), 360, 44);
  function report(fromMs: number, toMs: number, posture: PostureClass | null) {
    const times = Array.from({ length: (toMs - fromMs) / 100 }, (_, i) => fromMs + i * 100);
    const samples = times.map((t) => ({
      ...sighting(t, posture),
      ...(!posture && { pose: null }),
    }));
    act(() => job.onSamples(samples, toMs));
  }
  return { ...job, report };
}

/** Twelve seconds of a dog that lies, and sits from the fifth. */
async function openAnalysed() {
  await pick();
  const { report, end } = await analysis();
  report(0, 5000, 'lying');
  report(5000, 12_000, 'sitting');
  await end();
}

const run = (ms: number) => act(() => currentPlayer().run(ms));

function scrubTo(seconds: number) {
  const nativeEvent = { pageX: 16 + 30 * seconds, locationX: 30 * seconds };
  fireEvent(screen.getByRole('slider'), 'responderGrant', { nativeEvent });
  fireEvent(screen.getByRole('slider'), 'responderRelease');
}

const marks = () => screen.queryAllByTestId('caption-mark', { includeHiddenElements: true }).length;

test('playback starts early, with sound, and waits where analysis has got to', async () => {
  await pick();
  const { report } = await analysis();
  expect(currentPlayer()).toMatchObject({
    playing: false,
    muted: false,
    allowsExternalPlayback: false,
  });

  report(0, 3000, 'lying');
  run(8000);
  expect(currentPlayer().currentTime).toBeCloseTo(2.92, 1);
  expect(screen.getByRole('progressbar', { name: 'Waiting for captions' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Reading postures' })).toHaveAccessibilityValue({
    now: 25,
  });
  await screen.findByTestId('caption-bubble');

  scrubTo(11);
  expect(currentPlayer().currentTime).toBe(3);

  report(3000, 8000, 'sitting');
  run(1000);
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:04 of 0:12' });
  expect(screen.getByText('Sitting')).toBeOnTheScreen();
});

test('swapped, reworded, removed and added captions are what is exported', async () => {
  await openAnalysed();
  scrubTo(1);
  await press('Remove');
  expect(marks()).toBe(1);
  await press('Undo');
  expect(marks()).toBe(2);

  await press('Reword');
  fireEvent.changeText(screen.getByLabelText('Caption'), '  {name} <b>$&\nポチ🐕 ');
  await press('Save');
  await screen.findByRole('img', { name: '{name} <b>$& ポチ🐕' });

  scrubTo(6);
  await press('Remove');
  scrubTo(9);
  await press('Add');
  await press('Swap');
  const [other] = screen.getAllByRole('radio', { checked: false });
  const swapped = other.findByType('Text' as never).props.children as string;
  fireEvent.press(other);

  await press('Export captioned clip');
  const job = await engine.nextExport();
  expect(job.overlay.timeline.captions).toMatchObject([
    { t: 0, endT: 5000, text: '{name} <b>$& ポチ🐕' },
    { t: 8550, posture: 'sitting', text: swapped },
  ]);
  await job.end();
  await screen.findByText('Saved to Clips');
  expect(getClips()).toMatchObject([{ source: 'album' }]);
});

test.each([
  ['   ', 'Write a few words.'],
  ['👩‍👩‍👧'.repeat(91), 'A bubble holds 90 characters, and this is 91.'],
])('words that make no caption are refused, and stay in the field', async (typed, error) => {
  await openAnalysed();
  await press('Reword');
  fireEvent.changeText(screen.getByLabelText('Caption'), typed);
  await press('Save');
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption').props.value).toBe(typed);
});

test('leaving with edits asks first', async () => {
  await openAnalysed();
  await press('Remove');
  await press('Back');
  await press('Cancel');
  expect(marks()).toBe(1);
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(marks()).toBe(0));
});

test('leaving stops the analysis and removes the picker’s copy', async () => {
  await pick();
  const { signal } = await analysis();
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldDownloadFromNetwork: true }),
  );
  expect(disk.stored()).toEqual([expect.stringMatching(/^tmp\/.*\.(MOV|mp4)$/)]);

  await press('Back');
  expect(signal?.aborted).toBe(true);
  expect(disk.stored()).toEqual([]);
  expect(new Directory(Paths.cache, 'ImagePicker').list()).toEqual([]);
});

test('an interrupted analysis goes on with its captions as they were', async () => {
  await pick();
  const first = await analysis();
  first.report(0, 3000, 'lying');
  scrubTo(2);
  const text = (await screen.findByTestId('caption-bubble')).props['aria-label'] as string;
  await first.end(new VideoError('interrupted'));

  await press('Try again');
  const second = await analysis();
  second.report(0, 12_000, 'lying');
  await second.end();
  await press('Export captioned clip');
  expect((await engine.nextExport()).overlay.timeline.captions).toMatchObject([{ text }]);
});

test('a long video is cut to three minutes, and says so', async () => {
  engine.info.durationMs = 180_001;
  await pick();
  await screen.findByText('Only the first 3 minutes are used.');
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ max: 180 });
});

test('a video with no pet says so once all of it is read', async () => {
  await pick();
  const { report, end } = await analysis();
  report(0, 12_000, null);
  expect(screen.queryByText(/No cat or dog/)).toBeNull();
  await end();
  expect(screen.getByText('No cat or dog was found in this video.')).toBeOnTheScreen();
  expect(screen.queryByText('Export captioned clip')).toBeNull();
});

test('a video that cannot be opened gives the cause, and another can be chosen', async () => {
  engine.calls.probe.mockRejectedValueOnce(new VideoError('unsupported-codec', { detail: 'HEVC' }));
  await pick();
  await screen.findByText("This video can't be opened");
  expect(screen.getByText("This device can't play HEVC video.")).toBeOnTheScreen();

  await press('Choose another video');
  await screen.findByRole('slider');
  expect(disk.stored()).toHaveLength(1);
});

test('a cloud video picked offline says what to do', async () => {
  picker.outcome = 'picks from the cloud, offline';
  await pick();
  expect(await screen.findByText(/go online and choose it again/)).toBeOnTheScreen();
});

test('backing out of the picker goes back, or keeps the video that was open', async () => {
  picker.outcome = 'backs out';
  await pick();
  await waitFor(() => expect(screen.queryAllByText('Video Caption').length).toBe(0));

  picker.outcome = 'picks';
  await act(async () => openAlbum());
  const { signal } = await analysis();
  picker.outcome = 'backs out';
  await press('Album');
  expect(signal?.aborted).toBe(false);
});

test('a free user can watch, and Export opens Premium', async () => {
  await setAccess('free');
  await openAnalysed();
  await press('Export captioned clip');
  await screen.findByText('The Premium screen');
  expect(engine.calls.export).not.toHaveBeenCalled();
  expect(currentPlayer().playing).toBe(false);
});
