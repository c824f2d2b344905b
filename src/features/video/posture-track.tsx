import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { shareOf } from '@/features/player/scrubber';
import { POSTURE_LABELS } from '@/i18n/labels';
import type { PostureClass, Sample, ShownCaption } from '@/pipeline/types';
import { Text } from '@/ui/text';
import { gels, palettes, radius, space, stage } from '@/ui/tokens';

import { postureSpans } from './posture-spans';

export const POSTURE_GELS: Record<PostureClass, string> = {
  sitting: gels.dramatic,
  lying: gels.lazy,
  standing: gels.curious,
  walking: gels.sassy,
  getting_up: gels.grumpy,
  head_tilt: gels.shy,
  stretching: '#D4EE6B',
  crouching: '#DDB592',
  unknown: '#A48FAA',
};

/** A span this long, as a share of the track, has room for its name. */
const NAMED_SHARE = 0.24;

interface PostureTrackProps {
  samples: Sample[];
  captions: ShownCaption[];
  analysedMs: number;
  durationMs: number;
}

/** The scrubber's two lanes: a little bubble where each caption starts, over the postures. */
export function PostureTrack({
  samples,
  captions,
  analysedMs,
  durationMs,
}: PostureTrackProps): ReactNode {
  const { t } = useLingui();
  const place = (span: { t: number; endT: number }): ViewStyle => ({
    left: shareOf(span.t, durationMs),
    width: shareOf(Math.min(span.endT, analysedMs) - span.t, durationMs),
  });

  return (
    <View>
      <View style={styles.captions}>
        {captions.map((caption) => (
          <View key={caption.t} testID="caption-mark" style={[styles.caption, place(caption)]}>
            <View style={styles.bubble} />
            <View style={styles.trail} />
          </View>
        ))}
      </View>
      <View style={styles.postures}>
        <View style={[styles.span, styles.analysed, place({ t: 0, endT: analysedMs })]} />
        {postureSpans(samples, analysedMs).map((span) => (
          <View
            key={span.t}
            testID={`span-${span.posture}`}
            style={[styles.span, place(span), { backgroundColor: POSTURE_GELS[span.posture] }]}
          >
            {span.endT - span.t >= NAMED_SHARE * durationMs && (
              <Text variant="caption" numberOfLines={1} style={styles.name}>
                {t(POSTURE_LABELS[span.posture])}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { height: 14 },
  caption: { position: 'absolute', flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  bubble: {
    flexShrink: 1,
    width: 14,
    minWidth: 2,
    height: 11,
    borderRadius: 5,
    borderBottomLeftRadius: 0,
    backgroundColor: stage.cream,
  },
  trail: { flex: 1, height: 2, backgroundColor: `${stage.cream}55` },
  postures: {
    height: 30,
    borderRadius: radius.tight,
    overflow: 'hidden',
    backgroundColor: palettes.dark.surface,
  },
  span: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  analysed: { backgroundColor: palettes.dark.line },
  name: { paddingLeft: space.s, color: stage.ink, fontWeight: '600' },
});
