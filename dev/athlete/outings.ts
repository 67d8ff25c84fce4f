import { parkLoop, windingLoop, type City } from "./city";
import {
  laps,
  lengthOf,
  outAndBack,
  roundThePark,
  streetLoop,
  toTheTrack,
  type Random,
} from "./courses";
import type { Effort, Outing } from "./simulate";

// For a runner whose max heart rate is about 190.
const JOG: Effort = { mps: 2.45, bpm: 114 };
const EASY: Effort = { mps: 2.85, bpm: 122 };
const STEADY: Effort = { mps: 3.25, bpm: 139 };
const THRESHOLD: Effort = { mps: 3.75, bpm: 159 };
const FLAT_OUT: Effort = { mps: 4.25, bpm: 174 };

const MILE_M = 1609.344;

/** The kinds of training that the sample athlete does. */
export const OUTINGS = {
  easy: (city, random) => ({
    type: "run",
    course: streetLoop(city, 6 + random() * 3, random),
    effortAt: (metres) => (metres < 700 ? { ...JOG, bpm: 108 } : EASY),
    halts: [{ atM: 1500 + random() * 2000, seconds: 25, paused: false }],
  }),
  progression: (city, random) => ({
    type: "run",
    course: streetLoop(city, 10, random),
    effortAt: (metres) =>
      [JOG, EASY, EASY, STEADY, STEADY, THRESHOLD, THRESHOLD, FLAT_OUT][
        Math.floor(metres / 1000)
      ] ?? JOG,
  }),
  park: (city, random) => ({
    type: "run",
    course: roundThePark(city, 2, random),
    effortAt: () => EASY,
  }),
  intervals(city, random) {
    const { approach, course } = toTheTrack(city, random);
    const warmUpM = lengthOf(approach) + 1200;
    function effortAt(metres: number): Effort {
      const into = metres - warmUpM;
      return into < 0 ? EASY : into < 6000 && into % 1200 < 800 ? FLAT_OUT : JOG;
    }
    return { type: "run", course, effortAt, readEvery: 1 };
  },
  tempo: (city, random) => ({
    type: "run",
    course: outAndBack(city, random),
    effortAt: (metres) =>
      metres < 2000 || metres > 7500 ? EASY : metres < 4000 ? STEADY : THRESHOLD,
  }),
  fiveK: (city) => ({
    type: "run",
    course: laps(parkLoop(city), 3),
    effortAt: (metres) => (metres < 3800 ? { mps: 4, bpm: 166 } : FLAT_OUT),
    limit: { metres: 5000 },
    readEvery: 1,
  }),
  long: (city, random) => ({
    type: "run",
    course: streetLoop(city, 15 + random() * 6, random),
    effortAt: (metres) => (metres > 11_000 && metres < 14_000 ? STEADY : EASY),
  }),
  twentyOneMiles: (city, random) => ({
    type: "run",
    course: laps(streetLoop(city, 30, random), 2),
    effortAt: () => ({ mps: 2.95, bpm: 127 }),
    limit: { metres: 21 * MILE_M },
  }),
  withPauses: (city, random) => ({
    type: "run",
    course: streetLoop(city, 9, random),
    effortAt: () => STEADY,
    halts: [
      { atM: 2600, seconds: 95, paused: true },
      { atM: 5900, seconds: 310, paused: true },
    ],
  }),
  withoutHeartRate: (city, random) => ({
    type: "run",
    course: roundThePark(city, 1, random),
    effortAt: () => EASY,
    readEvery: Infinity,
  }),
  treadmill: () => ({
    type: "run",
    course: [
      [0, 0],
      [7000, 0],
    ],
    effortAt: (metres) => (metres % 2000 > 1400 ? THRESHOLD : EASY),
    indoors: true,
  }),
  walk: (city, random) => ({
    type: "walk",
    course: streetLoop(city, 3.2, random),
    effortAt: () => ({ mps: 1.5, bpm: 99 }),
  }),
  ride: (_, random) => ({
    type: "cycle",
    course: windingLoop([0, 0], 4200 + random() * 1500, random() * Math.PI, 0.012),
    effortAt: () => ({ mps: 7.2, bpm: 115 }),
  }),
  /** Over 20,000 points. */
  hike: () => ({
    type: "hike",
    course: windingLoop([-2000, -9000], 2600, -Math.PI / 2, 0.035),
    effortAt: () => ({ mps: 1.1, bpm: 98 }),
    halts: [{ atM: 11_000, seconds: 900, paused: false }],
  }),
} satisfies Record<string, (city: City, random: Random) => Outing>;
