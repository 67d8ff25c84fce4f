import { IN_PAUSE } from "@/lib/analysis/steps";
import type { Trace } from "@/lib/analysis/trace";
import { usualRange, type Range } from "@/lib/numbers/series";
import { zoneByBpm, type ZoneTable } from "@/lib/zones/zones";

export const COLOURINGS = ["zone", "pace", "heartRate"] as const;
export type Colouring = (typeof COLOURINGS)[number];

export const RAMP_STEPS = 6;
/** The shade of a step that was not run: a recorded pause or a GPS jump. */
export const GAP = 255;

const OUTLYING_SHARE = 0.05;
const NARROWEST_RAMP = { pace: 30, heartRate: 12 };

export interface Shading {
  /** For the step that ends at each point: `GAP`, 0 for no value, or its zone or ramp step from 1. */
  shades: Uint8Array;
  /** The values at the ramp's gentle and hard ends. */
  ramp: Range | null;
}

export function shadingOf(trace: Trace, colouring: Colouring, zones: ZoneTable): Shading {
  const values = colouring === "pace" ? trace.pace : trace.bpm;
  let ramp: Range | null = null;
  let shadeOf: (value: number) => number;

  if (colouring === "zone") {
    const zoneOf = zoneByBpm(zones);
    shadeOf = (bpm) => zoneOf[bpm];
  } else {
    const usual = usualRange(values, OUTLYING_SHARE, NARROWEST_RAMP[colouring]);
    ramp = usual && colouring === "pace" ? [usual[1], usual[0]] : usual;
    const [gentle, hard] = ramp ?? [0, 1];
    shadeOf = (value) => {
      const step = ((value - gentle) / (hard - gentle)) * RAMP_STEPS;
      return step < 0 ? 1 : step >= RAMP_STEPS ? RAMP_STEPS : (step | 0) + 1;
    };
  }

  const { step } = trace;
  const shades = new Uint8Array(values.length);
  for (let i = 0; i < shades.length; i++) {
    shades[i] = step[i] >= IN_PAUSE ? GAP : values[i] > 0 ? shadeOf(values[i]) : 0;
  }
  return { shades, ramp };
}
