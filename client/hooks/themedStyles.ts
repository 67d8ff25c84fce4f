import { memoize } from "es-toolkit/function";
import { StyleSheet } from "react-native";

import type { Palette } from "@/constants/palettes";
import { usePalette } from "@/context/contexts";

/** Makes a hook for styles that depend on the palette. They are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (palette: Palette) => Styles,
): () => Styles {
  const stylesFor = memoize((palette: Palette) => StyleSheet.create<Styles>(factory(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
