import type { BubblePictures } from '@/pipeline/bubble/layers';
import type { BubblePainter } from '@/pipeline/bubble/painter';
import type { Timeline } from '@/pipeline/types';

/** About a megabyte of pictures: enough to scrub to and fro without painting again. */
const BUBBLES_KEPT = 12;

let starting: Promise<BubblePainter> | undefined;

/** The app's one painter. After a failure, the next call tries again. */
export function loadPainter(): Promise<BubblePainter> {
  if (!starting) {
    starting = import('./start-painter')
      .then(({ startPainter }) => startPainter())
      .then(remembering);
    starting.catch((error: unknown) => {
      console.warn('The bubble painter did not start', error);
      starting = undefined;
    });
  }
  return starting;
}

/** Gets Skia, the fonts and the slow first painting done before a pet is waiting. Never rejects. */
export async function preloadBubbles(): Promise<void> {
  const paint = await loadPainter().catch(() => undefined);
  paint?.('…', 'dramatic');
}

/** The pictures of each caption, in order, for the video engine to lay on exported frames. */
export async function renderBubbles({ captions }: Timeline): Promise<BubblePictures[]> {
  const paint = await loadPainter();
  const pictures: BubblePictures[] = [];
  for (const { text, personality } of captions) {
    pictures.push(paint(text, personality));
    // A long video has dozens, and Cancel has to answer meanwhile.
    await new Promise((resume) => setTimeout(resume, 0));
  }
  return pictures;
}

function remembering(paint: BubblePainter): BubblePainter {
  const painted = new Map<string, BubblePictures>();
  return (text, personality) => {
    const key = `${personality} ${text}`;
    const pictures = painted.get(key) ?? paint(text, personality);
    painted.set(key, pictures);
    if (painted.size > BUBBLES_KEPT) painted.delete([...painted.keys()][0]);
    return pictures;
  };
}
