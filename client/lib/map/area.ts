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

export function boundsOf({ lat, lon }: Route): Area | null {
  if (lat.length === 0) return null;
  const halfTurn = 180 * UNITS_PER_DEGREE;
  const firstLon = lon[0];
  let south = lat[0];
  let north = south;
  let west = firstLon;
  let east = firstLon;

  for (let i = 1, size = lat.length; i < size; i++) {
    const y = lat[i];
    if (y < south) south = y;
    else if (y > north) north = y;

    let x = lon[i];
    if (x >= west && x <= east) continue;
    if (x - firstLon > halfTurn) x -= 2 * halfTurn;
    else if (firstLon - x > halfTurn) x += 2 * halfTurn;
    if (x < west) west = x;
    else if (x > east) east = x;
  }
  return wrapArea({
    minLat: south / UNITS_PER_DEGREE,
    maxLat: north / UNITS_PER_DEGREE,
    minLon: west / UNITS_PER_DEGREE,
    maxLon: east / UNITS_PER_DEGREE,
  });
}

export function hasPointIn({ lat, lon }: Route, { minLat, maxLat, minLon, maxLon }: Area): boolean {
  for (let i = 0, size = lat.length; i < size; i++) {
    const y = lat[i] / UNITS_PER_DEGREE;
    if (y < minLat || y > maxLat) continue;
    const x = lon[i] / UNITS_PER_DEGREE;
    if ((x < minLon ? x + 360 : x) <= maxLon) return true;
  }
  return false;
}
