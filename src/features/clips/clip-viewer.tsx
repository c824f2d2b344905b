import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Picture } from '@/features/player/picture';
import type { Playback } from '@/features/player/playback';
import { PlayerScreen } from '@/features/player/player-screen';
import { Scrubber, shareOf } from '@/features/player/scrubber';
import { Transport } from '@/features/player/transport';
import { usePlayback } from '@/features/player/use-playback';
import { EmptyState } from '@/ui/empty-state';
import { Strap } from '@/ui/strap';
import { Text } from '@/ui/text';
import { palettes, space, stage } from '@/ui/tokens';

import { fileNameOf } from './clip-files';
import { SendButtons } from './send-buttons';
import type { Clip } from './store';
import { useCredits } from './use-credits';
import { useStoredFile } from './use-stored-file';

interface ClipViewerProps {
  clip: Clip;
  title: string;
  actions: ReactNode;
}

/** Plays a clip and offers to send it, after its export and from the gallery. */
export function ClipViewer({ clip, ...header }: ClipViewerProps): ReactNode {
  const { t } = useLingui();
  const { name, gel, dayAndTime } = useCredits(clip);
  const file = useStoredFile(clip.fileUri);
  const playback = usePlayback(clip.durationMs);
  const failed = useStore(playback, (state) => state.failed);

  if (file === undefined) return <PlayerScreen {...header} />;
  if (file === null || failed) {
    return (
      <PlayerScreen {...header}>
        <EmptyState
          icon="warning"
          title={t`This video can't be opened`}
          message={t`The clip's file is missing or damaged.`}
        />
      </PlayerScreen>
    );
  }

  return (
    <PlayerScreen
      {...header}
      picture={
        <Picture uri={file.uri} playback={playback} strap={<Strap label={name} gel={gel} />} />
      }
      footer={<SendButtons file={file} name={fileNameOf(clip.fileUri)} />}
    >
      <Transport playback={playback}>
        <Text variant="caption" tone="muted">
          {dayAndTime}
        </Text>
      </Transport>
      <Scrubber playback={playback}>
        <PlayedBar playback={playback} />
      </Scrubber>
    </PlayerScreen>
  );
}

function PlayedBar({ playback }: { playback: Playback }): ReactNode {
  const timeMs = useStore(playback, (state) => state.timeMs);
  return (
    <View style={styles.bar}>
      <View style={[styles.bar, styles.played, { width: shareOf(timeMs, playback.durationMs) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.s, borderRadius: space.xs, backgroundColor: palettes.dark.line },
  played: { backgroundColor: stage.bulb },
});
