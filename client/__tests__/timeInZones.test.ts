import { sum } from "es-toolkit";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { calculatedZones } from "@/lib/zones/zones";
import { effortShares } from "@/lib/zones/zoneTimes";

import { anyRecording, anyZones } from "./support/arbitraries";
import { beats, northwards, opened, recording } from "./support/recordings";

const workout = (parts, zones?) => opened(recording(parts), zones);

describe("time in zones", () => {
  it("counts a beat under Z1 as below it, and its low bound as in it", () => {
    expect(workout({ heartRate: beats([60, 94], [60, 95]) }).zoneSeconds).toEqual([
      60, 60, 0, 0, 0, 0,
    ]);
  });

  it("counts readings above max HR as Z5", () => {
    expect(workout({ heartRate: beats([60, 171], [60, 190], [60, 197]) }).zoneSeconds[5]).toBe(180);
  });

  it("gives an overlap to the custom zone, and a gap to the zone below", () => {
    const zones = calculatedZones(200).with(2, { lowBpm: 135, highBpm: 150, isCustom: true });
    expect(workout({ heartRate: beats([60, 137], [60, 155]) }, zones).zoneSeconds[3]).toBe(120);
  });

  it("caps a gap between readings at 15 s", () => {
    const heartRate = [
      [0, 120],
      [1500, 145],
      [1505, 145],
    ];
    expect(workout({ heartRate }).zoneSeconds).toEqual([0, 0, 15, 5, 0, 0]);
  });

  it("accounts for the time after the sensor drops out", () => {
    const run = workout({ seconds: 1800, heartRate: beats([1200, 140]) });
    expect([run.zoneSeconds[3], run.unmeasuredMs]).toEqual([1200, 600_000]);
  });

  it("ignores readings after the end", () => {
    const run = workout({ seconds: 600, heartRate: beats([720, 140]) });
    expect([sum(run.zoneSeconds), run.unmeasuredMs]).toEqual([600, 0]);
  });

  it("lets a condensed reading cover its interval and its points, and marks it approximate", () => {
    const heartRate = [0, 450, 900, 1350].map((from) => [from, 140, from + 450]);
    const run = workout({ heartRate, route: northwards([1800, 3]) });
    expect([run.zoneSeconds[3], run.approximate]).toEqual([1800, true]);
    expect(new Set(run.trace.bpm)).toEqual(new Set([140]));
  });

  it("clips an interval that reaches past either end", () => {
    expect(workout({ seconds: 600, heartRate: [[-100, 140, 900]] }).zoneSeconds[3]).toBe(600);
  });

  it("keeps an interval covered when a single reading falls inside it", () => {
    const run = workout({
      seconds: 600,
      heartRate: [
        [0, 140, 600],
        [100, 141],
      ],
    });
    expect(run.zoneSeconds[3]).toBe(600);
  });

  it("weights the average by time and not by readings", () => {
    expect(workout({ heartRate: beats([60, 120, 10], [60, 180]) }).avgHr).toBe(150);
  });

  it("leaves out what the watch measured while paused", () => {
    const run = workout({
      heartRate: beats([100, 140], [200, 185], [100, 140]),
      pauses: [
        [100, 250],
        [200, 300],
      ],
    });
    expect(run).toMatchObject({ durationSec: 200, avgHr: 140, maxHr: 140, unmeasuredMs: 0 });
    expect(run.zoneSeconds).toEqual([0, 0, 0, 200, 0, 0]);
  });

  it.each([
    ["the store's duration", 500, 200],
    ["the elapsed time when the duration is longer", 900, 300],
    ["the measured time when the duration is shorter", 100, 0],
  ])("takes as the whole %s", (_, durationSec, unmeasured) => {
    const run = workout({ seconds: 600, durationSec, heartRate: beats([300, 140]) });
    expect(run.unmeasuredMs).toBe(unmeasured * 1000);
  });

  it("sorts, rounds and drops readings", () => {
    const heartRate = [
      [10, 132.5],
      [0, 120],
      [0, 180],
      [4, 29],
      [6, 251],
      [8, NaN],
      [20, 133],
    ];
    expect(workout({ heartRate }).zoneSeconds).toEqual([0, 0, 10, 10, 0, 0]);
  });

  it("groups zones into easy, moderate and hard", () => {
    expect(effortShares([999, 60, 180, 15, 30, 15])).toEqual({ easy: 80, moderate: 5, hard: 15 });
  });

  it("puts each measured millisecond in one zone, and never more than elapsed", () => {
    fc.assert(
      fc.property(anyRecording, anyZones, (recorded, { zones }) => {
        const run = opened(recorded, zones);
        expect(sum(run.zoneMs)).toBe(run.measuredMs);
        expect(run.measuredMs + run.unmeasuredMs).toBeLessThanOrEqual(run.end - run.start);
      }),
    );
  });

  it("agrees with a count made second by second", () => {
    const readings = fc.uniqueArray(fc.tuple(fc.nat(300), fc.integer({ min: 80, max: 200 })), {
      selector: ([second]) => second,
      size: "medium",
    });
    fc.assert(
      fc.property(
        readings,
        fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { maxLength: 3 }),
        (heartRate, pauses) => {
          const sorted = heartRate.toSorted((a, b) => a[0] - b[0]);
          const expected = [0, 0, 0, 0, 0, 0];
          for (let second = 0; second < (sorted.at(-1)?.[0] ?? 0); second++) {
            const latest = sorted.findLast(([at]) => at <= second);
            if (!latest || second - latest[0] >= 15) continue;
            if (pauses.some(([from, to]) => second >= from && second < to)) continue;
            expected[[95, 114, 133, 152, 171].filter((low) => latest[1] >= low).length]++;
          }
          expect(workout({ seconds: 300, heartRate, pauses }).zoneSeconds).toEqual(expected);
        },
      ),
    );
  });
});
