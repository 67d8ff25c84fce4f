import { UNITS_PER_DEGREE, type Route } from "@/lib/recording/samples";

import { extentOf } from "./area";
import { boxOfArea, turnsTowards, worldX, worldY, type Box, type Point } from "./projection";

/** A route in world coordinates. */
export interface Shape {
  x: Float64Array;
  y: Float64Array;
  /** How far the line moves if a point is left out, so any zoom is thinned by one comparison. */
  prominence: Float32Array;
  box: Box;
}

/** Laps make Douglas–Peucker quadratic, so it runs on pieces of this many points. */
const PIECE = 128;

export function shapeOf(route: Route): Shape {
  const { lat, lon } = route;
  const size = lat.length;
  const box = boxOfArea(extentOf(route, 0, size));
  const middle = (box.left + box.right) / 2;
  const x = new Float64Array(size);
  const y = new Float64Array(size);
  for (let i = 0; i < size; i++) {
    const wrapped = worldX(lon[i] / UNITS_PER_DEGREE);
    x[i] = wrapped + turnsTowards(middle, wrapped);
    y[i] = worldY(lat[i] / UNITS_PER_DEGREE);
  }
  return { x, y, prominence: prominenceOf(x, y), box };
}

export function pointOf({ x, y }: Shape, index: number): Point {
  return { x: x[index], y: y[index] };
}

function prominenceOf(x: Float64Array, y: Float64Array): Float32Array {
  const prominence = new Float32Array(x.length);

  function split(first: number, last: number, ceiling: number): void {
    const originX = x[first];
    const originY = y[first];
    const chordX = x[last] - originX;
    const chordY = y[last] - originY;
    const chordSquared = chordX * chordX + chordY * chordY || 1;
    let farthest = first;
    let farthestSquared = 0;
    for (let i = first + 1; i < last; i++) {
      let offX = x[i] - originX;
      let offY = y[i] - originY;
      // Measured to the chord and not to its line, or a turnaround would vanish.
      const along = (offX * chordX + offY * chordY) / chordSquared;
      const onChord = along < 0 ? 0 : along > 1 ? 1 : along;
      offX -= onChord * chordX;
      offY -= onChord * chordY;
      const squared = offX * offX + offY * offY;
      if (squared > farthestSquared) {
        farthestSquared = squared;
        farthest = i;
      }
    }
    if (farthest === first) return;
    const height = Math.min(ceiling, Math.sqrt(farthestSquared));
    prominence[farthest] = height;
    if (farthest - first > 1) split(first, farthest, height);
    if (last - farthest > 1) split(farthest, last, height);
  }

  for (let first = 0; first < x.length - 1; first += PIECE) {
    const last = Math.min(first + PIECE, x.length - 1);
    prominence[first] = prominence[last] = Infinity;
    split(first, last, Infinity);
  }
  return prominence;
}
