import { clamp } from "es-toolkit/math";

import type { Box, Point } from "./projection";

export interface Size {
  width: number;
  height: number;
}

/** The world point at the middle of the view, and Mapbox's zoom level. North is always up. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

const TILE_SIZE = 512;
/** A stride is wider than a fingertip here. */
export const MAX_ZOOM = 20;
const CLOSEST_FIT = 17;

export function pixelsPerWorld(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function toScreen({ x, y }: Point, { camera, size }: Viewport): Point {
  const scale = pixelsPerWorld(camera.zoom);
  return {
    x: (x - camera.x) * scale + size.width / 2,
    y: (y - camera.y) * scale + size.height / 2,
  };
}

export function toWorld({ x, y }: Point, { camera, size }: Viewport): Point {
  const scale = pixelsPerWorld(camera.zoom);
  return {
    x: (x - size.width / 2) / scale + camera.x,
    y: (y - size.height / 2) / scale + camera.y,
  };
}

export function isInView(point: Point, viewport: Viewport): boolean {
  const { x, y } = toScreen(point, viewport);
  return x >= 0 && y >= 0 && x <= viewport.size.width && y <= viewport.size.height;
}

/** The camera that shows `world` as large as fits in `frame`, a part of a view of this size. */
export function fitCamera(world: Box, frame: Box, size: Size): Camera {
  const scale = Math.min(
    Math.max(1, frame.right - frame.left) / (world.right - world.left),
    Math.max(1, frame.bottom - frame.top) / (world.bottom - world.top),
  );
  // Two decimals are all that the Static Images API keeps.
  const zoom = clamp(Math.floor(Math.log2(scale / TILE_SIZE) * 100) / 100, 0, CLOSEST_FIT);
  const centred = { x: (world.left + world.right) / 2, y: (world.top + world.bottom) / 2, zoom };
  return panned(
    centred,
    (frame.left + frame.right - size.width) / 2,
    (frame.top + frame.bottom - size.height) / 2,
  );
}

/** The camera after the map is dragged this many pixels. */
export function panned({ x, y, zoom }: Camera, right: number, down: number): Camera {
  const scale = pixelsPerWorld(zoom);
  return { x: x - right / scale, y: clamp(y - down / scale, 0, 1), zoom };
}

/** The camera zoomed in by `levels`, with the ground under the screen point `focus` staying put. */
export function zoomed({ camera, size }: Viewport, levels: number, focus: Point): Camera {
  const zoom = clamp(camera.zoom + levels, 0, MAX_ZOOM);
  const overFocus = { ...toWorld(focus, { camera, size }), zoom };
  return panned(overFocus, focus.x - size.width / 2, focus.y - size.height / 2);
}
