import { analyse } from "@/lib/analysis/analyse";
import { openSamples } from "@/lib/analysis/opened";
import { unpack } from "@/lib/recording/pack";
import type { Recording } from "@/lib/recording/recording";
import { calculatedZones, zoneByBpm } from "@/lib/zones/zones";
import { zoneTimes } from "@/lib/zones/zoneTimes";

export const METRES_PER_DEGREE = (6_371_009 * Math.PI) / 180;

/** A recording from samples and pauses timed in seconds from its start. */
export function recording({
  at = "2027-01-06T08:00Z",
  seconds,
  route = [],
  heartRate = [],
  pauses = [],
  ...rest
}): Recording {
  const start = new Date(at).getTime();
  const time = (second) => start + second * 1000;
  const last = Math.max(
    route.at(-1)?.[0] ?? 0,
    heartRate.at(-1)?.[2] ?? heartRate.at(-1)?.[0] ?? 0,
  );
  return {
    id: "run",
    type: "run",
    sourceName: "watch",
    durationSec: null,
    distanceM: null,
    start,
    end: time(seconds ?? last),
    pauses: pauses.map((pause) => pause.map(time)),
    route: route.map(([second, lat, lon, altitude = null]) => [time(second), lat, lon, altitude]),
    heartRate: heartRate.map(([second, bpm, ...until]) => [time(second), bpm, ...until.map(time)]),
    ...rest,
  };
}

/** Readings for stretches of `[seconds, bpm, read every]`, with a closing one. */
export function beats(...stretches) {
  const readings = [];
  let second = 0;
  for (const [seconds, bpm, every = 1] of stretches) {
    for (let into = 0; into < seconds; into += every) readings.push([second + into, bpm]);
    second += seconds;
  }
  return [...readings, [second, stretches.at(-1)[1]]];
}

/** A fix this many metres from `origin`. */
export function fix(second, east, north, [lat, lon] = [50, 8]) {
  const eastDegrees = east / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180);
  return [second, lat + north / METRES_PER_DEGREE, lon + eastDegrees, 100];
}

/** A fix each second, due north, for legs of `[seconds, metres a second]`. */
export function northwards(...legs) {
  const fixes = [fix(0, 0, 0)];
  let metres = 0;
  for (const [seconds, speed] of legs) {
    for (let into = 0; into < seconds; into++) fixes.push(fix(fixes.length, 0, (metres += speed)));
  }
  return fixes;
}

/** A fix each second round a circle about `origin`, anticlockwise from its east. */
export function circling({ radius, seconds, speed = 3, origin }) {
  return Array.from({ length: seconds + 1 }, (_, second) => {
    const angle = (second * speed) / radius;
    return fix(second, radius * Math.cos(angle), radius * Math.sin(angle), origin);
  });
}

/** A workout with no route, at one heart rate. */
export function steady(id, at, minutes, bpm = 140, rest = {}) {
  return recording({ id, at, heartRate: beats([minutes * 60, bpm, 5]), ...rest });
}

/** The workout that the app would store and open. */
export function opened(recorded: Recording, zones = calculatedZones(190)) {
  const { summary, packed, timePerBpm } = analyse(recorded);
  const zoneMs = zoneTimes(timePerBpm, zoneByBpm(zones));
  return {
    ...summary,
    ...openSamples(unpack(packed), summary).route,
    zoneMs,
    zoneSeconds: zoneMs.map((ms) => ms / 1000),
    duplicateOf: null,
    choice: 0,
  };
}
