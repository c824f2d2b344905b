import { useMemo, useState } from 'react';

import { indexAt } from '@/pipeline/captions/timeline';
import type { Line, Voice } from '@/pipeline/captions/voice';
import type { Sample, ShownCaption, Species, Timeline } from '@/pipeline/types';

import { applyEdits, type CaptionEdit, type Opening } from './caption-edits';

export interface CaptionEdits {
  /** With the edits made: what the screen shows and the export burns in. */
  timeline: Timeline;
  history: CaptionEdit[];
  /** The lines that the caption can be swapped for. */
  linesFor: (caption: ShownCaption) => Line[];
  change: (caption: ShownCaption, line: Partial<Line>) => void;
  remove: (caption: ShownCaption) => void;
  /** Deals a line for the posture at the playhead. */
  add: (opening: Opening, playheadMs: number) => void;
  undo: () => void;
}

export function useCaptionEdits(
  { samples, timeline: spoken }: { samples: Sample[]; timeline: Timeline },
  voice: Voice,
  ownSpecies: Species,
): CaptionEdits {
  const [history, setHistory] = useState<CaptionEdit[]>([]);
  const timeline = useMemo(
    () => ({ heads: spoken.heads, captions: applyEdits(spoken.captions, history) }),
    [spoken, history],
  );

  const edit = (t: number, caption: ShownCaption | null): void =>
    setHistory((past) => [...past, { t, caption }]);

  const speciesAt = (t: number): Species =>
    samples.findLast((sample) => sample.t <= t && sample.pose)?.pose?.species ?? ownSpecies;

  return {
    timeline,
    history,
    linesFor: ({ t, posture }) => voice.linesFor(posture, speciesAt(t)),
    change: (caption, line) => edit(caption.t, { ...caption, ...line }),
    remove: ({ t }) => edit(t, null),
    add(opening, playheadMs) {
      const posture = samples[indexAt(samples, playheadMs)].posture ?? 'unknown';
      const line = voice.say(posture, speciesAt(playheadMs));
      edit(opening.t, { ...opening, ...line, posture, personality: voice.personality });
    },
    undo: () => setHistory((past) => past.slice(0, -1)),
  };
}
