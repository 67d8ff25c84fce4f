import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { draftOf, reviewDraft } from "@/lib/zones/zoneDraft";
import { calculatedZones, overlapsIn, reservePercent, zoneByBpm } from "@/lib/zones/zones";

import { anyZones } from "./support/arbitraries";

const SAVED = { maxHr: 190, restingHr: null, zones: calculatedZones(190) };
const ranges = (zones) =>
  zones.map((zone) => `${zone.lowBpm}–${zone.highBpm}${zone.isCustom ? "*" : ""}`).join(" ");

function edit({ rows = {}, ...fields }, saved = SAVED) {
  const draft = { ...draftOf(saved), ...fields };
  for (const [zone, row] of Object.entries(rows)) {
    const [low, high] = row.split("–");
    draft.rows[zone - 1] = row === "reset" ? row : { low, high };
  }
  return reviewDraft(draft, saved);
}

describe("calculated zones", () => {
  it("are tenths of max HR that meet", () => {
    expect(ranges(calculatedZones(190))).toBe("95–113 114–132 133–151 152–170 171–190");
  });

  it("round halves up", () => {
    expect(calculatedZones(175)[2].lowBpm).toBe(123);
  });

  it("can be read as shares of heart-rate reserve", () => {
    expect([40, 120, 190].map((bpm) => reservePercent(bpm, 190, 50))).toEqual([0, 50, 100]);
  });
});

it("gives every beat the custom zone, the calculated zone, or the nearest below", () => {
  fc.assert(
    fc.property(anyZones, fc.integer({ min: 30, max: 250 }), ({ zones }, bpm) => {
      const holder = (beat) => {
        const holding = zones.filter(({ lowBpm, highBpm }) => beat >= lowBpm && beat <= highBpm);
        return holding.find(({ isCustom }) => isCustom) ?? holding[0] ?? (beat && holder(beat - 1));
      };
      expect(zoneByBpm(zones)[bpm]).toBe(zones.indexOf(holder(bpm)) + 1);
    }),
  );
});

describe("editing zones", () => {
  const custom = edit({ rows: { 3: "135–150" } }).config;

  it("saves a gap, and marks the row custom", () => {
    expect(ranges(custom.zones)).toBe("95–113 114–132 135–150* 152–170 171–190");
  });

  it("recalculates around a custom zone, and saves the overlap that this causes", () => {
    const { config, canSave } = edit({ maxHr: "200" }, custom);
    expect(ranges(config.zones)).toBe("100–119 120–139 135–150* 160–179 180–200");
    expect([canSave, overlapsIn(config.zones)]).toEqual([true, [[2, 3]]]);
  });

  it("refuses a typed overlap", () => {
    const { canSave, rowFaults } = edit({ rows: { 2: "114–160", 3: "140–151" } });
    expect(canSave).toBe(false);
    expect(rowFaults[1]).toEqual({
      kind: "overlap",
      lower: 2,
      higher: 3,
      endsAt: 160,
      startsAt: 140,
    });
  });

  it("moves a boundary in one edit", () => {
    expect(edit({ rows: { 2: "114–140", 3: " 141 –151" } }).canSave).toBe(true);
  });

  it.each([
    ["140–140", "lowNotBelowHigh"],
    ["29–60", "outOfRange"],
    ["140–251", "outOfRange"],
    ["–150", "missing"],
    ["140,5–150", "notWhole"],
    ["40–60", "overlap"],
  ])("refuses Z3 as %s", (typed, kind) => {
    const { canSave, rowFaults } = edit({ rows: { 3: typed } });
    expect([canSave, rowFaults[2].kind]).toEqual([false, kind]);
  });

  it.each(["reset", "133–151"])("goes back to calculated on %s", (row) => {
    expect(edit({ rows: { 3: row } }, custom).config).toEqual(SAVED);
  });

  it("moves no zone for a resting HR, and wants it below max", () => {
    expect(edit({ restingHr: "48" }).config).toEqual({ ...SAVED, restingHr: 48 });
    expect(edit({ maxHr: "110", restingHr: "115" }).restingHrFault.kind).toBe("restingNotBelowMax");
  });
});
