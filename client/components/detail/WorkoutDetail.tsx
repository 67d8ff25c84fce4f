import type { ReactElement } from "react";

import { useSecondReading, type OpenedWorkout } from "@/hooks/useOpenedWorkout";

import { RouteDetail } from "./RouteDetail";
import { RoutelessDetail } from "./RoutelessDetail";

export function WorkoutDetail(opened: OpenedWorkout): ReactElement {
  useSecondReading(opened);
  const route = opened.samples?.route;
  // New samples start afresh: the cursor is an index into the old ones.
  const { samplesChecksum } = opened.workout;
  return route ? (
    <RouteDetail key={samplesChecksum} {...opened} route={route} />
  ) : (
    <RoutelessDetail key={samplesChecksum} {...opened} />
  );
}
