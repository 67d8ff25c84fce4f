import type { ComponentType } from "react";

import type { Camera, Size } from "@/lib/map/camera";
import type { Point } from "@/lib/map/projection";
import type { Shape } from "@/lib/map/shape";

export interface RouteDrawing {
  shape: Shape;
  shades: Uint8Array;
  /** The colour of each shade. */
  colours: string[];
}

/**
 * A map draws the ground and the route, and reports how it is moved and tapped. Controls, handles
 * and callouts are laid over it by the app, so they are the same on every map. Points are in world
 * coordinates.
 */
export interface MapViewProps {
  size: Size;
  camera: Camera;
  onCameraChange: (move: (camera: Camera) => Camera) => void;
  onPress?: (point: Point) => void;
  route?: RouteDrawing;
  marker?: { at: Point; colour: string };
}

export interface SnapshotRequest {
  camera: Camera;
  /** The image has twice as many pixels each way. */
  size: Size;
  scheme: "light" | "dark";
}

export interface MapSnapshots {
  /** Must stay legible on any picture made from a snapshot. */
  attribution: string;
  /** The URI of a local image. */
  take(request: SnapshotRequest): Promise<string>;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /** Without it, share cards offer no map background. */
  snapshots?: MapSnapshots;
  /** Forgets cached tiles and images, which show where the runner has been. */
  erase(): Promise<void>;
}
