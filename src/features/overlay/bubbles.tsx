import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { bubblesAt } from '@/pipeline/bubble/motion';
import type { BubblePainter } from '@/pipeline/bubble/painter';
import type { Stage } from '@/pipeline/bubble/stage';
import type { ShownCaption, Timeline } from '@/pipeline/types';
import { announce } from '@/ui/announce';
import { useReducedMotion } from '@/ui/motion';

import { Bubble, type BubbleProps } from './bubble';

interface BubblesProps {
  timeline: Timeline;
  now: () => number;
  stage: Stage;
  paint: BubblePainter;
}

type Showing = BubbleProps & { startT: number };

/** Shows a timeline's bubbles on a running clock, and reads each new one out. */
export function Bubbles({ timeline, now, stage, paint }: BubblesProps): ReactNode {
  const reducedMotion = useReducedMotion();
  const [showing, setShowing] = useState<Showing[]>([]);
  const lastLook = useRef('');

  const update = useEffectEvent(() => {
    const picturesOf = ({ text, personality }: ShownCaption) => paint(text, personality);
    const sizeOf = (caption: ShownCaption) => picturesOf(caption).size;
    const next = bubblesAt(timeline, now(), stage, sizeOf, { reducedMotion }).map((placed) => {
      const caption = timeline.captions[placed.index];
      return { ...placed, startT: caption.t, text: caption.text, pictures: picturesOf(caption) };
    });
    const look = next.map(lookOf).join();
    if (look !== lastLook.current) setShowing(next);
    lastLook.current = look;
  });

  useEffect(() => {
    let frame = requestAnimationFrame(function tick() {
      frame = requestAnimationFrame(tick);
      update();
    });
    return () => cancelAnimationFrame(frame);
  }, []);

  const newest = showing.at(-1)?.text;
  useEffect(() => {
    if (newest) announce(newest);
  }, [newest]);

  return showing.map(({ startT, ...bubble }) => <Bubble key={startT} {...bubble} />);
}

/** Equal for bubbles that the eye could not tell apart, so that one at rest renders nothing. */
function lookOf({ text, opacity, sprites: { front, tail } }: Showing): string {
  const lengths = [front.x, front.y, front.width, tail.x, tail.y];
  const ratios = [opacity, front.rotation, tail.rotation];
  return [text, lengths.map((n) => n.toFixed(1)), ratios.map((n) => n.toFixed(3))].join();
}
