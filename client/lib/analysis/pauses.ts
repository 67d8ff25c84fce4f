/** How much of the time from `from` to `to` lies in pauses, looking from edge `first` onwards. */
export function pausedMs(pauses: Uint32Array, from: number, to: number, first = 0): number {
  let total = 0;
  for (let i = first; i < pauses.length && pauses[i] < to; i += 2) {
    total += Math.max(0, Math.min(pauses[i + 1], to) - Math.max(pauses[i], from));
  }
  return total;
}

/** `pausedMs` for stretches asked about in time order, at no cost between pauses. */
export function pauseMeter(pauses: Uint32Array): (from: number, to: number) => number {
  let edge = 0;
  let nextStart = pauses[0] ?? Infinity;
  return (from, to) => {
    if (to <= nextStart) return 0;
    while (pauses[edge + 1] <= from) edge += 2;
    nextStart = pauses[edge] ?? Infinity;
    return pausedMs(pauses, from, to, edge);
  };
}
