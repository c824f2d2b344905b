import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { usePainter } from '@/features/overlay/use-painter';
import { useVoice } from '@/features/overlay/use-voice';
import type { Pet } from '@/features/pets/store';
import { useLocale, useSettings } from '@/features/settings/store';
import {
  type CaptionDirector,
  type CaptionStatus,
  createCaptionDirector,
} from '@/pipeline/captions/director';
import { BUBBLE_MS } from '@/pipeline/captions/timeline';
import type { Sample, Size } from '@/pipeline/types';

import { MAX_RECORDING_MS } from './use-recording';

export interface LiveCaptions {
  /** Null until the pet's lines and the bubble painter have loaded. */
  director: CaptionDirector | null;
  status: CaptionStatus;
  /** A store, so that 15 samples a second render only what shows them. */
  latestSample: StoreApi<Sample | null>;
  feed: (sample: Sample, picture: Size) => void;
}

export function useLiveCaptions(pet: Pet): LiveCaptions {
  const voice = useVoice(pet, useLocale());
  const { paint, hasFailed } = usePainter();
  const frequency = useSettings((settings) => settings.frequency);
  const [director, setDirector] = useState<CaptionDirector | null>(null);
  const [status, setStatus] = useState<CaptionStatus>(null);
  const [latestSample] = useState(() => createStore<Sample | null>(() => null));

  // A line dealt before it can be painted would run out unseen. The overlay reports a failure.
  if (voice && (paint || hasFailed) && !director) {
    setDirector(createCaptionDirector({ voice, frequency, keepMs: 1.5 * MAX_RECORDING_MS }));
  }
  useEffect(() => {
    if (voice) director?.setVoice(voice);
    director?.setFrequency(frequency);
  }, [director, voice, frequency]);

  function feed(sample: Sample, picture: Size): void {
    if (!director) return;
    if (director.feed(sample, picture)) {
      // A bubble's time starts once it is painted, which is when the user can first see it.
      const shown = director.timeline.captions.at(-1)!;
      paint?.(shown.text, shown.personality);
      shown.t = performance.now();
      shown.endT = shown.t + BUBBLE_MS;
    }
    setStatus(director.status());
    latestSample.setState(sample, true);
  }

  return { director, status, latestSample, feed };
}
