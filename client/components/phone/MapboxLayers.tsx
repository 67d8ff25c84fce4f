import { CircleLayer, LineLayer, ShapeSource } from "@rnmapbox/maps";
import { memo, type ReactElement } from "react";

import { usePalette } from "@/context/contexts";
import { MAX_ZOOM } from "@/lib/map/camera";
import { DOTS_FROM_ZOOM } from "@/lib/map/sheet";
import type { MapViewProps, RouteDrawing } from "@/services/map/MapView";
import {
  IS_GAP,
  routeFeatures,
  routeStyles,
  SPOT_STYLE,
  spotFeatures,
  WAS_RUN,
} from "@/services/map/routeLayers";
import { spotsOn } from "@/services/map/routeLook";

/** A source serialises its shape at every render, so this one must not render with the marker. */
const RouteSource = memo(function RouteSource({ route }: { route: RouteDrawing }): ReactElement {
  const styles = routeStyles(usePalette());
  return (
    // The default tolerance drops short stretches altogether.
    <ShapeSource id="route" shape={routeFeatures(route)} tolerance={0} maxZoomLevel={MAX_ZOOM}>
      <LineLayer id="route-gaps" filter={IS_GAP} style={styles.gaps} />
      <LineLayer id="route-casing" filter={WAS_RUN} style={styles.casing} />
      <LineLayer id="route-line" filter={WAS_RUN} style={styles.line} />
      <CircleLayer id="route-dots" minZoomLevel={DOTS_FROM_ZOOM} style={styles.dots} />
    </ShapeSource>
  );
});

export function MapboxLayers({
  route,
  marker,
}: Pick<MapViewProps, "route" | "marker">): ReactElement {
  return (
    <>
      {route && <RouteSource route={route} />}
      <ShapeSource
        id="spots"
        shape={spotFeatures(spotsOn({ route, marker }, usePalette()))}
        maxZoomLevel={MAX_ZOOM}
      >
        <CircleLayer id="spots" style={SPOT_STYLE} />
      </ShapeSource>
    </>
  );
}
