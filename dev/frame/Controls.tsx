import type { Recording } from "@/lib/recording/recording";
import { useState, type ReactElement } from "react";

import { readRecordingFile } from "./recordingFile";
import { runEndingAt } from "../athlete/history";
import type { StandInHealth } from "../standIns/StandInHealth";
import type { StandInMap } from "../standIns/StandInMap";
import type { StandInPhotos } from "../standIns/StandInPhotos";

interface ControlsProps {
  health: StandInHealth;
  photos: StandInPhotos;
  map: StandInMap;
}

/** Plays the world outside the app: the watch, the system settings and the network. */
export function Controls({ health, photos, map }: ControlsProps): ReactElement {
  const [status, setStatus] = useState("The app sees a change at its next refresh.");
  const switches: Record<string, (on: boolean) => void> = {
    "Deny health access": (on) => health.setAccess(!on),
    "Make the store fail": (on) => health.failAfter(on ? 0 : null),
    "Deny adding photos": (on) => photos.setAccess(!on),
    "Go offline": (on) => map.setOnline(!on),
  };

  function add(recordings: Recording[]): void {
    health.put(recordings);
    setStatus(`Added ${recordings.length} to the store.`);
  }

  function removeNewest(): void {
    const ids = health.ids().slice(0, 1);
    health.remove(ids);
    setStatus(`Removed ${ids.length} from the store.`);
  }

  function load(files: File[]): void {
    Promise.all(files.map(readRecordingFile)).then(add, (error: Error) => setStatus(error.message));
  }

  return (
    <aside className="controls">
      <h2>Stand-ins</h2>
      <button onClick={() => add([runEndingAt(Date.now())])}>Add a workout</button>
      <button onClick={removeNewest}>Remove the newest workout</button>
      <label>
        Load recordings (.json.gz)
        <input
          type="file"
          accept=".gz"
          multiple
          onChange={({ target }) => load(Array.from(target.files ?? []))}
        />
      </label>
      {Object.entries(switches).map(([label, set]) => (
        <label key={label}>
          <input type="checkbox" onChange={({ target }) => set(target.checked)} /> {label}
        </label>
      ))}
      <p role="status">{status}</p>
    </aside>
  );
}
