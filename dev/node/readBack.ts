import { storedPresets } from "@/db/presets";
import { latestWorkouts, samplesOf } from "@/db/readWorkouts";
import { searchWorkouts, startingPlaces } from "@/db/search";
import { storedTargets } from "@/db/targets";
import { storedZones, timesPerBpmAfter } from "@/db/zones";
import { NO_FILTER } from "@/lib/search/filter";
import type { Library } from "@/services/library/library";
import { sum } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";

const ALL = 1000;

/** All that a runner has stored, as the app reads it, with each column of samples as its sum. */
export function readBack({ db, preferences }: Library): Promise<object> {
  return db.read(async (sql) => {
    const workouts = [];
    for (const workout of await latestWorkouts(sql, ALL)) {
      const samples = await samplesOf(sql, workout.id);
      if (samples === "damaged") throw new Error(`The samples of ${workout.id} do not open`);
      const sums = [samples.route, samples.heartRate, { pauses: samples.pauses }].map((columns) =>
        mapValues({ ...columns }, (column: ArrayLike<number>) => sum(Array.from(column))),
      );
      workouts.push({ ...workout, sums });
    }
    return {
      workouts,
      timesPerBpm: await timesPerBpmAfter(sql, undefined, ALL),
      places: await startingPlaces(sql),
      found: await searchWorkouts(sql, preferences.get("lastSearch") ?? NO_FILTER),
      zones: await storedZones(sql),
      targets: await storedTargets(sql),
      presets: await storedPresets(sql),
      preferences: preferences.values.getState(),
    };
  });
}
