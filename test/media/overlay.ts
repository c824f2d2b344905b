import type { Overlay } from '@/media';
import type { ShownCaption } from '@/pipeline/types';
import { ffmpeg, type Picture } from './ffmpeg';

export const NO_OVERLAY: Overlay = { timeline: { captions: [], heads: [] }, bubbles: [] };

export const HEAD = { x: 0.4, y: 0.75, radiusX: 0.06, radiusY: 0.08 };

/** Bubbles over `HEAD` that are easy to find again: magenta on the left, cyan on the right. */
export async function markerOverlay(...spans: [t: number, endT: number][]): Promise<Overlay> {
  const png = await ffmpeg`-f lavfi -i color=magenta:32x32,format=rgb24,pad=64:32:0:0:cyan
    -frames:v 1 -c:v png -f image2pipe -`;
  const picture = png.toString('base64');
  const captions = spans.map(([t, endT]): ShownCaption => ({
    t,
    endT,
    posture: 'sitting',
    personality: 'curious',
    templateId: 'marker',
    text: 'Marker',
    anchor: HEAD,
  }));
  const lastT = Math.max(...spans.flat());
  const heads = Array.from({ length: lastT / 100 + 5 }, (_, i) => ({ ...HEAD, t: i * 100 }));
  return {
    timeline: { captions, heads },
    bubbles: spans.map(() => ({
      size: { width: 180, height: 100 },
      layers: { back: picture, tail: picture, front: picture },
    })),
  };
}

/** The centre, from 0 to 1, of each half of a marker bubble, or null if there is none. */
export function findMarker({ width, height, rgb }: Picture) {
  function centreOf(colour: number[]) {
    const found = Array.from({ length: width * height }, (_, pixel) => pixel).filter((pixel) =>
      colour.every((level, channel) => Math.abs(rgb[pixel * 3 + channel] - level) < 50),
    );
    const mean = (of: (pixel: number) => number) =>
      found.reduce((sum, pixel) => sum + of(pixel), 0) / found.length;
    return found.length < 20
      ? null
      : { x: mean((pixel) => pixel % width) / width, y: mean((pixel) => pixel / width) / height };
  }
  const [left, right] = [centreOf([255, 0, 255]), centreOf([0, 255, 255])];
  return left && right && { left, right };
}
