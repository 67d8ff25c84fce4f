/** Coordinates are whole multiples of a ten-millionth of a degree, about a centimetre. */
export const UNITS_PER_DEGREE = 1e7;

export interface Route {
  time: Uint32Array;
  lat: Int32Array;
  lon: Int32Array;
  /** Metres, NaN where the fix had none. */
  altitude: Float32Array;
}

export interface HeartRate {
  time: Uint32Array;
  bpm: Uint8Array;
  /** When each reading ends. The very same array as `time` unless some reading spans an interval. */
  until: Uint32Array;
}

/** A workout's cleaned samples. Times are milliseconds from its start and strictly increase. */
export interface Samples {
  route: Route;
  heartRate: HeartRate;
  /** The start and end of each pause in turn, sorted and apart. */
  pauses: Uint32Array;
}

export function spansIntervals(heartRate: HeartRate): boolean {
  return heartRate.until !== heartRate.time;
}

export function firstFixes(route: Route, count: number): Route {
  return {
    time: route.time.subarray(0, count),
    lat: route.lat.subarray(0, count),
    lon: route.lon.subarray(0, count),
    altitude: route.altitude.subarray(0, count),
  };
}
