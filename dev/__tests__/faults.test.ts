import { steady } from "@/__tests__/support/recordings";
import { samplesOf } from "@/db/readWorkouts";
import { calculatedZones, zoneByBpm } from "@/lib/zones/zones";
import { STALL_MS } from "@/services/library/Importer";
import { isEqual } from "es-toolkit";
import { afterEach, describe, expect, it, vi } from "vitest";

import { cleanImport, dailyRuns, Device, shortRun, storeWith } from "./support/library";

const EARLIER = dailyRuns(4);
const LATER = [...dailyRuns(42, 5), shortRun("twin", 2)];
const IN_THE_END = [...EARLIER.slice(1), ...LATER];
const zonesFor = (maxHr) => ({ maxHr, restingHr: null, zones: calculatedZones(maxHr) });

/** An app that has imported before, and now has pages of additions and a deletion ahead. */
async function behindTheStore() {
  const [device, health] = [new Device(), storeWith(EARLIER)];
  const app = await device.launch(health);
  await app.refreshed();
  health.put(LATER);
  health.remove([EARLIER[0].id]);
  return { device, health, app };
}

afterEach(() => vi.useRealTimers());

describe("after a restart and a refresh, the database equals a clean import when", () => {
  /** Disturbs the first step, then the second, and so on until an import has no more. */
  async function atEachStep(disturb) {
    const clean = await cleanImport(IN_THE_END);
    for (let step = 0; ; step++) {
      const scene = await behindTheStore();
      let steps = 0;
      await disturb(scene, () => steps++ >= step);
      if (steps <= step) return expect(step).toBeGreaterThan(3);

      vi.restoreAllMocks();
      scene.health.setAccess(true);
      scene.device.beforeStep = () => {};
      await (await scene.device.launch(scene.health)).refreshed();
      expect(scene.device.contents()).toEqual(clean);
    }
  }

  const stall = () => {
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    setImmediate(() => vi.advanceTimersByTime(STALL_MS).useRealTimers());
    return new Promise(() => {});
  };

  it.each([
    ["fails", () => Promise.reject(new Error("gone")), { failure: "store" }],
    ["stalls", stall, { failure: "stalled" }],
    ["loses access", (health) => health.setAccess(false), { failure: null }],
  ])("the store %s at any step", (_, misbehave, status) =>
    atEachStep(async ({ health, app }, isDue) => {
      let disturbed = false;
      for (const method of ["importSince", "readAgain"]) {
        const answer = health[method].bind(health);
        vi.spyOn(health, method).mockImplementation(
          (asked) => ((disturbed = isDue()) && misbehave(health)) || answer(asked),
        );
      }
      expect((await app.refreshed()).length).toBeGreaterThanOrEqual(EARLIER.length);
      if (disturbed) expect(app.status()).toMatchObject({ running: false, ...status });
    }),
  );

  it("the disk is full at any write", () =>
    atEachStep(async ({ device, app }, isDue) => {
      let full = false;
      device.beforeStep = (step) => {
        if (!/^\s*(select|begin|rollback)/i.test(step) && (full ||= isDue()))
          throw new Error("database or disk is full");
      };
      await app.refreshed();
      expect(app.status().failure).toBe(full ? "saving" : null);
    }));

  it("the app is killed between any two statements", () =>
    atEachStep(async ({ device, app }, isDue) => {
      device.beforeStep = () => {
        if (isDue()) throw new Error("killed");
      };
      await app.importer.refresh();
    }));
});

