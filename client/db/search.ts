import { and, count, eq, gte, inArray, isNotNull, lt, lte, or, sql, type SQL } from "drizzle-orm";

import { hasPointIn, TURNS, type Area } from "@/lib/map/area";
import type { Place } from "@/lib/map/places";
import { METRES_PER } from "@/lib/numbers/units";
import { dayEnd, dayStart, type DistanceBound, type SearchFilter } from "@/lib/search/filter";
import { footprintMeets } from "@/lib/search/footprint";

import type { Sql } from "./database";
import { idsWhere, samplesOf } from "./readWorkouts";
import { digests, workouts } from "./schema";

const { minLat, maxLat, minLon, maxLon } = workouts;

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

function boxTouches(area: Area): SQL | undefined {
  return and(
    gte(maxLat, area.minLat),
    lte(minLat, area.maxLat),
    or(
      ...TURNS.map((turn) => and(gte(maxLon, area.minLon + turn), lte(minLon, area.maxLon + turn))),
    ),
  );
}

function boxLiesIn(area: Area): SQL | undefined {
  return and(
    gte(minLat, area.minLat),
    lte(maxLat, area.maxLat),
    or(
      ...TURNS.map((turn) => and(gte(minLon, area.minLon + turn), lte(maxLon, area.maxLon + turn))),
    ),
  );
}

/** The ids of the matching workouts, newest first. */
export async function searchWorkouts(db: Sql, filter: SearchFilter): Promise<string[]> {
  const { area } = filter;
  if (!area) return idsWhere(db, matchesSummary(filter));

  const isCandidate = and(matchesSummary(filter), boxTouches(area));
  const straddling = await db
    .select({
      id: workouts.id,
      footprint: digests.footprint,
      bounds: { minLat, maxLat, minLon, maxLon },
    })
    .from(workouts)
    .innerJoin(digests, eq(digests.id, workouts.id))
    .where(and(isCandidate, sql`NOT ${boxLiesIn(area)}`));

  const misses = new Set<string>();
  for (const { id, footprint, bounds } of straddling) {
    // A box that touches the area is not null.
    let meets = footprintMeets(footprint, bounds as Area, area);
    if (meets === "unsure") {
      const samples = await samplesOf(db, id);
      meets = samples !== "damaged" && hasPointIn(samples.route, area);
    }
    if (!meets) misses.add(id);
  }
  return (await idsWhere(db, isCandidate)).filter((id) => !misses.has(id));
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
