import type { CircleLayerStyle, LineLayerStyle } from "@rnmapbox/maps";

import type { Palette } from "@/constants/palettes";
import { latAt, lonAt, type Point } from "@/lib/map/projection";
import { GAP } from "@/lib/map/shading";
import { pointOf } from "@/lib/map/shape";
import { stretchesOf, toleranceForWhole } from "@/lib/map/stretches";

import type { RouteDrawing } from "./MapView";
import { ROUTE_LOOK, type Spot } from "./routeLook";

export function positionOf({ x, y }: Point): GeoJSON.Position {
  return [lonAt(x), latAt(y)].map((degrees) => Math.round(degrees * 1e7) / 1e7);
}

export function routeFeatures({ shape, shades, colours }: RouteDrawing): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: stretchesOf(shape, shades, toleranceForWhole(shape)).map(({ shade, points }) => ({
      type: "Feature",
      properties: { shade, colour: colours[shade === GAP ? 0 : shade] },
      geometry: {
        type: "LineString",
        coordinates: points.map((i) => positionOf(pointOf(shape, i))),
      },
    })),
  };
}

export function spotFeatures(spots: Spot[]): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: spots.map(({ at, ...look }, order) => ({
      type: "Feature",
      properties: { ...look, order },
      geometry: { type: "Point", coordinates: positionOf(at) },
    })),
  };
}

export const IS_GAP = ["==", ["get", "shade"], GAP] as const;
export const WAS_RUN = ["!=", ["get", "shade"], GAP] as const;

const ROUND = { lineCap: "round", lineJoin: "round" } as const;

export function routeStyles({
  routeCasing,
}: Palette): Record<"gaps" | "casing" | "line", LineLayerStyle> & { dots: CircleLayerStyle } {
  return {
    gaps: {
      ...ROUND,
      lineColor: ["get", "colour"],
      lineWidth: ROUTE_LOOK.gapWidth,
      lineDasharray: ROUTE_LOOK.gapDashes,
    },
    casing: { ...ROUND, lineColor: routeCasing, lineWidth: ROUTE_LOOK.casingWidth },
    line: {
      ...ROUND,
      lineColor: ["get", "colour"],
      lineWidth: ROUTE_LOOK.lineWidth,
      lineSortKey: ["get", "shade"],
    },
    dots: { circleColor: routeCasing, circleRadius: ROUTE_LOOK.dotRadius },
  };
}

export const SPOT_STYLE: CircleLayerStyle = {
  circleRadius: ["get", "radius"],
  circleColor: ["get", "fill"],
  circleStrokeColor: ["get", "rim"],
  circleStrokeWidth: ["get", "rimWidth"],
  circleSortKey: ["get", "order"],
};
