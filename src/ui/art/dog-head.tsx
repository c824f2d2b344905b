import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Personality } from '@/pipeline/types';

import { stage } from '../tokens';
import type { Character, Coat } from './coats';
import { FACES } from './faces';
import { Line, Mirrored, Oval, PAINT, Puff } from './shapes';

const FLOPPY_EAR = 'M22-42C44-48 62-28 67 0C70 20 60 30 51 25C40 18 42-16 22-42z';

/** What makes a breed: parts behind the skull, markings on it, and parts that hang over the face. */
type Breed = (coat: Coat) => { behind?: ReactNode; markings?: ReactNode; over?: ReactNode };

const BREEDS: Record<Personality, Breed> = {
  sassy: ({ mark, shade }) => ({
    behind: (
      <Mirrored>
        <Puff at={[53, 16, 21]} fill={shade} />
        <Puff at={[48, -12, 17]} fill={mark} />
        <Puff at={[55, 12, 21]} fill={mark} />
      </Mirrored>
    ),
    over: (
      <Mirrored>
        <Puff at={[19, -42, 17]} fill={mark} />
        <Puff at={[0, -51, 22]} fill={mark} />
      </Mirrored>
    ),
  }),
  shy: ({ mark, fur }) => ({
    behind: <Line d="M-4-42q-3-7 0-11M3-42q1-6 7-8" color={fur} width={5} />,
    over: (
      <Mirrored>
        <Path d={FLOPPY_EAR} fill={mark} />
      </Mirrored>
    ),
  }),
  dramatic: ({ mark, light }) => ({
    behind: (
      <Mirrored>
        <Path d="M10-38Q20-62 36-72Q41-73 43-68Q52-44 44-16z" fill={mark} />
        <Path d="M22-36Q27-52 36-60Q42-44 39-24z" fill={PAINT.pink} />
        <Line d="M44 0l12 12-8 2 4 10-18 6z" color={light} solid />
      </Mirrored>
    ),
    markings: (
      <Path
        d="M0 0C6-6 4-32 20-32S40-10 46-2C47 26 28 44 0 44S-47 26-46-2C-40-10-36-32-20-32S-6-6 0 0z"
        fill={light}
      />
    ),
  }),
  lazy: ({ mark, light }) => ({
    markings: <Path d="M-5-44H5Q5-6 20 12H-20Q-5-6-5-44z" fill={light} />,
    over: (
      <Mirrored>
        <Path d="M26-39C50-40 54-12 64 14C74 40 66 52 54 50C34 46 44-10 26-39z" fill={mark} />
      </Mirrored>
    ),
  }),
  curious: ({ mark }) => ({
    behind: (
      <>
        <Path d="M12-38Q22-68 44-76Q50-77 51-71Q56-42 43-16z" fill={mark} />
        <Path d="M24-36Q31-56 43-64Q46-44 39-26z" fill={PAINT.pink} />
      </>
    ),
    markings: (
      <Path d="M-8-44C-31-40-45-24-46-2Q-46 6-44 12C-16 18-2-4-8-44z" fill={mark} opacity={0.75} />
    ),
    over: <Path d="M-18-43C-40-56-64-42-66-20Q-66-2-57 0C-46-2-38-30-18-43z" fill={mark} />,
  }),
  grumpy: ({ fur, mark, light, shade }) => ({
    behind: <Oval at={[0, 12, 55, 34]} fill={fur} />,
    markings: (
      <>
        <Path d="M-7-44H7Q4-8 20 12H-20Q-4-8-7-44z" fill={light} />
        <Line d="M-15-33q15-6 30 0M-10-26q10-4 20 0" color={shade} width={2.5} />
        <Mirrored>
          <Oval at={[21, 30, 20]} fill={shade} />
          <Oval at={[20, 27, 20]} fill={light} />
        </Mirrored>
      </>
    ),
    over: (
      <Mirrored>
        <Line d="M28-41Q48-50 60-32L50-16Q42-34 28-41z" color={mark} width={5} solid />
      </Mirrored>
    ),
  }),
};

/** Centred on the origin, about 130 wide. */
export function DogHead({ personality, coat }: Character): ReactNode {
  const { eyes, mouth, hat } = FACES[personality];
  const { behind, markings, over } = BREEDS[personality](coat);
  return (
    <>
      {behind}
      <Path
        d="M0-44C28-44 45-26 46-2C47 26 28 44 0 44S-47 26-46-2C-45-26-28-44 0-44z"
        fill={coat.fur}
      />
      {markings}
      <Oval at={[0, 24, 26, 20]} fill={coat.light} />
      {over}
      <G transform="translate(0 24) scale(1.15 1)">{mouth(coat)}</G>
      <Path d="M-10 9Q0 4 10 9Q12 17 0 21Q-12 17-10 9z" fill={stage.ink} />
      <Line d="M-5 10q3-1.4 6-1" color={PAINT.white} width={2} opacity={0.6} />
      {hat}
      <G transform="translate(0 -7) scale(.92)">{eyes(coat)}</G>
    </>
  );
}
