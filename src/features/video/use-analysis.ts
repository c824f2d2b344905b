import { useEffect, useState } from 'react';

import { useSettings } from '@/features/settings/store';
import { videoEngine } from '@/media';
import { createCaptionDirector } from '@/pipeline/captions/director';
import type { Voice } from '@/pipeline/captions/voice';
import type { Sample, Size, Timeline } from '@/pipeline/types';
import type { LocalFile } from '@/platform/files';

interface Findings {
  samples: Sample[];
  timeline: Timeline;
  analysedMs: number;
}

type Outcome = { status: 'running' | 'done' } | { status: 'failed'; error: unknown };

export type Analysis = Findings & Outcome & { retry: () => void };

const NOTHING_YET: Findings = { samples: [], timeline: { captions: [], heads: [] }, analysedMs: 0 };

/** Gathers batches. A retry starts over, so what was captioned before it is passed by. */
function createGatherer(picture: Size, voice: Voice) {
  const director = createCaptionDirector({ voice, frequency: useSettings.getState().frequency });
  let found = NOTHING_YET;
  return (batch: Sample[], analysedMs: number): Findings => {
    const lastT = found.samples.at(-1)?.t ?? -Infinity;
    const fresh = batch.filter(({ t }) => t > lastT);
    for (const sample of fresh) director.feed(sample, picture);
    found = {
      samples: [...found.samples, ...fresh],
      timeline: { ...director.timeline },
      analysedMs: Math.max(found.analysedMs, analysedMs),
    };
    return found;
  };
}

/** Reads and captions a video while the component is mounted. */
export function useAnalysis(video: LocalFile, picture: Size, voice: Voice): Analysis {
  const [gather] = useState(() => createGatherer(picture, voice));
  const [findings, setFindings] = useState(NOTHING_YET);
  const [outcome, setOutcome] = useState<Outcome>({ status: 'running' });
  const running = outcome.status === 'running';

  useEffect(() => {
    if (!running) return;
    const controller = new AbortController();
    const { signal } = controller;
    videoEngine
      .analyse(video, { signal, onSamples: (...batch) => setFindings(gather(...batch)) })
      .then(
        () => setOutcome({ status: 'done' }),
        (error: unknown) => signal.aborted || setOutcome({ status: 'failed', error }),
      );
    return () => controller.abort();
  }, [running, video, gather]);

  return { ...findings, ...outcome, retry: () => setOutcome({ status: 'running' }) };
}
