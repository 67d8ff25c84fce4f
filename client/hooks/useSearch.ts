import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";

import { workoutsById } from "@/db/readWorkouts";
import { searchWorkouts, startingPlaces } from "@/db/search";
import type { Workout } from "@/lib/analysis/workout";
import { pinsFor, type Pin } from "@/lib/map/places";
import { NO_FILTER } from "@/lib/search/filter";

import { useGrowingLimit } from "./useGrowingLimit";
import { useLibraryQuery } from "./useLibraryQuery";
import { usePreference } from "./usePreference";

interface Matches {
  count: number;
  /** As many of them as the list has reached. */
  workouts: Workout[];
}

/** The results of the filter that was last applied. */
export function useSearchResults(): { matches: UseQueryResult<Matches>; loadMore: () => void } {
  const filter = usePreference("lastSearch") ?? NO_FILTER;
  const [limit, grow] = useGrowingLimit();
  const matches = useLibraryQuery(
    ["search", filter, limit],
    async (db) => {
      const ids = await searchWorkouts(db, filter);
      return { count: ids.length, workouts: await workoutsById(db, ids.slice(0, limit)) };
    },
    // Out of sight, a search would only slow an import down.
    { subscribed: useIsFocused() },
  );
  return { matches, loadMore: () => grow(matches.data?.workouts.length ?? 0) };
}

export function usePins(): UseQueryResult<Pin[]> {
  return useLibraryQuery(["pins"], async (db) => pinsFor(await startingPlaces(db)), { gcTime: 0 });
}
