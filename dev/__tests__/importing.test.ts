import { anyZones } from "@/__tests__/support/arbitraries";
import { beats, steady } from "@/__tests__/support/recordings";
import { countInstead } from "@/db/duplicates";
import { skippedWorkouts } from "@/db/skipped";
import { calculatedZones } from "@/lib/zones/zones";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import {
  cleanImport,
  dailyRuns,
  Device,
  idsOf,
  launch,
  shortRun,
  storeWith,
} from "./support/library";

const counted = (workouts) => idsOf(workouts.filter(({ duplicateOf }) => duplicateOf === null));

describe("importing", () => {
  it("runs one at a time, and once more for all that is asked meanwhile", async () => {
    const health = storeWith(dailyRuns(1));
    const app = await launch(health);
    const pages = vi.spyOn(health, "importSince");
    const first = app.importer.refresh();
    while (pages.mock.calls.length === 0) await null;
    health.put([shortRun("meanwhile", 2)]);
    await Promise.all([first, app.importer.refresh(), app.importer.refresh()]);
    expect(pages).toHaveBeenCalledTimes(2);
    expect([(await app.workouts()).length, app.status().running]).toEqual([2, false]);
  });

  it("writes nothing when nothing is new", async () => {
    const app = await launch(storeWith(dailyRuns(5)));
    await app.refreshed();
    const written = vi.fn();
    app.db.onWrite(written);
    await app.refreshed();
    expect(written).not.toHaveBeenCalled();
  });

  it("picks up a route that arrives within 7 days of its workout", async () => {
    const runs = [6, 8].map((day) => shortRun(`run-${day}`, day, { route: [] }));
    const app = await launch(storeWith(runs));
    await app.refreshed();
    [6, 8].forEach((day, i) => (runs[i].route = shortRun("", day).route));
    expect(await app.refreshed()).toMatchObject([{ fixCount: 121 }, { fixCount: 0 }]);
  });

  it.each([
    ["no route", { route: [] }],
    ["no heart rate or distance", { heartRate: [], distanceM: null }],
    ["condensed heart rate", { heartRate: [[0, 140, 120]] }],
    ["sparser heart rate", { heartRate: beats([120, 140, 30]) }],
  ])("keeps what it has when the store later gives %s", async (_, poorer) => {
    const health = storeWith([shortRun("run", 1)]);
    const app = await launch(health);
    const before = await app.refreshed();
    health.put([shortRun("run", 1, poorer)]);
    expect(await app.refreshed()).toEqual(before);
  });

  it("follows a workout that the runner has trimmed", async () => {
    const health = storeWith([shortRun("run", 1)]);
    const app = await launch(health);
    await app.refreshed();
    health.put([shortRun("run", 1, { seconds: 60, distanceM: 180 })]);
    expect(await app.refreshed()).toMatchObject([
      { fixCount: 61, measuredMs: 60_000, distanceM: 180 },
    ]);
  });

  it("refuses a workout past the limit without reading a sample, and imports the rest", async () => {
    const huge = { ...shortRun("huge", 2), route: new Array(1_000_001) };
    const app = await launch(
      storeWith([shortRun("fine", 1), huge, { ...shortRun("undated", 3), start: NaN }]),
    );
    expect(idsOf(await app.refreshed())).toEqual(["fine"]);
    expect(await app.db.read(skippedWorkouts)).toEqual([
      { id: "huge", start: huge.start, reason: "tooLarge" },
      { id: "undated", start: null, reason: "unreadable" },
    ]);
  });

  it("skips a workout whose samples are not samples", async () => {
    const app = await launch(
      storeWith([{ ...shortRun("broken", 1), route: [null, null] }, shortRun("fine", 2)]),
    );
    expect(idsOf(await app.refreshed())).toEqual(["fine"]);
    expect(await app.db.read(skippedWorkouts)).toMatchObject([
      { id: "broken", reason: "unreadable" },
    ]);
  });

  it("treats ids and names as text", async () => {
    const text = `'); DROP TABLE workouts; -- "$1" \\ 🏃`;
    const health = storeWith([shortRun(text, 1, { sourceName: text }), shortRun("007", 1)]);
    const app = await launch(health);
    expect(await app.refreshed()).toMatchObject([
      { id: "007", duplicateOf: text },
      { id: text, sourceName: text },
    ]);
    health.remove([text]);
    expect(counted(await app.refreshed())).toEqual(["007"]);
  });
});

describe("duplicates", () => {
  const twice = [shortRun("a", 1, { sourceName: "phone" }), shortRun("b", 1)];

  it("are decided anew when another source comes to have more workouts", async () => {
    const health = storeWith(twice);
    const app = await launch(health);
    expect(counted(await app.refreshed())).toEqual(["a"]);
    health.put([shortRun("c", 300)]);
    expect(counted(await app.refreshed())).toEqual(["b", "c"]);
  });

  it("keep the runner's choice through a re-import, and can be chosen back", async () => {
    const app = await launch(storeWith(twice));
    await app.refreshed();
    for (const id of ["b", "a"]) {
      await app.db.write((sql) => countInstead(sql, id));
      await app.importer.reimportAll();
      expect(counted(await app.workouts())).toEqual([id]);
    }
  });
});

it("moves a treadmill run from Z3 to Z2 when max HR rises, without the health store", async () => {
  const health = storeWith([steady("treadmill", "2027-01-05T08:00Z", 10, 135)]);
  const app = await launch(health);
  expect(await app.refreshed()).toMatchObject([{ zoneMs: [0, 0, 0, 600_000, 0, 0] }]);
  health.failAfter(0);
  await app.zones.save({ maxHr: 200, restingHr: null, zones: calculatedZones(200) });
  await app.zones.catchUp();
  expect(await app.workouts()).toMatchObject([{ zoneMs: [0, 0, 600_000, 0, 0, 0] }]);
});

it("ends the same as a fresh import, in any order, after a deletion and a zone edit", async () => {
  const anyWorkout = fc.tuple(
    fc.nat(200),
    fc.integer({ min: 20, max: 30 }),
    fc.integer({ min: 60, max: 210 }),
    fc.constantFrom("watch", "phone", "ring"),
  );
  const anyHistory = fc
    .array(anyWorkout, { maxLength: 20, size: "max" })
    .map((rows) =>
      rows.map(([minute, length, bpm, sourceName], i) =>
        steady(`w${i}`, 1.7e12 + minute * 60_000, length, bpm, { sourceName }),
      ),
    )
    .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));
  await fc.assert(
    fc.asyncProperty(anyHistory, anyZones, async (history, zones) => {
      const [device, health] = [new Device(), storeWith([])];
      const app = await device.launch(health);
      for (const workout of history) {
        health.put([workout]);
        await app.refreshed();
      }
      health.remove(idsOf(history.slice(0, 1)));
      await app.refreshed();
      await app.zones.save(zones);
      await app.zones.catchUp();
      expect(device.contents()).toEqual(await cleanImport(history.slice(1), zones));
    }),
    { numRuns: 60 },
  );
});
