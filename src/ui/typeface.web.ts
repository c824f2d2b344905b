import type { TextStyle } from 'react-native';

import type { Typeface } from './contracts';
import { DISPLAY_FONT } from './fonts';

const STANDARD_ROOT_SIZE = 16;

// The weight is for Japanese, which falls back to the system face. Oswald is bold as it is.
const display = { fontFamily: `${DISPLAY_FONT}, system-ui, sans-serif`, fontSynthesis: 'none' };

// Japanese breaks between phrases, and no paragraph ends in a lone word.
const wrapping = { wordBreak: 'auto-phrase', textWrapStyle: 'pretty' } as TextStyle;

export const typeface: Typeface = {
  display,
  wrapping,
  zoom: parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_ROOT_SIZE,
};
