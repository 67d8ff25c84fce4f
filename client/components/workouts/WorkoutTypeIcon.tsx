import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";
import type { WorkoutType } from "@/lib/recording/recording";

const GLYPHS: Record<WorkoutType, keyof typeof MaterialIcons.glyphMap> = {
  run: "directions-run",
  walk: "directions-walk",
  hike: "hiking",
  cycle: "directions-bike",
  other: "fitness-center",
};

export const WorkoutTypeIcon = memo(function WorkoutTypeIcon({
  type,
}: {
  type: WorkoutType;
}): ReactElement {
  return (
    <View aria-hidden style={useStyles().disc}>
      <MaterialIcons name={GLYPHS[type]} size={22} color={usePalette().ink} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  disc: { padding: 10, borderRadius: RADIUS.round, backgroundColor: palette.control },
}));
