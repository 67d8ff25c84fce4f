import { NewerDatabaseError } from "@/db/migrations";
import * as schema from "@/db/schema";
import { openLibrary } from "@/services/library/library";
import { Preferences } from "@/services/library/preferences";
import Sqlite from "better-sqlite3";
import { getTableConfig } from "drizzle-orm/sqlite-core";
import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it, vi } from "vitest";

import { connectionTo, storageIn } from "../node/nodeLibrary";
import { readBack } from "../node/readBack";
import { dailyRuns, Device, shortRun, storeWith } from "./support/library";

const FIXTURES = `${import.meta.dirname}/fixtures`;

it.each(readdirSync(FIXTURES))("opens what release %s stored, whole", async (release) => {
  const { items, expected } = JSON.parse(
    readFileSync(`${FIXTURES}/${release}/stored.json`, "utf8"),
  );
  const device = new Device(readFileSync(`${FIXTURES}/${release}/beatpath.db`));
  device.items = new Map(Object.entries(items));
  expect(await readBack(await device.launch(storeWith([])))).toMatchObject(expected);
});

it("migrates to the very tables that the queries expect", async () => {
  const device = new Device();
  await device.launch(storeWith([]));
  for (const { name, columns, indexes } of Object.values(schema).map(getTableConfig)) {
    expect(
      device.sqlite
        .pragma(`table_info(${name})`)
        .map((column) => [column.name, column.type.toLowerCase(), column.notnull === 1]),
    ).toEqual(columns.map((column) => [column.name, column.getSQLType(), column.notNull]));
    for (const { config } of indexes) {
      expect(
        device.sqlite.pragma(`index_info(${config.name})`).map((column) => column.name),
      ).toEqual(config.columns.map((column) => column.name));
    }
  }
});

describe("opening", () => {
  it("refuses a database from a newer version, and leaves it as it is", async () => {
    const device = new Device();
    await (await device.launch(storeWith(dailyRuns(2)))).refreshed();
    device.sqlite.pragma("user_version = 99");
    const before = [device.sqlite.serialize().toString("base64"), new Map(device.items)];
    await expect(device.launch(storeWith([]))).rejects.toThrow(NewerDatabaseError);
    expect([device.sqlite.serialize().toString("base64"), device.items]).toEqual(before);
  });

  it("writes nothing to a file that is no database", async () => {
    const device = new Device(Buffer.alloc(8192, "noise"));
    device.beforeStep = vi.fn();
    await expect(device.launch(storeWith([]))).rejects.toThrow();
    expect(device.beforeStep.mock.calls).toEqual([["PRAGMA user_version", []]]);
  });

  it("forgets the anchor and asks for max HR again when the database is new", async () => {
    const items = new Map([
      ["beatpath.lastImportAnchor", '"old"'],
      ["beatpath.onboardingDone", "true"],
    ]);
    const preferences = await Preferences.load(storageIn(items));
    await openLibrary(connectionTo(new Sqlite()), preferences, storeWith([]));
    expect(preferences.values.getState()).toMatchObject({
      lastImportAnchor: null,
      onboardingDone: false,
    });
  });

  it("lets damaged preferences fall back one by one", async () => {
    const stored = {
      units: '"mi"',
      theme: '"neon"',
      weekStart: '"su',
      onboardingDone: "true",
      lastSearch: '{"types":7}',
    };
    const items = new Map(Object.entries(stored).map(([name, text]) => [`beatpath.${name}`, text]));
    expect((await Preferences.load(storageIn(items))).values.getState()).toEqual({
      units: "mi",
      theme: "system",
      weekStart: "mon",
      onboardingDone: true,
      lastImportAnchor: null,
      lastSearch: null,
    });
  });
});

it("erases everything down to the bytes, without waiting for a stalled store or touching it", async () => {
  const [device, health] = [new Device(), storeWith([shortRun("telltale", 1), ...dailyRuns(30)])];
  const app = await device.launch(health);
  await app.refreshed();
  expect(device.sqlite.serialize().includes("telltale")).toBe(true);
  const stalled = vi.spyOn(health, "importSince").mockReturnValue(new Promise(() => {}));
  const importing = app.importer.refresh();
  await vi.waitFor(() => expect(stalled).toHaveBeenCalled());

  const eraseFiles = vi.fn();
  await app.erase(eraseFiles);
  await app.importer.readAgain("telltale");
  expect([
    await importing,
    device.sqlite.serialize().includes("telltale"),
    device.items.size,
  ]).toEqual(["interrupted", false, 0]);
  expect([eraseFiles.mock.calls.length, health.ids().length]).toEqual([1, 31]);
});
