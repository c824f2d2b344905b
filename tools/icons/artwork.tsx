import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { ClipPath, G, Mask, Path } from 'react-native-svg';

import { PetFigure } from '../../src/ui/art/pet-figure';
import { Curtain } from '../../src/ui/art/scenery';
import { Line, Mirrored, Oval } from '../../src/ui/art/shapes';
import { gels, stage } from '../../src/ui/tokens';

const BUBBLE = 'M40-92H74a22 22 0 0 1 0 44H58L38-32 42-48H40a22 22 0 0 1 0-44z';
const dots = (fill: string) =>
  [39, 57, 75].map((x) => <Oval key={x} at={[x, -70, 5.5]} fill={fill} />);

/** The cat in the spotlight, about to say something. It lies within 122 of the origin. */
const emblem = (
  <>
    <Oval at={[0, 0, 102]} fill={stage.bulb} opacity={0.18} />
    <Oval at={[0, 0, 92]} fill={stage.bulb} />
    <ClipPath id="spotlight">
      <Oval at={[0, 0, 92]} />
    </ClipPath>
    <G clipPath="url(#spotlight)">
      <Oval at={[2, 22, 70, 58]} fill={gels.grumpy} opacity={0.7} />
      <G transform="translate(-4 -77) scale(1.2)">
        <PetFigure species="cat" personality="sassy" />
      </G>
    </G>
    <Line d={BUBBLE} color={stage.velvetShade} width={8} solid />
    <Path d={BUBBLE} fill={gels.sassy} />
    {dots(stage.ink)}
  </>
);

const onCurtain = (
  <>
    <Curtain />
    {emblem}
  </>
);

/** Android tints a themed icon, and reads only its outline. */
const silhouette = (
  <>
    <Mask id="features">
      <Path d={BUBBLE} fill="white" />
      {dots('black')}
      <G transform="translate(-14 36) rotate(-8) scale(1.1)">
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
  );
  return `<div title="${file}">${svg}</div>`;
}

// Android may crop to 61% of an adaptive icon's width, and a browser to 80% of a maskable one's.
document.body.innerHTML = [
  icon('icon.png', 1024, 112, onCurtain),
  icon('adaptive-foreground.png', 1024, 198, emblem),
  icon('adaptive-monochrome.png', 1024, 210, silhouette),
  icon('splash.png', 800, 132, emblem),
  icon('favicon.png', 96, 102, emblem),
  icon('pwa-192.png', 192, 112, onCurtain),
  icon('pwa-512.png', 512, 112, onCurtain),
  icon('pwa-maskable-512.png', 512, 156, onCurtain),
].join('');
