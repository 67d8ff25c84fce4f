import "@expo/metro-runtime";

import { App } from "@/App";
import type { Services } from "@/services/Services";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { enableScreens } from "react-native-screens";

import { sampleHistory, steadyHistory } from "./athlete/history";
import { Controls } from "./frame/Controls";
import { databaseFilesReleased } from "./frame/databaseFiles";
import { BrowserDateField } from "./standIns/BrowserDateField";
import { StandInHealth, type Seed } from "./standIns/StandInHealth";
import { StandInMap } from "./standIns/StandInMap";
import { StandInPhotos } from "./standIns/StandInPhotos";

/** `?health=empty` for none, `?health=5000` for that many one-hour runs, or the sample athlete. */
function startingWorkouts(): Seed[] {
  const wanted = new URLSearchParams(location.search).get("health");
  if (wanted === "empty") return [];
  return Number(wanted) > 0 ? steadyHistory(Number(wanted), Date.now()) : sampleHistory(Date.now());
}

const standIns = {
  health: new StandInHealth(startingWorkouts()),
  photos: new StandInPhotos(),
  map: new StandInMap(),
};
Object.assign(globalThis, { standIns });

const services: Services = { ...standIns, DateField: BrowserDateField, tick() {} };

function DevEntry(): ReactElement {
  return (
    <>
      <main className="phone">
        <App services={services} />
      </main>
      <Controls {...standIns} />
    </>
  );
}

// On by default on phones. It hides the tabs that are not in front.
enableScreens();
void databaseFilesReleased().then(() => registerRootComponent(DevEntry));
