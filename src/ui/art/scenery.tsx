import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { stage } from '../tokens';
import { Line, Oval } from './shapes';

/** The set is drawn in a figure's units, about x = 0, and is wider than any view of it. */
const SET = { left: -720, width: 1440, top: -400, hem: 166, bottom: 400 } as const;

const FOLD = 36;
const repeat = (pitch: number, draw: (x: number) => string): string =>
  Array.from({ length: SET.width / pitch }, (_, i) => draw(SET.left + i * pitch)).join('');

const DRAPES = repeat(
  FOLD,
  (x) => `M${x} ${SET.top}V${SET.hem}q${FOLD / 2} 9 ${FOLD} 0V${SET.top}z`,
);
const CREASES = repeat(
  FOLD,
  (x) => `M${x - 1} ${SET.top}L${x - 5} ${SET.hem + 2}l5-2 5 2L${x + 1} ${SET.top}z`,
);
const SHEEN = repeat(
  FOLD,
  (x) => `M${x + 17} ${SET.top}L${x + 12} ${SET.hem + 4}h11L${x + 19} ${SET.top}z`,
);

export function Curtain(): ReactNode {
  const gloom = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gloom} x1={0} y1={-70} x2={0} y2={130} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={stage.night} stopOpacity={0.55} />
          <Stop offset={1} stopColor={stage.night} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect
        x={SET.left}
        y={SET.top}
        width={SET.width}
        height={SET.bottom - SET.top}
        fill={stage.velvetShade}
      />
      <Path d={DRAPES} fill={stage.night} opacity={0.6} transform="translate(0 5)" />
      <Path d={DRAPES} fill={stage.velvet} />
      <Path d={CREASES} fill={stage.velvetShade} />
      <Path d={SHEEN} fill={stage.velvetLight} />
      <Rect
        x={SET.left}
        y={SET.top}
        width={SET.width}
        height={SET.hem - SET.top}
        fill={`url(#${gloom})`}
      />
    </>
  );
}

/** A cone of coloured light, and the pool of `reach` units either side that it makes on the floor. */
export function Spotlight({ gel, reach }: { gel: string; reach: number }): ReactNode {
  const beam = useId();
  const cone = (half: number) => `M0-230L${half} 192H${-half}z`;
  return (
    <>
      <Defs>
        <LinearGradient id={beam} x1={0} y1={-140} x2={0} y2={192} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={gel} stopOpacity={0.7} />
          <Stop offset={1} stopColor={gel} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Path d={cone(reach)} fill={`url(#${beam})`} />
      <Path d={cone(reach * 0.7)} fill={`url(#${beam})`} opacity={0.5} />
      <Oval at={[0, 192, reach, 19]} fill={gel} />
    </>
  );
}

const SWAG = 72;
const SWAGS = repeat(SWAG, (x) => `M${x} 0v22q${SWAG / 2} 40 ${SWAG} 0V0z`);
const SWAG_FOLDS = repeat(
  SWAG,
  (x) => `M${x} 10q${SWAG / 2} 38 ${SWAG} 0M${x} 0q${SWAG / 2} 32 ${SWAG} 0`,
);
const SWAG_TRIM = repeat(SWAG, (x) => `M${x} 22q${SWAG / 2} 40 ${SWAG} 0`);

export const VALANCE_HEIGHT = 52;

/** The gold-trimmed swags along the top of a big stage. Drawn in points, so it is the same on all. */
export function Valance(): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={VALANCE_HEIGHT}
      viewBox={`${SET.left} 0 ${SET.width} ${VALANCE_HEIGHT}`}
      preserveAspectRatio="xMidYMin slice"
    >
      <Path d={SWAGS} fill={stage.night} opacity={0.45} transform="translate(0 8)" />
      <Path d={SWAGS} fill={stage.velvetLight} />
      <Line d={SWAG_FOLDS} color={stage.velvet} />
      <Line d={SWAG_TRIM} color={stage.bulb} width={2.5} />
    </Svg>
  );
}
