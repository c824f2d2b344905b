import { canEncodeVideo, Quality, VideoSample, VideoSampleSource, type Output } from 'mediabunny';
import type { Size } from '@/pipeline/types';
import { VideoError } from '../video-error';

/** Three minutes come to about 90 MB, well inside the free space that an export asks for. */
export const EXPORT_QUALITY = new Quality({ bitrate: 4_000_000 });

/** High, Main and Baseline, at level 4.0: Android's encoders fail on a level too low for 720p60. */
const H264_PROFILES = ['avc1.640028', 'avc1.4d0028', 'avc1.42e028'];

async function chooseProfile(size: Size): Promise<string> {
  for (const fullCodecString of H264_PROFILES) {
    const options = { ...size, quality: EXPORT_QUALITY, fullCodecString };
    if (await canEncodeVideo('avc', options)) return fullCodecString;
  }
  throw new VideoError('no-encoder', { detail: 'H.264' });
}

/**
 * Chromium encodes a canvas as full-range video, which looks harsh wherever the flag is ignored.
 * Given the same pixels under this label, it writes ordinary limited-range BT.709.
 */
async function asLimitedRange(frame: VideoFrame, pixels: Uint8Array): Promise<VideoFrame> {
  const { format, codedWidth, codedHeight, timestamp } = frame;
  if (!format || !navigator.userAgent.includes('Chrome/')) return frame;
  const layout = await frame.copyTo(pixels).finally(() => frame.close());
  return new VideoFrame(pixels, {
    format,
    layout,
    codedWidth,
    codedHeight,
    timestamp,
    colorSpace: { primaries: 'bt709', transfer: 'bt709', matrix: 'rgb', fullRange: false },
  });
}

/** Adds an H.264 track to the output. Each call of the result encodes what the canvas then shows. */
export async function addPicture(
  canvas: OffscreenCanvas,
  output: Output,
): Promise<(atS: number, durationS: number) => Promise<void>> {
  const { width, height } = canvas;
  const fullCodecString = await chooseProfile({ width, height });
  const source = new VideoSampleSource({ codec: 'avc', quality: EXPORT_QUALITY, fullCodecString });
  output.addVideoTrack(source);
  const pixels = new Uint8Array(width * height * 4);

  return async (timestamp, duration) => {
    const frame = await asLimitedRange(new VideoFrame(canvas, { timestamp: 0 }), pixels);
    const sample = new VideoSample(frame, { timestamp, duration });
    await source.add(sample).finally(() => sample.close());
  };
}
