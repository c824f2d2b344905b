import { Platform } from 'react-native';
import { type CameraFrameOutput, VisionCamera } from 'react-native-vision-camera';
import { createResizer, type GPUFrame } from 'react-native-vision-camera-resizer';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, runOnRuntimeAsync, scheduleOnRN } from 'react-native-worklets';

import { createSampleGate } from '@/pipeline/sampling';
import type { Size } from '@/pipeline/types';
import { FRAME_SIDE } from '@/pipeline/vision/models';

import type { CameraOptions } from './types';

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TICK = Platform.OS === 'ios' ? 1000 : 1e-6;

/** Made once, like its runtime: Android never ends an output's thread. */
export const frameOutput: CameraFrameOutput = VisionCamera.createFrameOutput({
  targetResolution: { width: (FRAME_SIDE * 9) / 16, height: FRAME_SIDE },
  // The one format that the resizer takes on both platforms.
  pixelFormat: 'yuv',
  // The resizer's shaders turn a 'left' or 'right' frame the wrong way, which would stand the pet
  // on its head whenever the phone is upright. This way they only ever meet 'up'.
  enablePhysicalBufferRotation: true,
  dropFramesWhileBusy: true,
  allowDeferredStart: false,
  enableCameraMatrixDelivery: false,
  enablePreviewSizedOutputBuffers: false,
});
const frameRuntime = createWorkletRuntimeForThread(frameOutput.thread);

/** Resizes frames on the camera's thread and offers them, until the returned function is called. */
export async function offerFrames({
  onFrame,
  onProblem,
}: CameraOptions): Promise<() => Promise<void>> {
  // Not kept between visits: on Android a resizer holds every camera buffer that it has seen.
  const resizer = await createResizer({
    width: FRAME_SIDE,
    height: FRAME_SIDE,
    scaleMode: 'contain',
    channelOrder: 'rgb',
    dataType: 'uint8',
    pixelLayout: 'interleaved',
  });
  const busy = createSynchronizable(false);
  let reading = Promise.resolve();

  // The GPUFrame itself crosses between the runtimes. Pixels would cross as a copy that the
  // garbage collector does not weigh, and so pile up by 18 MB a second.
  const take = (resized: GPUFrame, t: number, picture: Size): void => {
    reading = onFrame({ t, picture, rgb: new Uint8Array(resized.getPixelBuffer()) }).finally(() => {
      resized.dispose();
      busy.setBlocking(false);
    });
  };
  const fail = (): void => onProblem('failed');

  await runOnRuntimeAsync(frameRuntime, () => {
    'worklet';
    const isDue = createSampleGate();
    frameOutput.setOnFrameCallback((frame) => {
      try {
        const t = frame.timestamp * MS_PER_TICK;
        if (!busy.getBlocking() && isDue(t)) {
          busy.setBlocking(true);
          scheduleOnRN(take, resizer.resize(frame), t, {
            width: frame.width,
            height: frame.height,
          });
        }
      } catch {
        // `busy` stays set, so this is reported once.
        scheduleOnRN(fail);
      } finally {
        frame.dispose();
      }
      return true;
    });
  });

  return async () => {
    await runOnRuntimeAsync(frameRuntime, () => {
      'worklet';
      frameOutput.setOnFrameCallback(undefined);
    });
    await reading;
    resizer.dispose();
  };
}
