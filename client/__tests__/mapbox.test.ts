import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { kebabCase, mapKeys, omit, pick } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { PALETTES } from "@/constants/palettes";
import { fitCamera, toScreen } from "@/lib/map/camera";
import { shadingOf } from "@/lib/map/shading";
import { pointOf } from "@/lib/map/shape";
import { CARD_SIZE } from "@/lib/share/cardLayout";
import { calculatedZones } from "@/lib/zones/zones";
import {
  IS_GAP,
  routeFeatures,
  routeStyles,
  SPOT_STYLE,
  spotFeatures,
  WAS_RUN,
} from "@/services/map/routeLayers";
import { spotsOn } from "@/services/map/routeLook";
import { staticImageUrl } from "@/services/map/staticImage";

import { beats, circling, opened, recording } from "./support/recordings";

const LAYOUT = ["line-cap", "line-join", "line-sort-key", "circle-sort-key"];
const run = opened(
  recording({
    route: circling({ radius: 400, seconds: 600 }),
    heartRate: beats([300, 120], [300, 160]),
    pauses: [[400, 450]],
  }),
);

function faultsOf(styles, palette) {
  const route = {
    ...shadingOf(run.trace, "zone", calculatedZones(190)),
    shape: run.shape,
    colours: palette.zones,
  };
  const layers = Object.entries(styles).map(([id, style]) => {
    const properties = mapKeys(style, (_, key) => kebabCase(key));
    return {
      id,
      type: "lineColor" in style ? "line" : "circle",
      source: id === "spots" ? "spots" : "route",
      filter: id === "gaps" ? IS_GAP : WAS_RUN,
      layout: pick(properties, LAYOUT),
      paint: omit(properties, LAYOUT),
    };
  });
  const sources = {
    route: { type: "geojson", data: routeFeatures(route) },
    spots: { type: "geojson", data: spotFeatures(spotsOn({ route }, palette)) },
  };
  return validateStyleMin({ version: 8, sources, layers });
}

describe("the route's layers", () => {
  it.each(Object.entries(PALETTES))("are a valid style in the %s theme", (_, palette) => {
    expect(faultsOf({ ...routeStyles(palette), spots: SPOT_STYLE }, palette)).toEqual([]);
    expect(faultsOf({ wrong: { lineColor: ["got", "colour"] } }, palette)).toHaveLength(1);
  });

  it("merge each colour into one line that meets the next", () => {
    const colours = PALETTES.dark.zones;
    const { features } = routeFeatures({
      ...shadingOf(run.trace, "zone", calculatedZones(190)),
      shape: run.shape,
      colours,
    });
    expect(features.map(({ properties }) => properties.colour)).toEqual(
      [2, 4, 0, 4].map((zone) => colours[zone]),
    );
    expect(features[1].geometry.coordinates[0]).toEqual(features[0].geometry.coordinates.at(-1));
    expect(features[0].geometry.coordinates[0]).toEqual([
      run.trace.lon[0] / 1e7,
      run.trace.lat[0] / 1e7,
    ]);
  });
});

describe("the snapshot's URL", () => {
  const overTheLine = opened(
    recording({
      route: [
        [0, -16.8, 179.998],
        [400, -16.805, -179.994],
      ],
    }),
  );

  it.each([
    ["story", "540x960", run],
    ["square", "540x540", overTheLine],
  ])("puts the %s card's ground under its route", (format, sides, { shape, trace }) => {
    const size = CARD_SIZE[format];
    const camera = fitCamera(shape.box, { left: 40, top: 80, right: 500, bottom: 400 }, size);
    const url = new URL(staticImageUrl({ camera, size, scheme: "dark" }, "pk.a&b"));
    const [, view] = url.pathname.match(
      `^/styles/v1/mapbox/dark-v11/static/([-\\d.,]+)/${sides}@2x$`,
    );
    expect(Object.fromEntries(url.searchParams)).toEqual({
      attribution: "false",
      access_token: "pk.a&b",
    });

    // Where the provider would draw the first fix, from the URL's own rounded numbers.
    const [lon, lat, zoom] = view.split(",").map(Number);
    const mercator = (degrees) => Math.asinh(Math.tan((degrees * Math.PI) / 180)) / (2 * Math.PI);
    const east = ((trace.lon[0] / 1e7 - lon + 540) % 360) - 180;
    expect(Math.abs(lon)).toBeLessThanOrEqual(180);
    expect(toScreen(pointOf(shape, 0), { camera, size })).toEqual({
      x: expect.closeTo(size.width / 2 + (east / 360) * 512 * 2 ** zoom, 0),
      y: expect.closeTo(
        size.height / 2 + (mercator(lat) - mercator(trace.lat[0] / 1e7)) * 512 * 2 ** zoom,
        0,
      ),
    });
  });
});
