import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { INK_LOOKS } from "@/constants/inks";
import type { ShareCard } from "@/hooks/useShareCard";
import { linePath } from "@/lib/map/svgPaths";

/** In the zones' colours when the zone chart is there to explain them, and in the text's otherwise. */
export function CardRoute({ design, route }: ShareCard): ReactElement | null {
  if (!route || !design.tiles.includes("route")) return null;
  const { shape, stretches, viewport } = route;
  const { colour, palette } = INK_LOOKS[design.ink];
  const whole = linePath(shape, stretches, viewport);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${viewport.size.width} ${viewport.size.height}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={whole} stroke={palette.routeCasing} strokeOpacity={0.45} strokeWidth={8} />
        {design.tiles.includes("zones") ? (
          palette.zones.map((zoneColour, zone) => (
            <Path
              key={zone}
              d={linePath(
                shape,
                stretches.filter(({ shade }) => shade === zone),
                viewport,
              )}
              stroke={zoneColour}
            />
          ))
        ) : (
          <Path d={whole} stroke={colour} />
        )}
      </G>
    </Svg>
  );
}
