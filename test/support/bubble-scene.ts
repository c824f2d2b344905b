import type { SkCanvas } from '@shopify/react-native-skia';

import { LAYERS, type BubblePictures } from '@/pipeline/bubble/layers';
import type { SkiaApi } from '@/pipeline/bubble/lettering';
import type { PlacedBubble } from '@/pipeline/bubble/motion';
import { SAMPLE_INTERVAL_MS } from '@/pipeline/sampling';
import type { Point, ShownCaption, Timeline } from '@/pipeline/types';

/** Lays a painted bubble on a canvas, as the overlay and the video engine do. */
export function drawBubble(
  skia: SkiaApi,
  canvas: SkCanvas,
  { sprites }: PlacedBubble,
  { layers }: BubblePictures,
) {
  for (const layer of LAYERS) {
    const { x, y, width, height, rotation } = sprites[layer];
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(layers[layer]))!;
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate((rotation * 180) / Math.PI, 0, 0);
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, 1, 2);
    canvas.restore();
  }
}

/** One caption from 0 to 6 s, over a head that follows `path` at 15 samples a second. */
export function scene(
  path: (t: number) => Point & { radius?: number },
  caption?: Partial<ShownCaption>,
): Timeline {
  const heads = Array.from({ length: 95 }, (_, index) => {
    const t = index * SAMPLE_INTERVAL_MS;
    const { x, y, radius = 0.1 } = path(t);
    return { t, x, y, radiusX: radius, radiusY: radius };
  });
  const line = {
    posture: 'sitting',
    personality: 'sassy',
    templateId: 'a',
    text: 'Seated. Iconic.',
  } as const;
  return { captions: [{ ...line, t: 0, endT: 6000, anchor: heads[0], ...caption }], heads };
}
