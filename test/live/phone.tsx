/** Drives the phone's Live Camera. The test file mocks expo-router with `./router`. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { LiveScreen } from '@/features/live/live-screen';
import { CaptionOverlay } from '@/features/overlay/caption-overlay';
import { petCollection } from '@/features/pets/store';
import { changeSettings } from '@/features/settings/store';
import type { Size, Timeline } from '@/pipeline/types';

import { disk } from '../fakes/expo-file-system';
import { phone, type Scene } from '../fakes/phone-camera';
import { startLiteRt } from '../fakes/react-native-fast-tflite';
import { camera } from '../fakes/react-native-vision-camera';
import { ffmpeg } from '../media/ffmpeg';
import { clipPath } from '../support/footage';
import { makePets } from '../support/pets';
import { renderScreen } from '../support/render';
import { useIsFocused } from './router';
import { SITTING_DOG, sittingDogIn } from './sitting-dog';

export const FRAME_MS = 1000 / 30;
export const PORTRAIT = { width: 360, height: 640 };

/** Gives each test a new phone, and checks that the screen lets go of all that it took. */
export function withPhone() {
  beforeAll(startLiteRt);

  beforeEach(async () => {
    jest.clearAllMocks();
    phone.reset();
    disk.reset();
    useIsFocused.setState(true);
    jest.spyOn(performance, 'now').mockImplementation(() => phone.nowMs - 4_000_000);
    for (const pet of makePets([{}, { name: 'Rex', personality: 'grumpy' }])) {
      await petCollection.put(pet.id, pet);
    }
    await changeSettings({ activePetId: null, locale: 'en' });
  });

  afterEach(async () => {
    if (!screen.isDetached) screen.unmount();
    await expectCameraReleased();
  });
}

export async function expectCameraReleased() {
  await waitFor(() => expect(phone.sessions.freed).toBe(phone.sessions.taken));
  for (const { taken, freed } of [phone.frames, phone.resized, phone.resizers]) {
    expect(freed).toBe(taken);
  }
  expect(camera.isRunning).toBe(false);
  expect(camera.listeners()).toEqual([]);
}

export const cameraStarts = () => waitFor(() => expect(camera.isRunning).toBe(true));

export async function sittingDog(size: Size = PORTRAIT): Promise<Scene> {
  const rgb = await ffmpeg`-ss ${SITTING_DOG.from} -i ${clipPath(SITTING_DOG.clip)}
    -vf ${sittingDogIn(size).filter} -frames:v 1 -f rawvideo -pix_fmt rgb24 -`;
  return { ...size, rgb };
}

/** Shows a scene to the camera for some frames, letting the models finish with each. */
export async function film(scene: Scene, frames: number, frameMs = FRAME_MS) {
  for (let frame = 0; frame < frames; frame++) {
    await act(async () => {
      camera.show(scene, frameMs);
      do await new Promise(setImmediate);
      while (phone.resized.freed < phone.resized.taken);
    });
  }
}

export async function filmUntil(scene: Scene, isSo: () => unknown) {
  for (let frame = 0; !isSo(); frame++) {
    if (frame === 300) throw new Error(`After 300 frames, still not ${isSo}`);
    await film(scene, 1);
  }
}

export const overlay = () => screen.UNSAFE_getByType(CaptionOverlay).props;
export const captionsSoFar = () => (overlay().timeline as Timeline).captions;

/** Films until the models have loaded, and then for one second. */
export async function filmOneSecond(scene: Scene) {
  await cameraStarts();
  await filmUntil(scene, () => screen.queryByTestId('caption-overlay'));
  const layout = { width: scene.width, height: scene.height };
  fireEvent(screen.getByTestId('caption-overlay'), 'layout', { nativeEvent: { layout } });
  await film(scene, 29);
}

export const openLiveCamera = () => renderScreen(<LiveScreen />);

export function setAppState(state: AppStateStatus) {
  return act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}
