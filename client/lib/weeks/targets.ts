import type { NumberLimits } from "@/lib/numbers/parseNumber";

/** Weekly minutes wanted in Z1 to Z5, null where there is no target. */
export type Targets = (number | null)[];

export const TARGET_LIMITS: NumberLimits = { min: 0, max: 7 * 24 * 60, unit: "min" };
