import { parseNumber, parseOptionalNumber, type NumberFault } from "@/lib/numbers/parseNumber";
import { MAX_BPM, MIN_BPM } from "@/lib/recording/clean";

import {
  calculatedZones,
  MAX_HR_LIMITS,
  overlapsIn,
  RESTING_HR_LIMITS,
  type Zone,
  type ZoneConfig,
  type ZoneRange,
} from "./zones";

export interface TypedRange {
  low: string;
  high: string;
}

/** What the runner has done to a row since the last save. */
export type RowEdit = "untouched" | "reset" | TypedRange;

export interface ZoneDraft {
  maxHr: string;
  restingHr: string;
  rows: RowEdit[];
}

export type ZoneFault =
  | NumberFault
  | { kind: "lowNotBelowHigh" }
  | { kind: "restingNotBelowMax" }
  | { kind: "overlap"; lower: Zone; higher: Zone; endsAt: number; startsAt: number };

export interface ReviewedDraft {
  /** What saving would store. A field that cannot be read keeps its saved value. */
  config: ZoneConfig;
  maxHrFault?: ZoneFault;
  restingHrFault?: ZoneFault;
  rowFaults: (ZoneFault | undefined)[];
  canSave: boolean;
}

const BOUND_LIMITS = { min: MIN_BPM, max: MAX_BPM };

export function draftOf({ maxHr, restingHr, zones }: ZoneConfig): ZoneDraft {
  return {
    maxHr: String(maxHr),
    restingHr: String(restingHr ?? ""),
    rows: zones.map(() => "untouched"),
  };
}

function reviewRow(
  edit: RowEdit,
  saved: ZoneRange,
  calculated: ZoneRange,
): { range: ZoneRange; changed: boolean; fault?: ZoneFault } {
  const standing = saved.isCustom ? saved : calculated;
  if (edit === "untouched") return { range: standing, changed: false };
  if (edit === "reset") return { range: calculated, changed: saved.isCustom };

  const low = parseNumber(edit.low, BOUND_LIMITS);
  const high = parseNumber(edit.high, BOUND_LIMITS);
  if (low.fault || high.fault) {
    return { range: standing, changed: false, fault: low.fault ?? high.fault };
  }
  if (low.value >= high.value) {
    return { range: standing, changed: false, fault: { kind: "lowNotBelowHigh" } };
  }
  const range = [standing, calculated].find(
    ({ lowBpm, highBpm }) => lowBpm === low.value && highBpm === high.value,
  ) ?? { lowBpm: low.value, highBpm: high.value, isCustom: true };
  return { range, changed: range !== standing };
}

export function reviewDraft(draft: ZoneDraft, saved: ZoneConfig): ReviewedDraft {
  const max = parseNumber(draft.maxHr, MAX_HR_LIMITS);
  const maxHr = max.value ?? saved.maxHr;
  const resting = parseOptionalNumber(draft.restingHr, RESTING_HR_LIMITS);
  const restingHrFault: ZoneFault | undefined =
    (resting.value ?? 0) >= maxHr ? { kind: "restingNotBelowMax" } : resting.fault;

  const rows = calculatedZones(maxHr).map((calculated, index) =>
    reviewRow(draft.rows[index], saved.zones[index], calculated),
  );
  const zones = rows.map((row) => row.range);
  const rowFaults = rows.map((row) => row.fault);

  // An overlap that only a new max HR has caused is saved, and flagged afterwards.
  for (const [lower, higher] of overlapsIn(zones)) {
    const typed = [lower, higher].find((zone) => rows[zone - 1].changed);
    if (!typed) continue;
    const bounds = { endsAt: zones[lower - 1].highBpm, startsAt: zones[higher - 1].lowBpm };
    rowFaults[typed - 1] ??= { kind: "overlap", lower, higher, ...bounds };
  }

  return {
    config: { maxHr, restingHr: restingHrFault ? saved.restingHr : (resting.value ?? null), zones },
    maxHrFault: max.fault,
    restingHrFault,
    rowFaults,
    canSave: !max.fault && !restingHrFault && rowFaults.every((fault) => !fault),
  };
}
