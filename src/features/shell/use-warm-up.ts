import { useEffect } from 'react';

import { preloadBubbles } from '@/features/overlay/bubble-pictures';
import { preloadReader } from '@/platform/models/reader';
import { offlineCopy } from '@/platform/offline-copy';
import { durationMs } from '@/ui/tokens';

let started = false;

/**
 * Gets the camera's heavy parts ready in the background, once. Screens call it, not the layout,
 * so that it starts only when the first of them has arrived and played its entrance.
 */
export function useWarmUp(enabled = true): void {
  useEffect(() => {
    if (!enabled || started) return;
    started = true;
    setTimeout(() => {
      preloadReader();
      void preloadBubbles();
      offlineCopy.keep();
    }, durationMs.slow);
  }, [enabled]);
}
