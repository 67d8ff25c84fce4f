import { getLocales } from "expo-localization";
import { t } from "i18next";

import { useNow } from "@/context/contexts";
import type { Summary } from "@/lib/analysis/analyse";
import {
  formatClock,
  formatDistance,
  formatPace,
  METRES_PER,
  SHORT_UNIT,
  type Units,
} from "@/lib/numbers/units";
import type { FigureTile } from "@/lib/share/design";
import type { Period } from "@/lib/weeks/calendar";
import { dayLabel, startLabel, weekLabel } from "@/lib/weeks/dateLabels";

import { usePreference } from "./usePreference";

export interface Quantity {
  value: string;
  unit?: string;
}

const NOTHING: Quantity = { value: "–" };

export function inWords({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

const [{ measurementSystem, regionCode }] = getLocales();
const usesMiles = measurementSystem ? measurementSystem !== "metric" : regionCode === "US";

export function useUnits(): Units {
  return usePreference("units") ?? (usesMiles ? "mi" : "km");
}

export interface Format {
  distance(metres: number | null): Quantity;
  pace(secPerKm: number | null): Quantity;
  height(metres: number): Quantity;
  heartRate(bpm: number | null): Quantity;
  /** The headline figures, the same in a row, on the detail screen and on a card. */
  figures(workout: Summary): Record<FigureTile, Quantity>;
  day(time: number): string;
  start(time: number): string;
  week(week: Period): string;
}

/** Figures in the runner's units, and dates in the present time zone. */
export function useFormat(): Format {
  const units = useUnits();
  const year = useNow().getFullYear();
  const shortUnit = SHORT_UNIT[units];
  const format: Format = {
    distance: (metres) =>
      metres === null ? NOTHING : { value: formatDistance(metres, units), unit: units },
    pace: (secPerKm) =>
      secPerKm === null ? NOTHING : { value: formatPace(secPerKm, units), unit: `/${units}` },
    height: (metres) => ({
      value: `${Math.round(metres / METRES_PER[shortUnit])}`,
      unit: shortUnit,
    }),
    heartRate: (bpm) => (bpm ? { value: `${bpm}`, unit: t("common.bpm") } : NOTHING),
    figures: (workout) => ({
      distance: format.distance(workout.distanceM || null),
      duration: { value: formatClock(workout.durationSec) },
      pace: format.pace(workout.avgPaceSecPerKm),
      heartRate: format.heartRate(workout.avgHr),
    }),
    day: (time) => dayLabel(time, year),
    start: (time) => startLabel(time, year),
    week: (week) => weekLabel(week, year),
  };
  return format;
}
