import { mapValues } from "es-toolkit/object";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the children apart. */
  spread?: boolean;
  /** Moves children onto further lines, as large text needs. */
  wrap?: boolean;
  align?: "center" | "baseline" | "top";
}

export function Stack({ gap = "md", fill, style, ...props }: StackProps): ReactElement {
  return <View style={[gapsDown[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = "sm",
  fill,
  spread,
  wrap,
  align = "center",
  style,
  ...props
}: RowProps): ReactElement {
  const options = [fill && styles.fill, spread && styles.spread, wrap && styles.wrap];
  return <View style={[styles.row, gapsAcross[gap], styles[align], options, style]} {...props} />;
}

const gapsDown = StyleSheet.create(mapValues(SPACE, (rowGap) => ({ rowGap })));
const gapsAcross = StyleSheet.create(mapValues(SPACE, (columnGap) => ({ columnGap })));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
  center: { alignItems: "center" },
  baseline: { alignItems: "baseline" },
  top: { alignItems: "flex-start" },
});
