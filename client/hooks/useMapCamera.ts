import { useMemo, useState } from "react";

import { fitCamera, isInView, toScreen, zoomed, type Camera, type Size } from "@/lib/map/camera";
import type { Box, Point } from "@/lib/map/projection";

/** Keeps what is fitted clear of the map's logo, scale and buttons. */
const MARGIN = { left: 32, top: 36, right: 68, bottom: 40 };

export interface CameraControls {
  move: (change: (camera: Camera) => Camera) => void;
  /** Zooms around a screen point: by default the marker if it is in view, or else the middle. */
  zoomBy: (levels: number, focus?: Point) => void;
  goHome: () => void;
}

/**
 * Until the runner moves it, the camera keeps `home` fitted, whatever the size. A marker that is
 * moved out of sight, as from the chart, takes the camera along.
 */
export function useMapCamera(home: Box, size: Size, marker?: Point): [Camera, CameraControls] {
  const [state, setState] = useState<{ moved?: Camera; marker?: Point }>({});
  const fitted = useMemo(() => {
    const frame = {
      ...MARGIN,
      right: size.width - MARGIN.right,
      bottom: size.height - MARGIN.bottom,
    };
    return fitCamera(home, frame, size);
  }, [home, size]);
  const camera = state.moved ?? fitted;

  if (marker !== state.marker) {
    const lost = marker && !isInView(marker, { camera, size });
    setState({ marker, moved: lost ? { ...marker, zoom: camera.zoom } : state.moved });
  }

  const controls = useMemo(
    (): CameraControls => ({
      move: (change) => setState((now) => ({ ...now, moved: change(now.moved ?? fitted) })),
      zoomBy: (levels, focus) =>
        setState((now) => {
          const viewport = { camera: now.moved ?? fitted, size };
          const anchor =
            now.marker && isInView(now.marker, viewport) ? now.marker : viewport.camera;
          return { ...now, moved: zoomed(viewport, levels, focus ?? toScreen(anchor, viewport)) };
        }),
      goHome: () => setState((now) => ({ marker: now.marker })),
    }),
    [fitted, size],
  );
  return [camera, controls];
}
