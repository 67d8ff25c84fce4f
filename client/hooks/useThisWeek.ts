import type { UseQueryResult } from "@tanstack/react-query";

import { useNow } from "@/context/contexts";
import { workoutsIn } from "@/db/readWorkouts";
import { storedTargets } from "@/db/targets";
import { storedZones } from "@/db/zones";
import { shiftWeek, weekOf, type Period } from "@/lib/weeks/calendar";
import type { Targets } from "@/lib/weeks/targets";
import { minutesAheadOfLastWeek, totalsOf, type Totals } from "@/lib/weeks/totals";
import { overlapsIn } from "@/lib/zones/zones";

import { useLibraryQuery } from "./useLibraryQuery";
import { usePreference } from "./usePreference";

export function useThisWeek(): Period {
  return weekOf(useNow().getTime(), usePreference("weekStart"));
}

export interface WeekSoFar {
  totals: Totals;
  lastWeek: Totals;
  minutesAhead: number;
  targets: Targets;
  zonesOverlap: boolean;
}

export function useWeekSoFar(): UseQueryResult<WeekSoFar> {
  const now = useNow().getTime();
  const week = useThisWeek();
  return useLibraryQuery(
    ["weekSoFar", week, now],
    async (db) => {
      const lastWeek = shiftWeek(week, -1);
      const workouts = await workoutsIn(db, { start: lastWeek.start, end: week.end });
      return {
        totals: totalsOf(workouts, week),
        lastWeek: totalsOf(workouts, lastWeek),
        minutesAhead: minutesAheadOfLastWeek(workouts, week, now),
        targets: await storedTargets(db),
        zonesOverlap: overlapsIn((await storedZones(db)).zones).length > 0,
      };
    },
    { gcTime: 0 },
  );
}
