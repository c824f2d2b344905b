import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from './theme';

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const frame = (x: number, y: number, w: number, h: number): string =>
  `M${x + 2} ${y}h${w - 4}q2 0 2 2v${h - 4}q0 2-2 2h${4 - w}q-2 0-2-2v${4 - h}q0-2 2-2z`;

const TRAY = 'M5 14v4q0 2 2 2h10q2 0 2-2v-4';

const ICONS = {
  album: {
    line: `${frame(3, 4, 18, 16)}M3.5 17l5-5 4.5 4.5 2.5-2.5 5 4.5`,
    solid: ring(15.5, 9, 1.7),
  },
  back: { line: 'M15 5l-7 7 7 7' },
  camera: { line: `${frame(2, 6, 14, 12)}M16 10.5l6-3v9l-6-3` },
  check: { line: 'M5 12.5l4.5 4.5L19 7.5' },
  clips: { line: `${frame(3, 7, 18, 14)}M6.5 3.2h11`, solid: 'M10 10.5l5.8 3.5-5.8 3.5z' },
  close: { line: 'M6 6l12 12M18 6L6 18' },
  copy: { line: `${frame(8, 8, 12, 13)}M4 16V5q0-2 2-2h9` },
  download: { line: `${TRAY}M12 4v11M8 11l4 4 4-4` },
  edit: { line: 'M4 20l1-4.6L16.4 4 20 7.6 8.6 19zM13.8 6.6l3.6 3.6' },
  flip: {
    line: 'M4 10a8.3 8.3 0 0 1 15.4-1.5M20 4v4.7h-4.7M20 14a8.3 8.3 0 0 1-15.4 1.5M4 20v-4.7h4.7',
    solid: ring(12, 12, 2),
  },
  forward: { line: 'M9 5l7 7-7 7' },
  globe: { line: `${ring(12, 12, 9)}M3 12h18M12 3c-5.3 5-5.3 13 0 18 5.3-5 5.3-13 0-18` },
  info: { line: `${ring(12, 12, 9)}M12 11.5v5`, solid: ring(12, 7.8, 1.3) },
  lock: { line: `${frame(5, 10, 14, 11)}M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2` },
  'mic-off': {
    line: 'M9.3 4.7A3 3 0 0 1 15 6v4M9 9.5V11a3 3 0 0 0 4.3 2.7M5.5 11a6.5 6.5 0 0 0 10.5 5.1M18.5 11q0 1.2-.4 2.2M12 17.5V21M4 4l16 16',
  },
  more: { solid: ring(5, 12, 2) + ring(12, 12, 2) + ring(19, 12, 2) },
  pause: { solid: frame(5.5, 4, 5, 16) + frame(13.5, 4, 5, 16) },
  paw: {
    solid: `M12 11c2.7 0 3.4 2.4 5 4 2.2 2.3.9 5.5-1.8 5.5-1.3 0-2-.6-3.2-.6s-1.9.6-3.2.6C6.1 20.5 4.8 17.3 7 15c1.6-1.6 2.3-4 5-4z${ring(4.2, 10.8, 2.2)}${ring(8.9, 6, 2.5)}${ring(15.1, 6, 2.5)}${ring(19.8, 10.8, 2.2)}`,
  },
  play: { line: 'M8 5l11 7-11 7z', solid: 'M8 5l11 7-11 7z' },
  plus: { line: 'M12 5v14M5 12h14' },
  record: { line: ring(12, 12, 9), solid: ring(12, 12, 5) },
  retry: { line: 'M19.7 14A8 8 0 1 1 19 8.2M19.8 3.5v5h-5' },
  search: { line: `${ring(10.5, 10.5, 6.5)}M15.5 15.5l5 5` },
  settings: { line: `M3 7h3M12 7h9M3 17h9M18 17h3${ring(9, 7, 3)}${ring(15, 17, 3)}` },
  share: { line: `${TRAY}M12 15V4M8 8l4-4 4 4` },
  shield: { line: 'M12 3l7.5 2.8v5.7q0 6.5-7.5 9.5-7.5-3-7.5-9.5V5.8zM8.8 11.8l2.4 2.4 4.2-4.4' },
  shuffle: {
    line: 'M3 7h2c6 0 5 10 11 10h4.5M3 17h2q2 0 3.3-1.5M20.5 7H16q-2 0-3.3 1.5M18 4l3 3-3 3M18 14l3 3-3 3',
  },
  skeleton: {
    line: 'M4.5 5.5L9 11h8.5l3-5M9 11l-2 8M17.5 11l1.5 8',
    solid:
      ring(4.5, 5.5, 2.6) +
      ring(9, 11, 2.2) +
      ring(17.5, 11, 2.2) +
      ring(7, 19, 2.2) +
      ring(19, 19, 2.2),
  },
  star: { line: 'M12 3l2.8 5.9 6.4.8-4.7 4.5 1.2 6.3-5.7-3.1-5.7 3.1 1.2-6.3-4.7-4.5 6.4-.8z' },
  trash: {
    line: 'M4 7h16M9 7V4h6v3M6 7l.9 12q.1 1.5 1.6 1.5h7q1.5 0 1.6-1.5L18 7M10 11v5.5M14 11v5.5',
  },
  warning: { line: 'M12 3.5L21.5 20h-19zM12 10v3.6', solid: ring(12, 16.8, 1.2) },
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const { text } = useColors();
  const { line, solid }: { line?: string; solid?: string } = ICONS[name];
  const paint = color ?? text;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      {line && (
        <Path
          d={line}
          fill="none"
          stroke={paint}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {solid && <Path d={solid} fill={paint} />}
    </Svg>
  );
}
