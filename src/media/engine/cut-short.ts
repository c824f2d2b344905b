import { IsobmffInputFormat, type Input } from 'mediabunny';
import type { Job } from './streams';

const SHORT_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** A Matroska header may promise a little more than its packets hold without anything being lost. */
const MISSING_TAIL_S = 1;

/** Walks an MP4's outer boxes as far as its media data, which states its own size. */
async function mediaDataOverruns({ app, job, size }: Job): Promise<boolean> {
  for (let start = 0; start + LONG_HEADER_BYTES <= size;) {
    const header = await app.read(job, start, start + LONG_HEADER_BYTES);
    const view = new DataView(header.buffer);
    const length = view.getUint32(0) === 1 ? Number(view.getBigUint64(8)) : view.getUint32(0);
    if (String.fromCharCode(...header.subarray(4, 8)) === 'mdat') return start + length > size;
    if (length < SHORT_HEADER_BYTES) break;
    start += length;
  }
  return false;
}

/** mediabunny reads what is left of a cut-off file as if it were a shorter video. */
export async function isCutShort(input: Input, job: Job): Promise<boolean> {
  if ((await input.getFormat()) instanceof IsobmffInputFormat) return mediaDataOverruns(job);
  const promisedS = (await input.getDurationFromMetadata()) ?? 0;
  return promisedS - (await input.computeDuration()) > Math.min(MISSING_TAIL_S, promisedS / 4);
}
