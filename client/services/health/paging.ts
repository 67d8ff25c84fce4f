import { attempt } from "es-toolkit/util";
import * as z from "zod/mini";

import type { Recording } from "@/lib/recording/recording";
import { since } from "@/lib/weeks/calendar";

import {
  canRead,
  pageWithoutAccess,
  type Batch,
  type HealthAccess,
  type HealthSource,
  type ImportPage,
  type Inventory,
  type WorkoutRef,
} from "./HealthSource";

/** A workout's summary, and the way to its samples. */
export interface Session extends WorkoutRef {
  read(): Promise<Recording>;
}

export interface Changes {
  sessions: Session[];
  deletedIds: string[];
  token: string;
  hasMore: boolean;
}

/** What HealthKit and Health Connect have in common. */
export interface NativeStore {
  /** `scope` changes when other kinds of data become readable. */
  access(): Promise<{ access: HealthAccess; scope?: string }>;
  /** A token for changes from this moment on. */
  watch(): Promise<string>;
  changesSince(token: string): Promise<Changes | "tokenLost">;
  /** Those that start before `time`, newest first. */
  sessionsBefore(time: number | null, limit: number): Promise<Session[]>;
  sessionsById(ids: string[]): Promise<Session[]>;
  /** For a store that forgets deletions without saying so. */
  listAll?(): Promise<WorkoutRef[]>;
  /** The error to stop with if this one is the whole store's, and not one workout's. */
  asStoreFailure(error: unknown): Error | null;
}

export const PAGE_SIZE = 8;
const INVENTORY_EVERY_MS = 24 * 3_600_000;

const anchorSchema = z.object({
  token: z.string(),
  scope: z.optional(z.string()),
  /** Changed workouts that did not fit their page. */
  waiting: z.array(z.object({ id: z.string(), start: z.number() })),
  /** How far back history has been read. Copies of one run can share a start, hence the ids. */
  oldest: z.nullable(z.object({ start: z.number(), ids: z.array(z.string()) })),
  inventoriedAt: z.number(),
});

type Anchor = z.infer<typeof anchorSchema>;
type Step = Omit<ImportPage, "access" | "anchor"> & { anchor: Anchor };

const NOTHING = { workouts: [], unreadable: [], deletedIds: [] };
const refTo = ({ id, start }: WorkoutRef): WorkoutRef => ({ id, start });
const idsOf = (refs: WorkoutRef[]): string[] => refs.map(({ id }) => id);

async function readAll(store: NativeStore, sessions: Session[]): Promise<Batch> {
  const batch: Batch = { workouts: [], unreadable: [] };
  for (const session of sessions) {
    try {
      batch.workouts.push(await session.read());
    } catch (error) {
      if (store.asStoreFailure(error)) throw error;
      batch.unreadable.push(refTo(session));
    }
  }
  return batch;
}

/** The token comes first, so that nothing saved while history is being read is missed. */
async function freshAnchor(store: NativeStore, scope?: string): Promise<Anchor> {
  return {
    token: await store.watch(),
    scope,
    waiting: [],
    oldest: null,
    inventoriedAt: Date.now(),
  };
}

async function waitingStep(store: NativeStore, anchor: Anchor): Promise<Step> {
  const due = anchor.waiting.slice(0, PAGE_SIZE);
  const { workouts } = await readAll(store, await store.sessionsById(idsOf(due)));
  return {
    workouts,
    unreadable: due.filter(({ id }) => !idsOf(workouts).includes(id)),
    deletedIds: [],
    anchor: { ...anchor, waiting: anchor.waiting.slice(PAGE_SIZE) },
    hasMore: true,
  };
}

/** Tried at every import, even after the end was reached: the runner may since have shared more. */
async function historyStep(store: NativeStore, anchor: Anchor): Promise<Step | null> {
  const { oldest } = anchor;
  const readIds = oldest?.ids ?? [];
  const before = oldest && oldest.start + 1;
  const listed = await store.sessionsBefore(before, PAGE_SIZE + readIds.length);
  const unread = listed.filter(
    ({ id, start }) => start < (before ?? Infinity) && !readIds.includes(id),
  );
  if (unread.length === 0) return null;

  const { start } = listed[listed.length - 1];
  const period = since(start + 1);
  return {
    ...(await readAll(store, unread)),
    deletedIds: [],
    inventory: { period: { ...period, end: before ?? period.end }, ids: idsOf(listed) },
    anchor: {
      ...anchor,
      oldest: { start, ids: idsOf(listed.filter((ref) => ref.start === start)) },
    },
    hasMore: true,
  };
}

/** Limited access hides older workouts, so it speaks only of the time since the oldest it shows. */
function inventoryOf(all: WorkoutRef[]): Inventory {
  return {
    period: since(all.reduce((first, { start }) => Math.min(first, start), Infinity)),
    ids: idsOf(all),
  };
}

async function lastStep(store: NativeStore, anchor: Anchor): Promise<Step> {
  const done = { ...NOTHING, anchor, hasMore: false };
  if (!store.listAll || Date.now() - anchor.inventoriedAt < INVENTORY_EVERY_MS) return done;
  const inventory = inventoryOf(await store.listAll());
  return { ...done, inventory, anchor: { ...anchor, inventoriedAt: Date.now() } };
}

/** Changes go before history, so today's run does not wait for a first import that takes days. */
async function nextStep(store: NativeStore, from: Anchor): Promise<Step> {
  if (from.waiting.length > 0) return waitingStep(store, from);

  const changes = await store.changesSince(from.token);
  if (changes === "tokenLost") {
    return { ...NOTHING, anchor: await freshAnchor(store, from.scope), hasMore: true };
  }
  const { sessions, deletedIds, token, hasMore } = changes;
  const anchor = { ...from, token, waiting: sessions.slice(PAGE_SIZE).map(refTo) };
  if (hasMore || sessions.length + deletedIds.length > 0) {
    const batch = await readAll(store, sessions.slice(0, PAGE_SIZE));
    return { ...batch, deletedIds, anchor, hasMore: true };
  }
  return (await historyStep(store, anchor)) ?? lastStep(store, anchor);
}

async function importSince(store: NativeStore, text: string | null): Promise<ImportPage> {
  const { access, scope } = await store.access();
  if (!canRead(access)) return pageWithoutAccess(access, text);

  const [, saved] = attempt(() => anchorSchema.parse(JSON.parse(text ?? "")));
  const from = saved && saved.scope === scope ? saved : await freshAnchor(store, scope);
  const step = await nextStep(store, from);

  // Access that is lost midway looks like missing data, and must not move the anchor past it.
  const after = await store.access();
  if (!canRead(after.access)) return pageWithoutAccess(after.access, text);
  if (after.scope !== scope) return importSince(store, text);
  return { ...step, access, anchor: JSON.stringify(step.anchor) };
}

export function paged(store: NativeStore): Pick<HealthSource, "importSince" | "readAgain"> {
  function explain(error: unknown): never {
    throw store.asStoreFailure(error) ?? error;
  }
  return {
    importSince: (anchor) => importSince(store, anchor).catch(explain),
    readAgain: (ids) =>
      store
        .access()
        .then(({ access }) => (canRead(access) ? store.sessionsById(ids) : []))
        .then((sessions) => readAll(store, sessions))
        .catch(explain),
  };
}
