import type { WorkoutType } from "@/lib/recording/recording";
import type { HeartRate, Route, Samples } from "@/lib/recording/samples";

import { trailingPace } from "./pace";
import { STOPPED, TOP_SPEED, walk, type Steps } from "./steps";

const HEART_RATE_REACH_MS = 10_000;

/** A route with the figures at each of its points. */
export interface Trace extends Route {
  /** The kind of the step that ends at each point. */
  step: Uint8Array;
  distanceM: Float64Array;
  /** Seconds per kilometre, `PAUSED` or `WEAK_GPS`. */
  pace: Float32Array;
  /** 0 where no reading is near. */
  bpm: Uint8Array;
}

export function traceOf(
  samples: Samples,
  workout: { type: WorkoutType; distanceM: number },
): Trace {
  const { route, steps } = walk(samples.route, samples.pauses, workout.type);
  const share = steps.routeM / workout.distanceM;
  const agrees = share >= 0.95 && share <= 1.2;
  const scale = agrees ? 1 / share : 1;
  const missingM = agrees ? 0 : Math.max(0, workout.distanceM - steps.routeM);
  // A first fix is late enough only if the missing distance could have been covered before it.
  const startsLate = missingM <= (route.time[0] / 1000) * TOP_SPEED[workout.type];
  return {
    ...route,
    step: steps.kind,
    distanceM: distanceSoFar(steps, scale, startsLate ? missingM : 0),
    pace: trailingPace(route.time, steps, scale),
    bpm: nearestHeartRate(route.time, samples.heartRate),
  };
}

function distanceSoFar({ lengthM, kind }: Steps, scale: number, startM: number): Float64Array {
  const distanceM = new Float64Array(kind.length);
  let total = startM;
  for (let i = 0, size = kind.length; i < size; i++) {
    if (kind[i] <= STOPPED) total += lengthM[i] * scale;
    distanceM[i] = total;
  }
  return distanceM;
}

function nearestHeartRate(pointTime: Uint32Array, { time, until, bpm }: HeartRate): Uint8Array {
  const nearest = new Uint8Array(pointTime.length);
  const readings = time.length;
  let next = 0;
  let nextStart = readings > 0 ? time[0] : Infinity;
  let lastEnd = -Infinity;

  for (let i = 0, size = pointTime.length; i < size; i++) {
    const at = pointTime[i];
    while (nextStart <= at) {
      lastEnd = until[next++];
      nextStart = next < readings ? time[next] : Infinity;
    }
    if (at - lastEnd <= nextStart - at) {
      if (at - lastEnd <= HEART_RATE_REACH_MS) nearest[i] = bpm[next - 1];
    } else if (nextStart - at <= HEART_RATE_REACH_MS) {
      nearest[i] = bpm[next];
    }
  }
  return nearest;
}
