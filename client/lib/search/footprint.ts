import { TURNS, type Area } from "@/lib/map/area";
import { UNITS_PER_DEGREE, type Route } from "@/lib/recording/samples";

/*
 * A footprint lists the cells that hold a point of the route, on a grid laid over its bounding
 * box, as two printable characters a cell. Runs from one front door all have overlapping boxes,
 * so without it a search near home would read nearly every route.
 */
const GRID = 90;
const FIRST_CHARACTER = 33;
/** In cells. Keeps rounding at a cell's edge from deciding a match. */
const DOUBT = 0.01;

/** The grid is a hair larger than the box, so that its far edges fall inside the last cell. */
function cellsPerDegree(low: number, high: number): number {
  return GRID / (high - low + 1e-6);
}

export function footprintOf({ lat, lon }: Route, bounds: Area): string {
  const rowsPerUnit = cellsPerDegree(bounds.minLat, bounds.maxLat) / UNITS_PER_DEGREE;
  const columnsPerUnit = cellsPerDegree(bounds.minLon, bounds.maxLon) / UNITS_PER_DEGREE;
  const south = Math.round(bounds.minLat * UNITS_PER_DEGREE);
  const west = Math.round(bounds.minLon * UNITS_PER_DEGREE);
  const seen = new Uint8Array(GRID * GRID);
  const characters: number[] = [];

  for (let i = 0, size = lat.length, last = -1; i < size; i++) {
    const east = lon[i] - west;
    const column = ((east < 0 ? east + 360 * UNITS_PER_DEGREE : east) * columnsPerUnit) | 0;
    const row = ((lat[i] - south) * rowsPerUnit) | 0;
    const cell = row * GRID + column;
    if (cell === last) continue;
    last = cell;
    if (seen[cell] === 1) continue;
    seen[cell] = 1;
    characters.push(FIRST_CHARACTER + row, FIRST_CHARACTER + column);
  }
  return String.fromCharCode(...characters);
}

/** Whether the route has a point in the area, or "unsure" where only its points can tell. */
export function footprintMeets(footprint: string, bounds: Area, area: Area): boolean | "unsure" {
  const rows = cellsPerDegree(bounds.minLat, bounds.maxLat);
  const columns = cellsPerDegree(bounds.minLon, bounds.maxLon);
  // A side of the area that clears the box cuts no cell, however close it comes.
  const from = (edge: number, low: number, scale: number): number =>
    edge < low ? -Infinity : (edge - low) * scale + FIRST_CHARACTER;
  const to = (edge: number, low: number, high: number, scale: number): number =>
    edge > high ? Infinity : (edge - low) * scale + FIRST_CHARACTER;
  const south = from(area.minLat, bounds.minLat, rows);
  const north = to(area.maxLat, bounds.minLat, bounds.maxLat, rows);
  let verdict: false | "unsure" = false;

  for (const turn of TURNS) {
    if (area.maxLon + turn < bounds.minLon - 1 || area.minLon + turn > bounds.maxLon + 1) continue;
    const west = from(area.minLon + turn, bounds.minLon, columns);
    const east = to(area.maxLon + turn, bounds.minLon, bounds.maxLon, columns);

    for (let i = 0; i < footprint.length; i += 2) {
      const row = footprint.charCodeAt(i);
      const low = row - DOUBT;
      const high = row + 1 + DOUBT;
      if (high < south || low > north) continue;
      const column = footprint.charCodeAt(i + 1);
      const left = column - DOUBT;
      const right = column + 1 + DOUBT;
      if (right < west || left > east) continue;
      if (low > south && high < north && left > west && right < east) return true;
      verdict = "unsure";
    }
  }
  return verdict;
}
