import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lrgb,
  wcagContrast,
  clampRgb,
} from "culori";
import { describe, expect, it } from "vitest";

import { INK_LOOKS } from "@/constants/inks";
import { PALETTES } from "@/constants/palettes";
import { RAMP_STEPS } from "@/lib/map/shading";

const difference = differenceCiede2000();

/** The pairs for which `measure` falls short. */
function failing(colours, others, measure, least) {
  return colours.flatMap((a) =>
    others.filter((b) => a !== b && measure(a, b) < least).map((b) => `${a} ${b} ${measure(a, b)}`),
  );
}

describe.each(Object.entries(PALETTES))("the %s palette", (name, palette) => {
  const {
    ink,
    inkSoft,
    onInk,
    danger,
    zones,
    paceRamp,
    heartRateRamp,
    card,
    backdrop,
    field,
    map,
  } = palette;
  const forText = name === "contrast" ? 7 : 4.5;

  it(`gives text ${forText}:1 on every surface`, () => {
    const surfaces = [...backdrop, ...card, field, map, palette.tabBar, palette.control];
    expect(failing([ink, inkSoft, danger], surfaces, wcagContrast, forText)).toEqual([]);
    expect(wcagContrast(onInk, ink)).toBeGreaterThan(forText);
    for (const look of Object.values(INK_LOOKS)) {
      expect(wcagContrast(look.colour, palette.poster[look.palette.scheme])).toBeGreaterThan(
        forText,
      );
    }
  });

  it("gives zones, ramps and field edges 3:1 where they are drawn", () => {
    expect(
      failing(
        [...zones, ...paceRamp, ...heartRateRamp, palette.fieldRim],
        [...card, field, map],
        wcagContrast,
        3,
      ),
    ).toEqual([]);
  });

  it.each([filterDeficiencyProt, filterDeficiencyDeuter, filterDeficiencyTrit])(
    "keeps zones 10 ΔE apart under %o",
    (deficiency) => {
      // Machado's matrices are for linear light.
      const seen = (colour) =>
        clampRgb({ ...deficiency(1)({ ...lrgb(colour), mode: "rgb" }), mode: "lrgb" });
      expect(failing(zones, zones, (a, b) => difference(seen(a), seen(b)), 10)).toEqual([]);
    },
  );

  it("has ramps that cannot be taken for zones", () => {
    expect([paceRamp.length, heartRateRamp.length]).toEqual([RAMP_STEPS, RAMP_STEPS]);
    expect(failing([...paceRamp, ...heartRateRamp], zones, difference, 10)).toEqual([]);
  });
});
