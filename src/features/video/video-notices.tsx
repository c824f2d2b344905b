import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { causeOf } from '@/features/export/causes';
import { MAX_VIDEO_MS, type VideoInfo } from '@/media';
import { Notice, type NoticeProps } from '@/ui/notice';
import { space } from '@/ui/tokens';

import type { Analysis } from './use-analysis';

export function VideoNotices({
  info,
  analysis,
}: {
  info: VideoInfo;
  analysis: Analysis;
}): ReactNode {
  const { t } = useLingui();
  const notices: NoticeProps[] = [];
  if (info.durationMs > MAX_VIDEO_MS) {
    notices.push({ message: t`Only the first 3 minutes are used.` });
  }
  if (analysis.status === 'done' && analysis.timeline.heads.length === 0) {
    notices.push({ message: t`No cat or dog was found in this video.` });
  }
  if (analysis.status === 'failed') {
    notices.push({ message: t(causeOf(analysis.error)), tone: 'error' });
  }

  return notices.map((notice) => (
    <View key={notice.message} style={styles.notice}>
      <Notice {...notice} />
    </View>
  ));
}

const styles = StyleSheet.create({ notice: { marginBottom: space.s } });
