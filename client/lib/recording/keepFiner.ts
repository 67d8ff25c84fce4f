import { clean } from "./clean";
import type { Fix, Reading, Recording } from "./recording";
import { UNITS_PER_DEGREE, type Samples } from "./samples";

/**
 * The recording with the stored route or heart rate put back wherever the store now has less.
 * Stores condense old heart rate, and answer with nothing once a permission is taken away.
 */
export function keepFiner(fresh: Recording, stored: Samples, storedStart: number): Recording {
  const { route, heartRate } = stored;
  const kept: Recording = {
    ...fresh,
    route: Array.from(route.time, (time, i): Fix => [
      storedStart + time,
      route.lat[i] / UNITS_PER_DEGREE,
      route.lon[i] / UNITS_PER_DEGREE,
      route.altitude[i],
    ]),
    heartRate: Array.from(heartRate.time, (time, i): Reading => [
      storedStart + time,
      heartRate.bpm[i],
      storedStart + heartRate.until[i],
    ]),
  };

  // Compared inside the present start and end, in case the runner has trimmed the workout.
  const before = clean(kept);
  const now = clean(fresh);
  return {
    ...fresh,
    route: (now.route.time.length < before.route.time.length ? kept : fresh).route,
    heartRate: (now.heartRate.time.length < before.heartRate.time.length ? kept : fresh).heartRate,
  };
}
