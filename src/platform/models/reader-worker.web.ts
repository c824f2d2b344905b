import { createBirpc } from 'birpc';

import { createPetReader } from '@/pipeline/reader';
import type { Box, Sample } from '@/pipeline/types';
import { dropAlpha, letterboxOf } from '@/pipeline/vision/letterbox';
import { FRAME_SIDE } from '@/pipeline/vision/models';

import { loadModels } from './load-models.web';

const models = loadModels();
const square = new OffscreenCanvas(FRAME_SIDE, FRAME_SIDE).getContext('2d', {
  alpha: false,
  willReadFrequently: true,
})!;
const rgb = new Uint8Array(FRAME_SIDE * FRAME_SIDE * 3);
let reader: ReturnType<typeof createPetReader>;

const calls = {
  async restart(): Promise<void> {
    reader = createPetReader(await models);
  },

  read(bitmap: ImageBitmap, crop: Box, t: number): Promise<Sample> {
    const picture = { width: crop.w, height: crop.h };
    const fitted = letterboxOf(picture);
    square.clearRect(0, 0, FRAME_SIDE, FRAME_SIDE);
    square.drawImage(
      bitmap,
      crop.x,
      crop.y,
      crop.w,
      crop.h,
      fitted.x,
      fitted.y,
      fitted.w,
      fitted.h,
    );
    bitmap.close();
    dropAlpha(square.getImageData(0, 0, FRAME_SIDE, FRAME_SIDE).data, rgb);
    return reader.read({ t, rgb, picture });
  },
};

export type ReaderWorker = typeof calls;

createBirpc(calls, {
  post: (message) => self.postMessage(message),
  on: (receive) => self.addEventListener('message', ({ data }) => receive(data)),
});
