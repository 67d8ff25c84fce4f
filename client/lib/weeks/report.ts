import { clamp } from "es-toolkit/math";

import type { Workout } from "@/lib/analysis/workout";
import type { WorkoutType } from "@/lib/recording/recording";
import type { Zone } from "@/lib/zones/zones";

import { contains, daysOf, shiftWeek, weeksBetween, type Period } from "./calendar";
import { totalsOf, type Totals } from "./totals";
import { averageBefore, type WeeklyAverage } from "./trend";

/** Twelve weeks, and the workouts within their reach. */
export interface History {
  thisWeek: Period;
  firstWeek: Period;
  trend: Period[];
  workouts: Workout[];
}

/** Everything that the Zone time screen shows of one week. */
export interface WeekReport {
  weeksBack: number;
  /** How many weeks back the first workout is. */
  weeksOfHistory: number;
  totals: Totals;
  days: Totals[];
  trend: Totals[];
  average: WeeklyAverage | null;
  /** Duplicates included. */
  workouts: Workout[];
}

/** Reports on the week of the twelve that is nearest to the one wanted. */
export function reportOn(
  history: History,
  wantedBack: number,
  type: WorkoutType | "all",
): WeekReport {
  const { thisWeek, firstWeek, trend } = history;
  const [weeksOfHistory, oldest, newest] = [firstWeek, trend[0], trend[trend.length - 1]].map(
    (week) => weeksBetween(week, thisWeek),
  );
  const weeksBack = clamp(wantedBack, newest, Math.min(oldest, weeksOfHistory));
  const week = shiftWeek(thisWeek, -weeksBack);
  const ofType = history.workouts.filter((workout) => type === "all" || workout.type === type);
  const workouts = ofType.filter(({ start }) => contains(week, start));
  return {
    weeksBack,
    weeksOfHistory,
    totals: totalsOf(workouts, week),
    days: daysOf(week).map((day) => totalsOf(workouts, day)),
    trend: trend.map((period) => totalsOf(ofType, period)),
    average: averageBefore(ofType, week, firstWeek),
    workouts,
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
