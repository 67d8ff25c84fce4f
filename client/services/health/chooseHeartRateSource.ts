import { maxBy } from "es-toolkit/array";

import { heartRateFigures, timePerBpm } from "@/lib/analysis/timePerBpm";
import { clean } from "@/lib/recording/clean";
import type { Reading } from "@/lib/recording/recording";
import type { Period } from "@/lib/weeks/calendar";

/**
 * Sensors disagree, so one source's readings are used and never a blend: the workout's own, unless
 * another covers more than twice as much of it.
 */
export function chooseHeartRateSource(
  bySource: Record<string, Reading[]>,
  ownSource: string,
  workout: Period,
): string | undefined {
  const sources = Object.keys(bySource).sort();
  if (sources.length < 2) return sources[0];
  return maxBy(sources, (source) => {
    const { heartRate, pauses } = clean({
      ...workout,
      heartRate: bySource[source],
      route: [],
      pauses: [],
    });
    const { measuredMs } = heartRateFigures(timePerBpm(heartRate, pauses));
    return source === ownSource ? 2 * measuredMs + 1 : measuredMs;
  });
}
