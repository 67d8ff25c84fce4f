import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { PAUSED, WEAK_GPS } from "@/lib/analysis/pace";
import { sidesInMetres } from "@/lib/map/projection";

import { fix, northwards, opened, recording } from "./support/recordings";

const workout = (parts) => opened(recording(parts));

describe("distance", () => {
  it("drops a lone stray fix and joins its neighbours", () => {
    const run = workout({
      route: northwards([300, 3])
        .with(150, fix(150, 500, 450))
        .with(200, fix(200, -90, 600)),
    });
    expect(run.distanceM).toBeCloseTo(900, 1);
    expect(sidesInMetres(run.shape.box)[0]).toBe(0);
    expect([...run.trace.time.slice(148, 152)]).toEqual([148_000, 149_000, 151_000, 152_000]);
  });

  it("crosses the antimeridian the short way", () => {
    const run = workout({
      route: [
        [0, -16.8, 179.9995],
        [40, -16.8, -179.9995],
      ],
    });
    expect(Math.round(run.distanceM)).toBe(106);
    expect(Math.round(sidesInMetres(run.shape.box)[0])).toBe(106);
    expect(run.shape.x[1] - run.shape.x[0]).toBeCloseTo(0.001 / 360, 10);
  });

  it("has no route with fewer than two usable fixes", () => {
    const route = [
      [0, 0, 0],
      [1, 0, 0],
      [2, NaN, 8],
      [3, 91, 8],
      [4, 50, 181],
      [5, 50, 8],
      [5, 50.1, 8],
    ];
    expect(workout({ route })).toMatchObject({ fixCount: 0, distanceM: 0, avgPaceSecPerKm: null });
  });

  it.each([
    ["run", 11],
    ["cycle", 35],
    ["other", 60],
  ])("takes a %s step over %i m/s for a jump", (type, limit) => {
    const length = (speed) =>
      workout({ type, route: northwards([10, 3], [1, speed], [10, 3]) }).distanceM;
    expect(length(limit - 0.5)).toBeCloseTo(60 + limit - 0.5, 1);
    expect(length(limit + 0.5)).toBeCloseTo(60, 1);
  });

  it("adds nothing for a walk during a recorded pause", () => {
    const run = workout({
      route: northwards([100, 3], [100, 1.5], [100, 3]),
      pauses: [[100, 200]],
    });
    expect(run.distanceM).toBeCloseTo(600, 1);
    expect([run.durationSec, run.trace.pace[150]]).toEqual([200, PAUSED]);
  });

  it("keeps the store's totals, unless they are 0", () => {
    const route = northwards([300, 3]);
    expect(workout({ route, distanceM: 880, durationSec: 290 })).toMatchObject({
      distanceM: 880,
      durationSec: 290,
    });
    expect(workout({ route, distanceM: 0, durationSec: 0 })).toMatchObject({
      distanceM: expect.closeTo(900, 1),
      durationSec: 300,
    });
  });

  it.each([
    [940, 940],
    [760, 760],
    [960, 900],
    [740, 900],
  ])("ends a 900 m route of a %i m workout at %i m", (distanceM, last) => {
    expect(workout({ route: northwards([300, 3]), distanceM }).trace.distanceM.at(-1)).toBeCloseTo(
      last,
      1,
    );
  });

  it("starts a route whose first fix came late at the missing distance", () => {
    const { trace } = workout({ route: northwards([600, 3]).slice(200), distanceM: 1800 });
    expect([trace.distanceM[0], trace.distanceM.at(-1)].map(Math.round)).toEqual([600, 1800]);
  });

  it("starts at zero when the route was cut short at its end instead", () => {
    expect(
      workout({ route: northwards([300, 3]).slice(5), seconds: 900, distanceM: 2700 }).trace
        .distanceM[0],
    ).toBe(0);
  });
});

describe("pace", () => {
  it("leaves a stop out, on average and just after it", () => {
    const { avgPaceSecPerKm, trace } = workout({
      route: northwards([300, 10 / 3], [120, 0], [300, 10 / 3]),
    });
    expect([avgPaceSecPerKm, trace.pace[421]].map(Math.round)).toEqual([300, 300]);
    expect(trace.pace[360]).toBe(PAUSED);
  });

  it("takes a fix repeated for under 3 s as moving, and for 3 s as a stop", () => {
    const stopped = (seconds) =>
      workout({ route: northwards([60, 3], [seconds, 0], [60, 3]) }).trace.pace.filter(
        (pace) => pace === PAUSED,
      ).length;
    expect([stopped(2), stopped(3)]).toEqual([0, 3]);
  });

  it("cuts the window at exactly 100 m", () => {
    const { trace } = workout({ route: [fix(0, 0, 0), fix(100, 0, 200), fix(110, 0, 250)] });
    expect(trace.pace[2]).toBeCloseTo(350, 0);
  });

  it("gives the first 100 m the pace of all of it", () => {
    const { trace } = workout({ route: northwards([25, 2], [100, 5]) });
    expect([0, 10, 30].map((i) => Math.round(trace.pace[i]))).toEqual([350, 350, 350]);
  });

  it("gives a route under 100 m its own pace", () => {
    expect(workout({ route: northwards([20, 2]) }).trace.pace[5]).toBeCloseTo(500, 0);
  });

  it("has none from 10 s before a jump until 100 m after it", () => {
    const { pace } = workout({ route: northwards([100, 3], [1, 80], [100, 3]) }).trace;
    expect([pace.indexOf(WEAK_GPS), pace.lastIndexOf(WEAK_GPS)]).toEqual([90, 134]);
    expect([pace[89], pace[135]].map(Math.round)).toEqual([333, 333]);
  });

  it("averages a treadmill run from its totals", () => {
    expect(workout({ seconds: 1800, durationSec: 1500, distanceM: 5000 }).avgPaceSecPerKm).toBe(
      300,
    );
  });

  it("does not take a treadmill run with GPS left on for a stop", () => {
    const route = northwards([20, 1], [1480, 0]);
    expect(workout({ route, distanceM: 5000 }).avgPaceSecPerKm).toBe(300);
  });

  it("reads an even speed at every point, however unevenly it was sampled", () => {
    const gaps = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 30, maxLength: 60 });
    fc.assert(
      fc.property(fc.double({ min: 1, max: 7, noNaN: true }), gaps, (speed, seconds) => {
        let at = 0;
        const route = [0, ...seconds].map((gap) => fix((at += gap), 0, at * speed));
        const { pace } = workout({ route }).trace;
        expect(pace.every((value) => Math.abs((value * speed) / 1000 - 1) < 0.001)).toBe(true);
      }),
    );
  });
});

it("gives a point the nearest heart rate within 10 s", () => {
  const { bpm } = workout({
    route: northwards([100, 3]),
    heartRate: [
      [20, 120],
      [26, 150],
    ],
  }).trace;
  expect([9, 10, 22, 24, 36, 37].map((second) => bpm[second])).toEqual([0, 120, 120, 150, 150, 0]);
});
