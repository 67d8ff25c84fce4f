import type { WorkoutType } from "@/lib/recording/recording";
import { firstFixes, UNITS_PER_DEGREE, type Route } from "@/lib/recording/samples";

import { pauseMeter } from "./pauses";

const { asin, cos, min, sin, sqrt, PI } = Math;

export const EARTH_RADIUS_M = 6_371_009;
const RADIANS_PER_UNIT = PI / 180 / UNITS_PER_DEGREE;
/** Up to this squared angle, about 600 m, a flat earth is right to under a millimetre. */
const FLAT_ENOUGH = 1e-8;

/** Metres a second above which a step is the receiver jumping. */
export const TOP_SPEED: Record<WorkoutType, number> = {
  run: 11,
  walk: 11,
  hike: 11,
  cycle: 35,
  other: 60,
};
const STOPPED_BELOW_MPS = 0.5;
const SHORTEST_STOP_MS = 3000;

export const MOVING = 0;
export const STOPPED = 1;
export const IN_PAUSE = 2;
export const JUMP = 3;

/** The way to each fix from the one before it. The first fix has an empty step. */
export interface Steps {
  lengthM: Float64Array;
  kind: Uint8Array;
  /** The length of the moving and stopped steps; pauses and jumps add none. */
  routeM: number;
  stoppedM: number;
  stoppedMs: number;
}

function metresBetween(latA: number, lonA: number, latB: number, lonB: number): number {
  const north = (latB - latA) * RADIANS_PER_UNIT;
  const east = (lonB - lonA) * RADIANS_PER_UNIT;
  // Nearly every step is short, and the full formula costs five calls to this one's two.
  if (north * north + east * east < FLAT_ENOUGH) {
    const across = east * cos((latA + latB) * 0.5 * RADIANS_PER_UNIT);
    return EARTH_RADIUS_M * sqrt(north * north + across * across);
  }
  const haversine =
    sin(north / 2) ** 2 +
    cos(latA * RADIANS_PER_UNIT) * cos(latB * RADIANS_PER_UNIT) * sin(east / 2) ** 2;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
}

/** Measures each step, leaving out any lone fix that the route jumps out to and back from. */
function measure(route: Route, topSpeed: number): { route: Route; lengthM: Float64Array } {
  const { time, lat, lon } = route;
  const size = time.length;
  const reachPerMs = topSpeed / 1000;
  const lengthM = new Float64Array(size);
  const strays = new Set<number>();
  const jumps = (a: number, b: number): boolean =>
    metresBetween(lat[a], lon[a], lat[b], lon[b]) > (time[b] - time[a]) * reachPerMs;

  let count = 1;
  let last = 0;
  let lastTime = time[0];
  let lastLat = lat[0];
  let lastLon = lon[0];
  for (let i = 1; i < size; i++) {
    const at = time[i];
    const north = lat[i];
    const east = lon[i];
    const length = metresBetween(lastLat, lastLon, north, east);
    const jumpedOut = length > (at - lastTime) * reachPerMs;
    if (jumpedOut && i + 1 < size && jumps(i, i + 1) && !jumps(last, i + 1)) {
      strays.add(i);
      continue;
    }
    lengthM[count++] = length;
    last = i;
    lastTime = at;
    lastLat = north;
    lastLon = east;
  }
  return {
    route: strays.size > 0 ? without(route, strays) : route,
    lengthM: lengthM.subarray(0, count),
  };
}

function without(route: Route, dropped: Set<number>): Route {
  const size = route.time.length;
  const copy = {
    time: route.time.slice(),
    lat: route.lat.slice(),
    lon: route.lon.slice(),
    altitude: route.altitude.slice(),
  };
  const gaps = Array.from(dropped);
  for (const key of ["time", "lat", "lon", "altitude"] as const) {
    gaps.forEach((gap, before) => {
      copy[key].set(route[key].subarray(gap + 1, gaps[before + 1] ?? size), gap - before);
    });
  }
  return firstFixes(copy, size - gaps.length);
}

function classify(
  time: Uint32Array,
  lengthM: Float64Array,
  pauses: Uint32Array,
  topSpeed: number,
): Steps {
  const size = time.length;
  const kind = new Uint8Array(size);
  const pausedBetween = pauseMeter(pauses);
  let routeM = 0;
  let stoppedM = 0;
  let stoppedMs = 0;
  // The present run of slow steps: when it began, and its part not yet marked as a stop.
  let slowSince = -1;
  let unmarkedFrom = 0;
  let unmarkedM = 0;
  let unmarkedMs = 0;

  for (let i = 1, to = time[0]; i < size; i++) {
    const from = to;
    to = time[i];
    const length = lengthM[i];
    const paused = pausedBetween(from, to);
    const speed = (length * 1000) / (to - from);

    const inPause = paused * 2 > to - from;
    if (inPause || speed > topSpeed) {
      kind[i] = inPause ? IN_PAUSE : JUMP;
      slowSince = -1;
      continue;
    }
    routeM += length;
    if (speed >= STOPPED_BELOW_MPS) {
      slowSince = -1;
      continue;
    }

    if (slowSince < 0) {
      slowSince = from;
      unmarkedFrom = i;
      unmarkedM = unmarkedMs = 0;
    }
    unmarkedM += length;
    unmarkedMs += to - from - paused;
    if (to - slowSince >= SHORTEST_STOP_MS) {
      while (unmarkedFrom <= i) kind[unmarkedFrom++] = STOPPED;
      stoppedM += unmarkedM;
      stoppedMs += unmarkedMs;
      unmarkedM = unmarkedMs = 0;
    }
  }
  return { lengthM, kind, routeM, stoppedM, stoppedMs };
}

/** The route without its stray fixes, and its steps. */
export function walk(
  recorded: Route,
  pauses: Uint32Array,
  type: WorkoutType,
): { route: Route; steps: Steps } {
  const { route, lengthM } = measure(recorded, TOP_SPEED[type]);
  return { route, steps: classify(route.time, lengthM, pauses, TOP_SPEED[type]) };
}
