import { clamp, range } from "es-toolkit/math";

import {
  cornerAt,
  PARK_GATE,
  parkLoop,
  TRACK_GATE,
  trackLap,
  type City,
  type Corner,
  type Spot,
} from "./city";

export type Random = () => number;

const HOME: Corner = [0, 0];

/** Follows the streets from corner to corner, turning every few blocks. */
function alongStreets(city: City, stops: Corner[], random: Random): Spot[] {
  const at: Corner = [...stops[0]];
  const corners: Corner[] = [[...at]];
  let axis = 0;
  for (const stop of stops) {
    while (at[0] !== stop[0] || at[1] !== stop[1]) {
      const most = 2 + Math.floor(random() * 5);
      const blocks = clamp(stop[axis] - at[axis], -most, most);
      for (let walked = 0; walked < Math.abs(blocks); walked++) {
        at[axis] += Math.sign(blocks);
        // Nobody runs up a street only to come straight back.
        if (String(corners.at(-2)) === String(at)) corners.pop();
        else corners.push([...at]);
      }
      axis = 1 - axis;
    }
  }
  return corners.map((corner) => cornerAt(city, corner));
}

export function streetLoop(city: City, aboutKm: number, random: Random): Spot[] {
  const blocks = aboutKm * 0.88;
  const bearing = random() * 2 * Math.PI;
  const stops = range(1, 6).map((stop): Corner => {
    const angle = bearing + (stop / 6) * 2 * Math.PI;
    const reach = 0.75 + random() * 0.45;
    return [
      Math.round(blocks * (reach * Math.cos(angle) - Math.cos(bearing))),
      Math.round(blocks * (reach * Math.sin(angle) - Math.sin(bearing))),
    ];
  });
  return alongStreets(city, [HOME, ...stops, HOME], random);
}

export function laps(loop: Spot[], count: number): Spot[] {
  return range(count).flatMap(() => loop);
}

function thereAndBack(there: Spot[], between: Spot[] = []): Spot[] {
  return [...there, ...between, ...[...there].reverse()];
}

export function outAndBack(city: City, random: Random): Spot[] {
  return thereAndBack(
    alongStreets(city, [HOME, [9, -5], [17 + Math.round(random() * 4), 2]], random),
  );
}

export function roundThePark(city: City, count: number, random: Random): Spot[] {
  return [
    ...alongStreets(city, [HOME, [0, 3], PARK_GATE], random),
    ...laps(parkLoop(city), count),
    ...alongStreets(city, [PARK_GATE, [4, -2], [1, -2], HOME], random),
  ];
}

export function toTheTrack(city: City, random: Random): { approach: Spot[]; course: Spot[] } {
  const approach = alongStreets(city, [HOME, TRACK_GATE], random);
  return { approach, course: thereAndBack(approach, laps(trackLap(city), 19)) };
}

export function lengthOf(course: Spot[]): number {
  return course
    .slice(1)
    .reduce((total, [x, y], i) => total + Math.hypot(x - course[i][0], y - course[i][1]), 0);
}
