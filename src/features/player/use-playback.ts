import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { createPlayback, type Playback } from './playback';

/** Playback for as long as the component lives. It starts by itself, and pauses under another screen. */
export function usePlayback(durationMs: number, readyMs?: number): Playback {
  const [playback] = useState(() => createPlayback(durationMs, readyMs));
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  return playback;
}
