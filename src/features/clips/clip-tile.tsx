import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockTime } from '@/features/player/clock-time';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { palettes, radius, space, stage } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { Clip } from './store';
import { useCredits } from './use-credits';
import { useStoredFile } from './use-stored-file';

const CENTRE = { x: 0.5, y: 0.5 };

export const ClipTile = memo(function ClipTile({ clip }: { clip: Clip }): ReactNode {
  const { name, gel, day, dayAndTime } = useCredits(clip);
  const thumbnail = useStoredFile(clip.thumbnailUri);
  const length = clockTime(clip.durationMs);
  const crop = clip.cover ?? CENTRE;

  return (
    <Touchable
      aria-label={[name, dayAndTime, length, clip.cover?.text].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/clip', params: { id: clip.id } })}
      style={styles.tile}
    >
      <View style={styles.picture}>
        {thumbnail && (
          <Image
            source={thumbnail.uri}
            accessibilityLabel=""
            // A copy in the disk cache would outlive the clip.
            cachePolicy="memory"
            contentPosition={{ left: `${100 * crop.x}%`, top: `${100 * crop.y}%` }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.length}>
          <Icon name="play" size={12} color={stage.cream} />
          <Text variant="caption" style={styles.lit}>
            {length}
          </Text>
        </View>
      </View>
      <View style={[styles.credits, { borderColor: gel }]}>
        <Text variant="small" numberOfLines={1} style={styles.lit}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.day}>
          {day}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tight, overflow: 'hidden', backgroundColor: palettes.dark.surface },
  picture: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    backgroundColor: stage.velvet,
  },
  length: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderTopLeftRadius: radius.tight,
    backgroundColor: stage.scrim,
  },
  credits: { padding: space.s, borderLeftWidth: space.s },
  lit: { color: stage.cream, fontWeight: '600' },
  day: { color: palettes.dark.muted },
});
