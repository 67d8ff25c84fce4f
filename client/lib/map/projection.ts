import { EARTH_RADIUS_M } from "@/lib/analysis/steps";

import { wrapArea, type Area } from "./area";

const { atan, cos, log, round, sinh, tan, PI } = Math;

/*
 * Web Mercator, as Mapbox draws it. In world coordinates the globe is a square from 0 to 1, with y
 * growing southwards; past the antimeridian x simply goes on.
 */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const LAST_LATITUDE = 85.0511;

export function worldX(lon: number): number {
  return (lon + 180) / 360;
}

export function worldY(lat: number): number {
  const mapped = lat > LAST_LATITUDE ? LAST_LATITUDE : lat < -LAST_LATITUDE ? -LAST_LATITUDE : lat;
  return 0.5 - log(tan(PI / 4 + (mapped * PI) / 360)) / (2 * PI);
}

/** What to add to `x` to put the same place on the turn of the globe where `nearX` is. */
export function turnsTowards(nearX: number, x: number): number {
  return round(nearX - x);
}

export function lonAt(x: number): number {
  return x * 360 - 180;
}

export function latAt(y: number): number {
  return (atan(sinh(PI * (1 - 2 * y))) * 180) / PI;
}

export function metresPerWorldUnit(y: number): number {
  return 2 * PI * EARTH_RADIUS_M * cos((latAt(y) * PI) / 180);
}

export function boxOfArea({ minLat, maxLat, minLon, maxLon }: Area): Box {
  return {
    left: worldX(minLon),
    right: worldX(maxLon),
    top: worldY(maxLat),
    bottom: worldY(minLat),
  };
}

export function areaOfBox({ left, top, right, bottom }: Box): Area {
  return wrapArea({
    minLat: latAt(bottom),
    maxLat: latAt(top),
    minLon: lonAt(left),
    maxLon: lonAt(right),
  });
}

export function boxAround(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

/** How wide and how tall a box is on the ground. */
export function sidesInMetres({ left, top, right, bottom }: Box): number[] {
  return [right - left, bottom - top].map((side) => side * metresPerWorldUnit((top + bottom) / 2));
}
