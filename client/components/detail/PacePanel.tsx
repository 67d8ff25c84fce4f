import { t } from "i18next";
import { useMemo, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Heading } from "@/components/basics/Card";
import { Stack } from "@/components/basics/Stack";
import type { MoveCursor } from "@/hooks/useCursor";
import { inWords, useFormat, useUnits } from "@/hooks/useFormat";
import type { Trace } from "@/lib/analysis/trace";
import type { Workout } from "@/lib/analysis/workout";
import { paceAndElevation } from "@/lib/charts/workoutCharts";

import type { PointWords } from "./pointWords";
import { ScrubChart } from "./ScrubChart";

interface PacePanelProps {
  workout: Workout;
  trace: Trace;
  index?: number;
  point: PointWords | null;
  onMove: MoveCursor;
}

export function PacePanel({ workout, trace, ...cursor }: PacePanelProps): ReactElement {
  const format = useFormat();
  const units = useUnits();
  const data = useMemo(() => paceAndElevation(trace, units), [trace, units]);
  const { index, point } = cursor;
  const altitude = index === undefined ? NaN : trace.altitude[index];
  const readout = [point?.pace, Number.isFinite(altitude) && format.height(altitude)]
    .flatMap((figure) => (figure ? inWords(figure) : []))
    .join(" · ");

  return (
    <Stack gap="xs">
      <Heading title={t("detail.paceAndElevation")}>
        <AppText variant={point ? "figureSmall" : "note"} tone="inkSoft">
          {readout || t("detail.dragHint")}
        </AppText>
      </Heading>
      <ScrubChart
        data={data}
        summary={t("detail.paceSummary", {
          distance: inWords(format.distance(workout.distanceM)),
          pace: inWords(format.pace(workout.avgPaceSecPerKm)),
        })}
        {...cursor}
      />
    </Stack>
  );
}
