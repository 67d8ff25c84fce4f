import { difference, uniqBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";

import type { Database } from "@/db/database";
import { settleDuplicates } from "@/db/duplicates";
import { idsSince, samplesOf, workoutsById } from "@/db/readWorkouts";
import { markSkipped, skippedWorkouts, unmarkSkipped, type Skipped } from "@/db/skipped";
import { putWorkouts, removeWorkouts } from "@/db/writeWorkouts";
import { analyse, type Analysis } from "@/lib/analysis/analyse";
import type { Workout } from "@/lib/analysis/workout";
import { keepFiner } from "@/lib/recording/keepFiner";
import { refusalOf, type Recording } from "@/lib/recording/recording";
import type { Batch, ImportPage, WorkoutRef } from "@/services/health/HealthSource";

import { breather } from "./breather";

export type Delivery = Batch & Partial<Pick<ImportPage, "deletedIds" | "inventory">>;

export type Writing =
  | "all"
  /** Leaves a workout alone when its figures and samples are as stored. */
  | "changed"
  /** Never brings back a workout that was deleted while it was being read. */
  | "existing";

/** Analyses a workout that is already stored, so that reading it again loses nothing. */
async function reanalyse(db: Database, fresh: Recording, stored: Workout): Promise<Analysis> {
  const distanceM = fresh.distanceM || (stored.distanceIsRecorded ? stored.distanceM : null);
  const recording = { ...fresh, distanceM };
  const analysis = analyse(recording);
  const { fixCount, readingCount, approximate } = analysis.summary;
  const mayBeCoarser =
    fixCount < stored.fixCount || readingCount < stored.readingCount || approximate;
  if (!mayBeCoarser) return analysis;

  const samples = await db.read((sql) => samplesOf(sql, stored.id));
  return samples === "damaged" ? analysis : analyse(keepFiner(recording, samples, stored.start));
}

/**
 * Limited access hides older workouts and lost access hides all, so a workout has vanished only if
 * the store still shows an earlier one.
 */
async function vanishedIds(
  db: Database,
  inventory: WorkoutRef[],
  skipped: Skipped[],
): Promise<string[]> {
  const since = inventory.reduce(
    (oldest, { start }) => Math.min(oldest, start ?? oldest),
    Infinity,
  );
  if (since === Infinity) return [];
  const stored = await db.read((sql) => idsSince(sql, since));
  const unread = skipped.filter(({ start }) => (start ?? since) >= since).map(({ id }) => id);
  return difference(
    [...stored, ...unread],
    inventory.map(({ id }) => id),
  );
}

/** Stores what the health store delivered, in one transaction. Doing so twice changes nothing. */
export async function storeDelivery(
  db: Database,
  { workouts, unreadable, deletedIds = [], inventory = [] }: Delivery,
  writing: Writing,
): Promise<void> {
  const ids = workouts.map(({ id }) => id);
  const stored = await db.read((sql) => workoutsById(sql, ids));
  const skippedBefore = await db.read(skippedWorkouts);
  const skipped = unreadable.map((ref): Skipped => ({ ...ref, reason: "unreadable" }));
  const analyses: Analysis[] = [];
  const breathe = breather();

  for (const recording of uniqBy([...workouts].reverse(), ({ id }) => id)) {
    const { id, start } = recording;
    const before = stored.find((workout) => workout.id === id);
    if (!before && writing === "existing") continue;

    const reason = refusalOf(recording);
    if (reason) {
      skipped.push({ id, reason, start: Number.isFinite(start) ? Math.round(start) : null });
      continue;
    }
    const analysis = before ? await reanalyse(db, recording, before) : analyse(recording);
    const unchanged =
      isEqual(before, { ...before, ...analysis.summary }) &&
      !skippedBefore.some((workout) => workout.id === id);
    if (!(unchanged && writing === "changed")) analyses.push(analysis);
    await breathe();
  }

  const goneIds = [...deletedIds, ...(await vanishedIds(db, inventory, skippedBefore))];
  if (analyses.length + skipped.length + goneIds.length === 0) return;

  await db.write(async (sql) => {
    await putWorkouts(sql, analyses);
    await unmarkSkipped(sql, ids);
    await markSkipped(sql, skipped);
    await removeWorkouts(sql, goneIds);
    await settleDuplicates(sql);
  });
}
