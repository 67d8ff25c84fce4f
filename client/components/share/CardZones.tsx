import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { zoneCode } from "@/components/zones/zoneWords";
import { INK_LOOKS } from "@/constants/inks";
import type { Box } from "@/lib/map/projection";
import type { Ink } from "@/lib/share/design";
import { ZONES } from "@/lib/zones/zones";
import { zoneMinutes, type ZoneTimes } from "@/lib/zones/zoneTimes";

import { CardText } from "./CardText";
import { placed, points } from "./cardUnits";

interface CardZonesProps {
  times: ZoneTimes;
  box: Box;
  ink: Ink;
}

/** From this height there is room for a bar for each zone. */
const ROOM_FOR_ROWS = 150;

export function CardZones({ times, box, ink }: CardZonesProps): ReactElement {
  const minutes = zoneMinutes(times);
  const bar = (zone: number): object => ({
    height: points(14),
    borderRadius: points(4),
    backgroundColor: INK_LOOKS[ink].palette.zones[zone],
  });
  const code = (zone: number): ReactElement => (
    <CardText ink={ink} size={13} capitals>
      {zoneCode(zone)}
    </CardText>
  );
  const figure = (zone: number): ReactElement => (
    <CardText ink={ink} size={19} unit={t("common.min")}>
      {minutes[zone - 1]}
    </CardText>
  );

  if (box.bottom - box.top >= ROOM_FOR_ROWS) {
    const most = Math.max(...times.slice(1));
    return (
      <View style={[placed(box), styles.apart]}>
        {ZONES.map((zone) => (
          <View key={zone} style={styles.row}>
            <View style={{ width: points(30) }}>{code(zone)}</View>
            <View style={styles.fill}>
              <View style={[bar(zone), { width: `${Math.max(1, (times[zone] / most) * 100)}%` }]} />
            </View>
            <View style={[styles.right, { width: points(72) }]}>{figure(zone)}</View>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View style={[placed(box), styles.apart]}>
      <View style={[styles.row, { gap: points(3) }]}>
        {ZONES.filter((zone) => times[zone] > 0).map((zone) => (
          <View key={zone} style={[bar(zone), { flexGrow: times[zone], minWidth: points(3) }]} />
        ))}
      </View>
      <View style={[styles.row, styles.apart]}>
        {ZONES.map((zone) => (
          <View key={zone}>
            <View style={[styles.row, { gap: points(5) }]}>
              <View style={[bar(zone), { width: points(8), height: points(8) }]} />
              {code(zone)}
            </View>
            {figure(zone)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  apart: { justifyContent: "space-between" },
  fill: { flex: 1 },
  right: { alignItems: "flex-end" },
});
