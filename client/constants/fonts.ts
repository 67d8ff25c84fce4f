// One import a weight: a font package's index would bundle them all.
import Feather from "@expo/vector-icons/Feather";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Oswald_600SemiBold } from "@expo-google-fonts/oswald/600SemiBold";

export const FONT_FILES = {
  ...Feather.font,
  ...MaterialIcons.font,
  Archivo_400Regular,
  Archivo_600SemiBold,
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
  Oswald_600SemiBold,
};

export const FONTS = {
  condensed: "Oswald_600SemiBold",
  text: "Archivo_400Regular",
  textStrong: "Archivo_600SemiBold",
  figures: "IBMPlexMono_400Regular",
  figuresStrong: "IBMPlexMono_500Medium",
} satisfies Record<string, keyof typeof FONT_FILES>;
