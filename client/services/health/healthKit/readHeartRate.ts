import {
  queryQuantitySamples,
  queryStatisticsCollectionForQuantitySeparateBySource,
} from "@kingstinct/react-native-healthkit";
import { groupBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";

import { LONGEST_GAP_MS } from "@/lib/analysis/timePerBpm";
import type { Reading } from "@/lib/recording/recording";
import type { Period } from "@/lib/weeks/calendar";

import { chooseHeartRateSource } from "../chooseHeartRateSource";

export const HEART_RATE = "HKQuantityTypeIdentifierHeartRate";
export const BPM = "count/min";
const MINUTE_MS = 60_000;

function asReading(sample: { startDate: Date; endDate: Date; quantity: number }): Reading {
  const [from, until] = [sample.startDate.getTime(), sample.endDate.getTime()];
  // Some apps give every reading a span of a few seconds. That is not condensing.
  return until - from > LONGEST_GAP_MS ? [from, sample.quantity, until] : [from, sample.quantity];
}

const spansMinutes = ([from, , until = from]: Reading): boolean => until - from > MINUTE_MS;

/** Cuts a condensed reading at each minute of the workout, with that minute's average if known. */
function byMinute(reading: Reading, workout: Period, averages: Map<number, number>): Reading[] {
  const [from, mean, until = from] = reading;
  const minuteOf = (time: number): number => (time - workout.start) / MINUTE_MS;
  const first = Math.max(0, Math.floor(minuteOf(from)));
  return range(first, Math.ceil(minuteOf(Math.min(until, workout.end)))).map((minute) => {
    const begins = workout.start + minute * MINUTE_MS;
    return [
      Math.max(from, begins),
      averages.get(minute) ?? mean,
      Math.min(until, begins + MINUTE_MS),
    ];
  });
}

export async function readHeartRate(workout: Period, ownSource: string): Promise<Reading[]> {
  // By date and not by workout: many apps do not link their readings to it.
  const date = { startDate: new Date(workout.start), endDate: new Date(workout.end + 1) };
  const samples = await queryQuantitySamples(HEART_RATE, {
    limit: 0,
    ascending: true,
    unit: BPM,
    filter: { date },
  });
  const bySource = groupBy(samples, (sample) => sample.sourceRevision.source.bundleIdentifier);
  const readingsBySource = mapValues(bySource, (ofSource) => ofSource.map(asReading));
  const source = chooseHeartRateSource(readingsBySource, ownSource, workout);
  if (source === undefined) return [];
  const readings = readingsBySource[source];
  if (!readings.some(spansMinutes)) return readings;

  // HealthKit condenses old workouts, and the library cannot unpack them. Statistics see inside.
  const statistics = await queryStatisticsCollectionForQuantitySeparateBySource(
    HEART_RATE,
    ["discreteAverage"],
    date.startDate,
    { minute: 1 },
    { unit: BPM, filter: { date } },
  );
  const averages = new Map<number, number>();
  for (const { startDate, averageQuantity, source: writer } of statistics) {
    if (!startDate || !averageQuantity || writer.bundleIdentifier !== source) continue;
    averages.set(
      Math.round((startDate.getTime() - workout.start) / MINUTE_MS),
      averageQuantity.quantity,
    );
  }
  return readings.flatMap((reading) =>
    spansMinutes(reading) ? byMinute(reading, workout, averages) : [reading],
  );
}
