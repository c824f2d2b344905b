import { readFileSync } from 'node:fs';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createLettering, typefaceOf, type SkiaApi } from '@/pipeline/bubble/lettering';
import { createBubblePainter } from '@/pipeline/bubble/painter';
import { BUBBLE_FONTS } from '@tools/generate/bubbles';

/** Real Skia in Node, with the fonts that the browser build has. */
export async function loadSkia() {
  await LoadSkiaWeb();
  const skia = JsiSkApi(global.CanvasKit) as unknown as SkiaApi;
  const typefaces = Object.values(BUBBLE_FONTS).map((font) =>
    typefaceOf(skia, skia.Data.fromBytes(readFileSync(font))),
  );
  const lettering = createLettering(skia, typefaces);
  return { skia, typefaces, lettering, paint: createBubblePainter(skia, lettering) };
}
