import { t } from "i18next";
import { memo, type ReactElement, type ReactNode, type WheelEvent } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/basics/Button";
import { Stack } from "@/components/basics/Stack";
import { SPACE } from "@/constants/theme";
import { useServices } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";
import { useMapCamera, type CameraControls } from "@/hooks/useMapCamera";
import { useSize } from "@/hooks/useSize";
import type { Size, Viewport } from "@/lib/map/camera";
import type { Box } from "@/lib/map/projection";
import type { MapViewProps } from "@/services/map/MapView";

import { ScaleBar } from "./ScaleBar";

interface MapFrameProps extends Pick<MapViewProps, "route" | "marker" | "onPress"> {
  /** What the map opens on, and goes back to. */
  home: Box;
  label: string;
  testID: string;
  /** What lies over the map. */
  children: (viewport: Viewport) => ReactNode;
}

const WHEEL_PIXELS_PER_LEVEL = 250;

const ZoomButtons = memo(function ZoomButtons({ zoomBy, goHome }: CameraControls): ReactElement {
  return (
    <Stack gap="xs" style={useStyles().buttons}>
      <IconButton raised icon="plus" label={t("map.zoomIn")} onPress={() => zoomBy(1)} />
      <IconButton raised icon="minus" label={t("map.zoomOut")} onPress={() => zoomBy(-1)} />
      <IconButton raised icon="maximize" label={t("map.fit")} onPress={goHome} />
    </Stack>
  );
});

function SizedMap({
  home,
  size,
  label,
  route,
  marker,
  onPress,
  children,
}: MapFrameProps & { size: Size }): ReactElement {
  const { MapView } = useServices().map;
  const styles = useStyles();
  const [camera, controls] = useMapCamera(home, size, marker?.at);
  const viewport = { camera, size };

  // Only a browser has a wheel, and React Native's types do not know the prop.
  const wheel = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
      const { left, top } = currentTarget.getBoundingClientRect();
      controls.zoomBy(-deltaY / WHEEL_PIXELS_PER_LEVEL, { x: clientX - left, y: clientY - top });
    },
  };

  return (
    <View style={styles.layer} {...wheel}>
      <View accessible role="img" aria-label={label} style={styles.layer} />
      <MapView
        {...viewport}
        onCameraChange={controls.move}
        onPress={onPress}
        route={route}
        marker={marker}
      />
      <ScaleBar camera={camera} />
      {children(viewport)}
      <ZoomButtons {...controls} />
    </View>
  );
}

/** The handed-in map with the app's camera, zoom buttons and scale. It fills its parent. */
export function MapFrame(props: MapFrameProps): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={useStyles().frame} testID={props.testID}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, overflow: "hidden", backgroundColor: palette.map },
  layer: { position: "absolute", inset: 0 },
  buttons: { position: "absolute", right: SPACE.sm, bottom: SPACE.sm },
}));
