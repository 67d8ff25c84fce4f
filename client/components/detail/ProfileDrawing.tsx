import { memo, type ReactElement } from "react";
import Svg, { G, Line, Path, Text } from "react-native-svg";

import { FONTS } from "@/constants/fonts";
import { usePalette } from "@/context/contexts";
import type { Profile } from "@/lib/charts/profile";
import type { Size } from "@/lib/map/camera";

/** Room around the plot for its axes. */
export const GUTTER = { left: 36, right: 44, top: 8, bottom: 20 };

interface ProfileDrawingProps {
  profile: Profile;
  plot: Size;
}

export const ProfileDrawing = memo(function ProfileDrawing({
  profile: { along, line, fill },
  plot: { width, height },
}: ProfileDrawingProps): ReactElement {
  const palette = usePalette();
  const label = { fill: palette.inkSoft, fontFamily: FONTS.figures, fontSize: 10 };
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <G transform={`translate(${GUTTER.left} ${GUTTER.top})`}>
        {fill && <Path d={fill.path} fill={palette.inkSoft} fillOpacity={0.22} />}
        {line?.ticks.map(({ text, at }) => (
          <G key={text}>
            <Line x1={0} x2={width} y1={at} y2={at} stroke={palette.rule} />
            <Text {...label} x={-5} y={at + 3.5} textAnchor="end">
              {text}
            </Text>
          </G>
        ))}
        {fill?.ticks.map(({ text, at }) => (
          <Text key={text} {...label} x={width + GUTTER.right} y={at + 3.5} textAnchor="end">
            {text}
          </Text>
        ))}
        {along.ticks.map(({ text, at }) => (
          <Text key={text} {...label} x={at} y={height + 15} textAnchor="middle">
            {text}
          </Text>
        ))}
        {line && (
          <Path
            d={line.path}
            fill="none"
            stroke={palette.ink}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </G>
    </Svg>
  );
});
