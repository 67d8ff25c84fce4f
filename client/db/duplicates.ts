import { count, eq, isNotNull, or, sql } from "drizzle-orm";

import { findDuplicates } from "@/lib/weeks/duplicates";

import type { Sql } from "./database";
import { workouts } from "./schema";

const sharesTimeWithAnother = sql`${workouts.id} IN (
  WITH pairs AS (
    SELECT earlier.id AS one, later.id AS other
    FROM workouts AS earlier JOIN workouts AS later
      ON later.started_at >= earlier.started_at
      AND later.started_at < earlier.ended_at
      AND later.id <> earlier.id
  )
  SELECT one FROM pairs UNION SELECT other FROM pairs
)`;

/**
 * Decides anew which copies count. It looks at the whole library, because a workout anywhere can
 * change which source has the most.
 */
export async function settleDuplicates(db: Sql): Promise<void> {
  const { id, start, end, measuredMs, fixCount, sourceName, choice, duplicateOf } = workouts;
  const contenders = await db
    .select({ id, start, end, measuredMs, fixCount, sourceName, choice, duplicateOf })
    .from(workouts)
    .where(or(isNotNull(duplicateOf), sharesTimeWithAnother));
  if (contenders.length === 0) return;

  const sources = await db
    .select({ sourceName, total: count() })
    .from(workouts)
    .groupBy(sourceName);
  const settled = findDuplicates(
    contenders,
    new Map(sources.map((source) => [source.sourceName, source.total])),
  );
  const changes = contenders
    .filter((row) => row.duplicateOf !== (settled.get(row.id) ?? null))
    .map((row) => [row.id, settled.get(row.id) ?? null]);
  await db.run(sql`
    UPDATE workouts SET duplicate_of = change.value ->> 1
    FROM json_each(${JSON.stringify(changes)}) AS change
    WHERE workouts.id = change.value ->> 0`);
}

export async function countInstead(db: Sql, id: string): Promise<void> {
  await db
    .update(workouts)
    .set({ choice: sql`(SELECT max(choice) + 1 FROM workouts)` })
    .where(eq(workouts.id, id));
  await settleDuplicates(db);
}
