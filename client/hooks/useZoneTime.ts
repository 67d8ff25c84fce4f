import type { UseQueryResult } from "@tanstack/react-query";

import { countInstead } from "@/db/duplicates";
import { firstWorkoutStart, workoutsIn } from "@/db/readWorkouts";
import { saveTargets, storedTargets } from "@/db/targets";
import { storedZones } from "@/db/zones";
import type { WorkoutType } from "@/lib/recording/recording";
import { shiftWeek, weekOf, weeksBetween } from "@/lib/weeks/calendar";
import { reportOn, type WeekReport } from "@/lib/weeks/report";
import type { Targets } from "@/lib/weeks/targets";
import { trendReach, trendWeeks } from "@/lib/weeks/trend";
import type { ZoneTable } from "@/lib/zones/zones";

import { useLibraryChange, type Change } from "./useChange";
import { useLibraryQuery } from "./useLibraryQuery";
import { usePreference } from "./usePreference";
import { useThisWeek } from "./useThisWeek";

export interface ZoneTime extends WeekReport {
  weeksBack: number;
  /** How many weeks back the first workout is. */
  weeksOfHistory: number;
  zones: ZoneTable;
  targets: Targets;
}

export function useZoneTime(wanted: number, type: WorkoutType | "all"): UseQueryResult<ZoneTime> {
  const thisWeek = useThisWeek();
  const weekStart = usePreference("weekStart");
  return useLibraryQuery(
    ["zoneTime", thisWeek, wanted, type],
    async (db) => {
      const firstWeek = weekOf((await firstWorkoutStart(db)) ?? thisWeek.start, weekStart);
      const weeksOfHistory = Math.max(0, weeksBetween(firstWeek, thisWeek));
      const weeksBack = Math.min(wanted, weeksOfHistory);
      const trend = trendWeeks(thisWeek, weeksBack);
      const workouts = (await workoutsIn(db, trendReach(trend))).filter(
        (workout) => type === "all" || workout.type === type,
      );
      return {
        ...reportOn(workouts, { week: shiftWeek(thisWeek, -weeksBack), trend, firstWeek }),
        weeksBack,
        weeksOfHistory,
        zones: (await storedZones(db)).appliedZones,
        targets: await storedTargets(db),
      };
    },
    { gcTime: 0 },
  );
}

export function useSaveTargets(): Change<Targets> {
  return useLibraryChange(saveTargets);
}

export function useCountInstead(): Change<string> {
  return useLibraryChange(countInstead);
}
