import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { metresPerWorldUnit, sidesInMetres } from "@/lib/map/projection";
import { CARD_SIZE, CREDIT_STRIP, layOutCard } from "@/lib/share/cardLayout";
import { FORMATS, LAYOUTS, reviewPresetName } from "@/lib/share/design";
import { sharedRoute } from "@/lib/share/sharedRoute";

import { circling, fix, northwards, opened, recording } from "./support/recordings";

function share(route, hideEnds = true) {
  return sharedRoute(opened(recording({ route })), [], hideEnds);
}

describe("a shared route", () => {
  it("is framed on what remains", () => {
    expect(sidesInMetres(share(northwards([1000, 1])).box)[1]).toBeCloseTo(597, -1);
    expect(sidesInMetres(share(northwards([1000, 1]), false).box)[1]).toBeCloseTo(1000, 0);
  });

  it("hides the real ends when the first and last fixes are far off", () => {
    const route = northwards([1002, 1])
      .with(0, fix(0, 3000, 0))
      .with(-1, fix(1002, -900, 0));
    expect(sidesInMetres(share(route).box)).toEqual([0, expect.closeTo(597, -1)]);
  });

  it.each([
    ["two wrong fixes in a row", [3000, -700]],
    ["a wrong fix less than 200 m away", [-150, -150]],
  ])("hides the real start after %s", (_, [first, second]) => {
    const route = northwards([1002, 1])
      .with(0, fix(0, first, 0))
      .with(1, fix(1, second, 0));
    expect(sidesInMetres(share(route).box)).toEqual([0, expect.closeTo(597, -1)]);
  });

  it("is nothing when it never leaves the track", () => {
    expect(share(circling({ radius: 60, seconds: 900 }))).toBeNull();
  });

  it("shows no point within 200 m of either end, on any lap", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 300, max: 600 }),
        fc.integer({ min: 400, max: 2500 }),
        (radius, seconds) => {
          const {
            shape: { x, y },
            stretches,
          } = share(circling({ radius, seconds }));
          const gaps = stretches
            .flatMap(({ points }) => points)
            .flatMap((i) =>
              [0, seconds].map(
                (end) => Math.hypot(x[i] - x[end], y[i] - y[end]) * metresPerWorldUnit(y[i]),
              ),
            );
          expect(Math.min(...gaps)).toBeGreaterThan(200);
          expect(Math.min(...gaps)).toBeLessThan(205);
        },
      ),
    );
  });
});

it("lays out every mix of tiles inside the card, legibly and with none over another", () => {
  const contents = fc.record({
    figureEms: fc.array(fc.double({ min: 2.4, max: 4.5, noNaN: true }), { maxLength: 4 }),
    zones: fc.boolean(),
    picture: fc.boolean(),
  });
  const apart = (a, b) =>
    a.right <= b.left || b.right <= a.left || a.bottom <= b.top || b.bottom <= a.top;
  fc.assert(
    fc.property(
      fc.constantFrom(...FORMATS),
      fc.constantFrom(...LAYOUTS),
      contents,
      (format, layout, mix) => {
        const { caption, figures, zones, picture } = layOutCard(format, layout, mix);
        const boxes = [
          caption,
          ...figures.map(({ box }) => box),
          zones,
          mix.picture && picture,
        ].filter(Boolean);
        const { width, height } = CARD_SIZE[format];
        expect(
          boxes.every(
            (box) =>
              box.left > 0 &&
              box.top > 0 &&
              box.right < width &&
              box.bottom <= height - CREDIT_STRIP,
          ),
        ).toBe(true);
        expect(
          boxes.every((box, i) => boxes.slice(i + 1).every((other) => apart(box, other))),
        ).toBe(true);
        expect(
          figures.every(
            ({ box, fontSize }, i) =>
              fontSize >= 20 && fontSize * mix.figureEms[i] <= box.right - box.left + 0.01,
          ),
        ).toBe(true);
        if (mix.picture) expect(picture.bottom - picture.top).toBeGreaterThan(110);
      },
    ),
    { numRuns: 1500 },
  );
});

it("tidies a preset's name, and refuses an empty, long or taken one", () => {
  const others = [{ name: "Race day" }];
  expect(reviewPresetName("  Long \n run ", others)).toEqual({ name: "Long run" });
  expect(
    [" ", "x".repeat(41), "race  DAY"].map((name) => reviewPresetName(name, others).fault.kind),
  ).toEqual(["noName", "nameTooLong", "nameTaken"]);
});
