import { eq } from "drizzle-orm";

import type { CardDesign, Preset } from "@/lib/share/design";

import type { Sql } from "./database";
import { presets } from "./schema";

export function storedPresets(db: Sql): Promise<Preset[]> {
  const { id, name, design } = presets;
  return db.select({ id, name, design }).from(presets).orderBy(id);
}

export async function addPreset(db: Sql, name: string, design: CardDesign): Promise<void> {
  await db.insert(presets).values({ name, design, createdAt: Date.now() });
}

export async function renamePreset(db: Sql, id: number, name: string): Promise<void> {
  await db.update(presets).set({ name }).where(eq(presets.id, id));
}

export async function deletePreset(db: Sql, id: number): Promise<void> {
  await db.delete(presets).where(eq(presets.id, id));
}
