import type { Targets } from "@/lib/weeks/targets";
import { ZONES } from "@/lib/zones/zones";

import type { Sql } from "./database";
import { targets } from "./schema";

export async function storedTargets(db: Sql): Promise<Targets> {
  const rows = await db.select().from(targets);
  return ZONES.map((zone) => rows.find((row) => row.zone === zone)?.minutes ?? null);
}

export async function saveTargets(db: Sql, wanted: Targets): Promise<void> {
  const rows = wanted.flatMap((minutes, i) => (minutes === null ? [] : { zone: i + 1, minutes }));
  await db.delete(targets);
  if (rows.length > 0) await db.insert(targets).values(rows);
}
