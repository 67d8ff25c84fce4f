import { sum } from "es-toolkit/math";

import type { Workout } from "@/lib/analysis/workout";
import { roundParts } from "@/lib/numbers/rounding";
import { msInZones, noZoneTimes, type ZoneTimes } from "@/lib/zones/zoneTimes";

import { aWeekBefore, contains, shiftWeek, type Period } from "./calendar";

export type Countable = Pick<
  Workout,
  "start" | "zoneMs" | "unmeasuredMs" | "approximate" | "duplicateOf"
>;

export interface Totals {
  period: Period;
  workouts: number;
  zoneMs: ZoneTimes;
  unmeasuredMs: number;
  approximate: boolean;
}

/** The sum of the workouts that start in the period, duplicates left out. */
export function totalsOf(workouts: Countable[], period: Period): Totals {
  const counted = workouts.filter(
    ({ start, duplicateOf }) => duplicateOf === null && contains(period, start),
  );
  return {
    period,
    workouts: counted.length,
    zoneMs: noZoneTimes().map((_, zone) => sum(counted.map(({ zoneMs }) => zoneMs[zone]))),
    unmeasuredMs: sum(counted.map(({ unmeasuredMs }) => unmeasuredMs)),
    approximate: counted.some(({ approximate }) => approximate),
  };
}

/** Minutes in zones this week, less last week's up to the same weekday and time. */
export function minutesAheadOfLastWeek(workouts: Countable[], week: Period, now: number): number {
  const lastWeekSoFar = { start: shiftWeek(week, -1).start, end: aWeekBefore(now) + 1 };
  const [thisMs, lastMs] = [week, lastWeekSoFar].map((period) =>
    msInZones(totalsOf(workouts, period).zoneMs),
  );
  const minutes = Math.round(Math.abs(thisMs - lastMs) / 60_000);
  return thisMs < lastMs && minutes > 0 ? -minutes : minutes;
}

/** Whole seconds in which the zones add up to `inZones`, and that and the rest to `total`. */
export interface Account {
  zones: number[];
  inZones: number;
  below: number;
  unmeasured: number;
  total: number;
}

export function accountFor({
  zoneMs,
  unmeasuredMs,
}: Pick<Totals, "zoneMs" | "unmeasuredMs">): Account {
  const parts = roundParts([msInZones(zoneMs), zoneMs[0], unmeasuredMs], 1000);
  const [inZones, below, unmeasured] = parts;
  const zones = roundParts(zoneMs.slice(1), 1000, inZones);
  return { zones, inZones, below, unmeasured, total: sum(parts) };
}