describe("a zone edit", () => {
  const MANY = Array.from({ length: 600 }, (_, day) =>
    steady(`run-${day}`, 1.6e12 + day * 86_400_000, 1, 135),
  );

  /** The zones in which the stored rows have 135 bpm, and the one that the stored table gives. */
  function zonesInUse({ sqlite }) {
    const applied = sqlite.prepare("SELECT applied_zones FROM zone_config").pluck().get();
    const inRows = sqlite
      .prepare("SELECT DISTINCT (z2_ms * 2 + z3_ms * 3 + z4_ms * 4) / 60000 FROM workouts")
      .pluck()
      .all();
    return [inRows, [zoneByBpm(applied ? JSON.parse(applied) : calculatedZones(190))[135]]];
  }

  it("never shows a mix, with a second edit and an import in the middle", async () => {
    const [device, health] = [new Device(), storeWith(MANY.slice(40))];
    const app = await device.launch(health);
    await app.refreshed();
    const progress = [];
    app.zones.status.subscribe((status) => progress.push(status.progress));
    const seen = [];
    device.beforeStep = () => device.sqlite.inTransaction || seen.push(zonesInUse(device));

    await app.zones.save(zonesFor(200));
    health.put(MANY.slice(0, 40));
    await Promise.all([app.importer.refresh(), app.zones.save(zonesFor(160))]);
    await app.zones.catchUp();

    expect(seen.filter(([inRows, inTable]) => !isEqual(inRows, inTable))).toEqual([]);
    expect(progress.some((share) => share > 0 && share < 1)).toBe(true);
    expect(device.contents()).toEqual(await cleanImport(MANY, zonesFor(160)));
  });

  it("is finished at the next launch, wherever the app was killed", async () => {
    const template = new Device();
    await (await template.launch(storeWith(MANY))).refreshed();
    for (let step = 0, failed = true; failed; step++) {
      const device = new Device(template.sqlite.serialize());
      const app = await device.launch(storeWith([]));
      await app.zones.save(zonesFor(200));
      let steps = 0;
      device.beforeStep = () => {
        if (steps++ >= step) throw new Error("killed");
      };
      await app.zones.catchUp();
      ({ failed } = app.zones.status.getState());

      device.beforeStep = () => {};
      await (await device.launch(storeWith([]))).importer.refresh();
      expect(zonesInUse(device)).toEqual([[2], [2]]);
    }
  });
});

const orders = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item, i) => orders(items.toSpliced(i, 1)).map((rest) => [item, ...rest]));

it.each(orders(["refresh", "edit", "reimport", "erase"]))(
  "overlaps %s, %s, %s and %s",
  async (...order) => {
    for (const stepsApart of [0, 3, 11]) {
      const { device, health, app } = await behindTheStore();
      const actions = {
        refresh: () => app.importer.refresh(),
        edit: () => app.zones.save(zonesFor(200)),
        reimport: () => app.importer.reimportAll(),
        erase: () => app.erase(async () => {}),
      };
      const steps = [];
      let onStep = () => {};
      device.beforeStep = (step) => onStep(steps.push(step));
      const running = [];
      for (const name of order) {
        running.push(actions[name]());
        const due = steps.length + stepsApart;
        if (stepsApart > 0)
          await Promise.race([
            running.at(-1),
            new Promise((go) => (onStep = (count) => count >= due && go())),
          ]);
      }
      await Promise.all(running);
      await app.zones.catchUp();
      expect([
        await app.workouts(),
        app.preferences.get("onboardingDone"),
        app.status().failure,
      ]).toEqual([[], false, null]);

      const when = (pattern) => steps.findIndex((step) => pattern.test(step));
      const editCameLast = when(/insert into "zone_config"/) > when(/DROP TABLE/);
      await (await device.launch(health)).refreshed();
      expect(device.contents()).toEqual(
        await cleanImport(IN_THE_END, editCameLast ? zonesFor(200) : undefined),
      );
    }
  },
);

it("loses only its own detail to a damaged blob, until that is read again", async () => {
  const device = new Device();
  const app = await device.launch(storeWith(dailyRuns(2, 30)));
  const before = await app.refreshed();
  device.sqlite.exec("UPDATE samples SET packed = substr(packed, 1, 400) WHERE id = 'run-30'");
  const isDamaged = async (id) => (await app.db.read((sql) => samplesOf(sql, id))) === "damaged";
  expect([await isDamaged("run-30"), await isDamaged("run-31"), await app.workouts()]).toEqual([
    true,
    false,
    before,
  ]);
  await app.importer.readAgain("run-30");
  expect(device.contents()).toEqual(await cleanImport(dailyRuns(2, 30)));
});
