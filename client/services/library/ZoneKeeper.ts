import type { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit/predicate";
import { createStore } from "zustand/vanilla";

import type { Database } from "@/db/database";
import { applyZones, saveZones, storedZones, timesPerBpmAfter, workoutCount } from "@/db/zones";
import { zoneByBpm, type ZoneConfig } from "@/lib/zones/zones";
import { zoneTimes, type ZoneTimes } from "@/lib/zones/zoneTimes";

const WORKOUTS_AT_ONCE = 250;

export interface RecomputeStatus {
  /** From 0 to 1, or null while nothing is being recomputed. */
  progress: number | null;
  failed: boolean;
}

/**
 * Saves zone edits and brings the stored totals up to them. The edit is stored at once; the totals
 * and the zones they stand on change later, in one transaction, so they are never a mix.
 */
export class ZoneKeeper {
  readonly status = createStore<RecomputeStatus>(() => ({ progress: null, failed: false }));

  constructor(
    private readonly db: Database,
    private readonly workoutsLock: Mutex,
  ) {}

  async save(config: ZoneConfig): Promise<void> {
    await this.db.write((sql) => saveZones(sql, config));
    void this.catchUp();
  }

  /** Recomputes if the totals are behind the zones. Never rejects: a failure goes into `status`. */
  catchUp(): Promise<void> {
    return this.workoutsLock.runExclusive(async () => {
      try {
        await this.recompute();
        this.status.setState({ progress: null, failed: false });
      } catch {
        this.status.setState({ progress: null, failed: true });
      }
    });
  }

  private async recompute(): Promise<void> {
    const { zones, appliedZones } = await this.db.read(storedZones);
    if (isEqual(zones, appliedZones)) return;

    const zoneOf = zoneByBpm(zones);
    const total = await this.db.read(workoutCount);
    const rows: [string, ...ZoneTimes][] = [];
    for (let done = 0; done < total; done += WORKOUTS_AT_ONCE) {
      this.status.setState({ progress: done / total, failed: false });
      const lastId = rows.at(-1)?.[0];
      const next = await this.db.read((sql) => timesPerBpmAfter(sql, lastId, WORKOUTS_AT_ONCE));
      for (const { id, timePerBpm } of next) rows.push([id, ...zoneTimes(timePerBpm, zoneOf)]);
    }
    await this.db.write((sql) => applyZones(sql, zones, rows));
  }
}
