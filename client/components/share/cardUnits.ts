import { PixelRatio, type ViewStyle } from "react-native";

import type { Box } from "@/lib/map/projection";
import { PIXELS_PER_UNIT } from "@/lib/share/cardLayout";

/** A card is laid out at the size of its export, since a capture stretches what it is given. */
export function points(units: number): number {
  return (units * PIXELS_PER_UNIT) / PixelRatio.get();
}

export function placed({ left, top, right, bottom }: Box): ViewStyle {
  return {
    position: "absolute",
    left: points(left),
    top: points(top),
    width: points(right - left),
    height: points(bottom - top),
  };
}
