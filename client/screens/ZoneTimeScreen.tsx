import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { IconButton } from "@/components/basics/Button";
import { Loaded } from "@/components/basics/Loaded";
import { Screen } from "@/components/basics/Screen";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { TypeFilter } from "@/components/week/TypeFilter";
import { WeekReportCards } from "@/components/week/WeekReportCards";
import { WeekStepper } from "@/components/week/WeekStepper";
import { RecomputeProgress } from "@/components/zones/RecomputeProgress";
import { useZoneTime } from "@/hooks/useZoneTime";
import type { WorkoutType } from "@/lib/recording/recording";

export function ZoneTimeScreen(): ReactElement {
  const [weeksBack, setWeeksBack] = useState(0);
  const [type, setType] = useState<WorkoutType | "all">("all");
  const query = useZoneTime(weeksBack, type);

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
              <WeekReportCards report={report} onOpenWeek={setWeeksBack} />
            </ScrollBody>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
