import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/context/contexts";

export function ZoneDot({ zone }: { zone: number }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: usePalette().zones[zone] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
