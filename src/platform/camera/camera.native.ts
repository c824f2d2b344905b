import {
  type CameraController,
  type CameraDevice,
  type CameraSession,
  type CameraVideoOutput,
  CommonDynamicRanges,
  CommonResolutions,
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { isResizerAvailable } from 'react-native-vision-camera-resizer';

import { previewOutput } from './camera-preview.native';
import { frameOutput, offerFrames } from './frames.native';
import { obtainCamera, obtainMicrophone } from './permissions.native';
import { record } from './recorder.native';
import { CameraError, type Facing, type OpenCamera, type Recording } from './types';

/** Lenses offer up to 100 times and more, all of it blur. */
const MAX_ZOOM = 8;

interface Wiring {
  controller: CameraController;
  videoOutput: CameraVideoOutput;
  hasSound: boolean;
}

async function findDevice(facing: Facing): Promise<CameraDevice> {
  const device =
    (await getDefaultCameraDevice(facing)) ??
    (await getDefaultCameraDevice(facing === 'back' ? 'front' : 'back'));
  if (!device) throw new CameraError('missing');
  if (!isResizerAvailable()) throw new CameraError('unsupported');
  if (!(await obtainCamera())) throw new CameraError('denied');
  return device;
}

async function wire(
  session: CameraSession,
  device: CameraDevice,
  { hasSound, zoom }: { hasSound: boolean; zoom: number },
): Promise<Wiring> {
  const videoOutput = VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    enableAudio: hasSound,
  });
  const [controller] = await session.configure(
    [
      {
        input: device,
        initialZoom: zoom,
        outputs: [
          { output: previewOutput, mirrorMode: 'auto' },
          { output: frameOutput, mirrorMode: 'off' },
          { output: videoOutput, mirrorMode: 'off' },
        ],
        constraints: [
          { resolutionBias: videoOutput },
          { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
          { fps: 30 },
          // Stabilising crops and shifts each output in its own way, and the bubble would miss.
          { videoStabilizationMode: 'off' },
          { previewStabilizationMode: 'off' },
        ],
      },
    ],
    { allowBackgroundAudioPlayback: true, allowHapticsAndSystemSoundsPlayback: true },
  );
  await session.start();
  return { controller, videoOutput, hasSound };
}

export const openCamera: OpenCamera = async (options) => {
  const device = await findDevice(options.facing);
  const session = await VisionCamera.createCameraSession(false);
  let stopFrames: (() => Promise<void>) | undefined;
  let wiring: Wiring;
  let recording: Promise<Recording> | undefined;
  let zoom = 1;
  let microphoneTaken = false;

  const connect = async (hasSound: boolean): Promise<void> => {
    wiring = await wire(session, device, { hasSound, zoom });
  };
  const startRecording = async (hasSound: boolean, limitMs: number): Promise<Recording> => {
    if (hasSound !== wiring.hasSound) await connect(hasSound);
    wiring.videoOutput.outputOrientation = frameOutput.outputOrientation;
    return { ...(await record(wiring.videoOutput, limitMs)), hasSound };
  };
  const endRecording = async (): Promise<void> => {
    const started = await recording?.catch(() => undefined);
    started?.stop();
    await started?.finished;
  };
  const fail = (): void => options.onProblem('failed');

  const subscriptions = [
    session.addOnErrorListener(fail),
    session.addOnInterruptionEndedListener(() => options.onProblem(null)),
    session.addOnInterruptionStartedListener((reason) => {
      if (reason === 'audio-device-in-use-by-another-client') {
        // During a call iOS halts a session that holds the microphone, picture and all.
        microphoneTaken = true;
        connect(false).catch(fail);
      } else if (reason !== 'video-device-not-available-in-background') {
        options.onProblem('busy');
      }
    }),
  ];

  // The preview follows the interface, so the frames must too, however the phone is held.
  const orientations = VisionCamera.createOrientationManager('interface');
  orientations.startOrientationUpdates((orientation) => {
    if (orientation !== frameOutput.outputOrientation) void endRecording();
    frameOutput.outputOrientation = orientation;
  });

  let closed = false;
  async function close(): Promise<void> {
    closed = true;
    for (const subscription of subscriptions) subscription.remove();
    orientations.stopOrientationUpdates();
    await endRecording();
    await session.stop();
    await stopFrames?.();
    // Frees the outputs that outlive this session for the next one.
    await session.configure([]);
    session.dispose();
  }

  try {
    stopFrames = await offerFrames(options);
    await connect(VisionCamera.microphonePermissionStatus === 'authorized');
  } catch (error) {
    await close();
    throw error;
  }

  return {
    mirrored: device.position === 'front',
    get maxZoom() {
      return Math.min(MAX_ZOOM, wiring.controller.maxZoom);
    },
    zoomTo(factor) {
      zoom = factor;
      // Android rejects each request that a newer one overtakes.
      wiring.controller.setZoom(factor).catch(() => undefined);
    },
    async record(limitMs) {
      const hasSound = (await obtainMicrophone()) && !microphoneTaken;
      if (closed) throw new Error('The camera closed before recording began');
      recording = startRecording(hasSound, limitMs);
      return recording;
    },
    close,
  };
};
