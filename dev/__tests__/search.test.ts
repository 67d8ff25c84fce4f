import { circling, fix, steady } from "@/__tests__/support/recordings";
import { searchWorkouts } from "@/db/search";
import { wrapArea, wrapLongitude } from "@/lib/map/area";
import { formatDistance } from "@/lib/numbers/units";
import { boundText, NO_FILTER, reviewFilter } from "@/lib/search/filter";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { Device, shortRun, storeWith } from "./support/library";

async function searchOver(recordings, device = new Device()) {
  const app = await device.launch(storeWith(recordings));
  await app.refreshed();
  return (typed, units = "km") =>
    app.db.read((sql) =>
      searchWorkouts(sql, reviewFilter({ ...NO_FILTER, ...typed }, units).filter),
    );
}

const ofLength = (metres) =>
  metres.map((distanceM, i) => shortRun(String(distanceM), i, { distanceM, route: [] }));

describe("by distance", () => {
  it.each(["16.1", "16,1", " 16.1 "])(
    "finds a 16,100 m run from a minimum of %j",
    async (minDistance) => {
      expect(await (await searchOver(ofLength([16_100, 16_094])))({ minDistance })).toEqual([
        "16100",
      ]);
    },
  );

  it("finds just the rows that read 5.00 km from 5 to 5", async () => {
    const search = await searchOver(ofLength([4994, 4996, 5004, 5006]));
    expect(await search({ minDistance: "5", maxDistance: "5" })).toEqual(["4996", "5004"]);
  });

  it.each(["km", "mi"])("finds any run by the distance that its row shows in %s", async (units) => {
    const lengths = fc.sample(
      fc.uniqueArray(
        fc.integer({ min: 20, max: 9000 }).map((n) => n * 5),
        { minLength: 150, maxLength: 150 },
      ),
      1,
    )[0];
    const search = await searchOver(ofLength(lengths));
    for (const metres of lengths) {
      const shown = formatDistance(metres, units);
      expect(await search({ minDistance: shown, maxDistance: shown }, units)).toEqual(
        lengths.filter((other) => formatDistance(other, units) === shown).map(String),
      );
    }
  });

  it("means the same after a change of units", async () => {
    const { filter } = reviewFilter({ ...NO_FILTER, minDistance: "5" }, "km");
    expect(boundText(filter.minDistance, "mi")).toBe("3.11");
    expect(await (await searchOver(ofLength([4994, 4996])))(filter, "mi")).toEqual(["4996"]);
  });

  it("refuses bounds that cross", () => {
    const crossed = {
      minDistance: "10",
      maxDistance: "9,5",
      fromDate: "2027-01-02",
      toDate: "2027-01-01",
    };
    expect(reviewFilter({ ...NO_FILTER, ...crossed }, "km")).toEqual({
      filter: null,
      faults: { minDistance: { kind: "minAboveMax" }, dates: { kind: "fromAfterTo" } },
    });
  });
});

it("takes dates as whole local days, together with types", async () => {
  vi.stubEnv("TZ", "Australia/Brisbane");
  const times = ["03T23:59", "04T00:00", "05T23:59", "06T00:00"];
  const search = await searchOver([
    ...times.map((time) => steady(time, `2027-01-${time}+10:00`, 1)),
    steady("ride", "2027-01-05T00:00Z", 1, 120, { type: "cycle" }),
  ]);
  expect(
    await search({ fromDate: "2027-01-04", toDate: "2027-01-05", types: ["run", "hike"] }),
  ).toEqual(["05T23:59", "04T00:00"]);
});

describe.each([
  ["in Europe", [50, 8]],
  ["on the antimeridian", [-16.8, 180]],
])("by area %s", (_, origin) => {
  const loops = [150, 500].map((radius, day) =>
    shortRun(`loop-${radius}`, day, {
      route: circling({ radius, seconds: 1100, origin }).map((at) =>
        at.with(2, wrapLongitude(at[2])),
      ),
    }),
  );
  const rectangle = (west, south, width, height) => {
    const [[, minLat, minLon], [, maxLat, maxLon]] = [
      fix(0, west, south, origin),
      fix(0, west + width, south + height, origin),
    ];
    return wrapArea({ minLat, maxLat, minLon, maxLon });
  };

  it.each([
    ["around both loops", rectangle(-600, -600, 1200, 1200), ["loop-150", "loop-500"], 0],
    ["over half of them", rectangle(0, -600, 600, 1200), ["loop-150", "loop-500"], 0],
    ["wholly inside a loop", rectangle(-80, -80, 160, 160), [], 0],
    [
      "over one mid-route point",
      rectangle(500 * Math.cos(3) - 1, 500 * Math.sin(3) - 1, 2, 2),
      ["loop-500"],
      1,
    ],
  ])(
    "answers for a rectangle %s, reading a route only if it must",
    async (__, area, ids, routesRead) => {
      const device = new Device();
      const search = await searchOver(loops, device);
      device.beforeStep = vi.fn();
      expect(await search({ area })).toEqual(ids);
      const [, [wanted]] = device.beforeStep.mock.calls.find(([sql]) => sql.includes("samples"));
      expect(JSON.parse(wanted)).toHaveLength(routesRead);
    },
  );

  it("agrees with a look at every point", async () => {
    const search = await searchOver(loops);
    const [corner, side] = [
      fc.integer({ min: -560, max: 520 }).map((metres) => metres + 0.37),
      fc.integer({ min: 1, max: 700 }),
    ];
    await fc.assert(
      fc.asyncProperty(fc.tuple(corner, corner, side, side), async (sides) => {
        const area = rectangle(...sides);
        const holds = ([, lat, lon]) =>
          lat >= area.minLat &&
          lat <= area.maxLat &&
          [lon, lon + 360].some((x) => x >= area.minLon && x <= area.maxLon);
        expect(await search({ area })).toEqual(
          loops.filter(({ route }) => route.some(holds)).map(({ id }) => id),
        );
      }),
      { numRuns: 500 },
    );
  });
});
