import type { Typeface } from './contracts';
import { DISPLAY_FONT } from './fonts';

export const typeface: Typeface = { display: { fontFamily: DISPLAY_FONT }, zoom: 1 };
