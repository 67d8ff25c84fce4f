import { and, eq, gte, lte, or, sql, type SQL } from "drizzle-orm";

import { hasPointIn, TURNS, type Area } from "@/lib/map/area";
import { coordinateSlices, unpackCoordinates } from "@/lib/recording/pack";
import { footprintMeets } from "@/lib/search/footprint";

import type { Sql } from "./database";
import { idsWhere } from "./readWorkouts";
import { digests, workouts } from "./schema";

const { minLat, maxLat, minLon, maxLon } = workouts;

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

/** For each id, those slices of its samples end to end, in hex. */
function sampleSlices(
  db: Sql,
  wanted: [id: string, slices: number[][]][],
): Promise<[id: string, hex: string][]> {
  return db.values(sql`
    SELECT samples.id, (
      SELECT group_concat(hex(substr(packed, (slice.value ->> 0) + 1, slice.value ->> 1)), '' ORDER BY slice.key)
      FROM json_each(wanted.value -> 1) AS slice
    )
    FROM json_each(${JSON.stringify(wanted)}) AS wanted
    JOIN samples ON samples.id = wanted.value ->> 0`);
}

/**
 * The workouts that meet `condition` and have a point in the area, newest first. The bounding box
 * decides where it can, then the footprint, and only then are a few points read.
 */
export async function idsInArea(
  db: Sql,
  area: Area,
  condition: SQL | undefined,
): Promise<string[]> {
  const isCandidate = and(condition, boxTouches(area));
  const straddling = await db
    .select({
      id: workouts.id,
      fixCount: workouts.fixCount,
      legs: digests.footprint,
      bounds: { minLat, maxLat, minLon, maxLon },
    })
    .from(workouts)
    .innerJoin(digests, eq(digests.id, workouts.id))
    .where(and(isCandidate, sql`NOT ${boxLiesIn(area)}`));

  const misses = new Set<string>();
  const doubts: [string, number[][]][] = [];
  for (const { id, fixCount, legs, bounds } of straddling) {
    // A box that touches the area is not null.
    const verdict = footprintMeets({ bounds: bounds as Area, legs }, fixCount, area);
    if (verdict === true) continue;
    misses.add(id);
    if (verdict.length > 0) doubts.push([id, coordinateSlices(fixCount, verdict)]);
  }
  for (const [id, hex] of await sampleSlices(db, doubts)) {
    if (hasPointIn(unpackCoordinates(hex), area)) misses.delete(id);
  }
  return (await idsWhere(db, isCandidate)).filter((id) => !misses.has(id));
}
