import { maxBy } from "es-toolkit/array";

import { isInView, toScreen, type Viewport } from "./camera";
import { boxAround, metresPerWorldUnit, worldX, worldY, type Box, type Point } from "./projection";

export interface Place {
  lat: number;
  lon: number;
  workouts: number;
}

export interface Pin extends Point {
  workouts: number;
}

/** Places in world coordinates, with the globe cut at the widest gap between them. */
export function pinsFor(places: Place[]): Pin[] {
  const pins = places
    .map(({ lat, lon, workouts }) => ({ x: worldX(lon), y: worldY(lat), workouts }))
    .sort((a, b) => a.x - b.x);
  const gaps = pins.map(({ x }, i) => ({
    x,
    before: i > 0 ? x - pins[i - 1].x : x + 1 - pins[pins.length - 1].x,
  }));
  const west = maxBy(gaps, ({ before }) => before)?.x ?? 0;
  return pins
    .map((pin) => (pin.x < west ? { ...pin, x: pin.x + 1 } : pin))
    .sort((a, b) => b.workouts - a.workouts);
}

/** The pins in view, in screen coordinates. Those within `reach` of a busier one merge into it. */
export function clusterPins(pins: Pin[], viewport: Viewport, reach: number): Pin[] {
  const clusters: Pin[] = [];
  for (const pin of pins) {
    if (!isInView(pin, viewport)) continue;
    const at = toScreen(pin, viewport);
    const near = clusters.find(({ x, y }) => Math.hypot(x - at.x, y - at.y) < reach);
    if (near) near.workouts += pin.workouts;
    else clusters.push({ ...at, workouts: pin.workouts });
  }
  return clusters;
}

/** Routes reach well beyond where they start, so the view leaves this much room around them. */
const SURROUNDINGS = { share: 0.15, leastM: 1500 };

export function openingBox(points: Point[]): Box {
  const { left, top, right, bottom } = boxAround(points);
  const margin = Math.max(
    SURROUNDINGS.share * Math.max(right - left, bottom - top),
    SURROUNDINGS.leastM / metresPerWorldUnit(top),
  );
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}
