import { count, gt, sql } from "drizzle-orm";

import type { TimePerBpm } from "@/lib/analysis/timePerBpm";
import { calculatedZones, type ZoneConfig, type ZoneTable } from "@/lib/zones/zones";
import type { ZoneTimes } from "@/lib/zones/zoneTimes";

import { fromNewRow } from "./clauses";
import type { Sql } from "./database";
import { digests, zoneConfig } from "./schema";

export interface StoredZones extends ZoneConfig {
  /** The zones that every stored total was computed with. They trail `zones` during a recompute. */
  appliedZones: ZoneTable;
}

/** In force until onboarding has asked. */
const STARTING_MAX_HR = 190;
const STARTING_ZONES = calculatedZones(STARTING_MAX_HR);

export async function storedZones(db: Sql): Promise<StoredZones> {
  const { maxHr, restingHr, zones, appliedZones } = zoneConfig;
  const [row] = await db.select({ maxHr, restingHr, zones, appliedZones }).from(zoneConfig);
  return (
    row ?? {
      maxHr: STARTING_MAX_HR,
      restingHr: null,
      zones: STARTING_ZONES,
      appliedZones: STARTING_ZONES,
    }
  );
}

export async function saveZones(db: Sql, config: ZoneConfig): Promise<void> {
  await db
    .insert(zoneConfig)
    .values({ ...config, id: 1, appliedZones: STARTING_ZONES, updatedAt: Date.now() })
    .onConflictDoUpdate({ target: zoneConfig.id, set: fromNewRow(zoneConfig, ["appliedZones"]) });
}

export async function workoutCount(db: Sql): Promise<number> {
  const [{ total }] = await db.select({ total: count() }).from(digests);
  return total;
}

export function timesPerBpmAfter(
  db: Sql,
  id: string | undefined,
  limit: number,
): Promise<{ id: string; timePerBpm: TimePerBpm }[]> {
  return db
    .select({ id: digests.id, timePerBpm: digests.timePerBpm })
    .from(digests)
    .where(id === undefined ? undefined : gt(digests.id, id))
    .orderBy(digests.id)
    .limit(limit);
}

/** Swaps in every workout's zone times together with the zones they were computed with. */
export async function applyZones(
  db: Sql,
  appliedZones: ZoneTable,
  rows: [id: string, ...ZoneTimes][],
): Promise<void> {
  await db.run(sql`
    UPDATE workouts SET
      below_ms = times.value ->> 1, z1_ms = times.value ->> 2, z2_ms = times.value ->> 3,
      z3_ms = times.value ->> 4, z4_ms = times.value ->> 5, z5_ms = times.value ->> 6
    FROM json_each(${JSON.stringify(rows)}) AS times
    WHERE workouts.id = times.value ->> 0`);
  await db.update(zoneConfig).set({ appliedZones });
}
