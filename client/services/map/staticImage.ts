import { clamp } from "es-toolkit/math";

import { wrapLongitude } from "@/lib/map/area";
import { LAST_LATITUDE, latAt, lonAt } from "@/lib/map/projection";

import type { SnapshotRequest } from "./MapView";

/** Quiet styles that leave hue to the zones, and that the Static Images API serves too. */
export const MAPBOX_STYLES = { light: "mapbox/light-v11", dark: "mapbox/dark-v11" };

/**
 * By centre and zoom, since the answer to a bounding box does not say which zoom it used. The route
 * is drawn on the phone and is no part of the request. The card writes the attribution itself.
 */
export function staticImageUrl({ camera, size, scheme }: SnapshotRequest, token: string): string {
  const lon = wrapLongitude(lonAt(camera.x)).toFixed(6);
  const lat = clamp(latAt(camera.y), -LAST_LATITUDE, LAST_LATITUDE).toFixed(6);
  const view = `${lon},${lat},${camera.zoom.toFixed(2)}/${size.width}x${size.height}@2x`;
  const query = `attribution=false&access_token=${encodeURIComponent(token)}`;
  return `https://api.mapbox.com/styles/v1/${MAPBOX_STYLES[scheme]}/static/${view}?${query}`;
}
