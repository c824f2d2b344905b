/** VisionCamera's session API, after its Swift and Kotlin. `camera` plays the hardware's part. */
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';
import type {
  CameraOrientation,
  FrameOutputOptions,
  InterruptionReason,
  MirrorMode,
} from 'react-native-vision-camera';

import type { Point } from '@/pipeline/types';

import { HybridObject } from './hybrid-object';
import { type CameraBuffer, Counted, phone, type Scene } from './phone-camera';
import { VideoOutput } from './phone-recorder';

const MAX_ZOOM = 120;
const events = new EventEmitter();

function listen(event: string, listener: (...args: any[]) => void) {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
}

/** The clockwise quarter turns that make the sensor's picture upright for this orientation. */
function turnsFor(position: string, orientation: CameraOrientation) {
  const held = ['up', 'right', 'down', 'left'].indexOf(orientation);
  return (position === 'back' ? 5 - held : 3 + held) % 4;
}

class FrameOutput extends HybridObject {
  thread = new HybridObject();
  outputOrientation: CameraOrientation = 'up';
  private onFrame?: (frame: CameraBuffer) => boolean;

  constructor(private options: FrameOutputOptions) {
    super();
  }

  setOnFrameCallback(onFrame: FrameOutput['onFrame']) {
    // A function of the worklet runtime is not an instance of this runtime's Function.
    if (onFrame instanceof Function) throw new Error("Must be called on the FrameOutput's thread");
    this.onFrame = onFrame;
  }

  deliver(scene: Scene, position: string, mirrorMode: MirrorMode) {
    const { enablePhysicalBufferRotation, pixelFormat } = this.options;
    const wanted = turnsFor(position, this.outputOrientation);
    const applied = enablePhysicalBufferRotation ? wanted : 0;
    const missing = (turnsFor(position, phone.orientation) - applied + 4) % 4;
    const buffer: CameraBuffer = {
      scene,
      pixelFormat,
      width: missing % 2 ? scene.height : scene.width,
      height: missing % 2 ? scene.width : scene.height,
      orientation: (['up', 'left', 'down', 'right'] as const)[wanted - applied],
      isMirrored: mirrorMode === 'on',
      timestamp: Platform.OS === 'ios' ? phone.nowMs / 1000 : phone.nowMs * 1e6,
      toScene(point: Point) {
        for (let turn = 0; turn < missing; turn++) point = { x: 1 - point.y, y: point.x };
        return point;
      },
    };
    this.onFrame?.(Object.assign(new Counted(phone.frames), buffer));
  }
}

class PreviewOutput {
  isMirrored?: boolean;
}

interface Connection {
  input: { position: string };
  initialZoom?: number;
  outputs: { output: FrameOutput | VideoOutput | PreviewOutput; mirrorMode: MirrorMode }[];
}

let connection: Connection | undefined;

function videoOutput() {
  return connection?.outputs
    .map(({ output }) => output)
    .find((each) => each instanceof VideoOutput);
}

export const camera = {
  isRunning: false,
  zoom: 1,
  preview: new PreviewOutput(),
  position: () => connection?.input.position,
  holdsMicrophone: () => videoOutput()?.hasSound ?? false,
  listeners: () => events.eventNames(),

  /** Captures one frame, `afterMs` after the last. */
  show(scene: Scene, afterMs: number) {
    phone.nowMs += afterMs;
    if (!camera.isRunning || !connection) return;
    for (const { output, mirrorMode } of connection.outputs) {
      if (output instanceof FrameOutput)
        output.deliver(scene, connection.input.position, mirrorMode);
    }
    videoOutput()?.active?.takeFrame();
  },
  turn(orientation: CameraOrientation) {
    phone.orientation = orientation;
    events.emit('orientation', orientation);
  },
  interrupt(reason: InterruptionReason) {
    camera.isRunning = false;
    videoOutput()?.active?.cutOff();
    events.emit('interrupted', Platform.OS === 'ios' ? reason : 'unknown');
  },
  resume() {
    camera.isRunning = true;
    events.emit('resumed');
  },
  crash: () => events.emit('crashed', new Error('Encountered a fatal Camera error!')),
};

class Session extends Counted {
  async configure([next]: (Connection | undefined)[]) {
    this.assertAlive();
    if (phone.permissions.camera !== 'authorized') throw new Error('No camera permission');
    videoOutput()?.active?.cutOff();
    connection = next;
    if (!next) return [];
    if (camera.holdsMicrophone() && phone.permissions.microphone !== 'authorized') {
      throw new Error('Audio Permission not yet granted!');
    }
    for (const { output, mirrorMode } of next.outputs) {
      if (output instanceof FrameOutput) continue;
      output.isMirrored =
        mirrorMode === 'auto' ? next.input.position === 'front' : mirrorMode === 'on';
    }
    camera.zoom = next.initialZoom ?? 1;
    const setZoom = async (zoom: number) => {
      if (zoom < 1 || zoom > MAX_ZOOM) throw new Error('`zoom` is out of range!');
      camera.zoom = zoom;
    };
    return [{ maxZoom: MAX_ZOOM, setZoom }];
  }

  async start() {
    camera.isRunning = true;
  }

  async stop() {
    camera.isRunning = false;
    videoOutput()?.active?.cutOff();
  }

  addOnErrorListener = listen.bind(null, 'crashed');
  addOnInterruptionStartedListener = listen.bind(null, 'interrupted');
  addOnInterruptionEndedListener = listen.bind(null, 'resumed');
}

async function request(permission: 'camera' | 'microphone') {
  const isAllowed = await phone.answer(permission);
  // After one refusal Android may ask again, and VisionCamera calls that not determined.
  const refused = Platform.OS === 'android' ? 'not-determined' : 'denied';
  phone.permissions[permission] = isAllowed ? 'authorized' : refused;
  return isAllowed;
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phone.permissions.camera;
  },
  get microphonePermissionStatus() {
    return phone.permissions.microphone;
  },
  requestCameraPermission: () => request('camera'),
  requestMicrophonePermission: () => request('microphone'),
  async createCameraSession() {
    if (connection) throw new Error('The outputs still belong to another session');
    return new Session(phone.sessions);
  },
  createPreviewOutput: () => camera.preview,
  createFrameOutput: (options: FrameOutputOptions) => new FrameOutput(options),
  createVideoOutput: ({ enableAudio = false }) => new VideoOutput(enableAudio),
  createOrientationManager: () => ({
    startOrientationUpdates(onChanged: (orientation: CameraOrientation) => void) {
      events.on('orientation', onChanged);
      onChanged(phone.orientation);
    },
    stopOrientationUpdates: () => events.removeAllListeners('orientation'),
  }),
};

export async function getDefaultCameraDevice(position: string) {
  return phone.cameras.includes(position) ? { position } : undefined;
}

export const NativePreviewView = 'PreviewView';
export const CommonResolutions = { FHD_16_9: { width: 1080, height: 1920 } };
export const CommonDynamicRanges = {
  ANY_SDR: { bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'full' },
};
