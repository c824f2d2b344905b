import { memo } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { radius, stage } from '../tokens';
import { gelOf, PetHead, type Guest } from './pet-figure';

const SIDE = 152;

/** A pet's head shot, for lists. */
export const PetAvatar = memo(function PetAvatar({ size, ...guest }: Guest & { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`-76 -88 ${SIDE} ${SIDE}`}>
      <Rect
        x={-76}
        y={-88}
        width={SIDE}
        height={SIDE}
        rx={(radius.tight * SIDE) / size}
        fill={stage.velvet}
      />
      <Circle cy={-10} r={66} fill={gelOf(guest)} opacity={0.4} />
      <PetHead {...guest} />
    </Svg>
  );
});
