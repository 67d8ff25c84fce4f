import { groupBy } from "es-toolkit/array";

import { pixelsPerWorld, toWorld, type Camera, type Size, type Viewport } from "./camera";
import { GAP } from "./shading";
import type { Shape } from "./shape";
import { stretchesOf } from "./stretches";
import { dotPath, linePath, toleranceAt } from "./svgPaths";

/** From this zoom on, each recorded point is marked. */
export const DOTS_FROM_ZOOM = 18;

/*
 * The grey map draws the route on a sheet larger than the view, and slides and scales that sheet as
 * the camera moves. A new sheet is needed only after half a screen or a whole zoom level.
 */
const SHEET_SCREENS = 2;

export function sheetCameraFor({ camera, size }: Viewport): Camera {
  const zoom = Math.round(camera.zoom);
  const snap = (value: number, pixels: number): number => {
    const step = pixels / 2 / pixelsPerWorld(zoom);
    return Math.round(value / step) * step;
  };
  return { x: snap(camera.x, size.width), y: snap(camera.y, size.height), zoom };
}

/** SVG paths, in pixels from the sheet's middle. */
export interface Sheet {
  lines: { shade: number; path: string }[];
  gaps: string;
  dots: string;
}

export function drawSheet(shape: Shape, shades: Uint8Array, camera: Camera, view: Size): Sheet {
  const viewport = { camera, size: { width: 0, height: 0 } };
  const reach = { x: (view.width * SHEET_SCREENS) / 2, y: (view.height * SHEET_SCREENS) / 2 };
  const { x: left, y: top } = toWorld({ x: -reach.x, y: -reach.y }, viewport);
  const { x: right, y: bottom } = toWorld(reach, viewport);
  const dotted = camera.zoom >= DOTS_FROM_ZOOM;
  const tolerance = dotted ? 0 : toleranceAt(camera.zoom);
  const stretches = stretchesOf(shape, shades, tolerance, { left, top, right, bottom });
  const { [GAP]: gaps = [], ...byShade } = groupBy(stretches, ({ shade }) => shade);

  return {
    // In rising order, so that where passes overlap the hardest lies on top.
    lines: Object.entries(byShade).map(([shade, ofShade]) => ({
      shade: Number(shade),
      path: linePath(shape, ofShade, viewport),
    })),
    gaps: linePath(shape, gaps, viewport),
    dots: dotted ? dotPath(shape, stretches, viewport) : "",
  };
}
