import { t } from "i18next";
import { useMemo, type ReactElement } from "react";

import { DragHandle } from "@/components/map/DragHandle";
import { MapFrame } from "@/components/map/MapFrame";
import { usePalette } from "@/context/contexts";
import type { MoveCursor } from "@/hooks/useCursor";
import { toScreen, toWorld } from "@/lib/map/camera";
import { draggedPoint, nearestPoint } from "@/lib/map/nearest";
import { pointOf } from "@/lib/map/shape";
import type { RouteDrawing } from "@/services/map/MapView";

import { Callout } from "./Callout";
import type { PointWords } from "./pointWords";

interface RouteMapProps {
  drawing: RouteDrawing;
  distanceM: Float64Array;
  index?: number;
  point: PointWords | null;
  onMove: MoveCursor;
}

export function RouteMap({
  drawing,
  distanceM,
  index,
  point,
  onMove,
}: RouteMapProps): ReactElement {
  const { zones } = usePalette();
  const { shape } = drawing;
  const at = useMemo(() => (index === undefined ? null : pointOf(shape, index)), [shape, index]);

  return (
    <MapFrame
      home={shape.box}
      route={drawing}
      marker={at && point ? { at, colour: zones[point.zone] } : undefined}
      onPress={(pressed) => onMove(nearestPoint(shape, pressed))}
      label={t("detail.mapSummary")}
      testID="map-route"
    >
      {(viewport) =>
        at &&
        point && (
          <>
            <Callout point={point} marker={toScreen(at, viewport)} map={viewport.size} />
            <DragHandle
              at={toScreen(at, viewport)}
              onDrag={(to) =>
                onMove((from) => draggedPoint(shape, distanceM, from ?? 0, toWorld(to, viewport)))
              }
              testID="marker-handle"
            />
          </>
        )
      }
    </MapFrame>
  );
}
