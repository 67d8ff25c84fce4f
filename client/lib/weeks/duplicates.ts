import type { Summary } from "@/lib/analysis/analyse";

export interface Contender extends Pick<
  Summary,
  "id" | "start" | "end" | "measuredMs" | "fixCount" | "sourceName"
> {
  /** 0, or higher the more recently the runner chose this copy. */
  choice: number;
}

export function isSameEffort(a: Contender, b: Contender): boolean {
  const shared = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return shared * 2 > Math.min(a.end - a.start, b.end - b.start);
}

function byId(a: Contender, b: Contender): number {
  return a.id < b.id ? -1 : 1;
}

/** Runs of workouts linked by any shared time. Nothing outside a run can affect it. */
function clusters(workouts: Contender[]): Contender[][] {
  const found: Contender[][] = [];
  let clusterEnd = -Infinity;
  for (const workout of [...workouts].sort((a, b) => a.start - b.start)) {
    if (workout.start >= clusterEnd) found.push([]);
    found[found.length - 1].push(workout);
    clusterEnd = Math.max(clusterEnd, workout.end);
  }
  return found;
}

function winnerOf(open: Contender[], sourceRanks: Map<string, number>): Contender {
  const [leader] = [...open].sort(
    (a, b) => b.choice - a.choice || b.measuredMs - a.measuredMs || byId(a, b),
  );
  if (leader.choice > 0) return leader;

  // "Within 10%" is not transitive, so it is measured from the leader and never pair by pair.
  const close = open.filter(
    (other) =>
      other === leader ||
      (isSameEffort(other, leader) && other.measuredMs * 10 >= leader.measuredMs * 9),
  );
  const routed = (workout: Contender): number => Math.sign(workout.fixCount);
  const regular = (workout: Contender): number => sourceRanks.get(workout.sourceName) ?? 0;
  return close.sort((a, b) => routed(b) - routed(a) || regular(b) - regular(a) || byId(a, b))[0];
}

/**
 * The id of each workout that does not count, with the id of the one that counts in its place.
 * A source ranks higher the more workouts it has.
 */
export function findDuplicates(
  workouts: Contender[],
  sourceRanks: Map<string, number>,
): Map<string, string> {
  const duplicateOf = new Map<string, string>();
  for (let open of clusters(workouts)) {
    while (open.length > 1) {
      const winner = winnerOf(open, sourceRanks);
      for (const other of open) {
        if (other !== winner && isSameEffort(other, winner)) duplicateOf.set(other.id, winner.id);
      }
      open = open.filter((other) => other !== winner && !duplicateOf.has(other.id));
    }
  }
  return duplicateOf;
}
