import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Personality } from '@/pipeline/types';

import { gels, stage } from '../tokens';
import { Arm, Paw, StandingLeg, Torso } from './body';
import type { Coat } from './coats';
import { Line, Mirrored, Oval, PAINT, Puff, Sparkle } from './shapes';

type Pose = (parts: { coat: Coat; head: ReactNode; tail: ReactNode }) => ReactNode;

const PEARLS = [-26, -18, -9, 0, 9, 18, 26];

/** Each personality's act, from x = -100 to 100 and from y = 0 down to the floor at 196. */
export const POSES: Record<Personality, Pose> = {
  sassy: ({ coat, head, tail }) => (
    <>
      {tail}
      <Torso coat={coat} />
      <StandingLeg coat={coat} x={13} />
      {PEARLS.map((x) => (
        <Oval key={x} at={[x, 134 - (x * x) / 55, 4.8]} fill={gels.sassy} />
      ))}
      <G transform="translate(-2 77) rotate(-8)">{head}</G>
      <Arm coat={coat} d="M-22 146C-42 164-54 150-56 134Q-60 126" x={-70} y={134} toes={115} />
      <Sparkle at={[78, 40, 11]} />
      <Sparkle at={[90, 62, 6]} fill={gels.sassy} />
      <Sparkle at={[-88, 104, 7]} />
    </>
  ),
  shy: ({ coat, head, tail }) => (
    <>
      <G transform="translate(6 -6)">{tail}</G>
      <Path d="M-58 134L-48 118H48L58 134z" fill={PAINT.cardboardShade} />
      <G transform="translate(0 98) rotate(5)">{head}</G>
      <Line d="M-57 136H57L54 194H-54z" color={PAINT.cardboard} width={4} solid />
      <Mirrored>
        <Line d="M57 136L78 158 84 144 62 126z" color={PAINT.cardboardLight} solid />
      </Mirrored>
      <Line d="M-57 136H57L61 151H-61z" color={PAINT.cardboardLight} solid />
      <Path d="M0 185C-20 173-10 157 0 167 10 157 20 173 0 185z" fill={PAINT.cardboardShade} />
      <Line
        d="M36 184v-12m-4 4l4-4 4 4M-44 184h14M-44 178h9"
        color={PAINT.cardboardShade}
        width={2.2}
      />
      <Mirrored>
        <Paw coat={coat} x={29} y={136} />
      </Mirrored>
      <Path d="M72 50C54 38 64 24 73 34 84 26 91 42 72 50z" fill={gels.shy} />
    </>
  ),
  dramatic: ({ coat, head }) => (
    <>
      <Path
        d="M-28 108C-58 126-72 160-78 188Q-40 196 0 190 50 196 92 174C70 160 62 124 28 108z"
        fill={stage.onAir}
      />
      <Path d="M-24 116C-48 134-58 164-62 190H62C66 160 50 130 24 116z" fill={PAINT.capeLining} />
      <Torso coat={coat} />
      <Arm coat={coat} d="M24 140Q56 144" x={78} y={116} toes={-55} />
      <Line d="M-28 118Q0 138 28 118" color={stage.onAir} width={9} />
      <Oval at={[0, 130, 6]} fill={stage.bulb} />
      <G transform="translate(6 76) rotate(13)">{head}</G>
      <Arm coat={coat} d="M-26 138C-76 124-70 66" x={-24} y={46} toes={-15} />
      <Line d="M-54 193l40 4" color={PAINT.leaf} />
      <Path d="M-38 194q2-12 14-10-3 10-14 10z" fill={PAINT.leaf} />
      <Puff at={[-60, 191, 10]} fill={gels.sassy} />
      <Line d="M-60 191c4-3-1-7-4-3s3 10 8 4" color={PAINT.capeLining} width={1.6} />
      <Sparkle at={[88, 84, 8]} fill={stage.bulb} />
      <Sparkle at={[-76, 40, 7]} />
    </>
  ),
  lazy: ({ coat, head, tail }) => (
    <>
      <Line d="M-76 182H76" color={PAINT.cushionShade} width={28} />
      <Line d="M-78 173H78" color={PAINT.cushion} width={24} />
      <G transform="translate(18 -28)">{tail}</G>
      <Path d="M-20 172V120C10 96 78 100 80 150Q80 172 58 172z" fill={coat.shade} />
      <Path d="M20 105C42 104 62 111 73 126Q46 142 20 126z" fill={coat.mark} />
      <Oval at={[58, 155, 22, 18]} fill={coat.fur} />
      <Paw coat={coat} x={46} y={169} />
      <Line d="M-58 160q-8 8-8 22" color={coat.fur} width={18} />
      <Paw coat={coat} x={-66} y={185} />
      <G transform="translate(-22 126) rotate(-7)">{head}</G>
      <Paw coat={coat} x={14} y={169} />
      <Line d="M36 70h11l-11 12h11" color={stage.cream} />
      <Line d="M56 36h18l-18 20h18" color={gels.lazy} width={4.5} />
    </>
  ),
  curious: ({ coat, head, tail }) => (
    <>
      <G transform="scale(-1 1)">{tail}</G>
      <Torso coat={coat} />
      <StandingLeg coat={coat} x={-13} />
      <Line d="M-29 116Q0 128 29 116L2 146z" color={PAINT.leaf} width={5} solid />
      <G transform="translate(-4 78) rotate(-13)">{head}</G>
      <Arm coat={coat} d="M24 146Q58 152" x={57} y={106} toes={-150} />
      <Line d="M68 30c0-16 23-15 22-1-1 9-12 8-13 18" color={gels.curious} width={5.5} />
      <Oval at={[76, 58, 3.5]} fill={gels.curious} />
    </>
  ),
  grumpy: ({ coat, head, tail }) => (
    <>
      {tail}
      <G transform="scale(1.14 1)">
        <Torso coat={coat} />
      </G>
      <Arm coat={coat} d="M34 134C50 166 10 166" x={-22} y={158} toes={180} />
      <Arm coat={coat} d="M-34 134C-52 168-6 164" x={24} y={151} toes={-20} />
      <G transform="translate(0 88)">{head}</G>
      <Mirrored>
        <Line d="M0 136l13-6v12z" color={gels.grumpy} width={4} solid />
      </Mirrored>
      <Oval at={[0, 136, 4]} fill={stage.onAir} />
      <Line d="M-64 30l-8 15h7l-3 13 12-17h-7l4-11z" color={stage.bulb} width={1.5} solid />
      <Line d="M-80 28h36" color={PAINT.cloud} width={16} />
      <Oval at={[-69, 20, 11]} fill={PAINT.cloud} />
      <Oval at={[-55, 18, 13]} fill={PAINT.cloud} />
      <Line d="M-81 42l-2 6M-45 41l-2 5" color={gels.lazy} width={2.5} />
    </>
  ),
};
