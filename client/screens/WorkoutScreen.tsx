import { t } from "i18next";
import type { ReactElement } from "react";

import { IconButton } from "@/components/basics/Button";
import { Screen } from "@/components/basics/Screen";
import { LoadedWorkout } from "@/components/detail/LoadedWorkout";
import { WorkoutDetail } from "@/components/detail/WorkoutDetail";
import { useFormat } from "@/hooks/useFormat";
import { useOpenedWorkout } from "@/hooks/useOpenedWorkout";
import type { StackProps } from "@/navigation/routes";

export function WorkoutScreen({
  navigation,
  route: { params },
}: StackProps<"Workout">): ReactElement {
  const format = useFormat();
  const query = useOpenedWorkout(params.id);
  const workout = query.data?.workout;
  return (
    <Screen
      back
      title={
        workout ? `${t(`types.${workout.type}`)} · ${format.day(workout.start)}` : t("detail.title")
      }
      action={
        workout && (
          <IconButton
            icon="share"
            label={t("share.title")}
            onPress={() => navigation.navigate("Share", params)}
            testID="button-share"
          />
        )
      }
    >
      <LoadedWorkout query={query} View={WorkoutDetail} />
    </Screen>
  );
}
