import type { UseQueryResult } from "@tanstack/react-query";

import { latestWorkouts } from "@/db/readWorkouts";
import type { Workout } from "@/lib/analysis/workout";

import { useGrowingLimit } from "./useGrowingLimit";
import { useLibraryQuery } from "./useLibraryQuery";

export function useWorkoutList(): { workouts: UseQueryResult<Workout[]>; loadMore: () => void } {
  const [limit, grow] = useGrowingLimit();
  const workouts = useLibraryQuery(["latest", limit], (db) => latestWorkouts(db, limit), {
    gcTime: 0,
  });
  return { workouts, loadMore: () => grow(workouts.data?.length ?? 0) };
}
