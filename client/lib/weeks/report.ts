import type { Workout } from "@/lib/analysis/workout";
import type { Zone } from "@/lib/zones/zones";

import { contains, daysOf, type Period } from "./calendar";
import { totalsOf, type Totals } from "./totals";
import { averageBefore, type WeeklyAverage } from "./trend";

/** Everything that the Zone time screen shows of one week. */
export interface WeekReport {
  totals: Totals;
  days: Totals[];
  trend: Totals[];
  average: WeeklyAverage | null;
  /** Duplicates included. */
  workouts: Workout[];
}

export function reportOn(
  workouts: Workout[],
  { week, trend, firstWeek }: { week: Period; trend: Period[]; firstWeek: Period },
): WeekReport {
  const ofWeek = workouts.filter(({ start }) => contains(week, start));
  return {
    totals: totalsOf(ofWeek, week),
    days: daysOf(week).map((day) => totalsOf(ofWeek, day)),
    trend: trend.map((period) => totalsOf(workouts, period)),
    average: averageBefore(workouts, week, firstWeek),
    workouts: ofWeek,
  };
}

/** The workouts of one day or of all, and with a zone chosen, those that added most to it first. */
export function narrowed(workouts: Workout[], day: Period | null, zone: Zone | null): Workout[] {
  const added = ({ duplicateOf, zoneMs }: Workout): number =>
    zone === null ? 0 : duplicateOf === null ? zoneMs[zone] : -1;
  return workouts
    .filter(({ start }) => day === null || contains(day, start))
    .sort((a, b) => added(b) - added(a) || b.start - a.start);
}
