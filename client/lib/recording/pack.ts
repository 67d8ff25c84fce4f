import { spansIntervals, type Route, type Samples } from "./samples";

/*
 * A header of 32-bit words, then each column whole, so that reading one is a view and not a loop.
 * Little-endian, as every phone is.
 *
 *   version, checksum, fixes, readings, interval ends (0 or readings), pause edges
 *   route time, lat, lon, altitude | reading time, interval end | pause edges | bpm, padded
 */
const VERSION = 1;
const HEADER_WORDS = 6;
const CHECKSUM_WORD = 1;
const LAT_COLUMN = 1;

export class DamagedSamplesError extends Error {
  override name = "DamagedSamplesError";
}

export interface PackedSamples {
  bytes: Uint8Array;
  checksum: number;
}

function wordsFor([fixes, readings, ends, edges]: number[]): number {
  return HEADER_WORDS + 4 * fixes + readings + ends + edges + Math.ceil(readings / 4);
}

/** Two running sums, as in Fletcher's: the second notices words that have changed places. */
function checksumOf(words: Int32Array): number {
  let sum = 1;
  let sumOfSums = 0;
  for (let i = CHECKSUM_WORD + 1, size = words.length; i < size; i++) {
    sum = (sum + words[i]) | 0;
    sumOfSums = (sumOfSums + sum) | 0;
  }
  // Every word ends up with an odd weight, so no change to a single word can cancel out.
  return (2 * sumOfSums + sum) | 0;
}

export function pack({ route, heartRate, pauses }: Samples): PackedSamples {
  const ends = spansIntervals(heartRate) ? heartRate.until : new Uint32Array(0);
  const counts = [route.time.length, heartRate.time.length, ends.length, pauses.length];
  const words = new Int32Array(wordsFor(counts));
  words.set([VERSION, 0, ...counts]);

  const bytes = new Uint8Array(words.buffer);
  const { time, lat, lon, altitude } = route;
  let offset = HEADER_WORDS * 4;
  for (const column of [time, lat, lon, altitude, heartRate.time, ends, pauses, heartRate.bpm]) {
    bytes.set(new Uint8Array(column.buffer, column.byteOffset, column.byteLength), offset);
    offset += column.byteLength;
  }

  words[CHECKSUM_WORD] = checksumOf(words);
  return { bytes, checksum: words[CHECKSUM_WORD] };
}

export function unpack(bytes: Uint8Array): Samples {
  if (bytes.length < HEADER_WORDS * 4 || bytes.length % 4 !== 0) throw new DamagedSamplesError();
  // A copy, since the database may hand over an unaligned view into a much larger buffer.
  const { buffer } = new Uint8Array(bytes);
  const words = new Int32Array(buffer);
  const [version, , ...counts] = Array.from(new Uint32Array(buffer, 0, HEADER_WORDS));
  if (
    version !== VERSION ||
    wordsFor(counts) !== words.length ||
    checksumOf(words) !== words[CHECKSUM_WORD]
  ) {
    throw new DamagedSamplesError();
  }

  let offset = HEADER_WORDS * 4;
  function next<Column extends ArrayBufferView>(
    View: new (buffer: ArrayBuffer, offset: number, length: number) => Column,
    length: number,
  ): Column {
    const column = new View(buffer, offset, length);
    offset += column.byteLength;
    return column;
  }

  const [fixes, readings, ends, edges] = counts;
  const route = {
    time: next(Uint32Array, fixes),
    lat: next(Int32Array, fixes),
    lon: next(Int32Array, fixes),
    altitude: next(Float32Array, fixes),
  };
  const time = next(Uint32Array, readings);
  const until = ends > 0 ? next(Uint32Array, ends) : time;
  const pauses = next(Uint32Array, edges);
  return { route, heartRate: { time, until, bpm: next(Uint8Array, readings) }, pauses };
}

/** The offset and length in bytes of the latitudes of these runs of fixes, then of their longitudes. */
export function coordinateSlices(
  fixCount: number,
  runs: [first: number, count: number][],
): number[][] {
  return [LAT_COLUMN, LAT_COLUMN + 1].flatMap((column) =>
    runs.map(([first, count]) => [4 * (HEADER_WORDS + column * fixCount + first), 4 * count]),
  );
}

/** Reads the bytes that `coordinateSlices` named, given in hex. */
export function unpackCoordinates(hex: string): Pick<Route, "lat" | "lon"> {
  const count = Math.floor(hex.length / 16);
  const words = new Int32Array(2 * count);
  const view = new DataView(words.buffer);
  // Written big-endian, which leaves the bytes in the order they came.
  for (let i = 0; i < words.length; i++)
    view.setUint32(4 * i, parseInt(hex.slice(8 * i, 8 * i + 8), 16));
  return { lat: words.subarray(0, count), lon: words.subarray(count) };
}
