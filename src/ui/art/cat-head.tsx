import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Personality } from '@/pipeline/types';

import { stage } from '../tokens';
import type { Character, Coat } from './coats';
import { FACES } from './faces';
import { Line, Mirrored, Oval, PAINT } from './shapes';

const CALICO_PATCH = '#7A6A80';

const EAR_DROOP_DEGREES: Record<Personality, number> = {
  sassy: 2,
  shy: 30,
  dramatic: 12,
  lazy: 14,
  curious: -6,
  grumpy: 46,
};

const tabby = ({ mark }: Coat) => (
  <>
    <Line d="M0-37v13M-12-36l2 9M12-36l-2 9" color={mark} width={5} />
    <Mirrored>
      <Line d="M50-6l-8 2M52 4h-9" color={mark} width={4} />
    </Mirrored>
  </>
);

const MARKINGS: Record<Personality, (coat: Coat) => ReactNode> = {
  sassy: () => null,
  shy: tabby,
  dramatic: ({ light }) => (
    <Path
      d="M0-30C8-18 36-24 44-2Q50 14 46 23 34 42 0 42-34 42-46 23-50 14-44-2C-36-24-8-18 0-30z"
      fill={light}
    />
  ),
  lazy: tabby,
  curious: ({ mark }) => (
    <>
      <Path d="M-3-40C-31-39-50-21-53 2Q-53 10-51 14C-24 22-2 2-3-40z" fill={mark} />
      <Path d="M14-39C34-35 47-22 51-6Q20-10 14-39z" fill={CALICO_PATCH} />
    </>
  ),
  grumpy: tabby,
};

/** Centred on the origin, about 120 wide. */
export function CatHead({ personality, coat }: Character): ReactNode {
  const { eyes, mouth, hat } = FACES[personality];
  const ear = (color: string) => (
    <G transform={`rotate(${EAR_DROOP_DEGREES[personality]} 24 -20)`}>
      <Path d="M10-30Q25-57 43-67Q48-68 49-63Q55-38 46-12z" fill={color} />
      <Path d="M22-33Q31-49 42-57Q46-40 42-22z" fill={PAINT.pink} />
    </G>
  );
  return (
    <>
      {ear(personality === 'curious' ? CALICO_PATCH : coat.mark)}
      <G transform="scale(-1 1)">{ear(coat.mark)}</G>
      <Mirrored>
        <Line d="M50-4l10 11-8 3 5 9-14 5z" color={coat.fur} solid />
      </Mirrored>
      <Path
        d="M0-40C30-40 50-22 53 2C55 28 32 42 0 42S-55 28-53 2C-50-22-30-40 0-40z"
        fill={coat.fur}
      />
      {MARKINGS[personality](coat)}
      <Oval at={[0, 28, 11, 9]} fill={coat.light} />
      <Mirrored>
        <Oval at={[9, 21, 13, 10.5]} fill={coat.light} />
        <Line d="M42 16q15-4 29-2M41 22q15 0 27 6" color={stage.cream} width={1.6} />
      </Mirrored>
      <G transform="translate(0 20)">{mouth(coat)}</G>
      <Line d="M-4 11h8l-4 4z" color={PAINT.tongue} width={4} solid />
      {hat}
      <G transform="translate(0 -2)">{eyes(coat)}</G>
    </>
  );
}
