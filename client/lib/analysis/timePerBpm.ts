import { MAX_BPM } from "@/lib/recording/clean";
import type { HeartRate } from "@/lib/recording/samples";

import { pauseMeter } from "./pauses";

/** How long a reading stands for when the next one is late. */
export const LONGEST_GAP_MS = 15_000;

/** All that zone times depend on, so a zone edit needs nothing else. */
export interface TimePerBpm {
  lowestBpm: number;
  /** Milliseconds at `lowestBpm` and at each beat above it, up to the workout's peak. */
  ms: number[];
}

export function timePerBpm({ time, until, bpm }: HeartRate, pauses: Uint32Array): TimePerBpm {
  const size = time.length;
  const ms: number[] = new Array(MAX_BPM + 1).fill(0);
  const pausedBetween = pauseMeter(pauses);
  let lowest = MAX_BPM;
  let peak = 0;

  for (let i = 0, next = time[0]; i < size; i++) {
    const from = next;
    next = i + 1 < size ? time[i + 1] : until[i];
    const late = next - from > LONGEST_GAP_MS && next - until[i] > LONGEST_GAP_MS;
    const to = late ? Math.max(until[i], from + LONGEST_GAP_MS) : next;
    const counted = to - from - pausedBetween(from, to);
    // The closing reading stands for no time, but can be the peak unless it too is in a pause.
    if (counted === 0 && (to > from || pausedBetween(from - 1, from) > 0)) continue;

    const rate = bpm[i];
    ms[rate] += counted;
    if (rate < lowest) lowest = rate;
    if (rate > peak) peak = rate;
  }
  return { lowestBpm: lowest, ms: ms.slice(lowest, peak + 1) };
}

export function heartRateFigures({ lowestBpm, ms }: TimePerBpm): {
  measuredMs: number;
  avgHr: number | null;
  maxHr: number | null;
} {
  const measuredMs = ms.reduce((total, part) => total + part, 0);
  const beats = ms.reduce((total, part, i) => total + part * (lowestBpm + i), 0);
  const maxHr = ms.length > 0 ? lowestBpm + ms.length - 1 : null;
  return { measuredMs, maxHr, avgHr: measuredMs > 0 ? Math.round(beats / measuredMs) : maxHr };
}
