import type { Box, Point, Size } from '../types';

/** How an upright picture is shown, centred, in a view. */
export interface Framing {
  picture: Size;
  view: Size;
  fit: 'cover' | 'contain';
  /** Whether the view shows the picture flipped left to right, as a selfie preview does. */
  mirrored: boolean;
}

/** Where the whole picture lies in the view. With `cover` it overflows. */
export function pictureBox({ picture, view, fit }: Framing): Box {
  const choose = fit === 'cover' ? Math.max : Math.min;
  const scale = choose(view.width / picture.width, view.height / picture.height);
  const w = picture.width * scale;
  const h = picture.height * scale;
  return { x: (view.width - w) / 2, y: (view.height - h) / 2, w, h };
}

/** From picture space, 0 to 1, to the view's own units. */
export function toView(point: Point, framing: Framing): Point {
  const box = pictureBox(framing);
  const across = framing.mirrored ? 1 - point.x : point.x;
  return { x: box.x + across * box.w, y: box.y + point.y * box.h };
}

export function boxToView(box: Box, framing: Framing): Box {
  const { w, h } = pictureBox(framing);
  const corner = toView({ x: framing.mirrored ? box.x + box.w : box.x, y: box.y }, framing);
  return { ...corner, w: box.w * w, h: box.h * h };
}
