import { VideoSampleSink, type InputVideoTrack, type VideoSample } from 'mediabunny';
import { VideoError } from '../video-error';
import { hasPackedUnits, unpackedGroups } from './packed-h264';

/** Decodes from the picture on show at `fromS` until `toS`. The caller closes each picture. */
export async function* picturesOf(
  track: InputVideoTrack,
  fromS: number,
  toS: number,
): AsyncGenerator<VideoSample> {
  try {
    const parts = (await hasPackedUnits(track)) ? unpackedGroups(track, fromS, toS) : [track];
    for await (const part of parts) yield* new VideoSampleSink(part).samples(fromS, toS);
  } catch (error) {
    throw VideoError.from(error, 'damaged');
  }
}

/** The caller closes the picture. */
export async function pictureAt(track: InputVideoTrack, atS: number): Promise<VideoSample> {
  for await (const picture of picturesOf(track, atS, Infinity)) return picture;
  throw new VideoError('damaged');
}
