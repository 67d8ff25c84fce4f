import { JUMP, MOVING, type Steps } from "./steps";

const WINDOW_M = 100;
/** A jump is often the receiver correcting itself, so the fixes just before it are in doubt too. */
const DOUBT_BEFORE_JUMP_MS = 10_000;

/** What stands in for a pace where there is none. */
export const PAUSED = -1;
export const WEAK_GPS = -2;

/** Seconds per kilometre over the 100 m of movement up to each point, steps taken times `scale`. */
export function trailingPace(time: Uint32Array, steps: Steps, scale: number): Float32Array {
  const { lengthM, kind } = steps;
  const size = time.length;
  const windowM = WINDOW_M / scale;
  const pace = new Float32Array(size);
  // Moving distance and moving time up to each point.
  const metres = new Float64Array(size);
  const millis = new Float64Array(size);
  let movedM = 0;
  let movedMs = 0;
  let lastJump = 0;
  let lastJumpM = -1;
  let tail = 0;
  let firstFull = size;
  let opening = 0;

  for (let i = 1; i < size; i++) {
    const step = kind[i];
    if (step === MOVING) {
      movedM += lengthM[i];
      movedMs += time[i] - time[i - 1];
    }
    metres[i] = movedM;
    millis[i] = movedMs;

    if (step === JUMP) {
      const doubtFrom = time[i - 1] - DOUBT_BEFORE_JUMP_MS;
      for (let back = i; back > lastJump && time[back] >= doubtFrom; back--) {
        if (pace[back] !== PAUSED) pace[back] = WEAK_GPS;
      }
      lastJump = i;
      lastJumpM = movedM;
    } else if (step !== MOVING) {
      pace[i] = PAUSED;
    } else if (movedM >= windowM) {
      const cutM = movedM - windowM;
      if (firstFull === size) {
        firstFull = i;
        opening = (movedMs - (cutM / lengthM[i]) * (movedMs - millis[i - 1])) / WINDOW_M;
      }
      while (metres[tail + 1] <= cutM) tail++;
      const intoStep = (cutM - metres[tail]) / lengthM[tail + 1];
      const cutMs = millis[tail] + intoStep * (millis[tail + 1] - millis[tail]);
      pace[i] = lastJumpM > cutM ? WEAK_GPS : (movedMs - cutMs) / WINDOW_M;
    }
  }

  if (firstFull === size) {
    // A route shorter than the window takes the pace of all of it.
    opening = movedM > 0 ? movedMs / (movedM * scale) : PAUSED;
  }
  if (firstFull === size ? lastJump > 0 : pace[firstFull] === WEAK_GPS) opening = WEAK_GPS;
  for (let i = 0; i < firstFull; i++) if (pace[i] === 0) pace[i] = opening;
  return pace;
}
