import { and, count, eq, gte, lte, max, min, sql, type SQL } from "drizzle-orm";
import { isEqual } from "es-toolkit/predicate";

import { LONGEST_WORKOUT_MS } from "@/lib/recording/recording";
import type { Period } from "@/lib/weeks/calendar";
import { findDuplicates } from "@/lib/weeks/duplicates";

import { among } from "./clauses";
import type { Sql } from "./database";
import { workouts } from "./schema";

const { id, start, end, measuredMs, fixCount, sourceName, choice, duplicateOf } = workouts;

/** For each source, how many others have fewer workouts. */
async function sourceRanks(db: Sql): Promise<Map<string, number>> {
  const sources = await db
    .select({ sourceName, total: count() })
    .from(workouts)
    .groupBy(sourceName);
  return new Map(
    sources.map((source) => [
      source.sourceName,
      sources.filter(({ total }) => total < source.total).length,
    ]),
  );
}

/** The first start and last end of these workouts, or nothing if there are none. */
async function edgesOf(db: Sql, condition: SQL | undefined): Promise<number[]> {
  const [{ first, last }] = await db
    .select({ first: min(start), last: max(end) })
    .from(workouts)
    .where(condition);
  return first === null || last === null ? [] : [first, last];
}

function touching(edges: number[]): SQL | undefined {
  const period: Period = { start: Math.min(...edges), end: Math.max(...edges) };
  // The first bound only lets the index skip the rest of history.
  return and(
    gte(start, period.start - LONGEST_WORKOUT_MS),
    lte(start, period.end),
    gte(end, period.start),
  );
}

/** The workouts that are linked to this time by any chain of overlaps. */
async function linkedTo(db: Sql, edges: number[]): Promise<SQL | undefined> {
  const reached = await edgesOf(db, touching(edges));
  const grew = reached[0] < Math.min(...edges) || reached[1] > Math.max(...edges);
  return grew ? linkedTo(db, [...edges, ...reached]) : touching(edges);
}

async function settle(db: Sql, ranks: Map<string, number>, condition?: SQL): Promise<void> {
  const contenders = await db
    .select({ id, start, end, measuredMs, fixCount, sourceName, choice, duplicateOf })
    .from(workouts)
    .where(condition);
  const settled = findDuplicates(contenders, ranks);
  const changes = contenders
    .filter((row) => row.duplicateOf !== (settled.get(row.id) ?? null))
    .map((row) => [row.id, settled.get(row.id) ?? null]);
  await db.run(sql`
    UPDATE workouts SET duplicate_of = change.value ->> 1
    FROM json_each(${JSON.stringify(changes)}) AS change
    WHERE workouts.id = change.value ->> 0`);
}

/** Makes a change to these workouts, and then decides anew which copies around them count. */
export async function resettling(
  db: Sql,
  ids: string[],
  change: () => Promise<unknown>,
): Promise<void> {
  const ranksBefore = await sourceRanks(db);
  const edgesBefore = await edgesOf(db, among(id, ids));
  await change();
  const ranks = await sourceRanks(db);
  const edges = [...edgesBefore, ...(await edgesOf(db, among(id, ids)))];

  // When one source overtakes another, a decision anywhere in history can change.
  if (!isEqual(ranks, ranksBefore)) await settle(db, ranks);
  else if (edges.length > 0) await settle(db, ranks, await linkedTo(db, edges));
}

export function countInstead(db: Sql, chosenId: string): Promise<void> {
  return resettling(db, [chosenId], () =>
    db
      .update(workouts)
      .set({ choice: sql`(SELECT max(choice) + 1 FROM workouts)` })
      .where(eq(id, chosenId)),
  );
}
