import { Mutex } from "async-mutex";
import { chunk, union } from "es-toolkit/array";
import pTimeout, { TimeoutError } from "p-timeout";
import { createStore } from "zustand/vanilla";

import type { Database } from "@/db/database";
import { idsAwaitingConsent, idsIn } from "@/db/readWorkouts";
import { skippedWorkouts } from "@/db/skipped";
import { aWeekBefore, since } from "@/lib/weeks/calendar";
import {
  canRead,
  HealthStoreError,
  type HealthAccess,
  type HealthSource,
} from "@/services/health/HealthSource";

import type { Preferences } from "./preferences";
import { storeDelivery, type Delivery, type Writing } from "./storeDelivery";

/** How long the store may take over one answer. */
export const STALL_MS = 30_000;
const READ_AGAIN_AT_ONCE = 10;

export type ImportFailure = "store" | "stalled" | "saving" | HealthStoreError["reason"];

export interface ImportStatus {
  running: boolean;
  /** Workouts brought in by the running import so far. */
  imported: number;
  access: HealthAccess;
  failure: ImportFailure | null;
}

export type ImportOutcome = "done" | "stopped" | "interrupted";

class StoreFailed extends Error {
  constructor(readonly failure: ImportFailure) {
    super(failure);
  }
}

/** Brings the database in step with the health store, one import at a time. */
export class Importer {
  readonly status = createStore<ImportStatus>(() => ({
    running: false,
    imported: 0,
    access: "granted",
    failure: null,
  }));

  private readonly turn = new Mutex();
  private interruption = new AbortController();
  private waitingRefresh: Promise<ImportOutcome> | null = null;
  private unfinished = 0;

  constructor(
    private readonly health: HealthSource,
    private readonly db: Database,
    private readonly preferences: Preferences,
    /** Held by whatever changes stored workouts. */
    private readonly workoutsLock: Mutex,
  ) {}

  /** Imports what has changed. Asked during an import, it runs once more afterwards. */
  refresh(): Promise<ImportOutcome> {
    this.waitingRefresh ??= this.enqueue((signal) => {
      this.waitingRefresh = null;
      return this.importChanges(signal);
    });
    return this.waitingRefresh;
  }

  reimportAll(): Promise<ImportOutcome> {
    this.interrupt();
    return this.enqueue(async (signal) => {
      await this.preferences.set("lastImportAnchor", null);
      await this.importChanges(signal);
    });
  }

  /** Reads one stored workout again, without waiting for a long import to end. */
  async readAgain(id: string): Promise<void> {
    const { workouts } = await this.ask(() => this.health.readAgain([id]));
    await this.store({ workouts, unreadable: [] }, "existing");
  }

  async requestRoute(id: string): Promise<"shared" | "refused"> {
    const recording = await this.health.requestRoute(id);
    if (!recording) return "refused";
    await this.store({ workouts: [recording], unreadable: [] }, "existing");
    void this.enqueue((signal) => this.readRoutesNowAllowed(signal));
    return "shared";
  }

  /** Stops any import, drops those waiting, and runs `work` before another can start. */
  stopFor(work: () => Promise<void>): Promise<void> {
    this.interrupt();
    return this.turn.runExclusive(async () => {
      await work();
      this.status.setState({ access: "granted", failure: null });
    });
  }

  private interrupt(): void {
    this.interruption.abort();
    this.interruption = new AbortController();
    this.waitingRefresh = null;
  }

  /** Never rejects: a failure goes into `status`. */
  private async enqueue(job: (signal: AbortSignal) => Promise<void>): Promise<ImportOutcome> {
    const { signal } = this.interruption;
    this.unfinished++;
    this.status.setState({ running: true, failure: null });

    await this.turn.runExclusive(async () => {
      if (signal.aborted) return;
      try {
        await job(signal);
        this.status.setState({ failure: null });
      } catch (error) {
        const failure = error instanceof StoreFailed ? error.failure : "saving";
        if (!signal.aborted) this.status.setState({ failure });
      }
    });
    this.status.setState({ running: --this.unfinished > 0, imported: 0 });

    const { failure, access } = this.status.getState();
    if (signal.aborted) return "interrupted";
    return failure === null && canRead(access) ? "done" : "stopped";
  }

  private async importChanges(signal: AbortSignal): Promise<void> {
    if (!this.preferences.get("onboardingDone")) return;
    const justRead = new Set<string>();

    for (let hasMore = true; hasMore;) {
      const anchor = this.preferences.get("lastImportAnchor");
      const page = await this.ask(() => this.health.importSince(anchor), signal);
      this.status.setState({ access: page.access });
      if (!canRead(page.access)) return;

      await this.store(page, "all");
      await this.preferences.set("lastImportAnchor", page.anchor);
      for (const { id } of [...page.workouts, ...page.unreadable]) justRead.add(id);
      this.status.setState({ imported: justRead.size });
      hasMore = page.hasMore;
    }

    // Routes and heart rate can reach the store days after their workout, unseen by the anchor.
    const recent = await this.db.read((sql) => idsIn(sql, since(aWeekBefore(Date.now()))));
    const unreadable = (await this.db.read(skippedWorkouts))
      .filter(({ reason }) => reason === "unreadable")
      .map(({ id }) => id);
    const due = union(recent, unreadable).filter((id) => !justRead.has(id));
    for (const ids of chunk(due, READ_AGAIN_AT_ONCE)) {
      await this.store(await this.ask(() => this.health.readAgain(ids), signal), "changed");
    }
  }

  /** The dialog for one route lets the runner allow them all. */
  private async readRoutesNowAllowed(signal: AbortSignal): Promise<void> {
    for (const ids of chunk(await this.db.read(idsAwaitingConsent), READ_AGAIN_AT_ONCE)) {
      const batch = await this.ask(() => this.health.readAgain(ids), signal);
      if (batch.workouts.some(({ routeNeedsConsent }) => routeNeedsConsent)) return;
      await this.store(batch, "changed");
    }
  }

  private async ask<Answer>(
    question: () => Promise<Answer>,
    signal?: AbortSignal,
  ): Promise<Answer> {
    try {
      return await pTimeout(question(), { milliseconds: STALL_MS, signal });
    } catch (error) {
      if (error instanceof HealthStoreError) throw new StoreFailed(error.reason);
      throw new StoreFailed(error instanceof TimeoutError ? "stalled" : "store");
    }
  }

  private store(delivery: Delivery, writing: Writing): Promise<void> {
    return this.workoutsLock.runExclusive(() => storeDelivery(this.db, delivery, writing));
  }
}
