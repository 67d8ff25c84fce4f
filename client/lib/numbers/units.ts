export const UNITS = ["km", "mi"] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER = { km: 1000, mi: 1609.344, m: 1, ft: 0.3048 };
export type LengthUnit = keyof typeof METRES_PER;

/** The unit for heights and short lengths. */
export const SHORT_UNIT: Record<Units, LengthUnit> = { km: "m", mi: "ft" };

/** A distance in hundredths of the unit, which is how it is shown and searched. */
export function hundredths(metres: number, units: Units): number {
  return Math.round((metres * 100) / METRES_PER[units]);
}

export function formatDistance(metres: number, units: Units): string {
  return (hundredths(metres, units) / 100).toFixed(2);
}

/** "7:05" or "1:07:05". */
export function formatClock(seconds: number): string {
  const whole = Math.round(seconds);
  const twoDigits = (value: number): string => String(Math.floor(value) % 60).padStart(2, "0");
  return whole < 3600
    ? `${Math.floor(whole / 60)}:${twoDigits(whole)}`
    : `${Math.floor(whole / 3600)}:${twoDigits(whole / 60)}:${twoDigits(whole)}`;
}

export function secondsPerUnit(secPerKm: number, units: Units): number {
  return (secPerKm * METRES_PER[units]) / 1000;
}

export function formatPace(secPerKm: number, units: Units): string {
  return formatClock(secondsPerUnit(secPerKm, units));
}
