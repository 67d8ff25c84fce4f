import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { isEqual } from "es-toolkit/predicate";
import { t } from "i18next";

import { useLibrary, useToast } from "@/context/contexts";
import { samplesOf, workoutsById } from "@/db/readWorkouts";
import { storedZones } from "@/db/zones";
import { openSamples, type OpenedSamples } from "@/lib/analysis/opened";
import type { Workout } from "@/lib/analysis/workout";
import type { ZoneTable } from "@/lib/zones/zones";

import { useChange, type Change } from "./useChange";
import { useLibraryQuery } from "./useLibraryQuery";

export interface OpenedWorkout {
  workout: Workout;
  zones: ZoneTable;
  /** Null while the stored samples are damaged. */
  samples: OpenedSamples | null;
}

/** The data is null once the workout has been deleted. */
export function useOpenedWorkout(id: string): UseQueryResult<OpenedWorkout | null> {
  return useLibraryQuery<OpenedWorkout | null>(
    ["workout", id],
    async (db, last) => {
      const [workout] = await workoutsById(db, [id]);
      if (!workout) return null;
      const { appliedZones: zones } = await storedZones(db);
      // An import writes many times a second, and nearly always other workouts.
      if (last?.samples && isEqual(last.workout, workout)) return { ...last, zones };

      const stored = await samplesOf(db, id);
      return {
        workout,
        zones,
        samples: stored === "damaged" ? null : openSamples(stored, workout),
      };
    },
    { gcTime: 0 },
  );
}

/** Asks the health store once more for a workout that lacks something, since it may have come late. */
export function useSecondReading({ workout, samples }: OpenedWorkout): UseQueryResult<null> {
  const { importer } = useLibrary();
  return useQuery({
    queryKey: ["secondReading", workout.id],
    queryFn: () => importer.readAgain(workout.id).then(() => null),
    enabled: samples === null || workout.fixCount === 0 || workout.readingCount === 0,
    gcTime: 0,
  });
}

export function useRequestRoute(): Change<string> {
  const { importer } = useLibrary();
  const toast = useToast();
  return useChange(async (id: string) => {
    if ((await importer.requestRoute(id)) === "refused") toast(t("detail.consentRefused"));
  }, t("detail.consentFailed"));
}
