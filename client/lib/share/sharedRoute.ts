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

function nearTo({ x, y }: Shape, centre: number): (point: number) => boolean {
  // A metre more, as the projection's scale changes a little across the circle.
  const radius = (HIDDEN_RADIUS_M + 1) / metresPerWorldUnit(y[centre]);
  return (i) => Math.hypot(x[i] - x[centre], y[i] - y[centre]) <= radius;
}

/**
 * The first point, going forwards or backwards. If the route leaves it by a jump, that fix was stale
 * and the runner's door is where the jump lands, so that point counts as an end too.
 */
function endsFrom(shape: Shape, shades: Uint8Array, direction: 1 | -1): number[] {
  const end = direction === 1 ? 0 : shades.length - 1;
  const isNear = nearTo(shape, end);
  let away = end;
  while (away in shades && isNear(away)) away += direction;
  const leavingStep = Math.max(away, away - direction);
  return away in shades && shades[leavingStep] === GAP ? [end, away] : [end];
}

/** The part of a route that goes on a card, or null if hiding its ends leaves nothing. */
export function sharedRoute(
  shape: Shape,
  shades: Uint8Array,
  hideEnds: boolean,
): SharedRoute | null {
  const shown = shades.slice();
  const ends = hideEnds ? [...endsFrom(shape, shades, 1), ...endsFrom(shape, shades, -1)] : [];
  for (const isNear of ends.map((end) => nearTo(shape, end))) {
    // Both steps that touch a hidden point go.
    for (let i = 0; i < shown.length; i++) if (isNear(i)) shown[i] = shown[i + 1] = GAP;
  }

  const drawn = (tolerance: number): Stretch[] =>
    stretchesOf(shape, shown, tolerance).filter(({ shade }) => shade !== GAP);
  const points = drawn(0).flatMap((stretch) => stretch.points);
  if (points.length === 0) return null;

  const box = boxAround(points.map((i) => pointOf(shape, i)));
  const extent = Math.max(box.right - box.left, box.bottom - box.top);
  return { shape, box, stretches: drawn(extent * FINEST_DETAIL) };
}
