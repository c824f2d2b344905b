import type { Point } from '../types';

// Each outline is an SVG path round a body that reaches `x` and `y` either side of the origin.

export function roundedBox({ x, y }: Point, topLeft: number, topRight = topLeft): string {
  const [a, b] = [Math.min(topLeft, 2 * y - topRight), topRight];
  return `M${a - x} ${-y}H${x - b}a${b} ${b} 0 0 1 ${b} ${b}V${y - a}a${a} ${a} 0 0 1 ${-a} ${a}
    H${b - x}a${b} ${b} 0 0 1 ${-b} ${-b}V${a - y}a${a} ${a} 0 0 1 ${a} ${-a}Z`;
}

/** A slab with chipped corners and a top edge that frowns. */
export function slab({ x, y }: Point): string {
  return `M${-x - 1} ${-y - 8}L0 ${-y + 1}L${x + 2} ${-y - 9}L${x - 1} ${y - 9}l-9 10
    L${8 - x} ${y - 1}l-7 -7Z`;
}

export function burst(half: Point): string {
  const spikeLengths = [17, 10, 15, 9, 18, 11, 13];
  const points = around(half, 15).map((out, index) =>
    index % 2 ? out(spikeLengths[(index >> 1) % spikeLengths.length], 0.6) : out(0),
  );
  return `M${points.join('L')}Z`;
}

export function cloud(half: Point): string {
  const puffRadii = [27, 24, 31, 25, 29];
  const [first, ...rest] = around(half, 42).map((out) => out(-1));
  const puffs = [...rest, first].map((point, index) => {
    const radius = puffRadii[index % puffRadii.length];
    return `A${radius} ${radius} 0 0 1 ${point}`;
  });
  return `M${first}${puffs.join('')}Z`;
}

export function tremble(half: Point): string {
  const edge = around(half, 4.5, 4);
  const waves = edge.map((out, index) => {
    const next = edge[(index + 1) % edge.length];
    return index % 2 ? `Q${out(index % 4 === 1 ? 2.2 : -2.2)} ${next(0)}` : '';
  });
  return `M${edge[0](0)}${waves.join('')}Z`;
}

/** Gives "x y" at a distance outside the edge, leaning by a share away from the body's centre. */
type EdgePoint = (distance: number, lean?: number) => string;

const CORNER = 34;

/** Evenly spaced points, clockwise, on the edge of a box with well-rounded corners. */
function around(half: Point, spacing: number, multipleOf = 2): EdgePoint[] {
  const radius = Math.min(CORNER, half.y);
  const [top, arc, side] = [half.x - radius, (radius * Math.PI) / 2, half.y - radius];
  const quarter = top + arc + side;
  const count = Math.round((4 * quarter) / spacing / multipleOf) * multipleOf;

  return Array.from({ length: count }, (_, index) => {
    // The point is found in the top right quarter, then mirrored into its own.
    const quarters = (4 * index) / count;
    const along = quarter * (1 - Math.abs((quarters % 2) - 1));
    const angle = Math.min(Math.max(along - top, 0), arc) / radius;
    const x = Math.min(along, top) + radius * Math.sin(angle);
    const y = Math.min(quarter - along, side) + radius * Math.cos(angle);
    const [signX, signY] = [quarters < 2 ? 1 : -1, quarters > 1 && quarters < 3 ? 1 : -1];
    return (distance, lean = 0) => {
      const heading = angle + (Math.atan2(x, y) - angle) * lean;
      const out = [x + distance * Math.sin(heading), y + distance * Math.cos(heading)];
      return `${(signX * out[0]).toFixed(2)} ${(signY * out[1]).toFixed(2)}`;
    };
  });
}
