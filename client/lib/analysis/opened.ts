import { shapeOf, type Shape } from "@/lib/map/shape";
import type { HeartRate, Samples } from "@/lib/recording/samples";

import type { Summary } from "./analyse";
import { traceOf, type Trace } from "./trace";

export interface OpenedRoute {
  trace: Trace;
  shape: Shape;
}

/** What the detail screen and the share card draw from. */
export interface OpenedSamples {
  heartRate: HeartRate;
  route: OpenedRoute | null;
}

export function openSamples(samples: Samples, workout: Summary): OpenedSamples {
  const trace = traceOf(samples, workout);
  return {
    heartRate: samples.heartRate,
    route: trace.time.length > 0 ? { trace, shape: shapeOf(trace) } : null,
  };
}
