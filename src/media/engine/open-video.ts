import { type Input, type InputTrack, type InputVideoTrack } from 'mediabunny';
import { MAX_PICTURE_SIDE, MAX_VIDEO_MS, type VideoInfo } from '../types';
import { failAs, VideoError } from '../video-error';
import { isCutShort } from './cut-short';
import { pictureAt } from './pictures';
import type { Job } from './streams';

/** Times here are in seconds, as mediabunny has them. */
export interface Video {
  input: Input;
  track: InputVideoTrack;
  info: VideoInfo;
  /** The end of the part that is used. */
  endS: number;
}

const CODEC_NAMES: Record<string, string> = { avc: 'H.264', s263: 'H.263', mp4v: 'MPEG-4' };

export async function codecNameOf(track: InputTrack): Promise<string> {
  const id = String((await track.getCodec()) ?? (await track.getInternalCodecId()) ?? '?');
  return CODEC_NAMES[id] ?? id.toUpperCase();
}

async function inspect(input: Input, job: Job): Promise<Video> {
  if (!(await input.canRead())) throw new VideoError('not-a-video');
  if (await isCutShort(input, job)) throw new VideoError('damaged');
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new VideoError((await input.getTracks()).length > 0 ? 'no-picture' : 'damaged');
  }

  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  if (Math.max(width, height) > MAX_PICTURE_SIDE) {
    throw new VideoError('too-large', { detail: `${width} × ${height}` });
  }
  if (!(await track.canDecode())) {
    throw new VideoError('unsupported-codec', { detail: await codecNameOf(track) });
  }

  const durationMs = Math.round((await input.computeDuration()) * 1000);
  if (durationMs <= 0) throw new VideoError('damaged');
  const hasAudio = (await input.getAudioTracks()).length > 0;
  return {
    input,
    track,
    info: { width, height, durationMs, hasAudio },
    endS: Math.min(durationMs, MAX_VIDEO_MS) / 1000,
  };
}

/** Refuses, with the cause, whatever can be seen to be unusable without decoding it. */
export const openVideo = (input: Input, job: Job): Promise<Video> =>
  inspect(input, job).catch(failAs('damaged'));

/** A device can claim a codec and still fail on this size or profile, so one frame is decoded. */
export async function probe({ track, info }: Video): Promise<VideoInfo> {
  try {
    (await pictureAt(track, 0)).close();
    return info;
  } catch (error) {
    const { cause } = error as VideoError;
    if (!(cause instanceof DOMException)) throw error;
    const detail = `${await codecNameOf(track)}, ${info.width} × ${info.height}`;
    throw new VideoError('unsupported-codec', { detail, cause });
  }
}
