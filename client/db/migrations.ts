import { sql } from "drizzle-orm";

import type { Sql } from "./database";

/**
 * Entry n takes a database from version n to n + 1, as counted in `PRAGMA user_version`.
 * A released entry is never edited.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE workouts (
      id TEXT PRIMARY KEY NOT NULL,
      type TEXT NOT NULL,
      source_name TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      ended_at INTEGER NOT NULL,
      duration_sec INTEGER NOT NULL,
      distance_m REAL NOT NULL,
      distance_is_recorded INTEGER NOT NULL,
      avg_pace_sec_per_km REAL,
      avg_hr INTEGER,
      max_hr INTEGER,
      measured_ms INTEGER NOT NULL,
      unmeasured_ms INTEGER NOT NULL,
      approximate INTEGER NOT NULL,
      route_needs_consent INTEGER NOT NULL,
      fix_count INTEGER NOT NULL,
      reading_count INTEGER NOT NULL,
      samples_checksum INTEGER NOT NULL,
      below_ms INTEGER NOT NULL,
      z1_ms INTEGER NOT NULL,
      z2_ms INTEGER NOT NULL,
      z3_ms INTEGER NOT NULL,
      z4_ms INTEGER NOT NULL,
      z5_ms INTEGER NOT NULL,
      min_lat REAL,
      max_lat REAL,
      min_lon REAL,
      max_lon REAL,
      start_lat REAL,
      start_lon REAL,
      duplicate_of TEXT,
      choice INTEGER NOT NULL DEFAULT 0,
      imported_at INTEGER NOT NULL
    )`,
    "CREATE INDEX workouts_by_start ON workouts (started_at, ended_at, id)",
    "CREATE INDEX workouts_by_source ON workouts (source_name)",
    `CREATE TABLE digests (
      id TEXT PRIMARY KEY NOT NULL,
      time_per_bpm TEXT NOT NULL,
      footprint TEXT NOT NULL
    )`,
    "CREATE TABLE samples (id TEXT PRIMARY KEY NOT NULL, packed BLOB NOT NULL)",
    "CREATE TABLE skipped (id TEXT PRIMARY KEY NOT NULL, started_at INTEGER, reason TEXT NOT NULL)",
    `CREATE TABLE zone_config (
      id INTEGER PRIMARY KEY NOT NULL,
      max_hr INTEGER NOT NULL,
      resting_hr INTEGER,
      zones TEXT NOT NULL,
      applied_zones TEXT NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
    "CREATE TABLE targets (zone INTEGER PRIMARY KEY NOT NULL, minutes INTEGER NOT NULL)",
    `CREATE TABLE presets (
      id INTEGER PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      design TEXT NOT NULL,
      created_at INTEGER NOT NULL
    )`,
  ],
];

export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError";
}

/** 0 for a new database. */
export async function storedVersion(db: Sql): Promise<number> {
  const [[version]] = await db.values<[number]>(sql`PRAGMA user_version`);
  return version;
}

export async function migrate(db: Sql): Promise<void> {
  const version = await storedVersion(db);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(version).flat()) await db.run(sql.raw(statement));
  await db.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
}

/** Takes the database back to version 0. */
export async function dropTables(db: Sql): Promise<void> {
  const tables = await db.values<[string]>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  for (const [name] of tables) await db.run(sql`DROP TABLE ${sql.identifier(name)}`);
  await db.run(sql`PRAGMA user_version = 0`);
}
