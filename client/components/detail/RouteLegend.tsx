import { t } from "i18next";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/basics/Figure";
import { Remark } from "@/components/basics/Notice";
import { Row } from "@/components/basics/Stack";
import { ZoneKey } from "@/components/zones/ZoneKey";
import { useFormat } from "@/hooks/useFormat";
import type { Colouring } from "@/lib/map/shading";
import type { Range } from "@/lib/numbers/series";
import { ZONES } from "@/lib/zones/zones";

interface RouteLegendProps {
  colouring: Colouring;
  ramp: Range | null;
  /** The colour of each shade. */
  colours: string[];
}

export const RouteLegend = memo(function RouteLegend({
  colouring,
  ramp,
  colours,
}: RouteLegendProps): ReactElement {
  const format = useFormat();
  if (colouring === "zone") {
    return (
      <Row spread wrap gap="xs" testID="map-legend">
        {ZONES.map((zone) => (
          <ZoneKey key={zone} zone={zone} />
        ))}
        <ZoneKey zone={0} label={t("detail.noZone")} />
      </Row>
    );
  }
  if (!ramp) return <Remark icon="info" text={t(`detail.nothingToColour.${colouring}`)} />;

  const [gentle, hard] = ramp.map((value) =>
    colouring === "pace" ? format.pace(value) : format.heartRate(Math.round(value)),
  );
  return (
    <Row testID="map-legend">
      <Figure variant="figureSmall" {...gentle} />
      <Row gap="none" fill style={styles.ramp}>
        {colours.slice(1).map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.step, { backgroundColor }]} />
        ))}
      </Row>
      <Figure variant="figureSmall" {...hard} />
    </Row>
  );
});

const styles = StyleSheet.create({
  ramp: { borderRadius: 4, overflow: "hidden" },
  step: { flex: 1, height: 8 },
});
