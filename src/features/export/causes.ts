import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MAX_PICTURE_SIDE, VideoError, type VideoErrorReason } from '@/media';

import { NO_ROOM } from './room';

const CAUSES: Record<VideoErrorReason, MessageDescriptor> = {
  empty: msg`The file is empty.`,
  'not-a-video': msg`The file is not a video in a format that the app knows.`,
  damaged: msg`The file is damaged or incomplete.`,
  'no-picture': msg`The file has no picture that can be shown.`,
  'unsupported-codec': msg`This device can't play the video's format.`,
  'too-large': msg`The picture is more than ${MAX_PICTURE_SIDE} pixels wide or high.`,
  unreadable: msg`The file couldn't be read. If it is kept in the cloud, go online and choose it again.`,
  'unsupported-sound': msg`This device can't convert the video's sound.`,
  'no-encoder': msg`This device can't make MP4 videos.`,
  'no-space': NO_ROOM,
  'missing-capability': msg`Video processing is unavailable. Update the system or browser, or exempt this app from Lockdown Mode.`,
  interrupted: msg`The work was interrupted. Keep the app open, and try again.`,
  failed: msg`Something went wrong while working on the video.`,
};

/** Why a video could not be opened, analysed or exported, in the user's words. */
export function causeOf(error: unknown): MessageDescriptor {
  if (!(error instanceof VideoError)) return CAUSES.failed;
  const { reason, detail: format } = error;
  if (reason === 'unsupported-codec' && format) return msg`This device can't play ${format} video.`;
  return CAUSES[reason];
}
