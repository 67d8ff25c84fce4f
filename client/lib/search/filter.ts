import * as z from "zod/mini";

import { parseOptionalNumber, type NumberFault, type Parsed } from "@/lib/numbers/parseNumber";
import { hundredths, METRES_PER, UNITS, type Units } from "@/lib/numbers/units";
import { WORKOUT_TYPES } from "@/lib/recording/recording";

const LONGEST_SEARCH = 5000;

/** A distance stays in the units it was typed in, so a change of units changes no result. */
const boundSchema = z.nullable(z.object({ value: z.number(), units: z.enum(UNITS) }));
const daySchema = z.nullable(z.iso.date());

export const searchFilterSchema = z.object({
  minDistance: boundSchema,
  maxDistance: boundSchema,
  fromDate: daySchema,
  toDate: daySchema,
  types: z.array(z.enum(WORKOUT_TYPES)),
  area: z.nullable(
    z.object({ minLat: z.number(), maxLat: z.number(), minLon: z.number(), maxLon: z.number() }),
  ),
});

export type SearchFilter = z.infer<typeof searchFilterSchema>;
export type DistanceBound = NonNullable<SearchFilter["minDistance"]>;

export const NO_FILTER: SearchFilter = {
  minDistance: null,
  maxDistance: null,
  fromDate: null,
  toDate: null,
  types: [],
  area: null,
};

/** The filter while it is edited. A distance is text from the moment it is typed in. */
export interface FilterDraft extends Omit<SearchFilter, "minDistance" | "maxDistance"> {
  minDistance: DistanceBound | string | null;
  maxDistance: DistanceBound | string | null;
}

export type FilterFault = NumberFault | { kind: "minAboveMax" | "fromAfterTo" };

export interface ReviewedFilter {
  /** Null while there is a fault. */
  filter: SearchFilter | null;
  faults: { minDistance?: FilterFault; maxDistance?: FilterFault; dates?: FilterFault };
}

function metresOf({ value, units }: DistanceBound): number {
  return value * METRES_PER[units];
}

export function boundText(bound: FilterDraft["minDistance"], units: Units): string {
  if (bound === null || typeof bound === "string") return bound ?? "";
  return String(bound.units === units ? bound.value : hundredths(metresOf(bound), units) / 100);
}

function parseBound(bound: FilterDraft["minDistance"], units: Units): Parsed<DistanceBound | null> {
  if (typeof bound !== "string") return { value: bound };
  const limits = { min: 0, max: LONGEST_SEARCH, fractional: true, unit: units };
  const { value, fault } = parseOptionalNumber(bound, limits);
  return fault ? { fault } : { value: value === null ? null : { value, units } };
}

export function reviewFilter(draft: FilterDraft, units: Units): ReviewedFilter {
  const min = parseBound(draft.minDistance, units);
  const max = parseBound(draft.maxDistance, units);
  const { fromDate, toDate } = draft;
  const crossed = min.value && max.value && metresOf(min.value) > metresOf(max.value);
  const faults: ReviewedFilter["faults"] = {
    minDistance: crossed ? { kind: "minAboveMax" } : min.fault,
    maxDistance: max.fault,
    dates: fromDate && toDate && fromDate > toDate ? { kind: "fromAfterTo" } : undefined,
  };
  const filter = { ...draft, minDistance: min.value ?? null, maxDistance: max.value ?? null };
  return { filter: Object.values(faults).some(Boolean) ? null : filter, faults };
}
