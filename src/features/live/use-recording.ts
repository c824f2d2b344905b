import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';

import { handOverRecording } from '@/features/export/recordings';
import { hasRoomToExport, NO_ROOM } from '@/features/export/room';
import { requirePremium } from '@/features/premium/gate';
import type { CaptionDirector } from '@/pipeline/captions/director';
import { sliceTimeline } from '@/pipeline/captions/timeline';
import type { Camera, Recording } from '@/platform/camera/types';
import { haptics } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

export const MAX_RECORDING_MS = 60_000;
/** Stopped sooner, by a double tap, a recorder may not have written a single frame. */
const MIN_RECORDING_MS = 1000;

export type RecordingState =
  | { phase: 'idle' | 'starting' }
  | { phase: 'recording' | 'stopping'; recording: Recording; sinceT: number };

export function useRecording(
  camera: Camera | null,
  director: CaptionDirector | null,
  petId: string,
): { state: RecordingState; toggle: () => void } {
  const { t } = useLingui();
  const [state, setState] = useState<RecordingState>({ phase: 'idle' });
  const isTaken = useRef(false);

  useEffect(() => {
    if (state.phase === 'recording' && !camera) state.recording.stop();
    if (state.phase !== 'stopping') return;
    const wait = setTimeout(
      state.recording.stop,
      state.sinceT + MIN_RECORDING_MS - performance.now(),
    );
    return () => clearTimeout(wait);
  }, [state, camera]);

  async function film(from: Camera, captions: CaptionDirector): Promise<void> {
    if (!(await hasRoomToExport())) return showToast(t(NO_ROOM), 'error');
    const recording = await from.record(MAX_RECORDING_MS);
    captions.captionAfresh();
    setState({ phase: 'recording', recording, sinceT: performance.now() });

    const { file, startT, release } = await recording.finished;
    setState({ phase: 'stopping', recording, sinceT: startT });
    const timeline = sliceTimeline(captions.timeline, startT, performance.now());
    await handOverRecording({ footage: file, timeline, petId }).finally(release);
  }

  function toggle(): void {
    haptics.tap();
    if (state.phase === 'recording') return setState({ ...state, phase: 'stopping' });
    if (isTaken.current || !requirePremium() || !camera || !director) return;
    isTaken.current = true;
    setState({ phase: 'starting' });
    void film(camera, director)
      .catch(() => showToast(t`The recording didn’t work. Please try again.`, 'error'))
      .finally(() => {
        isTaken.current = false;
        setState({ phase: 'idle' });
      });
  }

  return { state, toggle };
}
