import type { Palette } from "@/constants/palettes";
import type { Point } from "@/lib/map/projection";
import { pointOf } from "@/lib/map/shape";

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

/** Bottom to top. The start is a ring and the finish a dot, so on a loop one sits in the other. */
export function spotsOn(
  { route, marker }: Pick<MapViewProps, "route" | "marker">,
  { ink, routeCasing }: Palette,
): Spot[] {
  if (!route) return [];
  const [start, finish] = [0, route.shape.x.length - 1].map((i) => pointOf(route.shape, i));
  const spots = [
    { name: "start", at: start, radius: 6, fill: routeCasing, rim: ink, rimWidth: 2.5 },
    { name: "finish", at: finish, radius: 4.5, fill: ink, rim: routeCasing, rimWidth: 1.5 },
  ];
  if (marker)
    spots.push({
      name: "marker",
      at: marker.at,
      radius: 7.5,
      fill: marker.colour,
      rim: ink,
      rimWidth: 3,
    });
  return spots;
}
