import * as fc from "fast-check";

import { WORKOUT_TYPES } from "@/lib/recording/recording";
import { calculatedZones } from "@/lib/zones/zones";

import { fix, recording } from "./recordings";

/** Half-hour and 45-minute offsets, a half-hour clock change, and clocks that skip midnight. */
export const anyTimeZone = fc.constantFrom(
  "UTC",
  "Europe/London",
  "America/St_Johns",
  "America/Santiago",
  "America/Havana",
  "America/Nuuk",
  "Asia/Kathmandu",
  "Asia/Beirut",
  "Australia/Lord_Howe",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
);

export const anyZones = fc
  .tuple(
    fc.integer({ min: 100, max: 230 }),
    fc.uniqueArray(fc.integer({ min: 30, max: 250 }), { minLength: 10, maxLength: 10 }),
    fc.subarray([0, 1, 2, 3, 4]),
  )
  .map(([maxHr, picks, custom]) => {
    const bounds = picks.toSorted((a, b) => a - b);
    const zones = calculatedZones(maxHr).map((zone, i) =>
      custom.includes(i)
        ? { lowBpm: bounds[2 * i], highBpm: bounds[2 * i + 1], isCustom: true }
        : zone,
    );
    return { maxHr, restingHr: null, zones };
  });

const mostly = (usual, odd) =>
  fc.oneof({ arbitrary: usual, weight: 12 }, { arbitrary: odd, weight: 1 });
const nonsense = fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -Infinity, 0, -1));
const second = mostly(
  fc.integer({ min: -200, max: 6200 }).map((tenths) => tenths / 10),
  nonsense,
);
const metres = fc.integer({ min: -150, max: 150 });
const bpm = mostly(fc.double({ min: 20, max: 260, noNaN: true }), nonsense);

/** Unsorted, repeated, out of range and not even numbers. */
export const anyRecording = fc
  .record({
    type: fc.constantFrom(...WORKOUT_TYPES),
    seconds: fc.integer({ min: 0, max: 600 }),
    durationSec: fc.option(second),
    distanceM: fc.option(mostly(fc.nat(3000), nonsense)),
    pauses: fc.array(fc.tuple(second, second), { maxLength: 3 }),
    route: fc.array(
      mostly(
        fc.tuple(second, metres, metres).map((parts) => fix(...parts)),
        fc.tuple(second, nonsense, nonsense, nonsense),
      ),
      { size: "medium" },
    ),
    heartRate: fc.array(mostly(fc.tuple(second, bpm), fc.tuple(second, bpm, second)), {
      size: "medium",
    }),
  })
  .map(recording);
