import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { IconButton } from "@/components/basics/Button";
import { Loaded } from "@/components/basics/Loaded";
import { Screen } from "@/components/basics/Screen";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { DayChart } from "@/components/week/DayChart";
import { TargetsCard } from "@/components/week/TargetsCard";
import { TrendChart } from "@/components/week/TrendChart";
import { TypeFilter } from "@/components/week/TypeFilter";
import { WeekStepper } from "@/components/week/WeekStepper";
import { WeekWorkouts } from "@/components/week/WeekWorkouts";
import { ZoneBreakdown } from "@/components/week/ZoneBreakdown";
import { RecomputeProgress } from "@/components/zones/RecomputeProgress";
import { useZoneTime } from "@/hooks/useZoneTime";
import type { WorkoutType } from "@/lib/recording/recording";
import type { Period } from "@/lib/weeks/calendar";
import type { Zone } from "@/lib/zones/zones";

export function ZoneTimeScreen(): ReactElement {
  const [weeksBack, setWeeksBack] = useState(0);
  const [type, setType] = useState<WorkoutType | "all">("all");
  const [zone, setZone] = useState<Zone | null>(null);
  const [chosenDay, setDay] = useState<Period | null>(null);
  const query = useZoneTime(weeksBack, type);
  const day =
    query.data?.days.find(({ period }) => period.start === chosenDay?.start)?.period ?? null;

  function showAll(): void {
    setDay(null);
    setZone(null);
  }

  return (
    <Screen
      back
      title={t("zoneTime.title")}
      action={
        weeksBack > 0 && (
          <IconButton
            icon="chevrons-right"
            label={t("zoneTime.toThisWeek")}
            onPress={() => setWeeksBack(0)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(report) => (
          <>
            <WeekStepper report={report} onChange={setWeeksBack} />
            <ScrollBody>
              <TypeFilter value={type} onChange={setType} />
              <RecomputeProgress />
              <ZoneBreakdown report={report} chosen={zone} onChoose={setZone} />
              <DayChart report={report} chosen={day} onChoose={setDay} />
              <TrendChart report={report} zone={zone} onOpen={setWeeksBack} />
              <WeekWorkouts report={report} day={day} zone={zone} onShowAll={showAll} />
              <TargetsCard report={report} />
            </ScrollBody>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
