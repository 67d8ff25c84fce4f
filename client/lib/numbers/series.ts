export type Range = [low: number, high: number];

const SAMPLE_SIZE = 2000;

/**
 * The range of the positive values less `tail` of them at each end, so that an outlier cannot
 * stretch it, and at least `leastSpan` wide, so that noise cannot fill it.
 */
export function usualRange(
  values: ArrayLike<number>,
  tail: number,
  leastSpan: number,
): Range | null {
  const sample: number[] = [];
  const stride = Math.ceil(values.length / SAMPLE_SIZE);
  for (let i = 0; i < values.length; i += values[i] > 0 ? stride : 1) {
    if (values[i] > 0) sample.push(values[i]);
  }
  if (sample.length === 0) return null;

  sample.sort((a, b) => a - b);
  const skipped = Math.round((sample.length - 1) * tail);
  return widened([sample[skipped], sample[sample.length - 1 - skipped]], leastSpan);
}

export function widened([low, high]: Range, leastSpan: number): Range {
  const margin = Math.max(0, leastSpan - (high - low)) / 2;
  return [low - margin, high + margin];
}

/** The index of the value nearest to `target` among values that never decrease. */
export function nearestIndex(ascending: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = ascending.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (ascending[middle] < target) low = middle;
    else high = middle;
  }
  return target - ascending[low] <= ascending[high] - target ? low : high;
}
