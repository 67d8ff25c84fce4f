import { useMemo } from "react";

import { usePalette } from "@/context/contexts";
import type { OpenedRoute } from "@/lib/analysis/opened";
import { shadingOf, type Colouring, type Shading } from "@/lib/map/shading";
import type { ZoneTable } from "@/lib/zones/zones";
import type { RouteDrawing } from "@/services/map/MapView";

/** It stays the same object while the cursor moves, so a map never redraws the route for that. */
export function useRouteDrawing(
  { trace, shape }: OpenedRoute,
  colouring: Colouring,
  zones: ZoneTable,
): RouteDrawing & Shading {
  const palette = usePalette();
  return useMemo(() => {
    const colours =
      colouring === "zone" ? palette.zones : [palette.zones[0], ...palette[`${colouring}Ramp`]];
    return { ...shadingOf(trace, colouring, zones), shape, colours };
  }, [trace, shape, colouring, zones, palette]);
}
