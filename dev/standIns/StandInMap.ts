import { GreyMap } from "@/components/map/GreyMap";
import { toScreen } from "@/lib/map/camera";
import { worldX, worldY } from "@/lib/map/projection";
import type { MapService, SnapshotRequest } from "@/services/map/MapView";

import { CITIES, onGlobe, ways } from "../athlete/city";

const GREYS = {
  light: { ground: "#E4E5E7", ways: "#FFFFFF" },
  dark: { ground: "#26292E", ways: "#454A52" },
};

/** Draws the sample athlete's own streets, so that a card shows whether its route lines up. */
function drawSnapshot(request: SnapshotRequest): string {
  const { size, scheme } = request;
  const canvas = Object.assign(document.createElement("canvas"), {
    width: size.width * 2,
    height: size.height * 2,
  });
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("This browser has no canvas");

  pen.scale(2, 2);
  pen.fillStyle = GREYS[scheme].ground;
  pen.fillRect(0, 0, size.width, size.height);
  pen.strokeStyle = GREYS[scheme].ways;
  for (const city of Object.values(CITIES)) {
    for (const { path, main } of ways(city)) {
      pen.beginPath();
      for (const spot of path) {
        const [lat, lon] = onGlobe(city, spot);
        const { x, y } = toScreen({ x: worldX(lon), y: worldY(lat) }, request);
        pen.lineTo(x, y);
      }
      pen.lineWidth = main ? 2.5 : 0.8;
      pen.stroke();
    }
  }
  return canvas.toDataURL();
}

export class StandInMap implements MapService {
  readonly MapView = GreyMap;
  private online = true;

  readonly snapshots = {
    attribution: "Stand-in for © Mapbox © OpenStreetMap",
    take: async (request: SnapshotRequest): Promise<string> => {
      if (!this.online) throw new Error("The stand-in map is offline");
      return drawSnapshot(request);
    },
  };

  setOnline(online: boolean): void {
    this.online = online;
  }

  async erase(): Promise<void> {}
}
