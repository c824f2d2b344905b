import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';

import { LAYERS, TAIL_SIZE, type BubblePictures, type Sprite } from '@/pipeline/bubble/layers';
import type { PlacedBubble } from '@/pipeline/bubble/motion';
import type { Size } from '@/pipeline/types';

export interface BubbleProps extends PlacedBubble {
  text: string;
  pictures: BubblePictures;
}

/** Only transforms and opacity change from frame to frame, so nothing is laid out or drawn again. */
export function Bubble({ text, pictures, sprites, opacity }: BubbleProps): ReactNode {
  return (
    <View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, { opacity }]}>
      {LAYERS.map((layer) => (
        <View
          key={layer}
          style={placing(sprites[layer], layer === 'tail' ? TAIL_SIZE : pictures.size)}
          {...(layer === 'front'
            ? { accessible: true, role: 'img', 'aria-label': text, testID: 'caption-bubble' }
            : { 'aria-hidden': true })}
        >
          <Png base64={pictures.layers[layer]} />
        </View>
      ))}
    </View>
  );
}

const Png = memo(function Png({ base64 }: { base64: string }) {
  const uri = `data:image/png;base64,${base64}`;
  return <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />;
});

function placing(sprite: Sprite, { width, height }: Size): ViewStyle {
  return {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    // In a browser this gives the picture a layer of its own, which moves without being repainted.
    backfaceVisibility: 'hidden',
    transform: [
      { translateX: sprite.x },
      { translateY: sprite.y },
      { rotate: `${sprite.rotation.toFixed(4)}rad` },
      { scale: sprite.width / width },
    ],
  };
}
