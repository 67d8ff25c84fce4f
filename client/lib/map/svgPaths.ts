import { pixelsPerWorld, toWorld, type Viewport } from "./camera";
import type { Shape } from "./shape";
import type { Stretch } from "./stretches";

/** Points that would move a drawn line by less than this are left out. */
const INVISIBLE_PX = 0.4;

export function toleranceAt(zoom: number): number {
  return INVISIBLE_PX / pixelsPerWorld(zoom);
}

function coordinates({ x, y }: Shape, viewport: Viewport): (index: number) => string {
  const corner = toWorld({ x: 0, y: 0 }, viewport);
  const tenths = pixelsPerWorld(viewport.camera.zoom) * 10;
  return (i) =>
    `${Math.round((x[i] - corner.x) * tenths) / 10} ${Math.round((y[i] - corner.y) * tenths) / 10}`;
}

export function linePath(shape: Shape, stretches: Stretch[], viewport: Viewport): string {
  const at = coordinates(shape, viewport);
  return stretches.map(({ points }) => `M${points.map(at).join("L")}`).join("");
}

/** Stroked with round caps, this is a dot on each point. */
export function dotPath(shape: Shape, stretches: Stretch[], viewport: Viewport): string {
  const at = coordinates(shape, viewport);
  return stretches.flatMap(({ points }) => points.map((point) => `M${at(point)}h.01`)).join("");
}
