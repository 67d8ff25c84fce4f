// Stores sample data as this release does, for every later release to prove that it opens.

import { countInstead } from "@/db/duplicates";
import { addPreset } from "@/db/presets";
import { saveTargets } from "@/db/targets";
import type { Reading } from "@/lib/recording/recording";
import { STARTING_DESIGN } from "@/lib/share/design";
import { calculatedZones } from "@/lib/zones/zones";
import Sqlite from "better-sqlite3";
import { mkdirSync, writeFileSync } from "node:fs";

import { version } from "../../package.json";
import { sampleHistory } from "../athlete/history";
import { connectionTo, nodeLibrary, storageIn } from "../node/nodeLibrary";
import { readBack } from "../node/readBack";
import { StandInHealth } from "../standIns/StandInHealth";

/** A 5 km recorded twice, a treadmill run and a run with pauses. */
const KEPT_DAYS = /2026-(12-05|12-09|12-10)/;

async function keepFixture(folder: string): Promise<void> {
  // Throws if the folder exists: a released fixture is never made again.
  mkdirSync(folder);
  const seeds = sampleHistory(Date.parse("2027-01-07")).filter(({ id }) => KEPT_DAYS.test(id));
  const health = new StandInHealth(seeds);
  const [start, end] = [Date.parse("2025-03-01T08:00Z"), Date.parse("2025-03-01T08:30Z")];
  const heartRate: Reading[] = [[start, 141, end]];
  health.put([
    {
      ...seeds[0].record(),
      id: "condensed",
      start,
      end,
      durationSec: null,
      distanceM: 5200,
      heartRate,
    },
  ]);

  const items = new Map<string, string>();
  const library = await nodeLibrary(
    health,
    connectionTo(new Sqlite(`${folder}/beatpath.db`)),
    storageIn(items),
  );
  const zones = calculatedZones(188);
  zones[2] = { lowBpm: 135, highBpm: 149, isCustom: true };
  await library.zones.save({ maxHr: 188, restingHr: 48, zones });
  await library.importer.refresh();
  await library.db.write(async (sql) => {
    await countInstead(sql, "sample-2026-12-05-phone");
    await saveTargets(sql, [null, 150, null, 20, null]);
    await addPreset(sql, "Race day", { ...STARTING_DESIGN, background: "photo", photo: "a.jpg" });
  });
  await library.preferences.set("units", "mi");
  await library.preferences.set("theme", "trail");
  await library.preferences.set("weekStart", "sun");
  await library.preferences.set("lastSearch", {
    minDistance: { value: 5, units: "km" },
    maxDistance: null,
    fromDate: "2026-12-01",
    toDate: null,
    types: ["run"],
    area: { minLat: 55.95, maxLat: 55.952, minLon: -3.194, maxLon: -3.186 },
  });

  const stored = { items: Object.fromEntries(items), expected: await readBack(library) };
  writeFileSync(`${folder}/stored.json`, `${JSON.stringify(stored)}\n`);
}

void keepFixture(`dev/__tests__/fixtures/${version}`);
