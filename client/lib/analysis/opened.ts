import { boundsOf } from "@/lib/map/area";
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
  const bounds = boundsOf(trace);
  return {
    heartRate: samples.heartRate,
    route: bounds && { trace, shape: shapeOf(trace, bounds) },
  };
}
