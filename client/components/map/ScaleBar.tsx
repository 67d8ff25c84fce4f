import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";
import { useUnits } from "@/hooks/useFormat";
import type { Camera } from "@/lib/map/camera";
import { scaleBarFor } from "@/lib/map/scaleBar";

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const styles = useStyles();
  const { length, unit, width } = scaleBarFor(camera, useUnits());
  return (
    <View style={styles.scale}>
      <AppText variant="tiny" tone="inkSoft" testID="map-scale">{`${length} ${unit}`}</AppText>
      <View style={[styles.bracket, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: { position: "absolute", left: SPACE.lg, bottom: SPACE.sm, pointerEvents: "none" },
  bracket: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: palette.inkSoft },
}));
