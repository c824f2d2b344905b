import type {
  ClipOp,
  PaintStyle,
  SkCanvas,
  SkPath,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { Personality, Point, Size } from '../types';
import { TAIL_SIZE, type BubblePictures, type Layer } from './layers';
import { layOutBubble, LINE_HEIGHT, type BubbleLayout } from './layout';
import { EM, type Lettering, type SkiaApi } from './lettering';
import { GELS, INK } from './palette';
import { STYLES, type Mark } from './styles';

/** Words need 3 on the sharpest phones. The back is a plain edge, and encoding is the slow part. */
const PIXELS_PER_POINT: Record<Layer, number> = { back: 2, tail: 3, front: 3 };
/** From a line's middle down to its baseline. */
const BASELINE_EMS = 0.35;

// Importing Skia's enums would load Skia, which in the browser has to wait for CanvasKit.
const INTERSECT: ClipOp.Intersect = 1;
const STROKE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

type Drawing = (canvas: SkCanvas) => void;

export type BubblePainter = (text: string, personality: Personality) => BubblePictures;

/** Paints on the processor, so the pixels do not depend on a device's graphics driver. */
export function createBubblePainter(skia: SkiaApi, lettering: Lettering): BubblePainter {
  function picture(layer: Layer, size: Size, origin: Point, draw: Drawing): string {
    const density = PIXELS_PER_POINT[layer];
    const surface = skia.Surface.Make(size.width * density, size.height * density);
    if (!surface) throw new Error('No memory to paint a bubble');
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    canvas.scale(density, density);
    canvas.translate(origin.x, origin.y);
    draw(canvas);
    const image = surface.makeImageSnapshot();
    const png = image.encodeToBase64();
    image.dispose();
    surface.dispose();
    return png;
  }

  function withPath(svg: string, draw: (path: SkPath) => void): void {
    const path = skia.Path.MakeFromSVGString(svg);
    if (!path) throw new Error(`Not an SVG path: ${svg}`);
    draw(path);
    path.dispose();
  }

  function drawPath(canvas: SkCanvas, path: SkPath, color: string, pen?: number): void {
    const paint = skia.Paint();
    paint.setColor(skia.Color(color));
    if (pen) {
      paint.setStyle(STROKE);
      paint.setStrokeWidth(pen);
      paint.setStrokeCap(ROUND_CAP);
      paint.setStrokeJoin(ROUND_JOIN);
    }
    canvas.drawPath(path, paint);
    paint.dispose();
  }

  function drawMarks(canvas: SkCanvas, marks: Mark[] = []): void {
    for (const { path: svg, color, pen = 0, outline } of marks) {
      withPath(svg, (path) => {
        if (outline) drawPath(canvas, path, INK, pen + 2 * outline);
        drawPath(canvas, path, color, pen);
      });
    }
  }

  function drawWords(canvas: SkCanvas, { lines, fontSize }: BubbleLayout): void {
    lines.forEach((line, index) => {
      const baseline = (index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_EMS;
      canvas.save();
      canvas.translate((-lettering.emsOf(line) / 2) * fontSize, baseline * fontSize);
      canvas.scale(fontSize / EM, fontSize / EM);
      lettering.draw(canvas, line);
      canvas.restore();
    });
  }

  return (text, personality) => {
    const style = STYLES[personality];
    const { outline } = style;
    const color = GELS[personality];
    const layout = layOutBubble(text, personality, lettering.emsOf);
    const half = centreOf(layout.body);
    const body = style.body(half);

    const tilted = (layer: Layer, draw: Drawing) =>
      picture(layer, layout.size, centreOf(layout.size), (canvas) => {
        canvas.rotate(style.tiltDegrees, 0, 0);
        draw(canvas);
      });
    const back = tilted('back', (canvas) =>
      drawMarks(canvas, [{ path: body, color: INK, outline }]),
    );
    const tail = picture('tail', TAIL_SIZE, { x: TAIL_SIZE.width / 2, y: 0 }, (canvas) =>
      drawMarks(canvas, [{ path: style.tail, color, outline }]),
    );
    const front = tilted('front', (canvas) => {
      drawMarks(canvas, [{ path: body, color }]);
      canvas.save();
      withPath(body, (path) => canvas.clipPath(path, INTERSECT, true));
      drawMarks(canvas, style.pattern?.(half));
      canvas.restore();
      drawMarks(canvas, style.ornaments?.(half));
      drawWords(canvas, layout);
    });
    return { size: layout.size, layers: { back, tail, front } };
  };
}

function centreOf({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}
