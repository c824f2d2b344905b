import { cp } from 'node:fs/promises';

export const BUBBLE_FONTS = {
  'bubble.ttf':
    require.resolve('@expo-google-fonts/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf'),
  'emoji.woff2': require.resolve('twemoji-colr-font/twemoji.woff2'),
};

/** Copies what the browser needs to paint bubbles: Skia's own build of CanvasKit, and the fonts. */
export default async function generateBubbles(): Promise<void> {
  const canvasKit = require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm', {
    paths: [require.resolve('@shopify/react-native-skia')],
  });
  for (const [name, source] of Object.entries({ ...BUBBLE_FONTS, 'canvaskit.wasm': canvasKit })) {
    await cp(source, `public/generated/bubbles/${name}`);
  }
}
