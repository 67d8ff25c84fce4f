import { Camera as MapboxCamera, MapView, type MapState } from "@rnmapbox/maps";
import { useEffect, useRef, type ComponentRef, type ReactElement } from "react";

import { SPACE } from "@/constants/theme";
import { wrapLongitude } from "@/lib/map/area";
import { MAX_ZOOM, pixelsPerWorld, type Camera } from "@/lib/map/camera";
import { turnsTowards, worldX, worldY } from "@/lib/map/projection";
import type { MapViewProps } from "@/services/map/MapView";
import { positionOf } from "@/services/map/routeLayers";

import { MapboxLayers } from "./MapboxLayers";

interface MapboxCanvasProps extends MapViewProps {
  styleURL: string;
  loaded: boolean;
  onLoaded: () => void;
}

const LOGO = { top: SPACE.xs, left: SPACE.sm };
const ATTRIBUTION = { top: SPACE.xs, right: SPACE.sm };

function stopFor(camera: Camera): { centerCoordinate: number[]; zoomLevel: number } {
  const [lon, lat] = positionOf(camera);
  return { centerCoordinate: [wrapLongitude(lon), lat], zoomLevel: camera.zoom };
}

/** Mapbox wraps longitudes, so the result is put on the same turn of the globe as `near`. */
function cameraOf({ properties: { center, zoom } }: MapState, near: Camera): Camera {
  const x = worldX(center[0]);
  return { x: x + turnsTowards(near.x, x), y: worldY(center[1]), zoom };
}

function looksTheSame(a: Camera, b: Camera): boolean {
  return (
    Math.abs(a.zoom - b.zoom) < 0.001 &&
    Math.hypot(a.x - b.x, a.y - b.y) * pixelsPerWorld(a.zoom) < 0.5
  );
}

export function MapboxCanvas(props: MapboxCanvasProps): ReactElement {
  const { size, camera, onCameraChange, onPress, route, marker, styleURL, loaded, onLoaded } =
    props;
  const nativeCamera = useRef<ComponentRef<typeof MapboxCamera>>(null);
  // Cameras that came from Mapbox are not sent back to it, which would cut a fling short.
  const reported = useRef(new WeakSet<Camera>());
  const movedByHand = useRef(false);

  // This runs again once the style has loaded, as Android can lose the opening camera.
  useEffect(() => {
    if (!loaded || reported.current.has(camera)) return;
    movedByHand.current = false;
    nativeCamera.current?.setCamera({
      ...stopFor(camera),
      animationMode: "none",
      animationDuration: 0,
    });
  }, [camera, loaded]);

  function report(state: MapState): void {
    const moved = cameraOf(state, camera);
    if (!loaded || looksTheSame(moved, camera)) return;
    reported.current.add(moved);
    onCameraChange(() => moved);
  }

  return (
    <MapView
      style={size}
      styleURL={styleURL}
      // Flat and north up, so that the app's overlays line up and a rectangle is a box of degrees.
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={LOGO}
      attributionEnabled
      attributionPosition={ATTRIBUTION}
      onDidFinishLoadingStyle={onLoaded}
      onCameraChanged={(state) => {
        movedByHand.current ||= state.gestures.isGestureActive;
        if (movedByHand.current) report(state);
      }}
      // Android drops camera events that come close together, so the last word is the idle one.
      onMapIdle={report}
      onPress={({ geometry: { coordinates } }) =>
        onPress?.({ x: worldX(coordinates[0]), y: worldY(coordinates[1]) })
      }
      testID="mapbox"
    >
      <MapboxCamera ref={nativeCamera} defaultSettings={stopFor(camera)} maxZoomLevel={MAX_ZOOM} />
      <MapboxLayers route={route} marker={marker} />
    </MapView>
  );
}
