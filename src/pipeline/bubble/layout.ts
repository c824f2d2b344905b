import type { Personality, Size } from '../types';
import { RIM, TAIL_ROOT_DEPTH } from './layers';
import { breakLines, JAPANESE, wordsOf } from './line-breaking';
import { STYLES } from './styles';

/** In points. With its padding and rim, such a line fits a 320-point screen. */
const MAX_LINE_WIDTH = 228;
const MAX_LINES = 4;
/** Lettering steps down, as far as this, before it takes a fifth line or splits a word. */
const MIN_FONT_SIZE = 15;
const PADDING: Size = { width: 20, height: 13 };
const MIN_BODY: Size = { width: 4 * TAIL_ROOT_DEPTH, height: 2 * TAIL_ROOT_DEPTH };

export const LINE_HEIGHT = 1.22;

export interface BubbleLayout {
  lines: string[];
  fontSize: number;
  body: Size;
  /** The body and its rim. */
  size: Size;
}

/** The same on every screen and in every export; only the whole bubble is ever scaled. */
export function layOutBubble(
  caption: string,
  personality: Personality,
  emsOf: (text: string) => number,
): BubbleLayout {
  const text = typeset(caption);
  const widest = (texts: string[]) => Math.max(0, ...texts.map((each) => emsOf(each.trimEnd())));
  const linesAt = (size: number) => breakLines(text, emsOf, MAX_LINE_WIDTH / size);

  const wholeWordsSize = Math.floor(MAX_LINE_WIDTH / widest(wordsOf(text)));
  let fontSize = Math.min(STYLES[personality].fontSize, Math.max(wholeWordsSize, MIN_FONT_SIZE));
  let lines = linesAt(fontSize);
  while (lines.length > MAX_LINES && fontSize > MIN_FONT_SIZE) lines = linesAt(--fontSize);

  const width = Math.max(widest(lines) * fontSize + 2 * PADDING.width, MIN_BODY.width);
  const height = Math.max(
    lines.length * LINE_HEIGHT * fontSize + 2 * PADDING.height,
    MIN_BODY.height,
  );
  const body = { width: Math.ceil(width), height: Math.ceil(height) };
  const size = { width: body.width + 2 * RIM, height: body.height + 2 * RIM };
  return { lines, fontSize, body, size };
}

/** The font's ellipsis floats at mid-height, which is right only beside Japanese. */
function typeset(caption: string): string {
  const text = caption.replace(/[^\S \u00a0\u3000]/g, ' ').trim();
  return text.replace(/…+/g, (dots, at: number) =>
    JAPANESE.test(text.charAt(at - 1) + text.charAt(at + dots.length))
      ? dots
      : '...'.repeat(dots.length),
  );
}
