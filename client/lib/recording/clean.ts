import type { Fix, Pause, Reading, Recording } from "./recording";
import { firstFixes, UNITS_PER_DEGREE, type HeartRate, type Route, type Samples } from "./samples";

export const MIN_BPM = 30;
export const MAX_BPM = 250;

// Hermes looks `Math` up on the global object at every use.
const { round, min, max } = Math;

export function clean({
  start,
  end,
  route,
  heartRate,
  pauses,
}: Pick<Recording, "start" | "end" | keyof Samples>): Samples {
  const elapsed = round(end - start);
  return {
    route: cleanRoute(route, start, elapsed),
    heartRate: cleanHeartRate(heartRate, start, elapsed),
    pauses: cleanPauses(pauses, start, elapsed),
  };
}

function sortedByTime<Sample extends Fix | Reading | Pause>(samples: Sample[]): Sample[] {
  return samples.filter((sample) => Number.isFinite(sample[0])).sort((a, b) => a[0] - b[0]);
}

function cleanRoute(fixes: Fix[], start: number, elapsed: number): Route {
  const size = fixes.length;
  const time = new Uint32Array(size);
  const lat = new Int32Array(size);
  const lon = new Int32Array(size);
  const altitude = new Float32Array(size);
  let count = 0;
  let previous = -1;

  for (let i = 0; i < size; i++) {
    const fix = fixes[i];
    const offset = fix[0] - start;
    const north = fix[1];
    const east = fix[2];
    // Written so that NaN fails.
    const usable =
      offset >= 0 &&
      offset <= elapsed &&
      north >= -90 &&
      north <= 90 &&
      east >= -180 &&
      east <= 180;
    // Half a unit away from zero and then truncated: rounding without a call.
    const y = (north * UNITS_PER_DEGREE + (north < 0 ? -0.5 : 0.5)) | 0;
    const x = (east * UNITS_PER_DEGREE + (east < 0 ? -0.5 : 0.5)) | 0;
    if (!usable || (y === 0 && x === 0)) continue;

    const at = (offset + 0.5) >>> 0;
    if (at === previous) continue;
    if (at < previous) return cleanRoute(sortedByTime(fixes), start, elapsed);

    time[count] = previous = at;
    lat[count] = y;
    lon[count] = x;
    altitude[count++] = fix[3] ?? NaN;
  }
  return firstFixes({ time, lat, lon, altitude }, count < 2 ? 0 : count);
}

function cleanHeartRate(readings: Reading[], start: number, elapsed: number): HeartRate {
  const size = readings.length;
  const time = new Uint32Array(size);
  const until = new Uint32Array(size);
  const bpm = new Uint8Array(size);
  let count = 0;
  let previous = -1;
  let coveredUntil = 0;
  let anyInterval = false;

  for (let i = 0; i < size; i++) {
    const reading = readings[i];
    const rate = reading[1] + 0.5;
    if (!(rate >= MIN_BPM && rate < MAX_BPM + 1)) continue;

    let offset = reading[0] - start;
    let intervalEnd = 0;
    if (reading.length > 2 && (reading[2] ?? 0) > max(reading[0], start)) {
      intervalEnd = min(round((reading[2] ?? 0) - start), elapsed);
      offset = max(offset, 0);
    }
    if (!(offset >= 0 && offset <= elapsed)) continue;

    const at = (offset + 0.5) >>> 0;
    if (at < previous) return cleanHeartRate(sortedByTime(readings), start, elapsed);
    if (at === previous) {
      if (intervalEnd <= coveredUntil) continue;
      count--; // Of two readings with one timestamp, keep the one that covers more.
    }
    if (intervalEnd > at) anyInterval = true;
    // A reading inside an earlier interval takes the rest of that interval over.
    if (intervalEnd > coveredUntil) coveredUntil = intervalEnd;
    if (at > coveredUntil) coveredUntil = at;

    time[count] = previous = at;
    until[count] = coveredUntil;
    bpm[count++] = rate;
  }

  const times = time.subarray(0, count);
  return {
    time: times,
    bpm: bpm.subarray(0, count),
    until: anyInterval ? until.subarray(0, count) : times,
  };
}

function cleanPauses(pauses: Pause[], start: number, elapsed: number): Uint32Array {
  const edges: number[] = [];
  for (const pause of sortedByTime(pauses)) {
    const from = max(round(pause[0] - start), 0);
    const to = min(round(pause[1] - start), elapsed);
    if (!(to > from)) continue;
    const last = edges.length - 1;
    if (last > 0 && from <= edges[last]) edges[last] = max(edges[last], to);
    else edges.push(from, to);
  }
  return Uint32Array.from(edges);
}
