import { useEffect, useMemo, useState, type Dispatch, type SetStateAction } from "react";

import { useServices } from "@/context/contexts";
import { zoneByBpm, type ZoneTable } from "@/lib/zones/zones";

export interface Cursor {
  index: number;
  /** 0 where there is no heart rate. */
  bpm: number;
  zone: number;
}

export type MoveCursor = Dispatch<SetStateAction<number | null>>;

/** The point that the runner is looking at. The phone ticks as it enters a zone. */
export function useCursor(bpms: ArrayLike<number>, zones: ZoneTable): [Cursor | null, MoveCursor] {
  const { tick } = useServices();
  const [index, move] = useState<number | null>(null);
  const bpm = index === null ? 0 : bpms[index];
  const zone = useMemo(() => zoneByBpm(zones), [zones])[bpm];
  useEffect(() => {
    if (zone > 0) tick();
  }, [zone, tick]);
  return [index === null ? null : { index, bpm, zone }, move];
}
