import type { Palette } from "@/constants/palettes";
import type { Point } from "@/lib/map/projection";
import { pointOf, type Shape } from "@/lib/map/shape";

import type { MapViewProps } from "./MapView";

/** How both maps draw a route, in pixels. Dashes are in widths of their line. */
export const ROUTE_LOOK = {
  lineWidth: 4.5,
  casingWidth: 7.5,
  gapWidth: 1.5,
  gapDashes: [1, 3],
  dotRadius: 1.5,
};

export interface Spot {
  name: string;
  at: Point;
  radius: number;
  fill: string;
  rim: string;
  rimWidth: number;
}

/** The start is a ring and the finish a dot, so that on a loop one sits inside the other. */
export function routeEndSpots(shape: Shape, { ink, routeCasing }: Palette): Spot[] {
  const finish = pointOf(shape, shape.x.length - 1);
  return [
    { name: "start", at: pointOf(shape, 0), radius: 6, fill: routeCasing, rim: ink, rimWidth: 2.5 },
    { name: "finish", at: finish, radius: 4.5, fill: ink, rim: routeCasing, rimWidth: 1.5 },
  ];
}

export function markerSpot(
  { at, colour }: NonNullable<MapViewProps["marker"]>,
  { ink }: Palette,
): Spot {
  return { name: "marker", at, radius: 7.5, fill: colour, rim: ink, rimWidth: 3 };
}
