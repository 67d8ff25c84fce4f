import { t } from "i18next";
import type { ReactElement } from "react";

import { IconButton } from "@/components/basics/Button";
import { Heading } from "@/components/basics/Card";
import { Loaded } from "@/components/basics/Loaded";
import { Placeholder } from "@/components/basics/Placeholder";
import { Screen } from "@/components/basics/Screen";
import { WeekCard } from "@/components/week/WeekCard";
import { ImportNotices } from "@/components/workouts/ImportNotices";
import { ImportProgress } from "@/components/workouts/ImportProgress";
import { WorkoutList } from "@/components/workouts/WorkoutList";
import { RecomputeProgress } from "@/components/zones/RecomputeProgress";
import { useLibrary } from "@/context/contexts";
import { useChange } from "@/hooks/useChange";
import { useImportStatus } from "@/hooks/useImport";
import { useWeekSoFar } from "@/hooks/useThisWeek";
import { useWorkoutList } from "@/hooks/useWorkoutList";

function AboveTheList(): ReactElement {
  return (
    <>
      <ImportNotices />
      <RecomputeProgress />
      <Loaded query={useWeekSoFar()}>{(week) => <WeekCard week={week} />}</Loaded>
      <Heading title={t("workouts.title")}>
        <ImportProgress testID="import-progress" />
      </Heading>
    </>
  );
}

function NoWorkouts(): ReactElement | null {
  return useImportStatus("running") ? null : (
    <Placeholder icon="activity" text={t("workouts.empty")} />
  );
}

export function WorkoutsScreen(): ReactElement {
  const { importer } = useLibrary();
  const { workouts, loadMore } = useWorkoutList();
  const pull = useChange(() => importer.refresh());

  return (
    <Screen
      title={t("common.appName")}
      action={
        <IconButton
          icon="refresh-cw"
          label={t("workouts.refresh")}
          onPress={() => void importer.refresh()}
          testID="button-refresh"
        />
      }
    >
      <WorkoutList
        data={workouts.data}
        onEndReached={loadMore}
        onRefresh={() => pull.mutate()}
        refreshing={pull.isPending}
        ListHeaderComponent={AboveTheList}
        ListEmptyComponent={<Loaded query={workouts}>{() => <NoWorkouts />}</Loaded>}
        testID="list-workouts"
      />
    </Screen>
  );
}
