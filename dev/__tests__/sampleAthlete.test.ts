import { formatDistance } from "@/lib/numbers/units";
import { expect, it } from "vitest";

import { sampleHistory } from "../athlete/history";
import { StandInHealth } from "../standIns/StandInHealth";
import { Device, idsOf } from "./support/library";

const TODAY = Date.parse("2027-01-07T20:00Z");
const DAY_MS = 86_400_000;

it("has half a year with every kind of workout, and only grows from day to day", async () => {
  const device = new Device();
  const workouts = await (await device.launch(new StandInHealth(sampleHistory(TODAY)))).refreshed();
  const kinds = {
    "5 km at 1 Hz": (w) => w.distanceM === 5000 && w.readingCount === w.durationSec + 1,
    "21 miles": (w) => formatDistance(w.distanceM, "mi") === "21.00",
    "a hike of over 20,000 points": (w) => w.type === "hike" && w.fixCount > 20_000,
    treadmill: (w) => w.fixCount === 0,
    "no heart rate": (w) => w.avgHr === null && w.duplicateOf === null,
    pauses: (w) => w.durationSec * 1000 < w.end - w.start,
    "recorded twice": (w) => w.duplicateOf !== null,
    walk: (w) => w.type === "walk",
    ride: (w) => w.type === "cycle",
  };
  expect(Object.keys(kinds).filter((kind) => !workouts.some(kinds[kind]))).toEqual([]);
  expect(TODAY - workouts.at(-1).start).toBeGreaterThan(180 * DAY_MS);
  expect(workouts.filter(({ id, end }) => idsOf(sampleHistory(end)).includes(id))).toEqual([]);

  const later = await (
    await device.launch(new StandInHealth(sampleHistory(TODAY + 30 * DAY_MS)))
  ).refreshed();
  expect(later.length).toBeGreaterThan(workouts.length + 20);
  expect(later.slice(-workouts.length)).toEqual(workouts);
});
