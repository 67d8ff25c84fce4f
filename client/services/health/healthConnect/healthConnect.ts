import { Mutex } from "async-mutex";
import { uniqBy } from "es-toolkit/array";
import { openURL } from "expo-linking";
import {
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecord,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import { HealthStoreError, type HealthSource } from "../HealthSource";
import { paged, type NativeStore, type Session } from "../paging";
import { asFixes, readSession, type ExerciseSession, type RoutePoint } from "./readSession";
import { errorCode, recordsIn } from "./records";

// Never `ExerciseRoute`: asking to read it crashes the app. The manifest declares it instead.
const READ_TYPES = ["ExerciseSession", "HeartRate", "Distance"] as const;
const PLAY_STORE_PAGE = "market://details?id=com.google.android.apps.healthdata";
const WHOLE_STORE_CODES: unknown[] = [
  "PERMISSION_ERROR",
  "SERVICE_UNAVAILABLE",
  "SDK_VERSION_ERROR",
  "CLIENT_NOT_INITIALIZED",
];
/** A range needs an end, and a watch with a wrong clock can save a workout in the future. */
const FAR_FUTURE = Date.UTC(2100, 0);

async function startProvider(): Promise<"ready" | "missing" | "outdated"> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return "missing";
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return "outdated";
  await initialize();
  return "ready";
}

async function readableTypes(): Promise<string[]> {
  const granted = await getGrantedPermissions();
  return READ_TYPES.filter((type) =>
    granted.some(({ accessType, recordType }) => accessType === "read" && recordType === type),
  );
}

function asSession(record: unknown): Session {
  const session = record as ExerciseSession;
  return {
    id: session.metadata.id,
    start: Date.parse(session.startTime),
    read: async () => readSession(session, await readableTypes()),
  };
}

/** By listing, since each Android version refuses a missing id in words of its own. */
async function stillExists({ id, start }: Session): Promise<boolean> {
  const records = await recordsIn("ExerciseSession", { start, end: start + 1 });
  return records.some(({ metadata }) => metadata?.id === id);
}

const store: NativeStore = {
  async access() {
    const provider = await startProvider();
    if (provider !== "ready") return { access: provider };
    const readable = await readableTypes();
    if (!readable.includes("ExerciseSession")) return { access: "denied" };
    return {
      access: readable.length === READ_TYPES.length ? "granted" : "partial",
      scope: readable.join(),
    };
  },

  watch: async () => (await getChanges({ recordTypes: ["ExerciseSession"] })).nextChangesToken,

  async changesSince(changesToken) {
    const changes = await getChanges({ changesToken }).catch((error: unknown) => {
      if (errorCode(error) === "ARGUMENT_VALIDATION_ERROR") return null;
      throw error;
    });
    if (!changes || changes.changesTokenExpired) return "tokenLost";

    const latestFirst = changes.upsertionChanges.map(({ record }) => asSession(record)).reverse();
    const saved = uniqBy(latestFirst, ({ id }) => id);
    const deleted = new Set(changes.deletionChanges.map(({ recordId }) => recordId));
    // The two lists lose the order of changes, so only the store can settle an id that is in both.
    for (const session of saved) {
      if (deleted.has(session.id) && (await stillExists(session))) deleted.delete(session.id);
    }
    return {
      sessions: saved.filter(({ id }) => !deleted.has(id)).sort((a, b) => b.start - a.start),
      deletedIds: [...deleted],
      token: changes.nextChangesToken,
      hasMore: changes.hasMore,
    };
  },

  async sessionsBefore(time, newest) {
    const period = { start: 0, end: time ?? FAR_FUTURE };
    return (await recordsIn("ExerciseSession", period, { newest })).map(asSession);
  },

  async sessionsById(ids) {
    const sessions: Session[] = [];
    for (const id of ids) {
      try {
        sessions.push(asSession(await readRecord("ExerciseSession", id)));
      } catch (error) {
        // A record that is missing, or too old for the permissions, rejects.
        if (errorCode(error) !== "PERMISSION_ERROR" && store.asStoreFailure(error)) throw error;
      }
    }
    return sessions;
  },

  asStoreFailure(error) {
    // Rate limiting has no code of its own.
    if (/quota/i.test(String(error))) return new HealthStoreError("quota");
    return WHOLE_STORE_CODES.includes(errorCode(error)) ? (error as Error) : null;
  },
};

const { importSince, readAgain } = paged(store);
/** Route dialogs share one channel for their results. */
const routeDialog = new Mutex();

export const healthConnect: HealthSource = {
  store: "healthConnect",
  importSince,
  readAgain,

  async requestAccess() {
    if ((await startProvider()) !== "ready") return;
    await requestPermission([
      ...READ_TYPES.map((recordType) => ({ accessType: "read" as const, recordType })),
      { accessType: "read", recordType: "ReadHealthDataHistory" },
    ]);
  },

  async requestRoute(id) {
    const [recording] = (await readAgain([id])).workouts;
    if (!recording) throw new Error("Health Connect no longer shows this workout");
    try {
      const points: unknown = await routeDialog.runExclusive(() => requestExerciseRoute(id));
      return { ...recording, route: asFixes(points as RoutePoint[]), routeNeedsConsent: false };
    } catch (error) {
      if (/denied$/i.test(String(error))) return null;
      throw error;
    }
  },

  async openSettings() {
    if ((await startProvider()) === "ready") openHealthConnectSettings();
    else await openURL(PLAY_STORE_PAGE);
  },
};
