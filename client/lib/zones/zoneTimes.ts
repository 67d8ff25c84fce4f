import { sum } from "es-toolkit/math";

import type { TimePerBpm } from "@/lib/analysis/timePerBpm";
import { percentages, roundParts } from "@/lib/numbers/rounding";

/** Milliseconds below Z1, then in Z1 to Z5, so that a zone is its own index. */
export type ZoneTimes = number[];

export function noZoneTimes(): ZoneTimes {
  return [0, 0, 0, 0, 0, 0];
}

/** `zoneOf` comes from `zoneByBpm`. */
export function zoneTimes({ lowestBpm, ms }: TimePerBpm, zoneOf: Uint8Array): ZoneTimes {
  const times = noZoneTimes();
  for (let i = 0; i < ms.length; i++) times[zoneOf[lowestBpm + i]] += ms[i];
  return times;
}

export function msInZones(times: ZoneTimes): number {
  return sum(times.slice(1));
}

export function minutesInZones(times: ZoneTimes): number {
  return Math.round(msInZones(times) / 60_000);
}

/** Whole minutes of Z1 to Z5, adding up to `minutesInZones`. */
export function zoneMinutes(times: ZoneTimes): number[] {
  return roundParts(times.slice(1), 60_000);
}

/** Whole percentages of Z1 to Z5. */
export function zoneShares(times: ZoneTimes): number[] {
  return percentages(times.slice(1));
}

export function effortShares(times: ZoneTimes): { easy: number; moderate: number; hard: number } {
  const [easy, moderate, hard] = percentages([times[1] + times[2], times[3], times[4] + times[5]]);
  return { easy, moderate, hard };
}
