import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { analyse } from "@/lib/analysis/analyse";
import { profileOf } from "@/lib/charts/profile";
import { heartRateOverTime, paceAndElevation } from "@/lib/charts/workoutCharts";
import { clean } from "@/lib/recording/clean";
import { keepFiner } from "@/lib/recording/keepFiner";
import { DamagedSamplesError, pack, unpack } from "@/lib/recording/pack";

import { anyRecording } from "./support/arbitraries";
import { opened } from "./support/recordings";

const MANY = { numRuns: 1500 };

describe("the analysis of any recording", () => {
  it("gives only finite figures, and distances that never go back", () => {
    fc.assert(
      fc.property(anyRecording, (recorded) => {
        const { trace, shape, ...summary } = opened(recorded);
        const columns = trace ? [trace.pace, trace.distanceM, shape.x, shape.y] : [];
        const figures = [
          ...Object.values(summary).flat(),
          ...columns.flatMap((column) => [...column]),
        ];
        expect(
          figures.filter((value) => typeof value === "number" && !Number.isFinite(value)),
        ).toEqual([]);
        expect(trace?.distanceM.some((metres, i, all) => metres < all[i - 1]) ?? false).toBe(false);
      }),
      MANY,
    );
  });

  it("can be charted", () => {
    fc.assert(
      fc.property(anyRecording, (recorded) => {
        const { trace, measuredMs } = opened(recorded);
        const charts = [
          trace && paceAndElevation(trace, "mi"),
          measuredMs > 0 && heartRateOverTime(clean(recorded).heartRate),
        ];
        const drawn = charts
          .filter(Boolean)
          .map((data) => profileOf(data, { width: 280, height: 96 }));
        expect(JSON.stringify(drawn)).not.toMatch(/NaN|Infinity|"at":null/);
      }),
      MANY,
    );
  });

  it("is the same when its samples are put back from storage", () => {
    fc.assert(
      fc.property(anyRecording, (recorded) => {
        const first = analyse(recorded);
        const emptied = { ...recorded, route: [], heartRate: [] };
        expect(analyse(keepFiner(emptied, unpack(first.packed), recorded.start)).summary).toEqual(
          first.summary,
        );
      }),
      MANY,
    );
  });
});

describe("packed samples", () => {
  it("come back whole, even from an unaligned view", () => {
    fc.assert(
      fc.property(anyRecording, (recorded) => {
        const samples = clean(recorded);
        expect(unpack(Uint8Array.of(0, ...pack(samples).bytes).subarray(1))).toEqual(samples);
      }),
    );
  });

  it("are refused with any byte changed or any end cut off", () => {
    fc.assert(
      fc.property(
        anyRecording,
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        (recorded, place, flips) => {
          const { bytes } = pack(clean(recorded));
          const at = place % bytes.length;
          expect(() => unpack(bytes.with(at, bytes[at] ^ flips))).toThrow(DamagedSamplesError);
          expect(() => unpack(bytes.subarray(0, at))).toThrow(DamagedSamplesError);
        },
      ),
      MANY,
    );
  });

  it("are refused when noise follows a good version number", () => {
    fc.assert(
      fc.property(fc.uint32Array({ size: "medium" }), (noise) => {
        expect(() => unpack(new Uint8Array(Uint32Array.of(1, ...noise).buffer))).toThrow(
          DamagedSamplesError,
        );
      }),
      MANY,
    );
  });
});
