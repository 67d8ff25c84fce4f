import { compact } from "es-toolkit/array";
import { t } from "i18next";
import type { ReactElement } from "react";

import { Heading } from "@/components/basics/Card";
import { Chip } from "@/components/basics/Chips";
import { Placeholder } from "@/components/basics/Placeholder";
import { Stack } from "@/components/basics/Stack";
import { WorkoutRow } from "@/components/workouts/WorkoutRow";
import { useFormat } from "@/hooks/useFormat";
import type { ZoneTime } from "@/hooks/useZoneTime";
import type { Period } from "@/lib/weeks/calendar";
import { narrowed } from "@/lib/weeks/report";
import type { Zone } from "@/lib/zones/zones";

interface WeekWorkoutsProps {
  report: ZoneTime;
  day: Period | null;
  zone: Zone | null;
  onShowAll: () => void;
}

export function WeekWorkouts({ report, day, zone, onShowAll }: WeekWorkoutsProps): ReactElement {
  const format = useFormat();
  const workouts = narrowed(report.workouts, day, zone);
  const title = compact([
    day ? format.day(day.start) : t("workouts.title"),
    zone && t("zoneTime.byTimeIn", { zone }),
  ]);

  return (
    <Stack testID="week-workouts">
      <Heading title={title.join(" · ")}>
        {(day ?? zone) && <Chip label={t("zoneTime.showAll")} onPress={onShowAll} />}
      </Heading>
      {/* Keyed by place, so that stepping to another week reuses the rows. */}
      {workouts.map((workout, place) => (
        <WorkoutRow key={place} workout={workout} zone={zone} />
      ))}
      {workouts.length === 0 && (
        <Placeholder icon="calendar" text={t(day ? "zoneTime.emptyDay" : "zoneTime.emptyWeek")} />
      )}
    </Stack>
  );
}
