import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

/** Has a screen reader speak the text, without moving its focus. */
export type Announce = (text: string) => void;

/** Dresses what lies around a screen: the status bar on a phone, the tab in a browser. */
export type PageTitleComponent = (props: { title: string; dark?: boolean }) => ReactNode;

export interface Typeface {
  display: TextStyle;
  /** How all text breaks into lines. */
  wrapping?: TextStyle;
  /** The part of the reader's chosen text size that React Native does not apply by itself. */
  zoom: number;
}

/** Until its result is called, a browser asks before it reloads, and its Back calls `onBack`. */
export type HoldPage = (onBack: () => void) => () => void;
