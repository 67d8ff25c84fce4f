import type { Analysis } from "@/lib/analysis/analyse";
import { zoneByBpm } from "@/lib/zones/zones";
import { zoneTimes } from "@/lib/zones/zoneTimes";

import { among, fromNewRow } from "./clauses";
import type { Sql } from "./database";
import { digests, samples, skipped, workouts } from "./schema";
import { storedZones } from "./zones";

/** Adds workouts, or replaces them by id. */
export async function putWorkouts(db: Sql, analyses: Analysis[]): Promise<void> {
  if (analyses.length === 0) return;
  const zoneOf = zoneByBpm((await storedZones(db)).appliedZones);
  const importedAt = Date.now();
  const rows = analyses.map(({ summary, place, timePerBpm }) => {
    const [belowMs, z1Ms, z2Ms, z3Ms, z4Ms, z5Ms] = zoneTimes(timePerBpm, zoneOf);
    return { ...summary, ...place, belowMs, z1Ms, z2Ms, z3Ms, z4Ms, z5Ms, importedAt };
  });

  await db
    .insert(workouts)
    .values(rows)
    .onConflictDoUpdate({ target: workouts.id, set: fromNewRow(workouts, ["choice"]) });
  await db
    .insert(digests)
    .values(
      analyses.map(({ summary: { id }, timePerBpm, footprint }) => ({ id, timePerBpm, footprint })),
    )
    .onConflictDoUpdate({ target: digests.id, set: fromNewRow(digests) });
  await db
    .insert(samples)
    .values(analyses.map(({ summary: { id }, packed }) => ({ id, packed })))
    .onConflictDoUpdate({ target: samples.id, set: fromNewRow(samples) });
}

export async function removeWorkouts(db: Sql, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const table of [workouts, digests, samples, skipped]) {
    await db.delete(table).where(among(table.id, ids));
  }
}
