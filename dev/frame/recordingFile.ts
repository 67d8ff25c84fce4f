import { WORKOUT_TYPES } from "@/lib/recording/recording";
import * as z from "zod/mini";

const number = z.number();

const schema = z.object({
  id: z.string(),
  type: z.enum(WORKOUT_TYPES),
  sourceName: z.string(),
  start: number,
  end: number,
  durationSec: z.nullable(number),
  distanceM: z.nullable(number),
  pauses: z.array(z.tuple([number, number])),
  route: z.array(z.tuple([number, number, number, z.nullable(number)])),
  heartRate: z.array(z.tuple([number, number, z.optional(number)])),
  routeNeedsConsent: z.optional(z.boolean()),
  /** The recorder's own figures: for checking, never for the app. */
  device: z.optional(
    z.partial(
      z.object({
        avgHr: number,
        maxHr: number,
        avgSpeedMps: number,
        zoneLowBpm: z.array(number),
        zoneSeconds: z.array(number),
        aboveZoneSeconds: number,
      }),
    ),
  ),
});

export type RecordingFile = z.infer<typeof schema>;

export async function readRecordingFile(file: File): Promise<RecordingFile> {
  try {
    const unzipped = file.stream().pipeThrough(new DecompressionStream("gzip"));
    return schema.parse(await new Response(unzipped).json());
  } catch (cause) {
    throw new Error(`${file.name} is not a gzipped recording.`, { cause });
  }
}
