import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useClip } from '@/features/clips/store';
import { openExport } from '@/features/export/job';
import type { Pet } from '@/features/pets/pet';
import { PlayerScreen } from '@/features/player/player-screen';
import { Scrubber } from '@/features/player/scrubber';
import { Transport } from '@/features/player/transport';
import { usePlayback } from '@/features/player/use-playback';
import { requirePremium, useIsPremium } from '@/features/premium/gate';
import { MAX_VIDEO_MS, VideoError, type VideoInfo } from '@/media';
import type { Voice } from '@/pipeline/captions/voice';
import type { LocalFile } from '@/platform/files';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { AnalysisProgress } from './analysis-progress';
import type { CaptionEdit } from './caption-edits';
import { CaptionSteps } from './caption-steps';
import { CaptionTools } from './caption-tools';
import { CaptionedPicture } from './captioned-picture';
import { CannotOpen } from './interludes';
import { chooseVideo } from './open-album';
import { PostureTrack } from './posture-track';
import { useAnalysis } from './use-analysis';
import { useCaptionEdits } from './use-caption-edits';
import { VideoNotices } from './video-notices';

export interface CaptionEditorProps {
  video: LocalFile;
  info: VideoInfo;
  pet: Pet;
  voice: Voice;
}

/** Video Caption with a video that opened. */
export function CaptionEditor({ video, info, pet, voice }: CaptionEditorProps): ReactNode {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  const durationMs = Math.min(info.durationMs, MAX_VIDEO_MS);
  const analysis = useAnalysis(video, info, voice);
  const { samples, analysedMs } = analysis;
  const edits = useCaptionEdits(analysis, voice, pet.species);
  const { timeline, history } = edits;

  const playback = usePlayback(durationMs, 0);
  const cannotPlay = useStore(playback, (state) => state.failed);
  useEffect(() => playback.setReady(analysedMs), [playback, analysedMs]);

  const [exported, setExported] = useState({ id: '', history: [] as CaptionEdit[] });
  const isInClip = useClip(exported.id) !== undefined && exported.history === history;
  const guard = useLeaveGuard(history.length > 0 && !isInClip, {
    title: t`Discard your caption edits?`,
    message: t`They are kept only in an exported clip.`,
  });

  function exportClip(): void {
    if (!requirePremium()) return;
    // The same captions make the same clip, however often the button is pressed.
    const id = exported.history === history ? exported.id : randomUUID();
    setExported({ id, history });
    openExport({ id, petId: pet.id, source: 'album', timeline, openFootage: async () => video });
  }

  function mainAction(): ReactNode {
    if (analysis.status === 'running') return <AnalysisProgress done={analysedMs / durationMs} />;
    if (analysis.status === 'failed') {
      return <Button icon="retry" label={t`Try again`} onPress={analysis.retry} />;
    }
    if (timeline.heads.length === 0) {
      return <Button icon="album" label={t`Choose another video`} onPress={chooseVideo} />;
    }
    return (
      <Button
        icon={isPremium ? 'share' : 'lock'}
        label={t`Export captioned clip`}
        onPress={exportClip}
      />
    );
  }

  if (analysis.status === 'failed' && analysedMs === 0)
    return <CannotOpen error={analysis.error} />;
  if (cannotPlay) return <CannotOpen error={new VideoError('unsupported-codec')} />;

  return (
    <PlayerScreen
      title={t`Video Caption`}
      actions={
        <IconButton icon="album" label={t`Album`} onPress={() => guard(() => void chooseVideo())} />
      }
      picture={
        <>
          <VideoNotices info={info} analysis={analysis} />
          <CaptionedPicture uri={video.uri} size={info} {...{ playback, timeline, samples }} />
        </>
      }
      footer={mainAction()}
    >
      <Transport playback={playback}>
        <CaptionSteps playback={playback} edits={edits} />
      </Transport>
      <Scrubber playback={playback}>
        <PostureTrack captions={timeline.captions} {...{ samples, analysedMs, durationMs }} />
      </Scrubber>
      <CaptionTools playback={playback} edits={edits} />
    </PlayerScreen>
  );
}
