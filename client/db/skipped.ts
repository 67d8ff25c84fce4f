import { desc } from "drizzle-orm";

import { among, fromNewRow } from "./clauses";
import type { Sql } from "./database";
import { skipped } from "./schema";

/** A workout that the health store has but that could not be imported. */
export type Skipped = typeof skipped.$inferSelect;

export function skippedWorkouts(db: Sql): Promise<Skipped[]> {
  return db.select().from(skipped).orderBy(desc(skipped.start));
}

export async function markSkipped(db: Sql, rows: Skipped[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insert(skipped)
    .values(rows)
    .onConflictDoUpdate({ target: skipped.id, set: fromNewRow(skipped) });
}

export async function unmarkSkipped(db: Sql, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.delete(skipped).where(among(skipped.id, ids));
}
