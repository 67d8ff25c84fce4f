import { t } from "i18next";
import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ChooseOne } from "@/components/basics/Chips";
import { SPACE } from "@/constants/theme";
import { WORKOUT_TYPES, type WorkoutType } from "@/lib/recording/recording";

interface TypeFilterProps {
  value: WorkoutType | "all";
  onChange: (type: WorkoutType | "all") => void;
}

export const TypeFilter = memo(function TypeFilter(props: TypeFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.toTheEdges}
      contentContainerStyle={styles.chips}
    >
      <ChooseOne
        label={t("common.workoutType")}
        options={["all", ...WORKOUT_TYPES]}
        labelOf={(option) => t(`types.${option}`)}
        {...props}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
  chips: { paddingHorizontal: SPACE.lg },
});
