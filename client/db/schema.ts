import { customType, index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { TimePerBpm } from "@/lib/analysis/timePerBpm";
import { WORKOUT_TYPES, type Refusal } from "@/lib/recording/recording";
import type { CardDesign } from "@/lib/share/design";
import type { ZoneTable } from "@/lib/zones/zones";

// Drizzle's own blob column needs Node's Buffer.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => "blob" });

/** Small rows: the list, the filters and every weekly figure read this table alone. */
export const workouts = sqliteTable(
  "workouts",
  {
    id: text("id").primaryKey(),
    type: text("type", { enum: WORKOUT_TYPES }).notNull(),
    sourceName: text("source_name").notNull(),
    start: integer("started_at").notNull(),
    end: integer("ended_at").notNull(),
    durationSec: integer("duration_sec").notNull(),
    distanceM: real("distance_m").notNull(),
    distanceIsRecorded: integer("distance_is_recorded", { mode: "boolean" }).notNull(),
    avgPaceSecPerKm: real("avg_pace_sec_per_km"),
    avgHr: integer("avg_hr"),
    maxHr: integer("max_hr"),
    measuredMs: integer("measured_ms").notNull(),
    unmeasuredMs: integer("unmeasured_ms").notNull(),
    approximate: integer("approximate", { mode: "boolean" }).notNull(),
    routeNeedsConsent: integer("route_needs_consent", { mode: "boolean" }).notNull(),
    fixCount: integer("fix_count").notNull(),
    readingCount: integer("reading_count").notNull(),
    samplesChecksum: integer("samples_checksum").notNull(),
    belowMs: integer("below_ms").notNull(),
    z1Ms: integer("z1_ms").notNull(),
    z2Ms: integer("z2_ms").notNull(),
    z3Ms: integer("z3_ms").notNull(),
    z4Ms: integer("z4_ms").notNull(),
    z5Ms: integer("z5_ms").notNull(),
    minLat: real("min_lat"),
    maxLat: real("max_lat"),
    minLon: real("min_lon"),
    maxLon: real("max_lon"),
    startLat: real("start_lat"),
    startLon: real("start_lon"),
    duplicateOf: text("duplicate_of"),
    choice: integer("choice").notNull().default(0),
    importedAt: integer("imported_at").notNull(),
  },
  (table) => [
    index("workouts_by_start").on(table.start, table.end, table.id),
    index("workouts_by_source").on(table.sourceName),
  ],
);

/** What a zone edit and an area search read of every workout, kept apart from the large blobs. */
export const digests = sqliteTable("digests", {
  id: text("id").primaryKey(),
  timePerBpm: text("time_per_bpm", { mode: "json" }).$type<TimePerBpm>().notNull(),
  footprint: text("footprint").notNull(),
});

export const samples = sqliteTable("samples", {
  id: text("id").primaryKey(),
  packed: bytes("packed").notNull(),
});

export const skipped = sqliteTable("skipped", {
  id: text("id").primaryKey(),
  start: integer("started_at"),
  reason: text("reason").$type<Refusal>().notNull(),
});

/** One row. */
export const zoneConfig = sqliteTable("zone_config", {
  id: integer("id").primaryKey(),
  maxHr: integer("max_hr").notNull(),
  restingHr: integer("resting_hr"),
  zones: text("zones", { mode: "json" }).$type<ZoneTable>().notNull(),
  appliedZones: text("applied_zones", { mode: "json" }).$type<ZoneTable>().notNull(),
  updatedAt: integer("updated_at").notNull(),
});

export const targets = sqliteTable("targets", {
  zone: integer("zone").primaryKey(),
  minutes: integer("minutes").notNull(),
});

export const presets = sqliteTable("presets", {
  id: integer("id").primaryKey(),
  name: text("name").notNull(),
  design: text("design", { mode: "json" }).$type<CardDesign>().notNull(),
  createdAt: integer("created_at").notNull(),
});
