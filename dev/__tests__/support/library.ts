import { beats, circling, recording } from "@/__tests__/support/recordings";
import { latestWorkouts } from "@/db/readWorkouts";
import Sqlite from "better-sqlite3";

import { connectionTo, nodeLibrary, storageIn } from "../../node/nodeLibrary";
import { StandInHealth } from "../../standIns/StandInHealth";

const THIS_HOUR = new Date().setMinutes(0, 0, 0);

/** A two-minute run with a route and heart rate. */
export function shortRun(id, daysAgo, rest = {}) {
  return recording({
    id,
    at: THIS_HOUR - daysAgo * 86_400_000,
    route: circling({ radius: 300, seconds: 120 }),
    heartRate: beats([60, 120, 5], [60, 160, 5]),
    distanceM: 355,
    ...rest,
  });
}

export function dailyRuns(count, firstDaysAgo = 1) {
  return Array.from({ length: count }, (_, i) =>
    shortRun(`run-${firstDaysAgo + i}`, firstDaysAgo + i),
  );
}

export function storeWith(recordings) {
  const health = new StandInHealth();
  health.put(recordings);
  return health;
}

/** A phone's storage, which outlives the app. `beforeStep` sees each statement and preference. */
export class Device {
  items = new Map();
  beforeStep = () => {};

  constructor(image?) {
    this.sqlite = new Sqlite(image);
  }

  /** Starts the app, as after it was killed. */
  async launch(health) {
    if (this.sqlite.inTransaction) this.sqlite.exec("ROLLBACK");
    const watched = (step) => async (name, value) => {
      this.beforeStep(name, value);
      return step(name, value);
    };
    const storage = storageIn(this.items);
    const library = await nodeLibrary(
      health,
      { query: watched(connectionTo(this.sqlite).query), close: async () => {} },
      { ...storage, setItem: watched(storage.setItem) },
    );
    return {
      ...library,
      status: () => library.importer.status.getState(),
      workouts: () => library.db.read((sql) => latestWorkouts(sql, 1000)),
      async refreshed() {
        await library.importer.refresh();
        return this.workouts();
      },
    };
  }

  /** Every row of every table, but for the times at which they were written. */
  contents() {
    const tables = this.sqlite
      .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .pluck()
      .all();
    const rowsOf = (table) =>
      this.sqlite
        .prepare(`SELECT * FROM ${table} ORDER BY 1`)
        .all()
        .map((row) => ({
          ...row,
          imported_at: 0,
          updated_at: 0,
          packed: row.packed?.toString("base64"),
        }));
    return Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
  }
}

export const launch = (health) => new Device().launch(health);
export const idsOf = (workouts) => workouts.map(({ id }) => id);

/** What a new phone holds after one undisturbed import. */
export async function cleanImport(recordings, zones?) {
  const device = new Device();
  const app = await device.launch(storeWith(recordings));
  if (zones) await app.zones.save(zones);
  await app.refreshed();
  await app.zones.catchUp();
  return device.contents();
}
