import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { footagePathOf, recordings } from '@/features/export/recordings';
import { disk } from '@test/fakes/expo-file-system';
import { phone, type Scene } from '@test/fakes/phone-camera';
import { recorders } from '@test/fakes/phone-recorder';
import { camera } from '@test/fakes/react-native-vision-camera';
import {
  captionsSoFar,
  film,
  filmOneSecond,
  filmUntil,
  openLiveCamera,
  setAppState,
  sittingDog,
  withPhone,
} from '@test/live/phone';
import { router, Stack } from '@test/live/router';
import { setAccess } from '@test/payments/access';
import { describeWithShared } from '@test/support/shared';

jest.mock('expo-router', () => jest.requireActual('@test/live/router'));

withPhone();

describeWithShared('recording', () => {
  let dog: Scene;
  let press: (name: string | RegExp, role?: string) => Promise<void>;

  beforeEach(async () => {
    recorders.length = 0;
    dog ??= await sittingDog();
    await setAccess('premium');
    const { user } = await openLiveCamera();
    press = async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));
    await filmOneSecond(dog);
  });

  async function startRecording() {
    await press('Record');
    await screen.findByRole('timer');
    await film(dog, 6, 200);
  }

  /** What the export was given, whose footage is by then among the app's own files. */
  async function handedOver() {
    await waitFor(() => expect(router.navigate).toHaveBeenCalledTimes(1));
    const { id } = router.navigate.mock.calls[0][0].params;
    expect(disk.stored()).toEqual([footagePathOf(id)]);
    return recordings.useStore.getState().records[id];
  }

  test('takes a free user to Premium instead', async () => {
    await act(() => setAccess('free'));
    await press('Record with Premium');
    expect([...router.push.mock.calls, ...router.navigate.mock.calls]).toEqual([['/premium']]);
    expect(recorders).toEqual([]);
  });

  test('is refused under 200 MB, before the microphone is asked for', async () => {
    disk.freeBytes = 199_000_000;
    await press('Record');
    await screen.findByText(/200 MB/);
    expect(recorders).toEqual([]);
    expect(phone.permissions.microphone).toBe('not-determined');
  });

  test('gives upright, unmirrored H.264 with sound, at the zoom chosen', async () => {
    await press('Flip camera');
    await filmOneSecond(dog);
    camera.turn('down');
    await press('Zoom 1×');
    await startRecording();

    expect(recorders[0].file).toEqual({
      codec: 'h264',
      hasSound: true,
      isMirrored: false,
      outputOrientation: 'down',
    });
    expect(camera.zoom).toBe(2);
    expect(screen.getByRole('button', { name: 'Flip camera' })).toBeDisabled();
    expect(Stack.Screen.mock.lastCall?.[0].options).toEqual({ orientation: 'portrait' });
    await press('Stop recording');
    await handedOver();
  });

  test('hands over the bubbles that were seen, timed from the first frame', async () => {
    await startRecording();
    await screen.findByRole('timer', { name: 'Recording, 0:01' });
    await press('Switch pet');
    await press(/Rex/, 'radio');
    await filmUntil(dog, () => captionsSoFar().length === 2);
    const seenAtMs = phone.nowMs - recorders[0].firstFrameMs;
    await film(dog, 4);
    await press('Stop recording');

    const { captions } = (await handedOver()).timeline;
    expect(captions.map(({ text }) => text)).toEqual(captionsSoFar().map(({ text }) => text));
    expect(captions.map(({ personality }) => personality)).toEqual(['sassy', 'grumpy']);
    expect(captions[0].t).toBeLessThan(0);
    expect(captions[1].t).toBeCloseTo(seenAtMs);
  });

  test('of a pet whose bubble has gone starts with a new one', async () => {
    await film(dog, 30, 200);
    await startRecording();
    await press('Stop recording');
    expect((await handedOver()).timeline.captions).toMatchObject([
      { text: captionsSoFar()[1].text },
    ]);
  });

  test('goes on without sound when the microphone is refused', async () => {
    phone.answer = async () => false;
    await startRecording();
    expect(screen.getByRole('timer', { name: /without sound/ })).toBeOnTheScreen();
    await press('Stop recording');
    await handedOver();
    expect(recorders[0].file?.hasSound).toBe(false);
  });

  test.each<[string, () => unknown]>([
    ['60 s have passed', () => film(dog, 60, 1000)],
    ['the app goes to the background', () => setAppState('background')],
    ['the picture turns', () => act(async () => camera.turn('down'))],
    ['the screen is left', () => screen.unmount()],
    [
      'the system takes the camera',
      () => act(async () => camera.interrupt('video-device-not-available-in-background')),
    ],
  ])('ends and is kept when %s', async (_, happen) => {
    await startRecording();
    await happen();
    expect((await handedOver()).timeline.captions).not.toEqual([]);
  });

  if (Platform.OS === 'ios') {
    test('gives the microphone up to a phone call, and the picture goes on', async () => {
      await startRecording();
      await act(async () => camera.interrupt('audio-device-in-use-by-another-client'));
      await handedOver();
      expect(camera.holdsMicrophone()).toBe(false);
      expect(camera.isRunning).toBe(true);
    });
  }
});
