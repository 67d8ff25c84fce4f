import { and, count, gte, inArray, isNotNull, lt, lte, sql, type SQL } from "drizzle-orm";

import type { Place } from "@/lib/map/places";
import { METRES_PER } from "@/lib/numbers/units";
import type { DistanceBound, SearchFilter } from "@/lib/search/filter";
import { dayEnd, dayStart } from "@/lib/weeks/calendar";

import { idsInArea } from "./areaSearch";
import type { Sql } from "./database";
import { idsWhere } from "./readWorkouts";
import { workouts } from "./schema";

/** The distance as a row shows it in the bound's units. */
function shownDistance({ units }: DistanceBound): SQL {
  return sql`round(${workouts.distanceM} * 100 / ${METRES_PER[units]}) / 100`;
}

function matchesSummary(filter: SearchFilter): SQL | undefined {
  const { minDistance, maxDistance, fromDate, toDate, types } = filter;
  return and(
    minDistance ? gte(shownDistance(minDistance), minDistance.value) : undefined,
    maxDistance ? lte(shownDistance(maxDistance), maxDistance.value) : undefined,
    fromDate ? gte(workouts.start, dayStart(fromDate)) : undefined,
    toDate ? lt(workouts.start, dayEnd(toDate)) : undefined,
    types.length > 0 ? inArray(workouts.type, types) : undefined,
  );
}

/** The ids of the matching workouts, newest first. */
export function searchWorkouts(db: Sql, filter: SearchFilter): Promise<string[]> {
  const condition = matchesSummary(filter);
  return filter.area ? idsInArea(db, filter.area, condition) : idsWhere(db, condition);
}

/** Where routes begin. Starts within about 100 m of each other are one place. */
export function startingPlaces(db: Sql): Promise<Place[]> {
  const { startLat, startLon } = workouts;
  return db
    .select({
      lat: sql<number>`avg(${startLat})`,
      lon: sql<number>`avg(${startLon})`,
      workouts: count(),
    })
    .from(workouts)
    .where(isNotNull(startLat))
    .groupBy(sql`round(${startLat}, 3)`, sql`round(${startLon}, 3)`);
}
