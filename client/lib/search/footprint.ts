import { range } from "es-toolkit/math";

import { extentOf, TURNS, wrapArea, type Area } from "@/lib/map/area";
import type { Route } from "@/lib/recording/samples";

/*
 * Runs from one front door all have overlapping bounding boxes, so a search near home needs
 * something finer. A footprint cuts the route into legs and holds the box of each, on a grid over
 * the whole route's box. It is text: four sides a leg, two printable digits a side.
 */
const LEGS = 96;
const BASE = 90;
const ZERO = 33;
const CHARACTERS_PER_LEG = 8;
/** In cells. Keeps rounding at a cell's edge from deciding a match. */
const DOUBT = 0.01;

export type Leg = [firstFix: number, fixes: number];

function legOf(index: number, fixCount: number): Leg {
  const length = Math.ceil(fixCount / LEGS);
  return [index * length, Math.min(length, fixCount - index * length)];
}

/** An area's south, north, west and east, in cells of the grid over `bounds`. */
function inCells(area: Area, bounds: Area, turn = 0): number[] {
  // The grid is a hair larger than the box, so that its far edges fall inside the last cell.
  const rows = BASE ** 2 / (bounds.maxLat - bounds.minLat + 1e-6);
  const columns = BASE ** 2 / (bounds.maxLon - bounds.minLon + 1e-6);
  return [
    (area.minLat - bounds.minLat) * rows,
    (area.maxLat - bounds.minLat) * rows,
    (area.minLon + turn - bounds.minLon) * columns,
    (area.maxLon + turn - bounds.minLon) * columns,
  ];
}

export interface Footprint {
  bounds: Area;
  legs: string;
}

export function footprintOf(route: Route): Footprint | null {
  const boxes = range(LEGS)
    .map((index) => legOf(index, route.time.length))
    .filter(([, fixes]) => fixes > 0)
    .map(([first, fixes]) => extentOf(route, first, first + fixes));
  if (boxes.length === 0) return null;

  const whole = boxes.reduce((a, b) => ({
    minLat: Math.min(a.minLat, b.minLat),
    maxLat: Math.max(a.maxLat, b.maxLat),
    minLon: Math.min(a.minLon, b.minLon),
    maxLon: Math.max(a.maxLon, b.maxLon),
  }));
  const digits: number[] = [];
  const write = (side: number): number =>
    digits.push(ZERO + ((side / BASE) | 0), ZERO + ((side | 0) % BASE));
  boxes.forEach((box) => inCells(box, whole).forEach(write));
  return { bounds: wrapArea(whole), legs: String.fromCharCode(...digits) };
}

/**
 * True if the route surely has a point in the area. Otherwise the legs whose points could tell,
 * and nearly always there are none.
 */
export function footprintMeets(
  { bounds, legs }: Footprint,
  fixCount: number,
  area: Area,
): true | Leg[] {
  const sideAt = (at: number): number =>
    (legs.charCodeAt(at) - ZERO) * BASE + legs.charCodeAt(at + 1) - ZERO;
  const doubtful: Leg[] = [];

  for (const turn of TURNS) {
    if (area.maxLon + turn < bounds.minLon || area.minLon + turn > bounds.maxLon) continue;
    const [south, north, west, east] = inCells(area, bounds, turn);
    const inRows = (row: number): number => Number(row - DOUBT > south && row + 1 + DOUBT < north);
    const inColumns = (column: number): number =>
      Number(column - DOUBT > west && column + 1 + DOUBT < east);

    for (let at = 0; at < legs.length; at += CHARACTERS_PER_LEG) {
      const bottom = sideAt(at);
      const top = sideAt(at + 2);
      if (top + 1 + DOUBT < south || bottom - DOUBT > north) continue;
      const left = sideAt(at + 4);
      const right = sideAt(at + 6);
      if (right + 1 + DOUBT < west || left - DOUBT > east) continue;
      // Three sides inside put a whole edge of the box inside, and every edge has a point on it.
      if (inRows(bottom) + inRows(top) + inColumns(left) + inColumns(right) >= 3) return true;
      doubtful.push(legOf(at / CHARACTERS_PER_LEG, fixCount));
    }
  }
  return doubtful;
}
