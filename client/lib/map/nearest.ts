import { metresPerWorldUnit, turnsTowards, type Point } from "./projection";
import type { Shape } from "./shape";

export function nearestPoint({ x, y }: Shape, { x: targetX, y: targetY }: Point): number {
  let nearest = 0;
  let nearestSquared = Infinity;
  // A map may report the same place a turn of the globe away.
  const localX = targetX + turnsTowards(x[0], targetX);
  for (let i = 0, size = x.length; i < size; i++) {
    const across = x[i] - localX;
    const down = y[i] - targetY;
    const squared = across * across + down * down;
    if (squared < nearestSquared) {
      nearestSquared = squared;
      nearest = i;
    }
  }
  return nearest;
}

/** What a metre along the route costs, beside a metre of distance from the finger. */
const TRAVEL_COST = 0.2;

/**
 * Where a marker at `from` goes when dragged to `target`. Travel along the route has a cost, so the
 * marker slides along its own pass, while another lap or the way back is too far to be worth it.
 */
export function draggedPoint(
  { x, y }: Shape,
  distanceM: Float64Array,
  from: number,
  target: Point,
): number {
  const costPerMetre = TRAVEL_COST / metresPerWorldUnit(y[from]);
  const gapAt = (i: number): number => Math.hypot(x[i] - target.x, y[i] - target.y);
  let best = from;
  let bestCost = gapAt(from);

  for (const direction of [1, -1]) {
    for (let i = from + direction; i >= 0 && i < x.length; i += direction) {
      const travel = Math.abs(distanceM[i] - distanceM[from]) * costPerMetre;
      if (travel >= bestCost) break;
      const cost = travel + gapAt(i);
      if (cost < bestCost) {
        bestCost = cost;
        best = i;
      }
    }
  }
  return best;
}
