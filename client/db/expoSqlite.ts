import { openDatabaseAsync } from "expo-sqlite";

import type { Connection } from "./database";

export async function connectExpoSqlite(): Promise<Connection> {
  const database = await openDatabaseAsync("beatpath.db");
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        // Rows as arrays, as Drizzle's own Expo driver reads them.
        return await (await statement.executeForRawResultAsync(params)).getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
