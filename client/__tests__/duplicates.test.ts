import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { findDuplicates, isSameEffort } from "@/lib/weeks/duplicates";

const copy = (id, rest = {}) => ({
  id,
  start: 0,
  end: 1800,
  measuredMs: 1000,
  fixCount: 0,
  sourceName: "rare",
  choice: 0,
  ...rest,
});
const settle = (...workouts) =>
  Object.fromEntries(
    findDuplicates(
      workouts,
      new Map([
        ["usual", 9],
        ["rare", 2],
      ]),
    ),
  );

describe("an effort recorded twice", () => {
  it("is one that overlaps by more than half of the shorter", () => {
    expect(
      settle(copy("a"), copy("b", { start: 4, end: 1802 }), copy("c", { start: 1860, end: 3600 })),
    ).toEqual({ b: "a" });
    expect(settle(copy("a"), copy("b", { start: 1700, end: 1900 }))).toEqual({});
  });

  it.each([
    ["more heart rate, over a route", { measuredMs: 899, fixCount: 9 }, {}],
    [
      "a route, within 10% of heart rate",
      { sourceName: "usual" },
      { measuredMs: 900, fixCount: 9 },
    ],
    ["the source with more workouts", {}, { measuredMs: 950, sourceName: "usual" }],
    [
      "the runner's latest choice, over all else",
      { choice: 1, fixCount: 9 },
      { choice: 2, measuredMs: 0 },
    ],
  ])("counts the copy with %s", (_, loser, winner) => {
    expect(settle(copy("a", loser), copy("b", winner))).toEqual({ a: "b" });
  });

  it("counts both halves when they are richer than one long copy", () => {
    const long = copy("long", { end: 3700, measuredMs: 0 });
    expect(settle(long, copy("a"), copy("b", { start: 1900, end: 3700 }))).toEqual({ long: "a" });
  });

  it("counts once, in whatever order workouts come", () => {
    const anyWorkouts = fc
      .array(
        fc.record({
          start: fc.nat(60),
          length: fc.nat(30),
          measuredMs: fc.integer({ min: 80, max: 100 }),
          fixCount: fc.nat(1),
          sourceName: fc.constantFrom("usual", "rare"),
        }),
      )
      .map((rows) => rows.map((row, i) => copy(`w${i}`, { ...row, end: row.start + row.length })))
      .chain((all) =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
      );
    fc.assert(
      fc.property(anyWorkouts, ([workouts, shuffled]) => {
        const duplicates = settle(...workouts);
        const counted = workouts.filter(({ id }) => !duplicates[id]);
        expect(settle(...shuffled)).toEqual(duplicates);
        for (const workout of workouts) {
          const hasCountedTwin = counted.some(
            (other) => other !== workout && isSameEffort(workout, other),
          );
          expect(hasCountedTwin).toBe(workout.id in duplicates);
        }
      }),
    );
  });
});
