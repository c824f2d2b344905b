import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { createLettering, hasEveryGlyph, typefaceOf } from '@/pipeline/bubble/lettering';
import { createBubblePainter } from '@/pipeline/bubble/painter';

import { createBrowserLettering } from './browser-lettering.web';
import type { StartPainter } from './contracts';

export const startPainter: StartPainter = async () => {
  // CanvasKit is fetched here because LoadSkiaWeb, once its own download fails, never tries again.
  const [canvasKit, ...fonts] = await Promise.all([
    download('canvaskit.wasm').then((response) => response.blob()),
    ...['bubble.ttf', 'emoji.woff2'].map(async (name) => (await download(name)).arrayBuffer()),
  ]);
  const canvasKitUrl = URL.createObjectURL(canvasKit);
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  URL.revokeObjectURL(canvasKitUrl);
  const { Skia } = await import('@shopify/react-native-skia');

  const typefaces = fonts.map((font) =>
    typefaceOf(Skia, Skia.Data.fromBytes(new Uint8Array(font))),
  );
  const own = createLettering(Skia, typefaces);
  const borrowed = await createBrowserLettering(Skia, fonts[0]);
  const letteringFor = (line: string) => (hasEveryGlyph(typefaces, line) ? own : borrowed);

  return createBubblePainter(Skia, {
    emsOf: (line) => letteringFor(line).emsOf(line),
    draw: (canvas, line) => letteringFor(line).draw(canvas, line),
  });
};

async function download(name: string): Promise<Response> {
  const response = await fetch(`/generated/bubbles/${name}`);
  if (!response.ok) throw new Error(`${name} could not be fetched: ${response.status}`);
  return response;
}
