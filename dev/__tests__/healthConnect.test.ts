import { beats } from "@/__tests__/support/recordings";
import { healthConnect } from "@/services/health/healthConnect/healthConnect";
import { openURL } from "expo-linking";
import { describe, expect, it } from "vitest";

import { dailyRuns, idsOf, launch, shortRun } from "./support/library";
import { provider } from "./support/simulatedHealthConnect";

async function importedWith(recordings, quirks = {}) {
  provider.quirks = quirks;
  provider.put(recordings);
  const app = await launch(healthConnect);
  return [app, await app.refreshed()];
}

it("asks to read workouts, heart rate, distance and history, and never routes", async () => {
  await healthConnect.requestAccess();
  expect(provider.quirks.request).toEqual(
    ["ExerciseSession", "HeartRate", "Distance", "ReadHealthDataHistory"].map((recordType) => ({
      accessType: "read",
      recordType,
    })),
  );
});

it.each([
  ["missing", 1],
  ["outdated", 2],
])("leads to the Play Store when the provider is %s", async (access, sdkStatus) => {
  const [app] = await importedWith(dailyRuns(1), { sdkStatus });
  await healthConnect.requestAccess();
  await healthConnect.openSettings();
  expect([app.status().access, provider.quirks.request]).toEqual([access, undefined]);
  expect(openURL).toHaveBeenLastCalledWith(
    "market://details?id=com.google.android.apps.healthdata",
  );
});

it("imports under a partial grant, and completes the workouts when the rest is granted", async () => {
  const [app, workouts] = await importedWith(dailyRuns(1, 20), {
    withheld: ["HeartRate", "Distance"],
  });
  expect([app.status().access, workouts]).toMatchObject([
    "partial",
    [{ avgHr: null, distanceM: expect.closeTo(360, 0) }],
  ]);
  provider.quirks.withheld = [];
  expect(await app.refreshed()).toMatchObject([{ avgHr: 140, distanceM: 355 }]);
});

it.each(["hides", "refuses"])(
  "reads 30 days when the provider %s older ones, and the rest once allowed",
  async (withoutHistory) => {
    const [app, workouts] = await importedWith([shortRun("new", 10), shortRun("old", 90)], {
      withoutHistory,
    });
    expect([idsOf(workouts), app.status().failure]).toEqual([["new"], null]);
    provider.quirks.withoutHistory = false;
    expect(await app.refreshed()).toHaveLength(2);

    provider.quirks.withoutHistory = withoutHistory;
    await app.importer.reimportAll();
    expect(await app.workouts()).toHaveLength(2);
  },
);

it("finds what changed while its token was expiring", async () => {
  const [app] = await importedWith(dailyRuns(20, 10));
  provider.remove(["run-10", "run-18"]);
  provider.put([shortRun("added", 15.5)]);
  provider.quirks.tokensExpiredBefore = provider.log.length;
  expect(idsOf(await app.refreshed()).sort()).toEqual([...provider.recordings.keys()].sort());
});

it("settles an id that is both saved and deleted by what the store now holds", async () => {
  const [app] = await importedWith(dailyRuns(2, 10));
  provider.remove(["run-10"]);
  provider.put(dailyRuns(2, 10));
  provider.remove(["run-11"]);
  expect(idsOf(await app.refreshed())).toEqual(["run-10"]);
});

it("finds heart rate in a series that began before the workout, through many pages", async () => {
  const heartRate = beats([4000, 150, 10]).map(([second, bpm]) => [second - 3650, bpm]);
  provider.bystanders = [shortRun("", 1, { sourceName: "band", heartRate, distanceM: null })];
  const [, workouts] = await importedWith([shortRun("run", 1, { heartRate: [] })]);
  expect(workouts).toMatchObject([{ avgHr: 150, measuredMs: 120_000 }]);
});

it.each([false, true])(
  "takes distance from the workout's own app (empty totals: %s)",
  async (emptyTotals) => {
    provider.bystanders = [
      shortRun("", 1, { sourceName: "pedometer", heartRate: [], distanceM: 300 }),
    ];
    const [, workouts] = await importedWith([shortRun("run", 1)], { emptyTotals });
    expect(workouts).toMatchObject([{ distanceM: 355 }]);
  },
);

it.each(["SERVICE_UNAVAILABLE", "UNDERLYING_ERROR"])(
  "knows a spent quota under %s",
  async (quotaCode) => {
    provider.failAfter(2);
    const [app] = await importedWith(dailyRuns(4), { quotaCode });
    expect(app.status().failure).toBe("quota");
  },
);

describe("a route that needs consent", () => {
  it.each([
    ["refuse", "refused", [true, true]],
    ["allowOne", "shared", [false, true]],
    ["allowAll", "shared", [false, false]],
  ])("after %s is %s", async (routeAnswer, outcome, waiting) => {
    const [app, workouts] = await importedWith(
      [20, 21].map((day) => shortRun(`run-${day}`, day, { routeNeedsConsent: true })),
      { routeAnswer },
    );
    expect(workouts[0]).toMatchObject({ routeNeedsConsent: true, fixCount: 0 });

    expect(await app.importer.requestRoute("run-20")).toBe(outcome);
    const expected = waiting.map((routeNeedsConsent) => ({
      routeNeedsConsent,
      fixCount: routeNeedsConsent ? 0 : 121,
    }));
    expect(await app.refreshed()).toMatchObject(expected);
    await app.importer.reimportAll();
    expect(await app.workouts()).toMatchObject(expected);
  });
});
