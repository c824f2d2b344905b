import type { SkCanvas, SkData, Skia, SkParagraph, SkTypeface } from '@shopify/react-native-skia';

import { INK } from './palette';

export type SkiaApi = typeof Skia;

/** Lines are shaped at this size and scaled, so they break alike at every size and on every screen. */
export const EM = 64;

/** Sets single lines of text in ink. */
export interface Lettering {
  emsOf: (line: string) => number;
  /** Draws `line` at `EM`, with the start of its baseline at the canvas's origin. */
  draw: (canvas: SkCanvas, line: string) => void;
}

/** Each character comes from the first typeface that has it; on a phone, then from the system's. */
export function createLettering(skia: SkiaApi, typefaces: SkTypeface[]): Lettering {
  const fonts = skia.TypefaceFontProvider.Make();
  const fontFamilies = typefaces.map((_, index) => `bubble-${index}`);
  typefaces.forEach((typeface, index) => fonts.registerFont(typeface, fontFamilies[index]));
  const style = { fontFamilies, fontSize: EM, color: skia.Color(INK) };
  // One builder serves every line: in the browser each leaves a font cache that cannot be freed.
  const builder = skia.ParagraphBuilder.Make({ disableHinting: true }, fonts);

  function withParagraph<Result>(line: string, read: (paragraph: SkParagraph) => Result): Result {
    const paragraph = builder.pushStyle(style).addText(line).build();
    builder.reset();
    paragraph.layout(Number.MAX_SAFE_INTEGER);
    const result = read(paragraph);
    paragraph.dispose();
    return result;
  }

  return {
    emsOf: (line) => withParagraph(line, (paragraph) => paragraph.getMaxIntrinsicWidth() / EM),
    draw: (canvas, line) =>
      withParagraph(line, (paragraph) => {
        paragraph.paint(canvas, 0, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
      }),
  };
}

export function typefaceOf(skia: SkiaApi, font: SkData): SkTypeface {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(font);
  if (!typeface) throw new Error('A bubble font could not be read');
  return typeface;
}

export function hasEveryGlyph(typefaces: SkTypeface[], text: string): boolean {
  return [...text].every((character) =>
    typefaces.some((typeface) => typeface.getGlyphIDs(character, 1)[0] !== 0),
  );
}
