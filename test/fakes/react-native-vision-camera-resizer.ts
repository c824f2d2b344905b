/** The resizer on the CPU, with the geometry of ResizerKernels.metal and Resizer.comp. */
import { Platform } from 'react-native';
import type { ResizerOptions } from 'react-native-vision-camera-resizer';

import type { Point } from '@/pipeline/types';

import { type CameraBuffer, Counted, phone } from './phone-camera';

/** From output to input. As in the shaders, 'left' and 'right' come out upside down. */
const TURNS = {
  up: (point: Point) => point,
  left: ({ x, y }: Point) => ({ x: 1 - y, y: x }),
  down: ({ x, y }: Point) => ({ x: 1 - x, y: 1 - y }),
  right: ({ x, y }: Point) => ({ x: y, y: 1 - x }),
};

const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

function drawContained(frame: CameraBuffer, output: Uint8Array, side: number) {
  const isSideways = frame.orientation === 'left' || frame.orientation === 'right';
  const [across, down] = isSideways ? [frame.height, frame.width] : [frame.width, frame.height];
  const [w, h] = [across, down].map((length) =>
    Math.round((length * side) / Math.max(across, down)),
  );
  const start = ((side - h) >> 1) * side + ((side - w) >> 1);
  const { scene } = frame;

  // Turns and flips are affine, so three corners tell where every pixel comes from.
  const [origin, right, below] = CORNERS.map(TURNS[frame.orientation]).map(({ x, y }) =>
    frame.toScene({ x: frame.isMirrored ? 1 - x : x, y }),
  );
  for (let row = 0; row < h; row++) {
    const v = (row + 0.5) / h;
    for (let column = 0; column < w; column++) {
      const u = (column + 0.5) / w;
      const x = origin.x + (right.x - origin.x) * u + (below.x - origin.x) * v;
      const y = origin.y + (right.y - origin.y) * u + (below.y - origin.y) * v;
      const from = (((y * scene.height) | 0) * scene.width + ((x * scene.width) | 0)) * 3;
      const to = (start + row * side + column) * 3;
      for (let channel = 0; channel < 3; channel++)
        output[to + channel] = scene.rgb[from + channel];
    }
  }
}

class GPUFrame extends Counted {
  constructor(private resizer: Resizer) {
    super(phone.resized);
    resizer.isLent = true;
  }

  getPixelBuffer() {
    this.assertAlive();
    return this.resizer.output.buffer;
  }

  override dispose() {
    super.dispose();
    // The memory is the resizer's again, and whoever still reads it gets nonsense.
    this.resizer.output.fill(0);
    this.resizer.isLent = false;
  }
}

class Resizer extends Counted {
  output: Uint8Array;
  isLent = false;

  constructor(private side: number) {
    super(phone.resizers);
    this.output = new Uint8Array(side * side * 3);
  }

  resize(frame: CameraBuffer) {
    this.assertAlive();
    if (this.isLent) throw new Error('Previous GPUFrame is still active');
    if (phone.gpuFails) throw new Error('The resize pipeline failed');
    if (Platform.OS === 'ios' && frame.pixelFormat !== 'yuv') {
      throw new Error('Unsupported input pixel format');
    }
    drawContained(frame, this.output, this.side);
    return new GPUFrame(this);
  }

  override dispose() {
    if (this.isLent) throw new Error('Previous GPUFrame is still active');
    super.dispose();
  }
}

export const isResizerAvailable = () => phone.hasResizer;

export async function createResizer(options: ResizerOptions) {
  expect(options).toEqual({
    width: options.height,
    height: options.width,
    scaleMode: 'contain',
    channelOrder: 'rgb',
    dataType: 'uint8',
    pixelLayout: 'interleaved',
  });
  return new Resizer(options.width);
}
