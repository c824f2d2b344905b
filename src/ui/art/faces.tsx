import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Personality } from '@/pipeline/types';

import { gels, stage } from '../tokens';
import type { Coat } from './coats';
import { Line, Mirrored, Oval, PAINT, Puff } from './shapes';

interface Face {
  /** Drawn about the point between the eyes. */
  eyes: (coat: Coat) => ReactNode;
  /** Drawn about the point under the nose. */
  mouth: (coat: Coat) => ReactNode;
  /** Drawn about the centre of the head. */
  hat?: ReactNode;
}

function ShiningEye({ x, r }: { x: number; r: number }): ReactNode {
  return (
    <>
      <Oval at={[x, 0, r, r * 1.1]} />
      <Oval at={[x - r * 0.3, -r * 0.4, r * 0.38]} fill={PAINT.white} />
      <Oval at={[x + r * 0.38, r * 0.42, r * 0.18]} fill={PAINT.white} />
    </>
  );
}

const blush = (
  <Mirrored>
    <Oval at={[33, 16, 9, 5.5]} fill={PAINT.tongue} opacity={0.5} />
  </Mirrored>
);

const SMILE = 'M0-5v4M-11 1q6 6 11-2 5 8 11 2';

/** A personality's expression, which a cat and a dog wear alike. */
export const FACES: Record<Personality, Face> = {
  sassy: {
    eyes: () => (
      <>
        <Mirrored>
          <Oval at={[23, 0, 12.5, 10.5]} />
          <Oval at={[23, -0.5, 11.5, 9.7]} fill={PAINT.white} />
        </Mirrored>
        <Oval at={[-18, 1.5, 6]} />
        <Oval at={[28, 1.5, 6]} />
        <Mirrored>
          <Path d="M10.5 0C10-15 36-15 35.5-1z" fill={gels.sassy} />
          <Line d="M10.5 0L34-1q5-1 7-6" width={3.4} />
        </Mirrored>
        <Line d="M-32-16l18 1M14-20q9-8 19-1" width={2.6} />
      </>
    ),
    mouth: () => (
      <>
        <Line d="M0-5v5M-8 3Q6 6 14-3M12-5l4 3" width={2.6} />
        <Oval at={[-15, -3, 1.5]} />
      </>
    ),
    hat: (
      <G transform="translate(0 -40)">
        <Mirrored>
          <Line d="M0-3h5Q16-9 35-10Q34 8 18 8Q6 8 5-3" color={gels.sassy} width={5} solid />
          <Path d="M7-2Q17-7 32-7Q30 6 18 6Q9 6 7-2z" fill={stage.ink} />
        </Mirrored>
        <Line d="M15 2l5-5M-22 2l5-5" color={PAINT.white} width={2} opacity={0.8} />
      </G>
    ),
  },
  shy: {
    eyes: () => (
      <>
        {blush}
        <ShiningEye x={-22} r={10.5} />
        <ShiningEye x={22} r={10.5} />
        <Mirrored>
          <Line d="M18-21q7 0 12 5" width={2.2} />
        </Mirrored>
      </>
    ),
    mouth: () => <Line d="M0-5v4M-8 0q4 5 8-1 4 6 8 1" width={2.4} />,
  },
  dramatic: {
    eyes: () => (
      <Mirrored>
        <Path d="M33 4q9 11 7 16a5 5 0 0 1-10-1q0-6 3-15z" fill={gels.lazy} />
        <Line d="M12-2q10 9 22 2M19 3l-2 4M26 4v4" />
        <Line d="M12-18q7 8 18 7" width={2.8} />
      </Mirrored>
    ),
    mouth: () => (
      <>
        <Line d="M0-5v4" width={2.4} />
        <Path d="M0-2C8-2 12 8 11 13Q10 18 0 18T-11 13C-12 8-8-2 0-2z" fill={stage.ink} />
        <Path d="M-8 14Q0 5 8 14Q0 18.5-8 14z" fill={PAINT.tongue} />
      </>
    ),
  },
  lazy: {
    eyes: ({ shade }) => (
      <>
        {blush}
        <Line d="M-33 2q10 8 21 0" width={3.4} />
        <Oval at={[23, 1, 11, 9.5]} fill={PAINT.white} />
        <Oval at={[21, 3.5, 5.5]} />
        <Path d="M11.5 3C10-13 36-13 34.5 3z" fill={shade} />
        <Line d="M11.5 3h23" width={3.4} />
      </>
    ),
    mouth: () => (
      <>
        <Path d="M-5 2L0-1 6 2V8A5.5 5.5 0 0 1-5 8z" fill={PAINT.tongue} />
        <Line d={SMILE} width={2.4} />
      </>
    ),
    hat: (
      <>
        <Path
          d="M28-38C24-68-4-80-30-72Q-52-64-60-44L-54-41Q-44-54-32-52L-32-32z"
          fill={gels.lazy}
        />
        <Line
          d="M-29-56Q-6-62 17-57M-27-69Q-12-71-1-69"
          color={PAINT.cushion}
          width={4}
          opacity={0.6}
        />
        <Line d="M-32-33Q-4-46 28-38" color={stage.cream} width={11} />
        <Puff at={[-58, -39, 9]} fill={stage.cream} />
      </>
    ),
  },
  curious: {
    eyes: () => (
      <>
        <ShiningEye x={-22} r={8} />
        <Line d="M-31-16q8-6 16-2" width={2.6} />
        <Oval at={[26, 0, 21]} fill={PAINT.white} />
        <Oval at={[26, 0, 21]} fill={gels.curious} opacity={0.35} />
        <ShiningEye x={25} r={13.5} />
        <Line d="M41 18l19 27" color={PAINT.cardboardShade} width={7} />
        <Circle cx={26} r={22} fill="none" stroke={stage.bulb} strokeWidth={5} />
      </>
    ),
    mouth: () => (
      <>
        <Oval at={[0, 6, 5.5, 7]} />
        <Oval at={[0, 9, 3.6, 3]} fill={PAINT.tongue} />
        <Line d={SMILE} width={2.4} />
      </>
    ),
  },
  grumpy: {
    eyes: () => (
      <Mirrored>
        <Path d="M11 0L35-7C37 13 13 15 11 0z" fill={stage.cream} />
        <Path d="M15-1L27-4C30 9 15 10 15-1z" fill={stage.ink} />
        <Line d="M9 0l28-9" width={5} />
      </Mirrored>
    ),
    mouth: () => (
      <>
        <Line d="M0-5v6M-13 10Q-10 1 0 1T13 10" width={2.8} />
        <Path
          d="M5 1.5L9-5 11.5 5z"
          fill={PAINT.white}
          stroke={stage.ink}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </>
    ),
  },
};
