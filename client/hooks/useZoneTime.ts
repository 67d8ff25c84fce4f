import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { countInstead } from "@/db/duplicates";
import { firstWorkoutStart, workoutsIn } from "@/db/readWorkouts";
import { saveTargets, storedTargets } from "@/db/targets";
import { storedZones } from "@/db/zones";
import type { WorkoutType } from "@/lib/recording/recording";
import { weekOf, weeksBetween } from "@/lib/weeks/calendar";
import { reportOn, type History, type WeekReport } from "@/lib/weeks/report";
import type { Targets } from "@/lib/weeks/targets";
import { newestInTrend, trendReach, trendWeeks } from "@/lib/weeks/trend";
import type { ZoneTable } from "@/lib/zones/zones";

import { useLibraryChange, type Change } from "./useChange";
import { useLibraryQuery } from "./useLibraryQuery";
import { usePreference } from "./usePreference";
import { useThisWeek } from "./useThisWeek";

export interface ZoneTime extends WeekReport {
  zones: ZoneTable;
  targets: Targets;
}

type Loaded = History & Pick<ZoneTime, "zones" | "targets">;

/** Twelve weeks are read at a time, so stepping among them or filtering them reads nothing. */
export function useZoneTime(
  weeksBack: number,
  type: WorkoutType | "all",
): UseQueryResult<ZoneTime> {
  const thisWeek = useThisWeek();
  const weekStart = usePreference("weekStart");
  const select = useCallback(
    ({ zones, targets, ...history }: Loaded) => ({
      ...reportOn(history, weeksBack, type),
      zones,
      targets,
    }),
    [weeksBack, type],
  );
  return useLibraryQuery<Loaded, ZoneTime>(
    ["zoneTime", thisWeek, newestInTrend(weeksBack)],
    async (db) => {
      const firstWeek = weekOf(
        Math.min((await firstWorkoutStart(db)) ?? Infinity, thisWeek.start),
        weekStart,
      );
      const trend = trendWeeks(thisWeek, Math.min(weeksBack, weeksBetween(firstWeek, thisWeek)));
      return {
        thisWeek,
        firstWeek,
        trend,
        workouts: await workoutsIn(db, trendReach(trend)),
        zones: (await storedZones(db)).appliedZones,
        targets: await storedTargets(db),
      };
    },
    { gcTime: 0, select },
  );
}

export function useSaveTargets(): Change<Targets> {
  return useLibraryChange(saveTargets);
}

export function useCountInstead(): Change<string> {
  return useLibraryChange(countInstead);
}
