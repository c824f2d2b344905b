import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { ClipPath, G, Mask, Path } from 'react-native-svg';

import { Torso } from '../../src/ui/art/body';
import { COATS } from '../../src/ui/art/coats';
import { PetHead } from '../../src/ui/art/pet-figure';
import { Curtain, Spotlight } from '../../src/ui/art/scenery';
import { Line, Mirrored, Oval } from '../../src/ui/art/shapes';
import { gels, stage } from '../../src/ui/tokens';

const BUBBLE = 'M-28-94H12a21 21 0 0 1 0 42H-2L-18-36-16-52H-28a21 21 0 0 1 0-42z';
const dots = (fill: string) =>
  [-27, -8, 11].map((x) => <Oval key={x} at={[x, -73, 6]} fill={fill} />);

/** The cat in the spotlight, about to say something. What matters lies within 105 of the origin. */
const portrait = (
  <>
    <G transform="scale(1.5)">
      <Curtain />
    </G>
    <G transform="translate(6 -58) scale(1.3)">
      <Spotlight gel={gels.sassy} reach={105} />
      <Torso coat={COATS.cat.sassy} />
      <Line d="M-28 119Q0 132 28 117" color={gels.sassy} width={8} />
      <G transform="translate(-2 77) rotate(-8)">
        <PetHead species="cat" personality="sassy" />
      </G>
    </G>
    <Path d={BUBBLE} fill={stage.bulb} />
    {dots(stage.ink)}
  </>
);

const medallion = (
  <>
    <Oval at={[0, 0, 122]} fill={stage.bulb} />
    <ClipPath id="round">
      <Oval at={[0, 0, 117]} />
    </ClipPath>
    <G clipPath="url(#round)">{portrait}</G>
  </>
);

/** Android tints a themed icon, and reads only its outline. */
const silhouette = (
  <>
    <Mask id="features">
      <Path d={BUBBLE} fill="white" />
      {dots('black')}
      <G transform="translate(3 44) rotate(-8) scale(1.25)">
        <Oval at={[0, 0, 54, 42]} fill="white" />
        <Mirrored>
          <Line d="M12-32Q25-52 41-60Q49-38 46-14z" color="white" width={8} solid />
          <Path d="M10-5H36C36 13 10 13 10-5z" fill="black" />
        </Mirrored>
        <Line d="M0 14v8M-11 23q6 6 11-1 5 7 11 1" color="black" width={4} />
      </G>
    </Mask>
    <G mask="url(#features)">
      <Oval at={[0, 0, 140]} fill="white" />
    </G>
  </>
);

function icon(file: string, pixels: number, reach: number, shapes: ReactNode) {
  const svg = renderToStaticMarkup(
    <svg width={pixels} height={pixels} viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
      {shapes}
    </svg>,
    { identifierPrefix: file },
  );
  return `<div title="${file}">${svg}</div>`;
}

// Android may crop to 61% of an adaptive icon's width, and a browser to 80% of a maskable one's.
document.body.innerHTML = [
  icon('icon.png', 1024, 112, portrait),
  icon('adaptive-foreground.png', 1024, 172, portrait),
  icon('adaptive-monochrome.png', 1024, 200, silhouette),
  icon('splash.png', 800, 136, medallion),
  icon('favicon.png', 96, 122, medallion),
  icon('pwa-192.png', 192, 112, portrait),
  icon('pwa-512.png', 512, 112, portrait),
  icon('pwa-maskable-512.png', 512, 134, portrait),
].join('');
