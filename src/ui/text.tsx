import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useColors } from './theme';
import { typeface } from './typeface';

const DISPLAY: TextStyle = { ...typeface.display, fontWeight: '600' };

// Type that is large already grows less, so that a long German word still fits a small phone.
const VARIANTS = {
  hero: { size: 40, line: 52, maxScale: 1.15, face: DISPLAY },
  title: { size: 30, line: 39, maxScale: 1.3, face: DISPLAY },
  heading: { size: 22, line: 30, maxScale: 1.6, face: DISPLAY },
  label: { size: 17, line: 23, maxScale: 2, face: { fontWeight: '600' } },
  body: { size: 17, line: 24, maxScale: 2, face: {} },
  small: { size: 15, line: 21, maxScale: 2.2, face: {} },
  caption: { size: 13, line: 18, maxScale: 2.4, face: {} },
} as const;

type Variant = keyof typeof VARIANTS;

export function typeStyle(variant: Variant): TextStyle {
  const { size, line, maxScale, face } = VARIANTS[variant];
  const zoom = Math.min(typeface.zoom, maxScale);
  return { ...face, ...typeface.wrapping, fontSize: size * zoom, lineHeight: line * zoom };
}

/** Whether text is so large that things which share a row should each take their own. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale * typeface.zoom > 1.4;
}

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: 'text' | 'muted' | 'accent' | 'danger';
  caps?: boolean;
  center?: boolean;
  /** A heading's rank, which only browsers know of. */
  'aria-level'?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  caps,
  center,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...props}
      style={[typeStyle(variant), { color }, caps && styles.caps, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  caps: { textTransform: 'uppercase', letterSpacing: 0.6 },
  center: { textAlign: 'center' },
});
