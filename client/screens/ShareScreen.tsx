import { t } from "i18next";
import type { ReactElement } from "react";

import { Screen } from "@/components/basics/Screen";
import { LoadedWorkout } from "@/components/detail/LoadedWorkout";
import { ShareBuilder } from "@/components/share/ShareBuilder";
import { useOpenedWorkout } from "@/hooks/useOpenedWorkout";
import type { StackProps } from "@/navigation/routes";

export function ShareScreen({ route }: StackProps<"Share">): ReactElement {
  return (
    <Screen back title={t("share.title")}>
      <LoadedWorkout query={useOpenedWorkout(route.params.id)} View={ShareBuilder} />
    </Screen>
  );
}
