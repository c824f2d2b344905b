import bubbleFont from '@expo-google-fonts/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { createLettering, typefaceOf } from '@/pipeline/bubble/lettering';
import { createBubblePainter } from '@/pipeline/bubble/painter';

import type { StartPainter } from './contracts';

/** Emoji and other scripts come from the phone's own fonts, which Skia falls back on. */
export const startPainter: StartPainter = async () => {
  const { localUri, uri } = await Asset.fromModule(bubbleFont).downloadAsync();
  const font = await Skia.Data.fromURI(localUri ?? uri);
  return createBubblePainter(Skia, createLettering(Skia, [typefaceOf(Skia, font)]));
};
