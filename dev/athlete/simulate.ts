import type { Fix, Pause, Reading, Recording, WorkoutType } from "@/lib/recording/recording";
import { randomNormal } from "d3-random";

import { altitudeAt, onGlobe, type City, type Spot } from "./city";
import { lengthOf, type Random } from "./courses";

export interface Effort {
  mps: number;
  /** Where the heart rate settles on the flat, before it drifts. */
  bpm: number;
}

export interface Outing {
  type: WorkoutType;
  course: Spot[];
  effortAt: (metres: number) => Effort;
  /** Ends the outing before the course does. */
  limit?: { metres?: number; seconds?: number };
  /** Rests with the watch paused, or at a crossing with it running. */
  halts?: { atM: number; seconds: number; paused: boolean }[];
  /** Seconds between heart-rate readings; Infinity for none. */
  readEvery?: number;
  indoors?: boolean;
}

const STANDING_BPM = 92;
const DRIFT_BPM_PER_HOUR = 4;
const LAG_SECONDS = { rising: 28, falling: 42 };

/** Gives the spot at each distance along a course, for distances that never decrease. */
function follower(course: Spot[]): (metres: number) => Spot {
  let leg = 0;
  let legStart = 0;
  const legLength = (): number => lengthOf(course.slice(leg, leg + 2));
  return (metres) => {
    while (leg < course.length - 2 && metres >= legStart + legLength()) {
      legStart += legLength();
      leg++;
    }
    const [[x, y], [toX, toY]] = course.slice(leg, leg + 2);
    const share = (metres - legStart) / (legLength() || 1);
    return [x + (toX - x) * share, y + (toY - y) * share];
  };
}

/** Noise that wanders about zero with this spread, and forgets itself in about `seconds`. */
function wander(spread: number, seconds: number, random: Random): () => number {
  const nudge = randomNormal.source(random)(0, spread * Math.sqrt(2 / seconds));
  let value = 0;
  return () => (value += nudge() - value / seconds);
}

/** Lives through an outing second by second, and writes down what a watch would. */
export function simulate(
  outing: Outing,
  { id, start, city, random }: { id: string; start: number; city: City; random: Random },
): Recording {
  const { type, course, effortAt, limit, readEvery = 5, indoors } = outing;
  const totalM = Math.min(lengthOf(course), limit?.metres ?? Infinity);
  const halts = [...(outing.halts ?? [])];
  const spotAt = follower(course);
  const [stride, pulse, driftEast, driftNorth] = [
    [0.025, 40],
    [1.4, 25],
    [1.6, 60],
    [1.6, 60],
  ].map(([spread, seconds]) => wander(spread, seconds, random));
  const route: Fix[] = [];
  const heartRate: Reading[] = [];
  const pauses: Pause[] = [];
  let [metres, bpm, slope, haltedUntil, pausedSec] = [0, STANDING_BPM - 6, 0, 0, 0];

  for (let second = 0; ; second++) {
    const time = start + second * 1000;
    const spot = spotAt(metres);
    const [pausedFrom, pausedTo] = pauses.at(-1) ?? [0, 0];
    if (!indoors && !(time > pausedFrom && time < pausedTo)) {
      const [lat, lon] = onGlobe(city, [spot[0] + driftEast(), spot[1] + driftNorth()]);
      route.push([time, lat, lon, Math.round(altitudeAt(city, spot) * 10) / 10]);
    }
    if (readEvery < Infinity && second % readEvery === 0) heartRate.push([time, Math.round(bpm)]);

    if (metres >= totalM || second === limit?.seconds) {
      const totals = { end: time, durationSec: second - pausedSec, distanceM: metres };
      return { id, type, sourceName: "Sample watch", start, ...totals, pauses, route, heartRate };
    }

    const halt = halts[0]?.atM <= metres ? halts.shift() : undefined;
    if (halt) haltedUntil = second + halt.seconds;
    if (halt?.paused) {
      pauses.push([time, time + halt.seconds * 1000]);
      pausedSec += halt.seconds;
    }

    const effort = second < haltedUntil ? { mps: 0, bpm: STANDING_BPM } : effortAt(metres);
    const stepM = Math.min(effort.mps * (1 + stride() - 1.6 * slope), totalM - metres);
    metres = Math.min(totalM, metres + stepM + 1e-9);
    if (stepM > 0.1 && !indoors) {
      slope += ((altitudeAt(city, spotAt(metres)) - altitudeAt(city, spot)) / stepM - slope) / 8;
    }
    const wanted =
      effort.bpm + 2 * pulse() + 140 * slope + (DRIFT_BPM_PER_HOUR * Math.min(second, 7200)) / 3600;
    bpm += (wanted - bpm) / LAG_SECONDS[wanted > bpm ? "rising" : "falling"];
  }
}
