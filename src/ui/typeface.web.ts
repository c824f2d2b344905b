import type { Typeface } from './contracts';
import { DISPLAY_FONT } from './fonts';

const STANDARD_ROOT_SIZE = 16;

// The weight is for Japanese, which falls back to the system face. Oswald is bold as it is.
const display = { fontFamily: `${DISPLAY_FONT}, system-ui, sans-serif`, fontSynthesis: 'none' };

export const typeface: Typeface = {
  display,
  zoom: parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_ROOT_SIZE,
};
