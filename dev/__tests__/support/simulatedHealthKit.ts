// @kingstinct/react-native-healthkit's native side, with the shapes and faults in its Swift source.
import { SimulatedStore } from "./simulatedStore";

export const appleHealth = new SimulatedStore();
export const undisposed = new Set();

const LOCKED = 'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"';
const sourceOf = ({ sourceName }) => ({ name: sourceName, bundleIdentifier: `app.${sourceName}` });
const limited = (list, limit) => (limit > 0 ? list.slice(0, limit) : list);

function enter() {
  const { quirks } = appleHealth;
  if (quirks.notYetAsked) throw new Error("Queried before authorization: the app crashes");
  if (quirks.lockedForQueries-- > 0 || appleHealth.allowance <= 0) throw new Error(LOCKED);
}

function overlaps({ startDate, endDate, strictStartDate } = {}, start, end) {
  return (
    start < (endDate ?? Infinity) && (strictStartDate ? start : end) >= (startDate ?? -Infinity)
  );
}

function inOrder(samples, { ascending, limit }) {
  return limited(
    samples.sort((a, b) => (a.start - b.start) * (ascending ? 1 : -1)),
    limit,
  );
}

function routesOf({ id, route }) {
  enter();
  appleHealth.allowance--;
  appleHealth.quirks.onRoute?.(id);
  const locations = route.map(([time, latitude, longitude, altitude]) => ({
    date: new Date(time),
    latitude,
    longitude,
    altitude: altitude ?? 0,
    horizontalAccuracy: 4,
    verticalAccuracy: altitude === null ? -1 : 3,
  }));
  // As two routes, the later one first.
  const half = Math.floor(locations.length / 2);
  return half > 0 && appleHealth.granted
    ? [{ locations: locations.slice(half) }, { locations: locations.slice(0, half) }]
    : [];
}

function proxyOf(recording) {
  const { id, type, start, end, pauses, motionPauses = [], durationSec, distanceM } = recording;
  const events = (spans, firstType) =>
    spans.flatMap((span) =>
      span.map((time, i) => ({
        type: firstType + i,
        startDate: new Date(time),
        endDate: new Date(time),
      })),
    );
  const workout = {
    uuid: id,
    workoutActivityType: { run: 37, walk: 52, hike: 24, cycle: 13, other: 3000 }[type],
    startDate: new Date(start),
    endDate: new Date(end),
    duration: {
      unit: "s",
      quantity:
        durationSec ?? pauses.reduce((ms, [from, to]) => ms - (to - from), end - start) / 1000,
    },
    totalDistance: distanceM ? { unit: "meters", quantity: distanceM } : undefined,
    sourceRevision: { source: sourceOf(recording) },
    // 8 is a request to pause, which is not a pause.
    events: [...events([[start + 5000]], 8), ...events(pauses, 1), ...events(motionPauses, 5)],
    getWorkoutRoutes: async () => routesOf(recording),
    dispose: () => undisposed.delete(workout),
  };
  undisposed.add(workout);
  return new Proxy(workout, {
    get(_, key) {
      if (!undisposed.has(workout)) throw new Error(`Read ${String(key)} after dispose()`);
      return workout[key];
    },
  });
}

function heartRateSamples(date, series = (writer) => writer.heartRate) {
  enter();
  if (!appleHealth.granted || appleHealth.quirks.heartRateDenied) return [];
  return appleHealth.writers
    .flatMap((writer) =>
      series(writer).map(([start, bpm, end = start]) => ({
        start,
        end,
        bpm,
        source: sourceOf(writer),
      })),
    )
    .filter(({ start, end }) => overlaps(date, start, end));
}

export const nativeHealthKit = {
  isHealthDataAvailable: () => !appleHealth.quirks.unavailable,
  getRequestStatusForAuthorization: async () => (appleHealth.quirks.notYetAsked ? 1 : 2),

  async requestAuthorization(request) {
    Object.assign(appleHealth.quirks, { notYetAsked: false, request });
    return true;
  },

  async queryWorkoutSamples({ filter = {}, ...options }) {
    enter();
    const matching = [...appleHealth.recordings.values()].filter(
      ({ id, start, end }) =>
        appleHealth.granted &&
        (filter.uuids?.includes(id) ?? true) &&
        overlaps(filter.date, start, end),
    );
    return inOrder(matching, options).map(proxyOf);
  },

  async queryWorkoutSamplesWithAnchor({ limit, anchor = "@0" }) {
    enter();
    if (!/^@\d+$/.test(anchor)) throw new Error("Error recreating HKQueryAnchor object");
    const from = Number(anchor.slice(1));
    const changes = limited(appleHealth.log.slice(from), limit);
    // The worst case: a denied query shows nothing and still moves the anchor.
    const shown = appleHealth.granted ? changes : [];
    return {
      workouts: shown
        .filter(({ id, recording }) => recording && appleHealth.recordings.get(id) === recording)
        .map(({ recording }) => proxyOf(recording)),
      deletedSamples: shown.filter(({ deleted }) => deleted).map(({ id }) => ({ uuid: id })),
      newAnchor: `@${from + changes.length}`,
    };
  },

  queryQuantitySamples: async (_, { filter, unit, ...options }) =>
    inOrder(heartRateSamples(filter?.date), options).map(({ start, end, bpm, source }) => ({
      quantity: unit === "count/min" ? bpm : bpm / 60,
      startDate: new Date(start),
      endDate: new Date(end),
      sourceRevision: { source },
    })),

  /** From the readings inside a condensed series, which a recording gives as `uncondensed`. */
  async queryStatisticsCollectionForQuantitySeparateBySource(
    _,
    __,
    anchorDate,
    { minute },
    { filter },
  ) {
    const buckets = new Map();
    for (const { start, bpm, source } of heartRateSamples(
      filter.date,
      (writer) => writer.uncondensed ?? writer.heartRate,
    )) {
      const startDate = new Date(start - ((start - anchorDate) % (minute * 60_000)));
      const key = `${source.name} ${startDate.getTime()}`;
      buckets.set(key, { source, startDate, rates: [...(buckets.get(key)?.rates ?? []), bpm] });
    }
    return [...buckets.values()].map(({ rates, ...bucket }) => ({
      ...bucket,
      averageQuantity: {
        unit: "count/min",
        quantity: rates.reduce((a, b) => a + b) / rates.length,
      },
    }));
  },
};
