import { useMemo, useState } from "react";

import { fitCamera, isOnScreen, toScreen, zoomed, type Camera, type Size } from "@/lib/map/camera";
import type { Box, Point } from "@/lib/map/projection";

/** Keeps what is fitted clear of the map's logo, scale and buttons. */
const MARGIN = { left: 32, top: 36, right: 68, bottom: 40 };

export interface CameraControls {
  move: (change: (camera: Camera) => Camera) => void;
  /** Zooms around a screen point: by default the marker if it is in view, or else the middle. */
  zoomBy: (levels: number, focus?: Point) => void;
  goHome: () => void;
}

/** Until the runner moves it, the camera keeps `home` fitted, whatever the size. */
export function useMapCamera(home: Box, size: Size, marker?: Point): [Camera, CameraControls] {
  const [moved, setMoved] = useState<Camera | null>(null);
  const fitted = useMemo(() => {
    const frame = {
      ...MARGIN,
      right: size.width - MARGIN.right,
      bottom: size.height - MARGIN.bottom,
    };
    return fitCamera(home, frame, size);
  }, [home, size]);

  const controls = useMemo((): CameraControls => {
    const move: CameraControls["move"] = (change) => setMoved((camera) => change(camera ?? fitted));
    const zoomBy: CameraControls["zoomBy"] = (levels, focus) =>
      move((camera) => {
        const viewport = { camera, size };
        const inView = marker && isOnScreen(toScreen(marker, viewport), size);
        return zoomed(viewport, levels, focus ?? toScreen(inView ? marker : camera, viewport));
      });
    return { move, zoomBy, goHome: () => setMoved(null) };
  }, [fitted, size, marker]);

  return [moved ?? fitted, controls];
}
