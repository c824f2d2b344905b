import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Character, Coat } from './coats';
import { Line, Mirrored, Oval, Puff } from './shapes';

export function Tail({ species, personality, coat }: Character): ReactNode {
  if (species === 'cat') {
    return <Line d="M36 180C70 184 78 162 70 146S68 120 80 118" color={coat.mark} width={13} />;
  }
  return personality === 'sassy' ? (
    <>
      <Line d="M40 176Q66 172 70 148" color={coat.fur} width={7} />
      <Puff at={[71, 142, 14]} fill={coat.mark} />
    </>
  ) : (
    <>
      <Path d="M40 184C72 186 86 158 77 132Q74 128 71 133C66 152 58 160 40 162z" fill={coat.mark} />
      <Path d="M80 151Q80 140 77 132 74 128 71 133L66 146Q72 152 80 151z" fill={coat.light} />
    </>
  );
}

/** A sitting body without its forelegs, which each pose places itself. */
export function Torso({ coat }: { coat: Coat }): ReactNode {
  return (
    <>
      <Mirrored>
        <Oval at={[35, 171, 20, 21]} fill={coat.shade} />
        <Oval at={[45, 187, 15, 7.5]} fill={coat.light} />
      </Mirrored>
      <Path
        d="M-25 104C-36 126-41 154-37 176Q-34 192-20 192H20Q34 192 37 176C41 154 36 126 25 104z"
        fill={coat.fur}
      />
      <Path d="M-22 112C-24 140-12 164 0 168 12 164 24 140 22 112z" fill={coat.light} />
      <Path d="M-26 106L-31 120Q0 138 31 120L26 106z" fill={coat.shade} opacity={0.55} />
    </>
  );
}

export function StandingLeg({ coat, x }: { coat: Coat; x: number }): ReactNode {
  return (
    <>
      <Line d={`M${x - 10} 158l1 28M${x + 10} 158l-1 28`} color={coat.shade} />
      <Line d={`M${x} 154V184`} color={coat.fur} width={17} />
      <Paw coat={coat} x={x} y={188} />
    </>
  );
}

interface PawProps {
  coat: Coat;
  x: number;
  y: number;
}

export function Paw({ coat, x, y }: PawProps): ReactNode {
  return (
    <>
      <Oval at={[x, y, 12.5, 8.5]} fill={coat.light} />
      <Line d={`M${x - 4} ${y + 2}v5M${x + 4} ${y + 2}v5`} color={coat.shade} width={1.8} />
    </>
  );
}

interface ArmProps extends PawProps {
  /** The path from the shoulder, without its last point, which is the paw. */
  d: string;
  /** Where the toes point, in degrees clockwise from the right. */
  toes: number;
}

/** A raised foreleg. */
export function Arm({ coat, d, x, y, toes }: ArmProps): ReactNode {
  const path = `${d} ${x} ${y}`;
  return (
    <>
      <Path d={path} fill="none" stroke={coat.shade} strokeWidth={20} />
      <Oval at={[x, y, 11.5]} fill={coat.shade} />
      <Line d={path} color={coat.fur} width={16} />
      <Oval at={[x, y, 10]} fill={coat.light} />
      <G transform={`translate(${x} ${y}) rotate(${toes})`}>
        <Line d="M4-3.5h5M4 3.5h5" color={coat.shade} width={1.8} />
      </G>
    </>
  );
}
