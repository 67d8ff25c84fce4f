import { readRecords, type RecordResult, type RecordType } from "react-native-health-connect";

import type { Period } from "@/lib/weeks/calendar";

/** How far back an app can always read, with or without the history permission. */
const ALWAYS_READABLE_MS = 29 * 24 * 3_600_000;

export function errorCode(error: unknown): unknown {
  return error instanceof Object && "code" in error ? error.code : undefined;
}

export function between({ start, end }: Period): {
  operator: "between";
  startTime: string;
  endTime: string;
} {
  return {
    operator: "between",
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

interface Query {
  origin?: string;
  /** Only this many, from the newest backwards. */
  newest?: number;
}

async function readPages<Type extends RecordType>(
  type: Type,
  period: Period,
  { origin, newest }: Query,
): Promise<RecordResult<Type>[]> {
  const options = {
    timeRangeFilter: between(period),
    ...(origin && { dataOriginFilter: [origin] }),
    ...(newest && { ascendingOrder: false, pageSize: newest }),
  };
  let page = await readRecords(type, options);
  let { records } = page;
  // The last token is null or "", and passing "" back would loop until the quota is gone.
  while (page.pageToken && records.length < (newest ?? Infinity)) {
    page = await readRecords(type, { ...options, pageToken: page.pageToken });
    records = records.concat(page.records);
  }
  return records;
}

/** The records that start in the period, as far back as the runner allows. */
export async function recordsIn<Type extends RecordType>(
  type: Type,
  period: Period,
  query: Query = {},
): Promise<RecordResult<Type>[]> {
  try {
    return await readPages(type, period, query);
  } catch (error) {
    // Without the history permission some providers leave older records out, and others refuse.
    const start = Date.now() - ALWAYS_READABLE_MS;
    if (errorCode(error) !== "PERMISSION_ERROR" || period.start >= start) throw error;
    if (period.end > start) return readPages(type, { ...period, start }, query);
    // History ends here. But a workout that was listed must not be stored without its samples.
    if (type === "ExerciseSession") return [];
    throw error;
  }
}
