import { clearData, setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { once } from "es-toolkit/function";
import { File } from "expo-file-system";

import { deleteFolder, MAP_IMAGES, newFileIn } from "../folders";
import type { MapService } from "./MapView";
import { staticImageUrl } from "./staticImage";

const SNAPSHOT_PATIENCE_MS = 10_000;

export interface MapboxAccount extends Omit<MapService, "MapView"> {
  /** Left until a map opens, because starting Mapbox sends its billing event. */
  start: () => Promise<void>;
}

/** The token must not be blank: on Android that crashes Mapbox natively. */
export function mapboxAccount(token: string): MapboxAccount {
  // Images are kept for one launch, well within the 30 days that Mapbox allows.
  deleteFolder(MAP_IMAGES);
  return {
    start: once(async () => {
      await setAccessToken(token);
      setTelemetryEnabled(false);
    }),
    snapshots: {
      attribution: "© Mapbox © OpenStreetMap",
      async take(request) {
        const image = newFileIn(MAP_IMAGES, ".png");
        // A task, because a plain download on iOS goes through a cache that the app cannot clear.
        await File.createDownloadTask(staticImageUrl(request, token), image, {
          sessionType: "foreground",
          signal: AbortSignal.timeout(SNAPSHOT_PATIENCE_MS),
        }).downloadAsync();
        return image.uri;
      },
    },
    async erase() {
      deleteFolder(MAP_IMAGES);
      await clearData();
    },
  };
}
