import { sum } from "es-toolkit/math";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { usePalette } from "@/context/contexts";
import { ZONES } from "@/lib/zones/zones";
import { msInZones, type ZoneTimes } from "@/lib/zones/zoneTimes";

const DIVIDER = 1.5;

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
  const edgeOf = (zone: number): string =>
    percent(sum(upright ? times.slice(zone + 1) : times.slice(1, zone)));
  const band = (from: string, length: string | number): object =>
    upright ? { y: from, height: length, width: "100%" } : { x: from, width: length, height };

  return (
    <View aria-hidden style={[styles.clip, { borderRadius: upright ? 4 : height / 2 }]}>
      <Svg width="100%" height={height}>
        {zones.length === 0 && <Rect width="100%" height={height} fill={palette.control} />}
        {zones.map((zone) => (
          <Rect
            key={zone}
            {...band(edgeOf(zone), percent(times[zone]))}
            fill={palette.zones[zone]}
          />
        ))}
        {(upright ? zones.slice(0, -1) : zones.slice(1)).map((zone) => (
          <Rect key={zone} {...band(edgeOf(zone), upright ? 1 : DIVIDER)} fill={palette.card[1]} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ clip: { overflow: "hidden" } });
