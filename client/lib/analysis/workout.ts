import type { ZoneTimes } from "@/lib/zones/zoneTimes";

import type { Summary } from "./analyse";

/** A stored workout, as lists and totals see it. */
export interface Workout extends Summary {
  zoneMs: ZoneTimes;
  /** The recording of the same effort that counts in place of this one. */
  duplicateOf: string | null;
}
