import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { canEncodeAudio, Conversion, Quality, type InputAudioTrack, type Output } from 'mediabunny';
import { VideoError } from '../video-error';
import { codecNameOf, type Video } from './open-video';

/**
 * Given far more bits than samples, as by mediabunny's default of 192 kbit/s for a mono microphone,
 * the bundled encoder can hang where silence ends.
 */
const ENCODED = {
  numberOfChannels: 2,
  sampleRate: 48_000,
  quality: new Quality({ bitrate: 128_000 }),
};

/**
 * AAC comes first because it is copied, which needs no audio codec, and iOS has none before 26.
 * Recent iPhones also store a spatial track that nothing here can decode.
 */
async function rank(track: InputAudioTrack): Promise<number[]> {
  const wishes = [
    (await track.getCodec()) === 'aac',
    await track.canDecode(),
    (await track.getDisposition()).default,
  ];
  return wishes.map((met) => (met ? 0 : 1));
}

/** Adds the video's sound to the output as AAC, if the part that is used has any. */
export async function addSound({ input, endS }: Video, output: Output): Promise<Conversion | null> {
  const [chosen] = await input.getAudioTracks({
    filter: async (track) => ((await track.getFirstTimestampOrNull()) ?? Infinity) < endS,
    sortBy: rank,
  });
  if (!chosen) return null;

  if (!(await canEncodeAudio('aac'))) registerAacEncoder();
  // Any option but the codec would make mediabunny encode what it could copy.
  const options = (await chosen.getCodec()) === 'aac' ? {} : ENCODED;
  const conversion = await Conversion.init({
    input,
    output,
    // A composable conversion leaves the output's tags alone, so none of the source's get in.
    composable: true,
    trim: { start: 0, end: endS },
    video: { discard: true },
    audio: (track) => (track === chosen ? { codec: 'aac', ...options } : { discard: true }),
    showWarnings: false,
  });
  if (conversion.utilizedTracks.length === 0) {
    throw new VideoError('unsupported-sound', { detail: await codecNameOf(chosen) });
  }
  // It does pass on the track's name, which can be that of a device or its owner.
  for (const { metadata } of output.tracks) delete metadata.name;
  return conversion;
}
