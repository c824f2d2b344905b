import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import type { CameraOrientation } from 'react-native-vision-camera';

import { phone } from '@test/fakes/phone-camera';
import { tflite } from '@test/fakes/react-native-fast-tflite';
import { camera } from '@test/fakes/react-native-vision-camera';
import {
  cameraStarts,
  captionsSoFar,
  expectCameraReleased,
  film,
  filmOneSecond,
  FRAME_MS,
  openLiveCamera,
  overlay,
  PORTRAIT,
  setAppState,
  sittingDog,
  withPhone,
} from '@test/live/phone';
import { router, useIsFocused } from '@test/live/router';
import { sittingDogIn } from '@test/live/sitting-dog';
import { describeWithShared } from '@test/support/shared';

jest.mock('expo-router', () => jest.requireActual('@test/live/router'));

withPhone();

const WALL = { ...PORTRAIT, rgb: new Uint8Array(360 * 640 * 3).fill(200) };
const button = (name: string | RegExp) => screen.getByRole('button', { name });

// This comes first because the models, once loaded, stay.
test('models that will not load stop the camera, and a retry loads them for good', async () => {
  tflite.refusesToLoad = true;
  const { user } = await openLiveCamera();
  await screen.findByText('Couldn’t load the pet reader');
  await expectCameraReleased();

  tflite.refusesToLoad = false;
  await user.press(button('Try again'));
  await filmOneSecond(WALL);
  expect(screen.getByText('Point at your cat or dog')).toBeOnTheScreen();

  await user.press(button('Flip camera'));
  await filmOneSecond(WALL);
  expect(tflite.loads).toBe(3);
});

describe('frames', () => {
  test('15 a second are read, whatever the unit of their timestamps', async () => {
    await openLiveCamera();
    await filmOneSecond(WALL);
    const before = phone.resized.taken;
    await film(WALL, 60, 1000 / 60);
    expect(phone.resized.taken - before).toBe(15);
  });

  test('those that come while one is being read are freed at once', async () => {
    await openLiveCamera();
    await cameraStarts();
    for (let frame = 0; frame < 30; frame++) camera.show(WALL, FRAME_MS);
    expect(phone.frames).toEqual({ taken: 30, freed: 30 });
    expect(phone.resized).toEqual({ taken: 1, freed: 0 });
  });

  test('one that cannot be resized is freed too, and the user is told', async () => {
    await openLiveCamera();
    await cameraStarts();
    phone.gpuFails = true;
    await film(WALL, 1);
    expect(phone.frames).toEqual({ taken: 1, freed: 1 });
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('runs only on the top screen of an app in front, and 50 visits leave nothing', async () => {
    await openLiveCamera();
    await cameraStarts();
    await setAppState('background');
    await expectCameraReleased();
    await setAppState('active');

    for (let visit = 0; visit < 50; visit++) {
      await act(async () => useIsFocused.setState(true));
      await cameraStarts();
      camera.show(WALL, FRAME_MS);
      await act(async () => useIsFocused.setState(false));
      await expectCameraReleased();
    }
    expect(phone.sessions.taken).toBe(51);
    expect(phone.workletRuntimes).toBe(1);
  });

  test('denied, it explains, opens the settings, and starts when allowed there', async () => {
    let answer!: (isAllowed: boolean) => void;
    phone.answer = jest.fn(() => new Promise<boolean>((resolve) => (answer = resolve)));
    const { user } = await openLiveCamera();
    await waitFor(() => expect(phone.answer).toHaveBeenCalled());
    await setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
    await act(async () => answer(false));
    await setAppState('active');
    await user.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await setAppState('background');
    phone.permissions.camera = 'authorized';
    await setAppState('active');
    await cameraStarts();
    expect(screen.queryByText('Camera access is off')).toBeNull();
    expect(phone.answer).toHaveBeenCalledTimes(1);
  });

  test('taken by another app, it says so and resumes by itself', async () => {
    await openLiveCamera();
    await cameraStarts();
    await act(async () => camera.interrupt('video-device-in-use-by-another-client'));
    expect(screen.getByText('The camera is busy')).toBeOnTheScreen();
    await act(async () => camera.resume());
    expect(button('Flip camera')).toBeOnTheScreen();
  });

  test('after a crash, a retry opens it again', async () => {
    const { user } = await openLiveCamera();
    await cameraStarts();
    await act(async () => camera.crash());
    await expectCameraReleased();
    await user.press(button('Try again'));
    await cameraStarts();
  });

  test.each([
    ['No camera found', { cameras: [] }],
    ['No live captions here', { hasResizer: false }],
  ])('"%s" leaves the album within reach', async (title, hardware) => {
    Object.assign(phone, hardware);
    const { user } = await openLiveCamera();
    await screen.findByText(title);
    await user.press(button('Caption an album video'));
    expect(router.navigate).toHaveBeenCalledWith('/video');
  });

  test('zooms, and starts wide again after a flip', async () => {
    const { user } = await openLiveCamera();
    await cameraStarts();
    await user.press(button('Zoom 1×'));
    expect(camera.zoom).toBe(2);
    await user.press(button('Flip camera'));
    await waitFor(() => expect(camera.position()).toBe('front'));
    expect(camera.zoom).toBe(1);
    expect(button('Zoom 1×')).toBeOnTheScreen();
  });
});

describeWithShared('a real dog', () => {
  const ORIENTATIONS: CameraOrientation[] = ['up', 'right', 'down', 'left'];

  describe.each(['back', 'front'])('before the %s camera', (position) => {
    test.each(ORIENTATIONS)('held %s, is captioned on its head within a second', async (held) => {
      const size = held === 'up' || held === 'down' ? PORTRAIT : { width: 640, height: 360 };
      const { user } = await openLiveCamera();
      if (position === 'front') await user.press(button('Flip camera'));
      await waitFor(() => expect(camera.position()).toBe(position));
      camera.turn(held);
      await filmOneSecond(await sittingDog(size));

      const [{ posture, anchor, text }] = captionsSoFar();
      const { head } = sittingDogIn(size);
      expect(posture).toBe('sitting');
      expect(
        Math.hypot(anchor.x * size.width - head.x, anchor.y * size.height - head.y),
      ).toBeLessThan(head.radius);
      expect(camera.preview.isMirrored).toBe(position === 'front');
      expect(overlay()).toMatchObject({ picture: size, mirrored: position === 'front' });
      expect(await screen.findByRole('img', { name: text })).toBeOnTheScreen();
    });
  });

  test('holding still, gets a posture chip that asks for another line', async () => {
    const dog = await sittingDog();
    const { user } = await openLiveCamera();
    await filmOneSecond(dog);
    await film(dog, 30, 200);
    expect(captionsSoFar()).toHaveLength(1);

    await user.press(button(/^Sitting/));
    await film(dog, 2);
    expect(captionsSoFar().map(({ posture }) => posture)).toEqual(['sitting', 'sitting']);
  });
});
