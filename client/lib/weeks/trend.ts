import { range } from "es-toolkit/math";

import type { ZoneTimes } from "@/lib/zones/zoneTimes";

import { shiftWeek, weeksBetween, type Period } from "./calendar";
import { totalsOf, type Countable } from "./totals";

const TREND_WEEKS = 12;
const AVERAGED_WEEKS = 4;

/**
 * How many weeks back the newest of the twelve is. They are counted from this week in whole dozens,
 * so that the columns stay put while the runner steps or taps among them.
 */
export function newestInTrend(weeksBack: number): number {
  return weeksBack - (weeksBack % TREND_WEEKS);
}

/** The twelve weeks around the one shown, oldest first. */
export function trendWeeks(thisWeek: Period, weeksBack: number): Period[] {
  const newest = newestInTrend(weeksBack);
  return range(TREND_WEEKS).map((column) => shiftWeek(thisWeek, column + 1 - TREND_WEEKS - newest));
}

/** The time that covers these weeks and the average of any of them. */
export function trendReach(weeks: Period[]): Period {
  return { start: shiftWeek(weeks[0], -AVERAGED_WEEKS).start, end: weeks[weeks.length - 1].end };
}

export interface WeeklyAverage {
  weeks: number;
  zoneMs: ZoneTimes;
}

/** The average of the four weeks before `week`, or of as many as there are since `firstWeek`. */
export function averageBefore(
  workouts: Countable[],
  week: Period,
  firstWeek: Period,
): WeeklyAverage | null {
  const weeks = Math.min(AVERAGED_WEEKS, weeksBetween(firstWeek, week));
  if (weeks <= 0) return null;
  const { zoneMs } = totalsOf(workouts, { start: shiftWeek(week, -weeks).start, end: week.start });
  return { weeks, zoneMs: zoneMs.map((ms) => ms / weeks) };
}
