import { toUint8Array } from 'js-base64';
import { LAYERS } from '@/pipeline/bubble/layers';
import { bubblesAt, type PlacedBubble } from '@/pipeline/bubble/motion';
import { exportStage } from '@/pipeline/bubble/stage';
import type { OverlayPlan } from '../protocol';
import { createCanvas, type Canvas } from './canvas';
import type { Job } from './streams';

export interface BubblePainter {
  paint: (tMs: number) => Promise<void>;
  close: () => void;
}

const decodePng = (base64: string): Promise<ImageBitmap> =>
  createImageBitmap(new Blob([toUint8Array(base64)], { type: 'image/png' }));

function drawLayers(canvas: Canvas, { sprites }: PlacedBubble, images: ImageBitmap[]): void {
  LAYERS.forEach((layer, index) => {
    const { x, y, width, height, rotation } = sprites[layer];
    canvas.translate(x, y);
    canvas.rotate(rotation);
    canvas.drawImage(images[index], -width / 2, -height / 2, width, height);
    canvas.resetTransform();
  });
}

/** Lays the app's bubble pictures on the canvas. It holds only those of the bubbles on show. */
export function createBubblePainter(
  canvas: Canvas,
  { timeline, sizes }: OverlayPlan,
  { app, job }: Job,
): BubblePainter {
  const frame = { width: canvas.canvas.width, height: canvas.canvas.height };
  const stage = exportStage(frame);
  const scratch = createCanvas(frame, { alpha: true });
  const loaded = new Map<number, ImageBitmap[]>();

  async function load(index: number): Promise<ImageBitmap[]> {
    const layers = await app.bubble(job, index);
    const images = await Promise.all(LAYERS.map((layer) => decodePng(layers[layer])));
    loaded.set(index, images);
    return images;
  }

  function keepOnly(bubbles: PlacedBubble[]): void {
    for (const [index, images] of loaded) {
      if (bubbles.some((bubble) => bubble.index === index)) continue;
      images.forEach((image) => image.close());
      loaded.delete(index);
    }
  }

  /** The layers overlap, so they fade as one picture or the seams would show through. */
  function drawFaded(bubble: PlacedBubble, images: ImageBitmap[]): void {
    scratch.clearRect(0, 0, frame.width, frame.height);
    drawLayers(scratch, bubble, images);
    canvas.globalAlpha = bubble.opacity;
    canvas.drawImage(scratch.canvas, 0, 0);
    canvas.globalAlpha = 1;
  }

  return {
    async paint(tMs) {
      const bubbles = bubblesAt(timeline, tMs, stage, (_caption, index) => sizes[index]);
      keepOnly(bubbles);
      for (const bubble of bubbles) {
        const images = loaded.get(bubble.index) ?? (await load(bubble.index));
        if (bubble.opacity < 1) drawFaded(bubble, images);
        else drawLayers(canvas, bubble, images);
      }
    },
    close: () => keepOnly([]),
  };
}
