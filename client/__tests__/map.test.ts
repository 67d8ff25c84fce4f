import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { fitCamera, isInView, toScreen, toWorld, zoomed } from "@/lib/map/camera";
import { draggedPoint, nearestPoint } from "@/lib/map/nearest";
import { pinsFor } from "@/lib/map/places";
import { boxAround, metresPerWorldUnit, worldX, worldY } from "@/lib/map/projection";
import { scaleBarFor } from "@/lib/map/scaleBar";
import { GAP, shadingOf } from "@/lib/map/shading";
import { pointOf } from "@/lib/map/shape";
import { stretchesOf, toleranceForWhole } from "@/lib/map/stretches";
import { calculatedZones } from "@/lib/zones/zones";

import { beats, circling, fix, northwards, opened, recording } from "./support/recordings";

const size = { width: 390, height: 400 };
const workout = (parts) => opened(recording(parts));
const shaded = (run, colouring = "zone") => shadingOf(run.trace, colouring, calculatedZones(190));
const worldAt = (east, north) => {
  const [, lat, lon] = fix(0, east, north);
  return { x: worldX(lon), y: worldY(lat) };
};
const outAndBack = (apart) =>
  Array.from({ length: 601 }, (_, s) =>
    s <= 300 ? fix(s, 0, s * 3) : fix(s, apart, (600 - s) * 3),
  );

describe("thinning", () => {
  it("keeps a turnaround and each change of colour, and little else", () => {
    const run = workout({ route: outAndBack(0), heartRate: beats([77, 120], [523, 160]) });
    const stretches = stretchesOf(
      run.shape,
      shaded(run).shades,
      2 / metresPerWorldUnit(run.shape.y[0]),
    );
    expect(stretches.map(({ shade, points }) => [shade, points[0], points.at(-1)])).toEqual([
      [2, 0, 76],
      [4, 76, 600],
    ]);
    expect(stretches[1].points).toContain(300);
    expect(stretches[1].points.length).toBeLessThan(10);
  });

  it.each([
    [19_999, 20_000],
    [45_000, 20_000],
  ])("hands a map %i seconds of route as about %i points", (seconds, expected) => {
    const run = workout({ route: circling({ radius: 900, seconds }) });
    const [{ points }] = stretchesOf(run.shape, shaded(run).shades, toleranceForWhole(run.shape));
    expect(Math.abs(points.length - expected)).toBeLessThan(20);
    expect(run.trace.pace).toHaveLength(seconds + 1);
  });
});

describe("colouring", () => {
  it("does not let one outlier flatten the ramp", () => {
    const run = workout({
      route: northwards([600, 3]),
      heartRate: beats([300, 120], [1, 245], [299, 150]),
    });
    const { ramp, shades } = shaded(run, "heartRate");
    expect([ramp, shades[100], shades[500]]).toEqual([[120, 150], 1, 6]);
  });

  it("puts the faster pace at the hard end, and draws a pause as a gap", () => {
    const { shades } = shaded(
      workout({ route: northwards([300, 2.5], [300, 4]), pauses: [[200, 220]] }),
      "pace",
    );
    expect([shades[100], shades[210], shades[500]]).toEqual([1, GAP, 6]);
  });
});

describe("the marker", () => {
  it("stays on the way out when dragged nearer to the way back, where a tap would go", () => {
    const { shape, trace } = workout({ route: outAndBack(6) });
    expect(nearestPoint(shape, worldAt(6, 330))).toBe(490);
    expect(draggedPoint(shape, trace.distanceM, 100, worldAt(6, 330))).toBe(110);
  });

  it("goes on to the next lap only by being dragged round", () => {
    const { shape, trace } = workout({
      route: circling({ radius: 200 / Math.PI, seconds: 500, speed: 4 }),
    });
    let index = 210;
    for (let onFirstLap = 20; onFirstLap <= 120; onFirstLap += 10) {
      index = draggedPoint(shape, trace.distanceM, index, pointOf(shape, onFirstLap % 100));
      expect(index).toBe(200 + onFirstLap);
    }
  });
});

describe("the camera", () => {
  const share = fc.double({ min: 0.3, max: 0.6, noNaN: true });
  const anyPoint = fc.record({ x: share, y: share });

  it("fits everything in view, even a single point", () => {
    fc.assert(
      fc.property(fc.array(anyPoint, { minLength: 1 }), (points) => {
        const camera = fitCamera(
          boxAround(points),
          { left: 10, top: 30, right: 300, bottom: 390 },
          size,
        );
        expect(points.every((point) => isInView(point, { camera, size }))).toBe(true);
      }),
    );
  });

  it("zooms about the finger", () => {
    const [viewport, finger] = [
      { camera: { x: 0.52, y: 0.34, zoom: 13 }, size },
      { x: 40, y: 310 },
    ];
    const after = toScreen(toWorld(finger, viewport), {
      camera: zoomed(viewport, 2.5, finger),
      size,
    });
    expect(after).toEqual({ x: expect.closeTo(40), y: expect.closeTo(310) });
  });

  it("has a round scale in either unit", () => {
    const camera = { x: 0.5, y: 0.5, zoom: 13 };
    expect(scaleBarFor(camera, "km")).toEqual({
      length: 500,
      unit: "m",
      width: expect.closeTo(52.4, 1),
    });
    expect(scaleBarFor(camera, "mi")).toMatchObject({ length: 2000, unit: "ft" });
  });

  it("keeps places on both sides of the antimeridian together", () => {
    const { left, right } = boxAround(
      pinsFor([174, -172].map((lon) => ({ lat: -20, lon, workouts: 1 }))),
    );
    expect((right - left) * 360).toBeCloseTo(14);
  });
});
