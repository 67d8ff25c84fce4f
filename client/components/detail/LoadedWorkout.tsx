import type { UseQueryResult } from "@tanstack/react-query";
import { t } from "i18next";
import type { ComponentType, ReactElement } from "react";

import { Loaded } from "@/components/basics/Loaded";
import { Placeholder } from "@/components/basics/Placeholder";
import type { OpenedWorkout } from "@/hooks/useOpenedWorkout";

interface LoadedWorkoutProps {
  query: UseQueryResult<OpenedWorkout | null>;
  View: ComponentType<OpenedWorkout>;
}

export function LoadedWorkout({ query, View }: LoadedWorkoutProps): ReactElement {
  return (
    <Loaded query={query}>
      {(opened) =>
        opened ? <View {...opened} /> : <Placeholder icon="trash-2" text={t("detail.gone")} />
      }
    </Loaded>
  );
}
