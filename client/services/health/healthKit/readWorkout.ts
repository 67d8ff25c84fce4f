import { queryWorkoutSamples, type WorkoutProxyTyped } from "@kingstinct/react-native-healthkit";

import { pausedMs } from "@/lib/analysis/pauses";
import { clean } from "@/lib/recording/clean";
import type { Fix, Pause, Recording, WorkoutType } from "@/lib/recording/recording";
import type { Period } from "@/lib/weeks/calendar";

import { readHeartRate } from "./readHeartRate";

/** By `HKWorkoutActivityType`, with the wheelchair and hand-cycling forms beside their like. */
const TYPES: Partial<Record<number, WorkoutType>> = {
  37: "run",
  71: "run",
  52: "walk",
  70: "walk",
  24: "hike",
  13: "cycle",
  74: "cycle",
};

/** By `HKWorkoutEventType`. */
const BY_HAND = { pause: 1, resume: 2 };
const BY_MOTION = { pause: 5, resume: 6 };

function pausesOfKind(workout: WorkoutProxyTyped, kind: typeof BY_HAND): Pause[] {
  const timesOf = (type: number): number[] =>
    (workout.events ?? [])
      .filter((event) => event.type === type)
      .map((event) => event.startDate.getTime());
  const resumes = [...timesOf(kind.resume), workout.endDate.getTime()];
  return timesOf(kind.pause).map((from) => [from, Math.min(...resumes.filter((to) => to >= from))]);
}

/** A watch can note that motion stopped without stopping its clock. Its duration tells which. */
function pausesOf(workout: WorkoutProxyTyped, period: Period): Pause[] {
  const elapsed = period.end - period.start;
  function misfit(pauses: Pause[]): number {
    const merged = clean({ ...period, pauses, route: [], heartRate: [] }).pauses;
    return Math.abs(elapsed - pausedMs(merged, 0, elapsed) - workout.duration.quantity * 1000);
  }
  const byHand = pausesOfKind(workout, BY_HAND);
  const all = [...byHand, ...pausesOfKind(workout, BY_MOTION)];
  return misfit(all) < misfit(byHand) ? all : byHand;
}

/** A workout's routes come in no order, and cleaning sorts them. A negative accuracy means none. */
async function routeOf(workout: WorkoutProxyTyped): Promise<Fix[]> {
  return (await workout.getWorkoutRoutes())
    .flatMap(({ locations }) => locations)
    .filter(({ horizontalAccuracy }) => horizontalAccuracy >= 0)
    .map(({ date, latitude, longitude, altitude, verticalAccuracy }) => [
      date.getTime(),
      latitude,
      longitude,
      verticalAccuracy < 0 ? null : altitude,
    ]);
}

export async function readWorkout(id: string): Promise<Recording> {
  // `uuids`, because a malformed `uuid` drops the filter and matches everything.
  const [workout] = await queryWorkoutSamples({ limit: 0, filter: { uuids: [id] } });
  if (!workout) throw new Error("HealthKit no longer shows this workout");
  try {
    const period = { start: workout.startDate.getTime(), end: workout.endDate.getTime() };
    const { source } = workout.sourceRevision;
    return {
      id,
      ...period,
      type: TYPES[workout.workoutActivityType] ?? "other",
      sourceName: source.name,
      durationSec: workout.duration.quantity,
      distanceM: workout.totalDistance?.quantity ?? null,
      pauses: pausesOf(workout, period),
      route: await routeOf(workout),
      heartRate: await readHeartRate(period, source.bundleIdentifier),
    };
  } finally {
    workout.dispose();
  }
}
