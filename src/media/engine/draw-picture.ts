import { VideoSample } from 'mediabunny';

import type { Box } from '@/pipeline/types';

import type { Canvas } from './canvas';

/** Averages four spread pixels of each block of `factor` squared. */
function shrinkPlane(
  from: Uint8Array,
  stride: number,
  factor: number,
  to: Uint8Array,
  width: number,
): void {
  const near = Math.floor(factor / 4);
  const right = Math.floor((factor * 3) / 4) - near;
  const down = right * stride;
  for (let row = 0, write = 0; write < to.length; row++) {
    let read = (row * factor + near) * stride + near;
    for (const end = write + width; write < end; write++, read += factor) {
      to[write] =
        (from[read] + from[read + right] + from[read + down] + from[read + down + right] + 2) >> 2;
    }
  }
}

async function shrinkI420(
  picture: VideoSample,
  factor: number,
  planes: Uint8Array,
): Promise<VideoSample> {
  const { visibleRect, timestamp, colorSpace, rotation, flip } = picture;
  const [codedWidth, codedHeight] = [visibleRect.width, visibleRect.height].map(
    (side) => Math.max(1, Math.floor(side / factor / 2)) * 2,
  );
  const small = new Uint8Array((codedWidth * codedHeight * 3) / 2);
  let end = 0;
  for (const [index, { offset, stride }] of (await picture.copyTo(planes)).entries()) {
    const share = index === 0 ? 1 : 1 / 2;
    const plane = small.subarray(end, (end += codedWidth * codedHeight * share ** 2));
    shrinkPlane(planes.subarray(offset), stride, factor, plane, codedWidth * share);
  }
  return new VideoSample(small, {
    format: 'I420',
    codedWidth,
    codedHeight,
    timestamp,
    colorSpace,
    rotation,
    flip,
  });
}

/**
 * Draws pictures upright into a box. A canvas turns all of a software decoder's frame into RGB before
 * scaling it, which for 1080p costs as much as the models do, so such frames are shrunk first. Those
 * of a hardware decoder have other formats, and the GPU scales them.
 */
export function pictureDrawer(
  canvas: Canvas,
  { x, y, w, h }: Box,
): (picture: VideoSample) => Promise<void> {
  let planes = new Uint8Array();
  return async (picture) => {
    const { width, height } = picture.visibleRect;
    const factor = Math.floor(Math.max(width, height) / Math.max(w, h));
    const shrinks = factor > 1 && picture.format === 'I420';
    if (picture.hasAlpha) canvas.clearRect(x, y, w, h);
    // Plain bilinear scaling makes fur shimmer once it skips pixels.
    canvas.imageSmoothingQuality = factor > 1 && !shrinks ? 'medium' : 'low';
    if (!shrinks) return picture.draw(canvas, x, y, w, h);

    if (planes.length < picture.allocationSize()) planes = new Uint8Array(picture.allocationSize());
    const small = await shrinkI420(picture, factor, planes);
    small.draw(canvas, x, y, w, h);
    small.close();
  };
}
