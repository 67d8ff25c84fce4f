// Puts a folder of recordings through the real importer, and sets the figures beside the recorder's.

import { samplesOf, workoutsById } from "@/db/readWorkouts";
import { traceOf } from "@/lib/analysis/trace";
import { formatClock, formatDistance, formatPace } from "@/lib/numbers/units";
import { MAX_BPM } from "@/lib/recording/clean";
import { median, sum } from "es-toolkit/math";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { readRecordingFile, type RecordingFile } from "../frame/recordingFile";
import { nodeLibrary } from "../node/nodeLibrary";
import { StandInHealth } from "../standIns/StandInHealth";

const WORST_ZONE_ERROR = 0.03;
const MEDIAN_ZONE_ERROR = 0.005;
const FASTEST_RUN_SEC_PER_KM = 165;

interface Finding {
  row: Record<string, string>;
  zoneError?: number;
  faults: string[];
}

const percent = (share: number): string => `${(share * 100).toFixed(2)}%`;
const pace = (secPerKm?: number | null): string =>
  secPerKm && secPerKm < Infinity ? formatPace(secPerKm, "km") : "–";

async function examine(recording: RecordingFile): Promise<Finding> {
  const { zoneLowBpm, zoneSeconds, aboveZoneSeconds = 0, ...theirs } = recording.device ?? {};
  const health = new StandInHealth();
  health.put([recording]);
  const { db, importer, zones } = await nodeLibrary(health);
  if (zoneLowBpm) {
    const table = zoneLowBpm.map((lowBpm, i) => ({
      lowBpm,
      highBpm: (zoneLowBpm[i + 1] ?? MAX_BPM) - 1,
      isCustom: true,
    }));
    await zones.save({ maxHr: 190, restingHr: null, zones: table });
  }
  await importer.refresh();

  const [workout] = await db.read((sql) => workoutsById(sql, [recording.id]));
  const samples = await db.read((sql) => samplesOf(sql, recording.id));
  if (!workout || samples === "damaged") return { row: {}, faults: ["was not imported"] };

  const trace = traceOf(samples, workout);
  const fastest = trace.pace.reduce(
    (best, at) => (at > 0 ? Math.min(best, at) : best),
    workout.avgPaceSecPerKm ?? Infinity,
  );
  const recorded = zoneSeconds?.map((seconds, i) => seconds + (i === 4 ? aboveZoneSeconds : 0));
  const zoneError =
    recorded &&
    sum(recorded.map((seconds, i) => Math.abs(workout.zoneMs[i + 1] / 1000 - seconds))) /
      sum(recorded);
  const numbers = [...Object.values(workout).flat(), ...trace.pace, ...trace.distanceM];

  return {
    zoneError,
    row: {
      km: `${formatDistance(workout.distanceM, "km")} / ${recording.distanceM ? formatDistance(recording.distanceM, "km") : "–"}`,
      time: `${formatClock(workout.durationSec)} / ${recording.durationSec ? formatClock(recording.durationSec) : "–"}`,
      pace: `${pace(workout.avgPaceSecPerKm)} / ${pace(theirs.avgSpeedMps && 1000 / theirs.avgSpeedMps)}`,
      fastest: pace(fastest),
      "avg HR": `${workout.avgHr ?? "–"} / ${theirs.avgHr?.toFixed(0) ?? "–"}`,
      "max HR": `${workout.maxHr ?? "–"} / ${theirs.maxHr ?? "–"}`,
      "zones off": zoneError === undefined ? "–" : percent(zoneError),
    },
    faults: [
      ...(numbers.some(Number.isNaN) ? ["reads NaN"] : []),
      ...((zoneError ?? 0) > WORST_ZONE_ERROR ? ["is too far from the recorder's zone times"] : []),
      ...(workout.type === "run" && fastest < FASTEST_RUN_SEC_PER_KM
        ? ["shows an impossible pace"]
        : []),
    ],
  };
}

async function check(folder: string): Promise<void> {
  const findings = new Map<string, Finding>();
  for (const name of readdirSync(folder).filter((file) => file.endsWith(".json.gz"))) {
    const file = new File([new Uint8Array(readFileSync(path.join(folder, name)))], name);
    findings.set(path.basename(name, ".json.gz"), await examine(await readRecordingFile(file)));
  }

  console.log("Beatpath's figure / the recorder's");
  console.table(Object.fromEntries([...findings].map(([name, { row }]) => [name, row])));
  const faults = [...findings].flatMap(([name, found]) =>
    found.faults.map((fault) => `${name} ${fault}`),
  );
  const errors = [...findings.values()].flatMap(({ zoneError }) => zoneError ?? []);
  if (errors.length > 0) {
    console.log(
      `Zone times of ${errors.length}: median ${percent(median(errors))} off, worst ${percent(Math.max(...errors))}`,
    );
    if (median(errors) > MEDIAN_ZONE_ERROR) faults.push("The median zone error is too large");
  }
  if (findings.size === 0) faults.push(`No .json.gz files in ${folder}`);
  console.log([`${findings.size} recordings, ${faults.length} faults`, ...faults].join("\n"));
  process.exitCode = faults.length > 0 ? 1 : 0;
}

if (!process.argv[2]) throw new Error("Usage: npm run check:recordings -- <folder>");
void check(process.argv[2]);
