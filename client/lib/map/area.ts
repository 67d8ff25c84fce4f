import { UNITS_PER_DEGREE, type Route } from "@/lib/recording/samples";

/**
 * A rectangle in degrees. `minLon` is from −180 up to 180, and `maxLon` is never less, so across
 * the antimeridian it goes on past 180.
 */
export interface Area {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

/** Two areas can meet as they stand, or with one of them a turn of the globe away. */
export const TURNS = [-360, 0, 360];

export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function wrapArea({ minLat, maxLat, minLon, maxLon }: Area): Area {
  const shift = Math.round(wrapLongitude(minLon) - minLon);
  return { minLat, maxLat, minLon: minLon + shift, maxLon: Math.min(maxLon, minLon + 360) + shift };
}

/** Around the fixes from `from` up to `to`, on the same turn of the globe as the route's first. */
export function extentOf({ lat, lon }: Route, from: number, to: number): Area {
  const halfTurn = 180 * UNITS_PER_DEGREE;
  const firstLon = lon[0];
  let south = Infinity;
  let north = -Infinity;
  let west = Infinity;
  let east = -Infinity;

  for (let i = from; i < to; i++) {
    const y = lat[i];
    if (y < south) south = y;
    if (y > north) north = y;

    let x = lon[i];
    if (x - firstLon > halfTurn) x -= 2 * halfTurn;
    else if (firstLon - x > halfTurn) x += 2 * halfTurn;
    if (x < west) west = x;
    if (x > east) east = x;
  }
  return {
    minLat: south / UNITS_PER_DEGREE,
    maxLat: north / UNITS_PER_DEGREE,
    minLon: west / UNITS_PER_DEGREE,
    maxLon: east / UNITS_PER_DEGREE,
  };
}

export function hasPointIn(
  { lat, lon }: Pick<Route, "lat" | "lon">,
  { minLat, maxLat, minLon, maxLon }: Area,
): boolean {
  for (let i = 0, size = lat.length; i < size; i++) {
    const y = lat[i] / UNITS_PER_DEGREE;
    if (y < minLat || y > maxLat) continue;
    const x = lon[i] / UNITS_PER_DEGREE;
    if ((x < minLon ? x + 360 : x) <= maxLon) return true;
  }
  return false;
}
