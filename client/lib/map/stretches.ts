import type { Box } from "./projection";
import type { Shape } from "./shape";

/** An unbroken line of one shade. Neighbouring stretches share a point. */
export interface Stretch {
  shade: number;
  points: number[];
}

const EVERYWHERE: Box = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };
const MOST_POINTS_DRAWN = 20_000;

/**
 * The route as lines to draw. Points that move the line by less than `tolerance` are left out, but
 * never a change of shade, and so are steps that cannot touch `window`.
 */
export function stretchesOf(
  { x, y, prominence }: Shape,
  shades: Uint8Array,
  tolerance: number,
  { left, top, right, bottom }: Box = EVERYWHERE,
): Stretch[] {
  const stretches: Stretch[] = [];
  let open: Stretch | null = null;

  for (let from = 0, to = 1, size = x.length; to < size; to++) {
    const shade = shades[to];
    if (prominence[to] < tolerance && shades[to + 1] === shade) continue;

    const outside =
      (x[from] < left && x[to] < left) ||
      (x[from] > right && x[to] > right) ||
      (y[from] < top && y[to] < top) ||
      (y[from] > bottom && y[to] > bottom);
    if (outside) open = null;
    else if (open !== null && open.shade === shade) open.points.push(to);
    else stretches.push((open = { shade, points: [from, to] }));
    from = to;
  }
  return stretches;
}

/** The tolerance for a map that takes the whole route at once: 0 unless the route is very long. */
export function toleranceForWhole({ prominence }: Shape): number {
  const surplus = prominence.length - MOST_POINTS_DRAWN;
  return surplus > 0 ? prominence.slice().sort()[surplus] || Number.MIN_VALUE : 0;
}
