import { boxAround, metresPerWorldUnit, type Box } from "@/lib/map/projection";
import { GAP } from "@/lib/map/shading";
import { pointOf, type Shape } from "@/lib/map/shape";
import { stretchesOf, type Stretch } from "@/lib/map/stretches";

export const HIDDEN_RADIUS_M = 200;
/** A card is about a thousand pixels wide, so finer detail than this share of the route is lost. */
const FINEST_DETAIL = 1 / 4000;

export interface SharedRoute {
  shape: Shape;
  stretches: Stretch[];
  /** Around what is shown, so that the framing gives nothing away either. */
  box: Box;
}

/** The part of a route that goes on a card, or null if hiding its ends leaves nothing. */
export function sharedRoute(
  shape: Shape,
  shades: Uint8Array,
  hideEnds: boolean,
): SharedRoute | null {
  const { x, y } = shape;
  const shown = shades.slice();
  for (const end of hideEnds ? [0, x.length - 1] : []) {
    // A metre more, as the projection's scale changes a little across the circle.
    const radius = (HIDDEN_RADIUS_M + 1) / metresPerWorldUnit(y[end]);
    for (let i = 0; i < x.length; i++) {
      if ((x[i] - x[end]) ** 2 + (y[i] - y[end]) ** 2 <= radius * radius) shown.fill(GAP, i, i + 2);
    }
  }

  const drawn = (tolerance: number): Stretch[] =>
    stretchesOf(shape, shown, tolerance).filter(({ shade }) => shade !== GAP);
  const points = drawn(0).flatMap((stretch) => stretch.points);
  if (points.length === 0) return null;

  const box = boxAround(points.map((i) => pointOf(shape, i)));
  const extent = Math.max(box.right - box.left, box.bottom - box.top);
  return { shape, box, stretches: drawn(extent * FINEST_DETAIL) };
}
