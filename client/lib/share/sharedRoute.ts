import type { OpenedRoute } from "@/lib/analysis/opened";
import { IN_PAUSE, JUMP } from "@/lib/analysis/steps";
import { boxAround, metresPerWorldUnit, type Box } from "@/lib/map/projection";
import { GAP, shadingOf } from "@/lib/map/shading";
import { pointOf, type Shape } from "@/lib/map/shape";
import { stretchesOf, type Stretch } from "@/lib/map/stretches";
import type { ZoneTable } from "@/lib/zones/zones";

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
 * The points that may be the runner's door, going forwards or backwards. A receiver's first fixes can
 * be stale, so wherever a jump lands counts too, until the route is run out of the hidden circle.
 */
function endsFrom({ shape, trace: { step } }: OpenedRoute, direction: 1 | -1): number[] {
  const ends = [direction === 1 ? 0 : step.length - 1];
  const stepTo = (i: number): number => step[Math.max(i, i - direction)];
  let isNear = nearTo(shape, ends[0]);
  for (let i = ends[0] + direction; i in step; i += direction) {
    if (stepTo(i) !== JUMP && isNear(i)) continue;
    if (stepTo(i) < IN_PAUSE) break;
    isNear = nearTo(shape, i);
    // Nobody stood at a point between two jumps, and a drive has thousands of them.
    if (stepTo(i + direction) !== JUMP) ends.push(i);
  }
  return ends;
}

/** The part of a route that goes on a card, or null if hiding its ends leaves nothing. */
export function sharedRoute(
  whole: OpenedRoute,
  zones: ZoneTable,
  hideEnds: boolean,
): SharedRoute | null {
  const { shape, trace } = whole;
  const shown = shadingOf(trace, "zone", zones).shades;
  const ends = hideEnds ? [...endsFrom(whole, 1), ...endsFrom(whole, -1)] : [];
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
