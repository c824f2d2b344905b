import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { stage } from '../tokens';

/** Paints that only the illustrations use. */
export const PAINT = {
  white: '#FFFFFF',
  pink: '#FF9DB4',
  tongue: '#FF6F8E',
  cardboard: '#D9A066',
  cardboardLight: '#EDBE88',
  cardboardShade: '#A96F3C',
  capeLining: '#9C1230',
  leaf: '#3FB984',
  cushion: '#4F8FD9',
  cushionShade: '#3A6DB5',
  cloud: '#B9A9CC',
} as const;

/** Draws the right half that it is given, and its mirror image about x = 0. */
export function Mirrored({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

interface LineProps {
  d: string;
  color?: string;
  width?: number;
  opacity?: number;
  /** Fills the path too, which makes a shape with rounded corners. */
  solid?: boolean;
}

export function Line({ d, color = stage.ink, width = 3, opacity, solid }: LineProps): ReactNode {
  return (
    <Path
      d={d}
      fill={solid ? color : 'none'}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

interface OvalProps {
  /** The centre, then one radius or two. */
  at: [x: number, y: number, radiusX: number, radiusY?: number];
  fill?: string;
  opacity?: number;
}

export function Oval({ at: [x, y, rx, ry = rx], fill = stage.ink, opacity }: OvalProps): ReactNode {
  return <Ellipse cx={x} cy={y} rx={rx} ry={ry} fill={fill} opacity={opacity} />;
}

export function Sparkle({ at: [x, y, r], fill = stage.cream }: OvalProps): ReactNode {
  return (
    <Path
      d={`M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`}
      fill={fill}
    />
  );
}

const PUFF_CURLS = 8;

/** A ball of curls: a poodle's coat, a pompom, a cloud. */
export function Puff({ at: [x, y, rx, ry = rx], fill }: OvalProps): ReactNode {
  const corners = Array.from({ length: PUFF_CURLS + 1 }, (_, curl) => {
    const angle = (2 * Math.PI * (curl + 0.5)) / PUFF_CURLS;
    return `${(x + 0.82 * rx * Math.cos(angle)).toFixed(1)} ${(y + 0.82 * ry * Math.sin(angle)).toFixed(1)}`;
  });
  return <Path d={`M${corners.join(`A${rx / 3} ${rx / 3} 0 0 1 `)}z`} fill={fill} />;
}
