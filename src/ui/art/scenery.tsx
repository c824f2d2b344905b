import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { stage } from '../tokens';
import { Oval } from './shapes';

/** The set is drawn in a figure's units, about x = 0, and is wider than any view of it. */
export const SET = { left: -720, width: 1440, top: -200, hem: 166, bottom: 400 } as const;

const FOLD = 36;
const folds = (draw: (x: number) => string): string =>
  Array.from({ length: SET.width / FOLD }, (_, fold) => draw(SET.left + fold * FOLD)).join('');

const DRAPES = folds((x) => `M${x} ${SET.top}V${SET.hem}q${FOLD / 2} 9 ${FOLD} 0V${SET.top}z`);
const CREASES = folds(
  (x) => `M${x - 1} ${SET.top}L${x - 5} ${SET.hem + 2}l5-2 5 2L${x + 1} ${SET.top}z`,
);
const SHEEN = folds(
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
  const cone = (half: number) => `M0-150L${half} 192H${-half}z`;
  return (
    <>
      <Defs>
        <LinearGradient id={beam} x1={0} y1={-90} x2={0} y2={192} gradientUnits="userSpaceOnUse">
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
