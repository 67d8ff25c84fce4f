import { groupBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";
import { aggregateRecord } from "react-native-health-connect";

import type { Fix, Pause, Reading, Recording, WorkoutType } from "@/lib/recording/recording";
import type { Period } from "@/lib/weeks/calendar";

import { chooseHeartRateSource } from "../chooseHeartRateSource";
import { between, recordsIn } from "./records";

/** These two are what the native side sends, which is not what the library's types declare. */
export interface RoutePoint {
  time: string;
  latitude: number;
  longitude: number;
  /** 0 when there is none. */
  altitude: { inMeters: number };
}

export interface ExerciseSession {
  metadata: { id: string; dataOrigin: string };
  startTime: string;
  endTime: string;
  exerciseType: number;
  segments: { startTime: string; endTime: string; segmentType: number }[];
  exerciseRoute: { type: "DATA" | "NO_DATA" | "CONSENT_REQUIRED"; route: RoutePoint[] };
}

/** By `exerciseType`, with the treadmill and the stationary bike beside their like. */
const TYPES: Partial<Record<number, WorkoutType>> = {
  56: "run",
  57: "run",
  79: "walk",
  37: "hike",
  8: "cycle",
  9: "cycle",
};
/** A rest between intervals, 44, is part of the workout. */
const PAUSE_SEGMENT = 39;
/** Reads go by a series' start, and an all-day series may have begun long before the workout. */
const SERIES_LOOK_BACK_MS = 24 * 3_600_000;

export function asFixes(points: RoutePoint[]): Fix[] {
  return points.map(({ time, latitude, longitude, altitude }) => [
    Date.parse(time),
    latitude,
    longitude,
    altitude.inMeters || null,
  ]);
}

async function readHeartRate(workout: Period, origin: string): Promise<Reading[]> {
  const series = await recordsIn("HeartRate", {
    start: workout.start - SERIES_LOOK_BACK_MS,
    end: workout.end + 1,
  });
  const byOrigin = mapValues(
    groupBy(
      series.filter(({ endTime }) => Date.parse(endTime) >= workout.start),
      ({ metadata }) => metadata?.dataOrigin ?? "",
    ),
    (ofOrigin) =>
      ofOrigin
        .flatMap(({ samples }) => samples)
        .map(({ time, beatsPerMinute }): Reading => [Date.parse(time), beatsPerMinute])
        .filter(([time]) => time >= workout.start && time <= workout.end),
  );
  const chosen = chooseHeartRateSource(byOrigin, origin, workout);
  return chosen === undefined ? [] : byOrigin[chosen];
}

/** From the workout's own app alone, or the phone's step counter would be added to it. */
async function readDistance(workout: Period, origin: string): Promise<number | null> {
  const total = await aggregateRecord({
    recordType: "Distance",
    timeRangeFilter: between(workout),
    dataOriginFilter: [origin],
  });
  if (total.DISTANCE.inMeters > 0) return total.DISTANCE.inMeters;
  // The total is sometimes empty although there are records.
  const records = await recordsIn("Distance", workout, { origin });
  return sumBy(records, ({ distance }) => distance.inMeters) || null;
}

/** `readable` holds the record types that the runner has granted. */
export async function readSession(
  session: ExerciseSession,
  readable: string[],
): Promise<Recording> {
  const { metadata, exerciseRoute } = session;
  const period = { start: Date.parse(session.startTime), end: Date.parse(session.endTime) };
  return {
    id: metadata.id,
    ...period,
    type: TYPES[session.exerciseType] ?? "other",
    sourceName: metadata.dataOrigin,
    durationSec: null,
    distanceM: readable.includes("Distance")
      ? await readDistance(period, metadata.dataOrigin)
      : null,
    pauses: session.segments
      .filter(({ segmentType }) => segmentType === PAUSE_SEGMENT)
      .map(({ startTime, endTime }): Pause => [Date.parse(startTime), Date.parse(endTime)]),
    route: asFixes(exerciseRoute.route),
    heartRate: readable.includes("HeartRate")
      ? await readHeartRate(period, metadata.dataOrigin)
      : [],
    routeNeedsConsent: exerciseRoute.type === "CONSENT_REQUIRED",
  };
}
