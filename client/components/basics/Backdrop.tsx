import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/context/contexts";

export function Backdrop({ children }: PropsWithChildren): ReactElement {
  return (
    <LinearGradient colors={usePalette().backdrop} style={styles.backdrop}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
