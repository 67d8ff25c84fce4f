/** What both simulated native libraries hold, and how tests change it. */
export class SimulatedStore {
  constructor() {
    this.reset();
  }

  reset() {
    this.recordings = new Map();
    /** Each change in order, as `{ id, deleted }`. */
    this.log = [];
    /** Heart rate that belongs to no workout, as `{ sourceName, heartRate }`. */
    this.bystanders = [];
    this.granted = true;
    this.allowance = Infinity;
    /** Documented misbehaviour, switched on by name. */
    this.quirks = {};
  }

  put(recordings) {
    for (const recording of recordings) {
      this.recordings.set(recording.id, recording);
      this.log.push({ id: recording.id, recording });
    }
  }

  remove(ids) {
    for (const id of ids) {
      this.recordings.delete(id);
      if (!this.quirks.forgetsDeletions) this.log.push({ id, deleted: true });
    }
  }

  setAccess(granted) {
    this.granted = granted;
  }

  failAfter(workouts) {
    this.allowance = workouts ?? Infinity;
  }

  get writers() {
    return [...this.recordings.values(), ...this.bystanders];
  }
}
