import type { Connection } from "@/db/database";
import type { HealthSource } from "@/services/health/HealthSource";
import { openLibrary, type Library } from "@/services/library/library";
import { Preferences, type KeyValueStorage } from "@/services/library/preferences";
import Sqlite from "better-sqlite3";

export function connectionTo(database: Sqlite.Database): Connection {
  return {
    async query(sql, params) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    close: async () => void database.close(),
  };
}

export function storageIn(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** The app's own importer and queries on Node, past onboarding. */
export async function nodeLibrary(
  health: HealthSource,
  connection = connectionTo(new Sqlite()),
  storage = storageIn(new Map()),
): Promise<Library> {
  const library = await openLibrary(connection, await Preferences.load(storage), health);
  await library.preferences.set("onboardingDone", true);
  return library;
}
