import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { POSTURE_LABELS, SPECIES_LABELS } from '@/i18n/labels';
import { CREAM, GELS, INK } from '@/pipeline/bubble/palette';
import type { Stage } from '@/pipeline/bubble/stage';
import { boxToView, toView } from '@/pipeline/bubble/view-mapping';
import { MIN_CONFIDENCE, type Sample } from '@/pipeline/types';
import { BONES } from '@/pipeline/vision/skeleton';
import { Strap } from '@/ui/strap';
import { space } from '@/ui/tokens';

/** A point with a lower score is hidden or out of the picture, and its place is a guess. */
const MIN_POINT_SCORE = 0.3;

/** What the camera sees: the pet's box and bones, and its posture with the confidence in it. */
export function Skeleton({ sample, stage }: { sample: Sample; stage: Stage }): ReactNode {
  const { t, i18n } = useLingui();
  const { pose, posture, postureConfidence } = sample;
  if (!pose || pose.confidence < MIN_CONFIDENCE) return null;

  const { framing, clear } = stage;
  const box = boxToView(pose.bbox, framing);
  const points = new Map(
    pose.keypoints
      .filter(({ score }) => score >= MIN_POINT_SCORE)
      .map((point) => {
        const { x, y } = toView(point, framing);
        return [point.name, `${x.toFixed(1)} ${y.toFixed(1)}`];
      }),
  );
  const bones = BONES.filter(([from, to]) => points.has(from) && points.has(to))
    .map(([from, to]) => `M${points.get(from)}L${points.get(to)}`)
    .join('');
  const joints = [...points.values()].map((point) => `M${point}h0.1`).join('');

  const [reading, confidence] = posture
    ? [POSTURE_LABELS[posture], postureConfidence]
    : [SPECIES_LABELS[pose.species], pose.confidence];

  return (
    <View testID="skeleton" style={StyleSheet.absoluteFill}>
      <Svg aria-hidden {...framing.view} fill="none" strokeLinecap="round">
        <Rect
          x={box.x}
          y={box.y}
          width={box.w}
          height={box.h}
          rx={6}
          stroke={CREAM}
          strokeDasharray="1 7"
          strokeWidth={2.5}
        />
        <Path d={bones} stroke={INK} strokeWidth={6} />
        <Path d={bones} stroke={GELS.curious} strokeWidth={3} />
        <Path d={joints} stroke={INK} strokeWidth={10} />
        <Path d={joints} stroke={CREAM} strokeWidth={7} />
      </Svg>
      <View
        style={[styles.reading, { left: clear.x, top: clear.y, width: clear.w, height: clear.h }]}
      >
        <Strap
          icon="skeleton"
          gel={GELS.curious}
          label={t(reading)}
          detail={i18n.number(confidence, { style: 'percent' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { position: 'absolute', justifyContent: 'flex-end', padding: space.s },
});
