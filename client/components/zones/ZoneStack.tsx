import { sum } from "es-toolkit/math";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { usePalette } from "@/context/contexts";
import { ZONES } from "@/lib/zones/zones";
import { msInZones, type ZoneTimes } from "@/lib/zones/zoneTimes";

interface ZoneStackProps {
  times: ZoneTimes;
  height: number;
  /** Stacks from the bottom up, not from left to right. */
  upright?: boolean;
}

/** Z1 to Z5 in order and with dividers, so that it reads without colour. */
export const ZoneStack = memo(function ZoneStack({
  times,
  height,
  upright,
}: ZoneStackProps): ReactElement {
  const palette = usePalette();
  const percent = (ms: number): string => `${(ms / msInZones(times)) * 100}%`;
  const zones = ZONES.filter((zone) => times[zone] > 0);
  // Each band's outline is the divider, so the band overhangs the two sides that need none.
  const band = (zone: number): object =>
    upright
      ? {
          y: percent(sum(times.slice(zone + 1))),
          height: percent(times[zone]),
          x: "-50%",
          width: "200%",
        }
      : {
          x: percent(sum(times.slice(1, zone))),
          width: percent(times[zone]),
          y: "-50%",
          height: "200%",
        };

  return (
    <View aria-hidden style={[styles.clip, { borderRadius: upright ? 4 : height / 2 }]}>
      <Svg width="100%" height={height}>
        {zones.length === 0 && <Rect width="100%" height={height} fill={palette.control} />}
        {zones.map((zone) => (
          <Rect
            key={zone}
            {...band(zone)}
            fill={palette.zones[zone]}
            stroke={palette.card[1]}
            strokeWidth={upright ? 1 : 1.5}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ clip: { overflow: "hidden" } });
