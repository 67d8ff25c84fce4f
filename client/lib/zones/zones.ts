import { MAX_BPM } from "@/lib/recording/clean";

export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];

export const MAX_HR_LIMITS = { min: 100, max: 230 };
export const RESTING_HR_LIMITS = { min: 30, max: 120 };
export const AGE_LIMITS = { min: 10, max: 100 };

export interface ZoneRange {
  lowBpm: number;
  highBpm: number;
  isCustom: boolean;
}

/** Z1 to Z5, in order. */
export type ZoneTable = ZoneRange[];

export interface ZoneConfig {
  maxHr: number;
  restingHr: number | null;
  zones: ZoneTable;
}

export function maxHrForAge(age: number): number {
  return 220 - age;
}

export function calculatedZones(maxHr: number): ZoneTable {
  const lowOf = (zone: number): number => Math.round((maxHr * (40 + 10 * zone)) / 100);
  return ZONES.map((zone) => ({
    lowBpm: lowOf(zone),
    highBpm: zone === 5 ? maxHr : lowOf(zone + 1) - 1,
    isCustom: false,
  }));
}

/** Each pair of zones, lower first, where the lower does not end before the higher begins. */
export function overlapsIn(table: ZoneTable): [Zone, Zone][] {
  return ZONES.flatMap((lower) =>
    ZONES.slice(lower)
      .filter((higher) => table[lower - 1].highBpm >= table[higher - 1].lowBpm)
      .map((higher): [Zone, Zone] => [lower, higher]),
  );
}

/** The zone, 0 to 5, of every bpm. */
export function zoneByBpm(table: ZoneTable): Uint8Array {
  const zoneOf = new Uint8Array(MAX_BPM + 1);
  // Custom zones are laid last, so that they win where a new max HR has caused an overlap.
  for (const custom of [false, true]) {
    table.forEach(({ lowBpm, highBpm, isCustom }, index) => {
      if (isCustom === custom) zoneOf.fill(index + 1, lowBpm, highBpm + 1);
    });
  }
  for (let bpm = 1; bpm <= MAX_BPM; bpm++) zoneOf[bpm] ||= zoneOf[bpm - 1];
  return zoneOf;
}

/** A heart rate as a whole percentage of the way from resting to max. */
export function reservePercent(bpm: number, maxHr: number, restingHr: number): number {
  return Math.max(0, Math.round(((bpm - restingHr) * 100) / (maxHr - restingHr)));
}
