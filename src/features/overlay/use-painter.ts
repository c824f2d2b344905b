import { useEffect, useState } from 'react';

import type { BubblePainter } from '@/pipeline/bubble/painter';

import { loadPainter } from './bubble-pictures';

const RETRY_MS = 3000;

interface PainterState {
  paint?: BubblePainter;
  hasFailed?: boolean;
}

/** Keeps trying until the painter loads: a browser may have lost its network on the first visit. */
export function usePainter(): PainterState {
  const [state, setState] = useState<PainterState>({});

  useEffect(() => {
    if (state.paint) return;
    const load = () =>
      void loadPainter().then(
        (paint) => setState({ paint }),
        () => setState({ hasFailed: true }),
      );
    const timer = setTimeout(load, state.hasFailed ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [state]);

  return state;
}
