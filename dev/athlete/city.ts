import { EARTH_RADIUS_M } from "@/lib/analysis/steps";
import { range } from "es-toolkit/math";

const { cos, sin, PI } = Math;

/** Metres east and north of the athlete's front door. */
export type Spot = [east: number, north: number];
/** A street corner, counted in blocks from the front door. */
export type Corner = [avenue: number, street: number];

/** The places are real; their streets and hills are made up. */
export interface City {
  lat: number;
  lon: number;
  altitudeM: number;
  hillsM: number;
  /** How far the street plan is turned from north, in radians. */
  turn: number;
}

export const CITIES = {
  edinburgh: { lat: 55.9395, lon: -3.1985, altitudeM: 70, hillsM: 13, turn: 0.32 },
  lyon: { lat: 45.7578, lon: 4.8521, altitudeM: 180, hillsM: 7, turn: -0.5 },
} satisfies Record<string, City>;

export const PARK_GATE: Corner = [4, 3];
export const TRACK_GATE: Corner = [-5, 2];
const BLOCK_M = 140;
const CITY_BLOCKS = 60;

export function onGlobe(city: City, [east, north]: Spot): [lat: number, lon: number] {
  const degreesPerMetre = 180 / PI / EARTH_RADIUS_M;
  return [
    city.lat + north * degreesPerMetre,
    city.lon + (east * degreesPerMetre) / cos((city.lat * PI) / 180),
  ];
}

export function altitudeAt({ altitudeM, hillsM }: City, [east, north]: Spot): number {
  const rolling = sin(east / 520 + 1) + sin(north / 710) + 0.3 * sin((east + north) / 190);
  // A range of hills rises south of the town.
  const upland = Math.max(0, -north - 9000) * 0.075;
  return altitudeM + hillsM * rolling + upland;
}

/** Blocks vary in size, and the streets bend as an old town's do. */
export function cornerAt({ turn }: City, [avenue, street]: Corner): Spot {
  const x = (avenue + 0.22 * sin(avenue * 2.4) + 1.1 * sin(street / 4.3)) * BLOCK_M;
  const y = (street + 0.22 * sin(street * 1.7) + 0.9 * sin(avenue / 3.4)) * BLOCK_M;
  return [x * cos(turn) - y * sin(turn), x * sin(turn) + y * cos(turn)];
}

function loopFrom([east, north]: Spot, outline: Spot[]): Spot[] {
  return outline.map(([x, y]) => [east + x - outline[0][0], north + y - outline[0][1]]);
}

/** A winding closed path of about this radius that begins at `gate` and lies towards `bearing`. */
export function windingLoop(gate: Spot, radiusM: number, bearing: number, wiggle = 0): Spot[] {
  const outline = range(721).map((step): Spot => {
    const angle = (step / 720) * 2 * PI;
    const lobes = 0.2 * sin(2 * angle + 1) + 0.12 * sin(3 * angle) + 0.05 * sin(7 * angle);
    const bends =
      1.6 * sin(11 * angle + 2) +
      sin(19 * angle) * cos(angle) +
      sin(61 * angle) * sin(1.5 * angle) ** 4;
    const radius = radiusM * (1 + lobes + wiggle * bends);
    return [-radius * cos(angle + bearing), -radius * sin(angle + bearing)];
  });
  return loopFrom(gate, outline);
}

export function parkLoop(city: City): Spot[] {
  return windingLoop(cornerAt(city, PARK_GATE), 360, city.turn + 0.6);
}

/** One 400 m lap, anticlockwise. */
export function trackLap(city: City): Spot[] {
  const bend = (centre: number, from: number): Spot[] =>
    range(25).map((step) => {
      const angle = from + (step / 24) * PI;
      return [centre + 36.8 * cos(angle), 36.8 * sin(angle)];
    });
  const outline = [...bend(42.2, -PI / 2), ...bend(-42.2, PI / 2)];
  return loopFrom(cornerAt(city, TRACK_GATE), [...outline, outline[0]]);
}

/** Every street and path, for drawing a map. */
export function ways(city: City): { path: Spot[]; main: boolean }[] {
  const blocks = range(-CITY_BLOCKS, CITY_BLOCKS + 1);
  const streets = blocks.flatMap((line) => [
    { path: blocks.map((along) => cornerAt(city, [line, along])), main: line % 7 === 0 },
    { path: blocks.map((along) => cornerAt(city, [along, line])), main: line % 6 === 0 },
  ]);
  return [...streets, ...[parkLoop(city), trackLap(city)].map((path) => ({ path, main: true }))];
}
