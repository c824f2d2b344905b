/** The phone behind the fakes of VisionCamera and its resizer, for tests to set up and inspect. */
import type { CameraOrientation, PermissionStatus } from 'react-native-vision-camera';

import type { Point, Size } from '@/pipeline/types';

import { HybridObject } from './hybrid-object';

/** What is in front of the lens, the right way up. */
export interface Scene extends Size {
  rgb: Uint8Array;
}

const outOfTheBox = () => ({
  cameras: ['back', 'front'],
  hasResizer: true,
  permissions: { camera: 'not-determined', microphone: 'not-determined' } as Record<
    'camera' | 'microphone',
    PermissionStatus
  >,
  /** What the user says to a prompt. */
  answer: async (_permission: 'camera' | 'microphone') => true,
  /** Of the interface, which follows how the phone is held. */
  orientation: 'up' as CameraOrientation,
  /** The capture clock. */
  nowMs: 5_000_000,
  gpuFails: false,
  frames: { taken: 0, freed: 0 },
  resized: { taken: 0, freed: 0 },
  resizers: { taken: 0, freed: 0 },
  sessions: { taken: 0, freed: 0 },
});

export const phone = {
  ...outOfTheBox(),
  workletRuntimes: 0,
  reset: (): void => void Object.assign(phone, outOfTheBox()),
};

/** A native object that the app has to free. */
export class Counted extends HybridObject {
  constructor(private tally: { taken: number; freed: number }) {
    super();
    tally.taken++;
  }

  override dispose() {
    super.dispose();
    this.tally.freed++;
  }
}

export interface CameraBuffer extends Size {
  timestamp: number;
  orientation: CameraOrientation;
  isMirrored: boolean;
  pixelFormat: string;
  scene: Scene;
  /** Which point of the scene a point of the buffer shows. Both run from 0 to 1. */
  toScene(point: Point): Point;
}
