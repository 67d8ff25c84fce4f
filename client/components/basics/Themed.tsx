import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { PALETTES, type ThemeName } from "@/constants/palettes";
import { PaletteContext } from "@/context/contexts";

export function Themed({
  theme,
  children,
}: PropsWithChildren<{ theme: ThemeName | "system" }>): ReactElement {
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const palette = PALETTES[theme === "system" ? systemTheme : theme];
  // The window shows behind screens as they slide, and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(palette.backdrop[1]), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}
