import { EM, type Lettering, type SkiaApi } from '@/pipeline/bubble/lettering';
import { INK } from '@/pipeline/bubble/palette';

const FAMILY = 'Bubble';
const FONT = `bold ${EM}px ${FAMILY}, system-ui, sans-serif`;

/**
 * Skia in a browser cannot see the device's fonts. So a line with a name in, say, Korean, Arabic or
 * Thai is set by the browser, in the bubble's font as far as that goes, and given to Skia as pixels.
 */
export async function createBrowserLettering(skia: SkiaApi, font: ArrayBuffer): Promise<Lettering> {
  document.fonts.add(await new FontFace(FAMILY, font, { weight: 'bold' }).load());
  const sheet = document.createElement('canvas');
  const pen = sheet.getContext('2d', { willReadFrequently: true })!;

  function emsOf(line: string): number {
    pen.font = FONT;
    return pen.measureText(line).width / EM;
  }

  return {
    emsOf,
    draw(canvas, line) {
      // Resizing clears the sheet and resets its pen.
      sheet.width = (emsOf(line) + 2) * EM;
      sheet.height = 3 * EM;
      pen.font = FONT;
      pen.fillStyle = INK;
      pen.fillText(line, EM, 2 * EM);

      const [, png] = sheet.toDataURL().split(',');
      const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(png))!;
      canvas.drawImageCubic(image, -EM, -2 * EM, 0, 0.5);
      image.dispose();
    },
  };
}
