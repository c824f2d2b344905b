/**
 * Samsung's slow-motion files store all of a frame's H.264 units as if they were one, with start
 * codes between them. Players cope, but WebCodecs finds no key frame, so they are taken apart here.
 */
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputVideoTrack,
} from 'mediabunny';

const LENGTH_BYTES = 4;

/** H.264 never has 0, 0, 1 inside a unit, and never ends one with a 0. */
function unitsIn({ data }: EncodedPacket): Uint8Array[] {
  const view = new DataView(data.buffer, data.byteOffset);
  const units: Uint8Array[] = [];
  for (let end = 0; end + LENGTH_BYTES < data.length;) {
    let start = end + LENGTH_BYTES;
    end = Math.min(start + view.getUint32(end), data.length);
    for (let i = start; i + 2 < end; i++) {
      if (data[i] !== 0 || data[i + 1] !== 0 || data[i + 2] !== 1) continue;
      units.push(data.subarray(start, data[i - 1] === 0 ? i - 1 : i));
      start = i + 3;
    }
    units.push(data.subarray(start, end));
  }
  return units;
}

function unpack(packet: EncodedPacket): EncodedPacket {
  const units = unitsIn(packet);
  const data = new Uint8Array(units.reduce((sum, unit) => sum + LENGTH_BYTES + unit.length, 0));
  let offset = 0;
  for (const unit of units) {
    new DataView(data.buffer).setUint32(offset, unit.length);
    data.set(unit, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + unit.length;
  }
  return packet.clone({ data });
}

export async function hasPackedUnits(track: InputVideoTrack): Promise<boolean> {
  if ((await track.getCodec()) !== 'avc') return false;
  const first = await new EncodedPacketSink(track).getFirstPacket();
  if (!first || (await track.determinePacketType(first)) === 'key') return false;
  return (await track.determinePacketType(unpack(first))) === 'key';
}

async function rewrite(
  track: InputVideoTrack,
  packets: AsyncIterable<EncodedPacket>,
): Promise<InputVideoTrack[]> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
  });
  await output.start();
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  for await (const packet of packets) await source.add(unpack(packet), { decoderConfig });
  await output.finalize();
  const rewritten = new BufferSource(output.target.buffer!);
  return new Input({ formats: [MP4], source: rewritten }).getVideoTracks();
}

/** A mended copy of each run from one key frame to the next, so that only one is in memory. */
export async function* unpackedGroups(
  track: InputVideoTrack,
  fromS: number,
  toS: number,
): AsyncGenerator<InputVideoTrack> {
  const sink = new EncodedPacketSink(track);
  let key = (await sink.getKeyPacket(fromS)) ?? (await sink.getFirstPacket());
  while (key && key.timestamp < toS) {
    const next = await sink.getNextKeyPacket(key);
    yield* await rewrite(track, sink.packets(key, next ?? undefined));
    key = next;
  }
}
