import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Playback } from '@/features/player/playback';
import { indexAt } from '@/pipeline/captions/timeline';
import type { ShownCaption } from '@/pipeline/types';
import { IconButton } from '@/ui/icon-button';
import { space } from '@/ui/tokens';

import { POPPED_MS } from './caption-edits';
import type { CaptionEdits } from './use-caption-edits';

/** Undo, and steps from caption to caption, whose marks crowd together in a long video. */
export function CaptionSteps({
  playback,
  edits,
}: {
  playback: Playback;
  edits: CaptionEdits;
}): ReactNode {
  const { t } = useLingui();
  const { captions } = edits.timeline;
  const previous = useStore(playback, ({ timeMs }) =>
    captions.findLast(({ endT }) => endT <= timeMs),
  );
  const next = useStore(playback, ({ timeMs }) => captions.at(indexAt(captions, timeMs) + 1));

  function show(caption?: ShownCaption): void {
    if (!caption) return;
    playback.pause();
    playback.seek(Math.min(caption.t + POPPED_MS, caption.endT - 1));
  }

  return (
    <>
      {edits.history.length > 0 && (
        <IconButton icon="retry" label={t`Undo`} onPress={edits.undo} style={styles.mirrored} />
      )}
      <IconButton
        icon="back"
        label={t`Previous caption`}
        disabled={!previous}
        onPress={() => show(previous)}
      />
      <IconButton
        icon="forward"
        label={t`Next caption`}
        disabled={!next}
        onPress={() => show(next)}
        style={styles.last}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  last: { marginRight: -space.s },
});
