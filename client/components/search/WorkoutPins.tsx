import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { themedStyles } from "@/hooks/themedStyles";
import type { Viewport } from "@/lib/map/camera";
import { clusterPins, type Pin } from "@/lib/map/places";

const DIAMETER = 32;

/** Marks where workouts began, with how many. */
export function WorkoutPins({
  pins,
  viewport,
}: {
  pins: Pin[];
  viewport: Viewport;
}): ReactElement[] {
  const styles = useStyles();
  return clusterPins(pins, viewport, DIAMETER).map(({ x, y, workouts }, index) => (
    <View key={index} aria-hidden style={[styles.pin, { left: x, top: y }]} testID="workout-pin">
      <AppText variant="tiny" tone="onInk" allowFontScaling={false}>
        {workouts}
      </AppText>
    </View>
  ));
}

const useStyles = themedStyles((palette) => ({
  pin: {
    position: "absolute",
    width: DIAMETER,
    height: DIAMETER,
    margin: -DIAMETER / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.ink,
    pointerEvents: "none",
  },
}));
