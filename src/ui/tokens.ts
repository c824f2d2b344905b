import { CREAM, GELS, INK } from '../pipeline/bubble/palette';

/** Each personality's lighting gel. The bubbles are painted with the same values. */
export const gels = GELS;

/** The studio's own colours, the same by day and by night. */
export const stage = {
  velvet: '#4B1450',
  velvetShade: '#35103C',
  velvetLight: '#651C66',
  bulb: '#FFC53D',
  onAir: '#D91E36',
  ink: INK,
  cream: CREAM,
  night: '#1B0A21',
  /** Dark enough for cream text to keep its contrast over white footage. */
  scrim: 'rgba(27, 10, 33, 0.72)',
} as const;

export type Palette = Record<
  'ground' | 'surface' | 'line' | 'text' | 'muted' | 'accent' | 'danger',
  string
>;

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    ground: '#F7F0F7',
    surface: '#FFFFFF',
    line: '#DCCBDF',
    text: stage.ink,
    muted: '#684F70',
    accent: '#6A1B66',
    danger: '#B3182D',
  },
  dark: {
    ground: stage.night,
    surface: '#2C1335',
    line: '#4C2B57',
    text: stage.cream,
    muted: '#CDB4D3',
    accent: stage.bulb,
    danger: '#FF8F94',
  },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { tight: 6, sheet: 14 } as const;

export const durationMs = { quick: 150, slow: 350 } as const;

export const TOUCH_TARGET = 44;

export const CONTENT_WIDTH = 560;
