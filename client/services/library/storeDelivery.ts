import { difference, uniqBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { attempt } from "es-toolkit/util";

import type { Database } from "@/db/database";
import { resettling } from "@/db/duplicates";
import { idsIn, samplesOf, workoutsById } from "@/db/readWorkouts";
import { markSkipped, skippedWorkouts, unmarkSkipped, type Skipped } from "@/db/skipped";
import { putWorkouts, removeWorkouts } from "@/db/writeWorkouts";
import { analyse, type Analysis } from "@/lib/analysis/analyse";
import type { Workout } from "@/lib/analysis/workout";
import { keepFiner } from "@/lib/recording/keepFiner";
import { refusalOf, type Recording, type Refusal } from "@/lib/recording/recording";
import { contains } from "@/lib/weeks/calendar";
import type { Batch, ImportPage, Inventory } from "@/services/health/HealthSource";

import { breather } from "./breather";

export type Delivery = Batch & Partial<Pick<ImportPage, "deletedIds" | "inventory">>;

export type Writing =
  | "all"
  /** Leaves a workout alone when its figures and samples are as stored. */
  | "changed"
  /** Never brings back a workout that was deleted while it was being read. */
  | "existing";

/** With a workout that is already stored, it makes sure that reading it again loses nothing. */
async function analysed(
  db: Database,
  fresh: Recording,
  stored?: Workout,
): Promise<Analysis | Refusal> {
  const refusal = refusalOf(fresh);
  if (refusal) return refusal;

  const distanceM = fresh.distanceM || (stored?.distanceIsRecorded ? stored.distanceM : null);
  const recording = { ...fresh, distanceM };
  const [, analysis] = attempt(() => analyse(recording));
  if (!analysis || !stored) return analysis ?? "unreadable";

  const { fixCount, readingCount } = analysis.summary;
  if (fixCount >= stored.fixCount && readingCount >= stored.readingCount) return analysis;
  const samples = await db.read((sql) => samplesOf(sql, stored.id));
  return samples === "damaged" ? analysis : analyse(keepFiner(recording, samples, stored.start));
}

async function vanishedIds(
  db: Database,
  { period, ids }: Inventory,
  skipped: Skipped[],
): Promise<string[]> {
  // An empty answer may mean that access was taken away.
  if (ids.length === 0) return [];
  const stored = await db.read((sql) => idsIn(sql, period));
  const unread = skipped.filter(({ start }) => contains(period, start ?? NaN)).map(({ id }) => id);
  return difference([...stored, ...unread], ids);
}

/** Stores what the health store delivered, in one transaction. Doing so twice changes nothing. */
export async function storeDelivery(
  db: Database,
  { workouts, unreadable, deletedIds = [], inventory }: Delivery,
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

    const analysis = await analysed(db, recording, before);
    if (typeof analysis === "string") {
      skipped.push({
        id,
        reason: analysis,
        start: Number.isFinite(start) ? Math.round(start) : null,
      });
      continue;
    }
    const differs = !isEqual(before, { ...before, ...analysis.summary });
    const wasSkipped = skippedBefore.some((workout) => workout.id === id);
    if (differs || wasSkipped || writing !== "changed") analyses.push(analysis);
    await breathe();
  }

  const vanished = inventory ? await vanishedIds(db, inventory, skippedBefore) : [];
  const goneIds = [...deletedIds, ...vanished];
  if (analyses.length + skipped.length + goneIds.length === 0) return;

  await db.write((sql) =>
    resettling(sql, [...ids, ...goneIds], async () => {
      await putWorkouts(sql, analyses);
      await unmarkSkipped(sql, ids);
      await markSkipped(sql, skipped);
      await removeWorkouts(sql, goneIds);
    }),
  );
}
