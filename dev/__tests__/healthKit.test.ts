import { beats } from "@/__tests__/support/recordings";
import { skippedWorkouts } from "@/db/skipped";
import { healthKit } from "@/services/health/healthKit/healthKit";
import { afterEach, expect, it, vi } from "vitest";

import { dailyRuns, idsOf, launch, shortRun } from "./support/library";
import { appleHealth, undisposed } from "./support/simulatedHealthKit";

async function appWith(recordings, quirks = {}) {
  appleHealth.quirks = quirks;
  appleHealth.put(recordings);
  return launch(healthKit);
}

const imported = async (recording) => (await (await appWith([recording])).refreshed())[0];

afterEach(() => {
  vi.useRealTimers();
  expect(undisposed.size).toBe(0);
});

it("asks only to read, and queries nothing before it has", async () => {
  const app = await appWith(dailyRuns(1), { notYetAsked: true });
  await app.refreshed();
  expect(app.status()).toMatchObject({ access: "denied", failure: null });
  await healthKit.requestAccess();
  expect(appleHealth.quirks.request).toEqual({
    toRead: [
      "HKWorkoutTypeIdentifier",
      "HKWorkoutRouteTypeIdentifier",
      "HKQuantityTypeIdentifierHeartRate",
    ],
  });
  expect(await app.refreshed()).toHaveLength(1);
});

it.each([
  ["emptyOrDenied", {}],
  ["missing", { unavailable: true }],
])("reports %s for %j", async (access, quirks) => {
  appleHealth.quirks = quirks;
  expect(await healthKit.importSince("kept")).toMatchObject({
    access,
    anchor: "kept",
    workouts: [],
  });
});

it("stores nothing from a page during which access was taken away", async () => {
  const app = await appWith(dailyRuns(3, 20), {
    onRoute: (id) => id === "run-21" && appleHealth.setAccess(false),
  });
  expect(await app.refreshed()).toEqual([]);
  expect(app.preferences.get("lastImportAnchor")).toBeNull();
});

it("fills in old workouts once heart rate is allowed", async () => {
  const app = await appWith(dailyRuns(1, 90), { heartRateDenied: true });
  expect(await app.refreshed()).toMatchObject([{ avgHr: null }]);
  appleHealth.quirks = {};
  expect(await app.refreshed()).toMatchObject([{ avgHr: 140 }]);
});

it.each([
  [1, null, 1],
  [Infinity, "locked", 0],
])("with %d queries locked out ends with failure %s", async (lockedForQueries, failure, rows) => {
  const app = await appWith(dailyRuns(1), { lockedForQueries });
  expect([(await app.refreshed()).length, app.status().failure]).toEqual([rows, failure]);
});

it.each([
  ["HealthKit's part", (anchor) => anchor.replace("@", "?")],
  ["its own", () => "{"],
])("starts over when %s of the anchor is corrupt", async (_, corrupt) => {
  const app = await appWith(dailyRuns(3, 20));
  await app.refreshed();
  await app.preferences.set("lastImportAnchor", corrupt(app.preferences.get("lastImportAnchor")));
  appleHealth.remove(["run-21"]);
  appleHealth.put(dailyRuns(1));
  expect(idsOf(await app.refreshed())).toEqual(["run-1", "run-20", "run-22"]);
});

it("finds deletions that HealthKit forgot, but none before the oldest workout it shows", async () => {
  const app = await appWith(dailyRuns(4), { forgetsDeletions: true });
  await app.refreshed();
  appleHealth.remove(["run-2", "run-4"]);
  vi.setSystemTime(Date.now() + 2 * 86_400_000);
  expect(idsOf(await app.refreshed())).toEqual(["run-1", "run-3", "run-4"]);
});

it("skips a workout whose route cannot be read, reports its date, and tries it again", async () => {
  const runs = dailyRuns(3, 20);
  const onRoute = (id) => {
    if (id === "run-21") throw new Error("Unexpected empty response");
  };
  const app = await appWith(runs, { onRoute });
  expect(idsOf(await app.refreshed())).toEqual(["run-20", "run-22"]);
  expect(await app.db.read(skippedWorkouts)).toEqual([
    { id: "run-21", start: runs[1].start, reason: "unreadable" },
  ]);
  appleHealth.quirks = {};
  expect(await app.refreshed()).toHaveLength(3);
  expect(await app.db.read(skippedWorkouts)).toEqual([]);
});

it.each([
  ["its own source", beats([120, 140, 5]), 140],
  ["another when its own has next to none", [[0, 140]], 99],
])("takes heart rate from %s", async (_, heartRate, avgHr) => {
  appleHealth.bystanders = [shortRun("", 1, { sourceName: "ring", heartRate: beats([120, 99]) })];
  expect(await imported(shortRun("run", 1, { heartRate }))).toMatchObject({ avgHr, maxHr: avgHr });
});

it("unpacks condensed heart rate by the minute, and marks it approximate", async () => {
  const condensed = shortRun("old", 200, { heartRate: [[0, 140, 120]] });
  const workout = await imported({ ...condensed, uncondensed: shortRun("old", 200).heartRate });
  expect(workout).toMatchObject({ approximate: true, zoneMs: [0, 0, 60_000, 0, 60_000, 0] });
});

it("does not take a reading's span of a few seconds for condensing", async () => {
  const heartRate = beats([115, 140, 5]).map(([at, bpm]) => [at, bpm, at + 5]);
  expect(await imported(shortRun("run", 1, { heartRate }))).toMatchObject({ approximate: false });
});

it.each([
  [90, 90_000],
  [120, 120_000],
])("with a motion pause and a duration of %i s measures %i ms", async (durationSec, measuredMs) => {
  const run = shortRun("run", 1, { pauses: [[30, 60]], durationSec });
  expect(await imported({ ...run, pauses: [], motionPauses: run.pauses })).toMatchObject({
    measuredMs,
  });
});
