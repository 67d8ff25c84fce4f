import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  type WorkoutProxyTyped,
} from "@kingstinct/react-native-healthkit";
import { retry } from "es-toolkit/function";
import { openSettings } from "expo-linking";

import { HealthStoreError, type HealthSource } from "../HealthSource";
import { PAGE_SIZE, paged, type NativeStore, type Session } from "../paging";
import { BPM, HEART_RATE } from "./readHeartRate";
import { readWorkout } from "./readWorkout";

const READING = {
  toRead: ["HKWorkoutTypeIdentifier", "HKWorkoutRouteTypeIdentifier", HEART_RATE],
} as const;
/** `HKAuthorizationRequestStatus.unnecessary`. */
const ALREADY_ASKED = 2;

/** Each workout is a native object, so it is let go at once and fetched again to be read. */
function asSessions(workouts: readonly WorkoutProxyTyped[]): Session[] {
  return workouts.map((workout) => {
    const { uuid: id, startDate } = workout;
    workout.dispose();
    return { id, start: startDate.getTime(), read: () => readWorkout(id) };
  });
}

const store: NativeStore = {
  async access() {
    if (!isHealthDataAvailable()) return { access: "missing" };
    // A query before the question has been put can crash the app.
    if ((await getRequestStatusForAuthorization(READING)) !== ALREADY_ASKED)
      return { access: "denied" };
    // HealthKit never admits to a refusal: it answers with nothing, for each type by itself.
    if (asSessions(await queryWorkoutSamples({ limit: 1 })).length === 0)
      return { access: "emptyOrDenied" };
    const readings = await queryQuantitySamples(HEART_RATE, { limit: 1, unit: BPM });
    return { access: "granted", scope: readings.length > 0 ? "heartRate" : "" };
  },

  // An anchor for the present moment comes only at the end of a listing of everything.
  async watch() {
    const { workouts, newAnchor } = await queryWorkoutSamplesWithAnchor({ limit: 0 });
    workouts.forEach((workout) => workout.dispose());
    return newAnchor;
  },

  async changesSince(anchor) {
    try {
      const { workouts, deletedSamples, newAnchor } = await queryWorkoutSamplesWithAnchor({
        limit: PAGE_SIZE,
        anchor,
      });
      return {
        sessions: asSessions(workouts),
        deletedIds: deletedSamples.map(({ uuid }) => uuid),
        token: newAnchor,
        hasMore: workouts.length + deletedSamples.length > 0,
      };
    } catch (error) {
      if (/base64|anchor/i.test(String(error))) return "tokenLost";
      throw error;
    }
  },

  async sessionsBefore(time, limit) {
    const filter =
      time === null ? undefined : { date: { endDate: new Date(time), strictStartDate: true } };
    return asSessions(await queryWorkoutSamples({ limit, ascending: false, filter }));
  },

  sessionsById: async (uuids) =>
    asSessions(await queryWorkoutSamples({ limit: 0, filter: { uuids } })),

  listAll: async () => asSessions(await queryWorkoutSamples({ limit: 0 })),

  // The library passes on only the text of HealthKit's `errorDatabaseInaccessible`.
  asStoreFailure: (error) =>
    /com\.apple\.healthkit.*Code=6\b/.test(String(error)) ? new HealthStoreError("locked") : null,
};

const { importSince, readAgain } = paged(store);

export const healthKit: HealthSource = {
  store: "appleHealth",
  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(READING);
  },
  // The store stays locked for a moment after the phone is unlocked.
  importSince: (anchor) =>
    retry(() => importSince(anchor), {
      retries: 2,
      delay: 400,
      shouldRetry: (error) => error instanceof HealthStoreError,
    }),
  readAgain,
  // HealthKit has no consent for single routes.
  requestRoute: async (id) => (await readAgain([id])).workouts[0] ?? null,
  openSettings,
};
