import { Mutex } from "async-mutex";

import { Database, type Connection } from "@/db/database";
import { migrate, storedVersion } from "@/db/migrations";
import type { HealthSource } from "@/services/health/HealthSource";

import { Importer } from "./Importer";
import type { Preferences } from "./preferences";
import { ZoneKeeper } from "./ZoneKeeper";

/** Everything that the app stores, and the work that keeps it right. */
export interface Library {
  db: Database;
  preferences: Preferences;
  importer: Importer;
  zones: ZoneKeeper;
  /** Leaves the app as it was when installed. `eraseFiles` clears what lies outside the library. */
  erase(eraseFiles: () => Promise<unknown>): Promise<void>;
}

export async function openLibrary(
  connection: Connection,
  preferences: Preferences,
  health: HealthSource,
): Promise<Library> {
  const db = new Database(connection);
  try {
    if ((await db.read(storedVersion)) === 0) {
      // An anchor that outlived its rows would hide every older workout, and the zones went too.
      await preferences.set("lastImportAnchor", null);
      await preferences.set("onboardingDone", false);
    }
    await db.write(migrate);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const workoutsLock = new Mutex();
  const importer = new Importer(health, db, preferences, workoutsLock);
  const zones = new ZoneKeeper(db, workoutsLock);
  // The app may have been closed in the middle of a recompute.
  void zones.catchUp();

  const erase: Library["erase"] = (eraseFiles) =>
    importer.stopFor(async () => {
      await eraseFiles();
      await workoutsLock.runExclusive(() => db.wipe(() => preferences.clear()));
    });

  return { db, preferences, importer, zones, erase };
}
