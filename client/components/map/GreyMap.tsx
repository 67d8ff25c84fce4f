import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Path } from "react-native-svg";

import { usePalette } from "@/context/contexts";
import { panned, toScreen, toWorld, zoomed, type Camera, type Viewport } from "@/lib/map/camera";
import { drawSheet, sheetCameraFor } from "@/lib/map/sheet";
import type { MapViewProps, RouteDrawing } from "@/services/map/MapView";
import { ROUTE_LOOK, spotsOn } from "@/services/map/routeLook";

/** `x`, `y` and `zoom` are the sheet's, which changes far less often than the camera. */
type RouteLinesProps = Camera & Viewport & { route: RouteDrawing };

const RouteLines = memo(function RouteLines({
  route,
  camera,
  size,
  x,
  y,
  zoom,
}: RouteLinesProps): ReactElement {
  const palette = usePalette();
  const { shape, shades, colours } = route;
  const sheet = useMemo(
    () => drawSheet(shape, shades, { x, y, zoom }, size),
    [shape, shades, x, y, zoom, size],
  );
  const middle = toScreen({ x, y }, { camera, size });
  const scale = 2 ** (camera.zoom - zoom);

  return (
    <G
      transform={`translate(${middle.x} ${middle.y}) scale(${scale})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={sheet.gaps}
        stroke={palette.zones[0]}
        strokeWidth={ROUTE_LOOK.gapWidth / scale}
        strokeDasharray={ROUTE_LOOK.gapDashes.map(
          (widths) => (widths * ROUTE_LOOK.gapWidth) / scale,
        )}
      />
      <G stroke={palette.routeCasing} strokeWidth={ROUTE_LOOK.casingWidth / scale}>
        {sheet.lines.map(({ shade, path }) => (
          <Path key={shade} d={path} />
        ))}
      </G>
      <G strokeWidth={ROUTE_LOOK.lineWidth / scale} testID="route-lines">
        {sheet.lines.map(({ shade, path }) => (
          <Path key={shade} d={path} stroke={colours[shade]} />
        ))}
      </G>
      <Path
        d={sheet.dots}
        stroke={palette.routeCasing}
        strokeWidth={(2 * ROUTE_LOOK.dotRadius) / scale}
        testID="route-dots"
      />
    </G>
  );
});

/** The route on plain grey. It needs no network, and stands in whenever Mapbox cannot draw. */
export function GreyMap({
  size,
  camera,
  onCameraChange,
  onPress,
  route,
  marker,
}: MapViewProps): ReactElement {
  const palette = usePalette();
  const viewport = { camera, size };
  const spots = spotsOn({ route, marker }, palette);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => onCameraChange((now) => panned(now, changeX, changeY)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      onCameraChange((now) => zoomed({ camera: now, size }, Math.log2(scaleChange), { x, y })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((at) => onPress?.(toWorld(at, viewport)));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} style={[size, { backgroundColor: palette.map }]} testID="grey-map">
        <Svg {...size} aria-hidden>
          {route && <RouteLines route={route} {...viewport} {...sheetCameraFor(viewport)} />}
          {spots.map(({ name, at, radius, fill, rim, rimWidth }) => {
            const { x, y } = toScreen(at, viewport);
            return (
              <Circle
                key={name}
                cx={x}
                cy={y}
                r={radius + rimWidth / 2}
                fill={fill}
                stroke={rim}
                strokeWidth={rimWidth}
                testID={`route-${name}`}
              />
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}
