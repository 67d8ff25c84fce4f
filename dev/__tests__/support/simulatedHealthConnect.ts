// react-native-health-connect's native side, with the shapes and faults in its Kotlin source.
import { chunk } from "es-toolkit/array";

import { SimulatedStore } from "./simulatedStore";

export const provider = new SimulatedStore();

const DAY_MS = 86_400_000;
const refusal = (code, message = code) => Object.assign(new Error(message), { code });
const iso = (time) => new Date(time).toISOString().replace(".000", "");
const granted = () =>
  ["ExerciseSession", "HeartRate", "Distance"].filter(
    (type) => provider.granted && !provider.quirks.withheld?.includes(type),
  );
const readableFrom = () => (provider.quirks.withoutHistory ? Date.now() - 30 * DAY_MS : 0);

function enter(type) {
  if (!provider.quirks.initialised) throw refusal("CLIENT_NOT_INITIALIZED");
  if (!granted().includes(type)) throw refusal("PERMISSION_ERROR");
  if (provider.allowance <= 0)
    throw refusal(provider.quirks.quotaCode ?? "SERVICE_UNAVAILABLE", "API call quota exceeded");
}

const pointsOf = ({ route }) =>
  route.map(([time, latitude, longitude, altitude]) => ({
    time: iso(time),
    latitude,
    longitude,
    altitude: { inMeters: altitude ?? 0 },
  }));
const recordOf = ({ id, sourceName }, start, end) => ({
  metadata: { id, dataOrigin: sourceName },
  startTime: iso(start),
  endTime: iso(end),
});

function sessionOf(recording) {
  const { type, start, end, pauses, route, routeNeedsConsent } = recording;
  const hidden = routeNeedsConsent && !provider.quirks.allRoutesAllowed;
  const segment =
    (segmentType) =>
    ([from, to]) => ({ startTime: iso(from), endTime: iso(to), segmentType });
  return {
    ...recordOf(recording, start, end),
    title: null,
    exerciseType: { run: 56, walk: 79, hike: 37, cycle: 8, other: 0 }[type],
    segments: [segment(44)([start + 5000, start + 9000]), ...pauses.map(segment(39))],
    exerciseRoute: hidden
      ? { type: "CONSENT_REQUIRED", route: [] }
      : { type: route.length > 0 ? "DATA" : "NO_DATA", route: pointsOf(recording) },
  };
}

const RECORDS = {
  ExerciseSession: () => [...provider.recordings.values()].map(sessionOf),
  HeartRate: () =>
    provider.writers.flatMap((writer) =>
      chunk(writer.heartRate, 20).map((series) => ({
        ...recordOf(writer, series[0][0], series.at(-1)[0]),
        samples: series.map(([time, beatsPerMinute]) => ({ time: iso(time), beatsPerMinute })),
      })),
    ),
  Distance: () =>
    provider.writers
      .filter(({ distanceM }) => distanceM)
      .map((writer) => ({
        ...recordOf(writer, writer.start, writer.end),
        distance: { inMeters: writer.distanceM },
      })),
};

/** Reads go by a record's start alone. */
function matching(type, { timeRangeFilter, dataOriginFilter }) {
  enter(type);
  const [from, to] = [timeRangeFilter.startTime, timeRangeFilter.endTime].map(Date.parse);
  if (provider.quirks.withoutHistory === "refuses" && from < readableFrom())
    throw refusal("PERMISSION_ERROR");
  const startOf = ({ startTime }) => Date.parse(startTime);
  return RECORDS[type]()
    .filter((record) => startOf(record) >= Math.max(from, readableFrom()) && startOf(record) < to)
    .filter(({ metadata }) => dataOriginFilter?.includes(metadata.dataOrigin) ?? true)
    .sort((a, b) => startOf(a) - startOf(b));
}

export const nativeHealthConnect = {
  getSdkStatus: async () => provider.quirks.sdkStatus ?? 3,
  initialize: async () => (provider.quirks.initialised = true),
  getGrantedPermissions: async () =>
    granted().map((recordType) => ({ accessType: "read", recordType })),
  openHealthConnectSettings: () => (provider.quirks.settingsOpened = true),

  async requestPermission(request) {
    provider.quirks.request = request;
    return nativeHealthConnect.getGrantedPermissions();
  },

  // Pages are far smaller than the real thousand, so that ordinary tests turn them.
  async readRecords(type, { ascendingOrder = true, pageSize = 10, pageToken, ...filters }) {
    if (pageToken === "") throw new Error("An empty page token starts over, for ever");
    const all = matching(type, filters);
    if (type === "HeartRate" && !pageToken) provider.allowance--;
    const from = Number(pageToken ?? 0);
    return {
      records: (ascendingOrder ? all : all.reverse()).slice(from, from + pageSize),
      pageToken:
        from + pageSize < all.length ? String(from + pageSize) : all.length % 2 ? "" : null,
    };
  },

  async readRecord(type, id) {
    enter(type);
    const recording = provider.recordings.get(id);
    if (!recording) throw refusal("UNDERLYING_ERROR", "No records");
    if (recording.start < readableFrom()) throw refusal("PERMISSION_ERROR");
    return sessionOf(recording);
  },

  async aggregateRecord({ recordType, ...filters }) {
    const total = matching(recordType, filters).reduce(
      (sum, { distance }) => sum + distance.inMeters,
      0,
    );
    return { DISTANCE: { inMeters: provider.quirks.emptyTotals ? 0 : total } };
  },

  async getChanges({ changesToken = `#${provider.log.length}` }) {
    enter("ExerciseSession");
    if (!/^#\d+$/.test(changesToken)) throw refusal("ARGUMENT_VALIDATION_ERROR");
    const from = Number(changesToken.slice(1));
    const expired = from < provider.quirks.tokensExpiredBefore;
    const changes = expired ? [] : provider.log.slice(from, from + 25);
    return {
      upsertionChanges: changes
        .filter(({ recording }) => recording)
        .map(({ recording }) => ({ record: sessionOf(recording) })),
      deletionChanges: changes.filter(({ deleted }) => deleted).map(({ id }) => ({ recordId: id })),
      nextChangesToken: expired ? "" : `#${from + changes.length}`,
      hasMore: !expired && from + changes.length < provider.log.length,
      changesTokenExpired: expired,
    };
  },

  async requestExerciseRoute(id) {
    const { quirks } = provider;
    if (quirks.routeAnswer === "refuse")
      throw refusal("UNKNOWN_ERROR", "Request to access exercise route denied");
    quirks.allRoutesAllowed = quirks.routeAnswer === "allowAll";
    return pointsOf(provider.recordings.get(id));
  },
};
