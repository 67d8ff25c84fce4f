import type { Trace } from "@/lib/analysis/trace";
import { METRES_PER, secondsPerUnit, SHORT_UNIT, type Units } from "@/lib/numbers/units";
import { spansIntervals, type HeartRate } from "@/lib/recording/samples";

import type { ProfileData } from "./profile";

const SECONDS = { factor: 1 / 1000, isTime: true };
/** A route shorter than this went nowhere, and is charted over time. */
const SHORTEST_CHARTED_M = 100;
const LONGEST_BRIDGED_GAP_MS = 60_000;
const INTERVAL_STEP_MS = 5000;

export function paceAndElevation(trace: Trace, units: Units): ProfileData {
  const { distanceM, time, pace, altitude } = trace;
  const coveredM = distanceM[distanceM.length - 1] - distanceM[0];
  return {
    along:
      coveredM >= SHORTEST_CHARTED_M
        ? { values: distanceM, factor: 1 / METRES_PER[units], unit: units }
        : { values: time, ...SECONDS },
    line: {
      values: pace,
      factor: secondsPerUnit(1, units),
      isTime: true,
      leastSpan: 100,
      outliers: 0.02,
      lowOnTop: true,
    },
    fill: {
      values: altitude,
      factor: 1 / METRES_PER[SHORT_UNIT[units]],
      unit: SHORT_UNIT[units],
      leastSpan: 30,
    },
  };
}

/** A reading that spans an interval is repeated across it, so the cursor can rest anywhere in it. */
function spread({ time, until, bpm }: HeartRate): { time: number[]; bpm: number[] } {
  const points = { time: [] as number[], bpm: [] as number[] };
  time.forEach((from, i) => {
    const to = Math.min(until[i], (time[i + 1] ?? Infinity) - 1);
    for (let at = from; at <= to; at += INTERVAL_STEP_MS) {
      points.time.push(at);
      points.bpm.push(bpm[i]);
    }
  });
  return points;
}

export function heartRateOverTime(heartRate: HeartRate): ProfileData {
  const { time, bpm } = spansIntervals(heartRate) ? spread(heartRate) : heartRate;
  return {
    along: { values: time, ...SECONDS, longestGap: LONGEST_BRIDGED_GAP_MS },
    line: { values: bpm, factor: 1, leastSpan: 20, outliers: 0 },
  };
}
