import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { BRAND_MARK } from "@/constants/brandMark";
import { usePalette } from "@/context/contexts";

export function RouteArt(): ReactElement {
  const { zones, ink } = usePalette();
  const { viewBox, strokeWidth, legs, start, finish } = BRAND_MARK;
  return (
    <Svg width="100%" height={170} viewBox={viewBox} aria-hidden>
      <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        {legs.map(({ zone, path }) => (
          <Path key={path} d={path} stroke={zones[zone]} />
        ))}
        <Circle {...start} stroke={ink} strokeWidth={strokeWidth / 2} />
        <Circle {...finish} fill={ink} />
      </G>
    </Svg>
  );
}
