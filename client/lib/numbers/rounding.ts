import { sum } from "es-toolkit/math";

/** Parts in whole `unit`s that add up to `total`, by largest remainder. */
export function roundParts(
  parts: number[],
  unit: number,
  total = Math.round(sum(parts) / unit),
): number[] {
  const whole = parts.map((part) => Math.floor(part / unit));
  const byRemainder = parts
    .map((part, index) => ({ index, remainder: part - whole[index] * unit }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of byRemainder.slice(0, total - sum(whole))) whole[index]++;
  return whole;
}

/** Whole percentages that add up to 100, or zeros when there is nothing to share. */
export function percentages(parts: number[]): number[] {
  return roundParts(
    parts.map((part) => part * 100),
    sum(parts) || 1,
  );
}
