import { and, desc, eq, getTableColumns, gte, lt, min, type SQL } from "drizzle-orm";
import { omit } from "es-toolkit/object";

import type { Workout } from "@/lib/analysis/workout";
import { DamagedSamplesError, unpack } from "@/lib/recording/pack";
import type { Samples } from "@/lib/recording/samples";
import type { Period } from "@/lib/weeks/calendar";

import { among } from "./clauses";
import type { Sql } from "./database";
import { samples, workouts } from "./schema";

const workoutColumns = omit(getTableColumns(workouts), [
  "minLat",
  "maxLat",
  "minLon",
  "maxLon",
  "startLat",
  "startLon",
  "choice",
  "importedAt",
]);

/** The order of `workouts_by_start`, backwards. */
const newestFirst = [desc(workouts.start), desc(workouts.end), desc(workouts.id)];

async function workoutsWhere(db: Sql, condition: SQL | undefined, limit = -1): Promise<Workout[]> {
  const rows = await db
    .select(workoutColumns)
    .from(workouts)
    .where(condition)
    .orderBy(...newestFirst)
    .limit(limit);
  return rows.map(({ belowMs, z1Ms, z2Ms, z3Ms, z4Ms, z5Ms, ...summary }) => ({
    ...summary,
    zoneMs: [belowMs, z1Ms, z2Ms, z3Ms, z4Ms, z5Ms],
  }));
}

export function latestWorkouts(db: Sql, limit: number): Promise<Workout[]> {
  return workoutsWhere(db, undefined, limit);
}

function startsIn({ start, end }: Period): SQL | undefined {
  return and(gte(workouts.start, start), lt(workouts.start, end));
}

export function workoutsIn(db: Sql, period: Period): Promise<Workout[]> {
  return workoutsWhere(db, startsIn(period));
}

export function workoutsById(db: Sql, ids: string[]): Promise<Workout[]> {
  return workoutsWhere(db, among(workouts.id, ids));
}

export async function idsWhere(db: Sql, condition: SQL | undefined): Promise<string[]> {
  const rows = await db
    .select({ id: workouts.id })
    .from(workouts)
    .where(condition)
    .orderBy(...newestFirst);
  return rows.map((row) => row.id);
}

export function idsIn(db: Sql, period: Period): Promise<string[]> {
  return idsWhere(db, startsIn(period));
}

export function idsAwaitingConsent(db: Sql): Promise<string[]> {
  return idsWhere(db, eq(workouts.routeNeedsConsent, true));
}

export async function firstWorkoutStart(db: Sql): Promise<number | null> {
  const [{ start }] = await db.select({ start: min(workouts.start) }).from(workouts);
  return start;
}

/**
 * One blob a query: in a browser expo-sqlite returns blobs as views of memory that the next row
 * overwrites.
 */
export async function samplesOf(db: Sql, id: string): Promise<Samples | "damaged"> {
  const [row] = await db.select({ packed: samples.packed }).from(samples).where(eq(samples.id, id));
  try {
    return row ? unpack(row.packed) : "damaged";
  } catch (error) {
    if (error instanceof DamagedSamplesError) return "damaged";
    throw error;
  }
}
