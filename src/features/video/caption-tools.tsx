import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Playback } from '@/features/player/playback';
import { captionAt } from '@/pipeline/captions/timeline';
import type { ShownCaption } from '@/pipeline/types';
import { haptics } from '@/ui/haptics';
import { Icon, type IconName } from '@/ui/icon';
import { Text, useLargeText } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { palettes, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { openingAt } from './caption-edits';
import { RewordSheet, SwapSheet } from './caption-sheets';
import type { CaptionEdits } from './use-caption-edits';

/** The four things that can be done to the caption at the playhead. Each pauses the video. */
export function CaptionTools({
  playback,
  edits,
}: {
  playback: Playback;
  edits: CaptionEdits;
}): ReactNode {
  const { t } = useLingui();
  const showing = useStore(playback, ({ timeMs }) => captionAt(edits.timeline, timeMs));
  const [swapping, setSwapping] = useState<ShownCaption>();
  const [rewording, setRewording] = useState<ShownCaption>();

  const withShowing = (act: (caption: ShownCaption) => void) =>
    showing &&
    (() => {
      playback.pause();
      act(showing);
    });

  function add(): void {
    playback.pause();
    const opening = openingAt(edits.timeline, playback.now(), playback.durationMs);
    if (opening === 'no-pet') showToast(t`Move to a moment with your pet in view.`);
    else if (opening === 'crowded') showToast(t`Another caption starts here. Move along a little.`);
    else edits.add(opening, playback.now());
  }

  return (
    <View style={styles.tools}>
      <Tool icon="shuffle" label={t`Swap`} onPress={withShowing(setSwapping)} />
      <Tool icon="edit" label={t`Reword`} onPress={withShowing(setRewording)} />
      <Tool
        icon="trash"
        label={t({ message: 'Remove', context: 'caption' })}
        onPress={withShowing(edits.remove)}
      />
      <Tool icon="plus" label={t({ message: 'Add', context: 'caption' })} onPress={add} />
      {swapping && (
        <SwapSheet caption={swapping} edits={edits} onClosed={() => setSwapping(undefined)} />
      )}
      {rewording && (
        <RewordSheet caption={rewording} edits={edits} onClosed={() => setRewording(undefined)} />
      )}
    </View>
  );
}

function Tool({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress?: () => void;
}): ReactNode {
  function press(): void {
    haptics.tap();
    onPress?.();
  }
  return (
    <Touchable
      disabled={!onPress}
      onPress={press}
      style={[styles.tool, useLargeText() && styles.half]}
    >
      <Icon name={icon} size={22} />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The screen's own padding would set the row too far from the button below.
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.l,
    marginBottom: -space.m,
  },
  tool: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.s,
    borderRadius: radius.tight,
    backgroundColor: palettes.dark.surface,
  },
  half: { flexBasis: '40%' },
});
