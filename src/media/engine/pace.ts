/** A little over 60 frames a second, so that 60 with jitter loses none. */
const MIN_FRAME_S = 1 / 75;
/** A longer frame is repeated, so that a bubble is never more than this late over a still picture. */
const MAX_FRAME_S = 0.075;

interface Picture {
  timestamp: number;
  close: () => void;
}

export interface Frame<P> {
  /** Valid until the next frame is asked for. */
  picture: P;
  atS: number;
  durationS: number;
}

function* spread<P>(picture: P, fromS: number, toS: number): Generator<Frame<P>> {
  const count = Math.ceil((toS - fromS) / MAX_FRAME_S);
  const durationS = (toS - fromS) / count;
  for (let index = 0; index < count; index++) {
    yield { picture, atS: fromS + index * durationS, durationS };
  }
}

/**
 * Turns decoded pictures into frames that cover 0 to `endS` with no gap, and closes the pictures.
 * Ordinary footage keeps its own times. A late first picture and an early last one are held.
 */
export async function* pace<P extends Picture>(
  pictures: AsyncIterable<P>,
  endS: number,
): AsyncGenerator<Frame<P>> {
  let held: P | undefined;
  let heldFromS = 0;
  let next: P | undefined;
  try {
    for await (next of pictures) {
      if (held && next.timestamp - heldFromS >= MIN_FRAME_S) {
        yield* spread(held, heldFromS, next.timestamp);
        heldFromS = next.timestamp;
      }
      held?.close();
      [held, next] = [next, undefined];
    }
    if (held) yield* spread(held, heldFromS, endS);
  } finally {
    held?.close();
    next?.close();
  }
}
