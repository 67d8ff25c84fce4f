import { sum } from "es-toolkit";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseNumber } from "@/lib/numbers/parseNumber";
import { percentages, roundParts } from "@/lib/numbers/rounding";
import { formatClock, formatDistance, formatPace } from "@/lib/numbers/units";

describe("showing figures", () => {
  it("carries rounded seconds into minutes and hours", () => {
    expect([formatPace(359.6, "km"), formatClock(3599.5), formatClock(0)]).toEqual([
      "6:00",
      "1:00:00",
      "0:00",
    ]);
  });

  it("converts to miles", () => {
    expect([formatPace(360, "mi"), formatDistance(42_195, "mi")]).toEqual(["9:39", "26.22"]);
  });

  it("rounds parts so that they add up to the rounded total", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(50_000_000), { minLength: 1 }), (parts) => {
        const minutes = roundParts(parts, 60_000);
        expect(sum(minutes)).toBe(Math.round(sum(parts) / 60_000));
        expect(minutes.every((whole, i) => Math.abs(whole - parts[i] / 60_000) < 1)).toBe(true);
        expect(sum(percentages(parts))).toBe(sum(parts) > 0 ? 100 : 0);
      }),
    );
  });
});

describe("reading a typed number", () => {
  const limits = { min: 0, max: 5000, fractional: true, unit: "km" };

  it.each([
    "16.1",
    "16,1",
    " 16.1 ",
    "16, 1",
    "\u00A016,10\u202F",
    "16.1 KM",
    "１６．１",
    "+016.100",
  ])("reads %j as 16.1", (text) => {
    expect(parseNumber(text, limits)).toEqual({ value: 16.1 });
  });

  it.each([
    ["42,195", 42.195],
    ["1 000", 1000],
    [",5", 0.5],
    ["5.", 5],
  ])("reads %j as %d", (text, value) => {
    expect(parseNumber(text, limits)).toEqual({ value });
  });

  it.each([
    ["1,500", "ambiguous"],
    ["1.500", "ambiguous"],
    ["ten", "notANumber"],
    ["1 6", "notANumber"],
    ["1e3", "notANumber"],
    ["1.2.3", "notANumber"],
    ["5 mi", "notANumber"],
    ["−5", "outOfRange"],
    ["  ", "missing"],
  ])("names the trouble with %j", (text, kind) => {
    expect(parseNumber(text, limits).fault.kind).toBe(kind);
  });
});
