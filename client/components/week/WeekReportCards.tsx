import { memo, useState, type ReactElement } from "react";

import type { ZoneTime } from "@/hooks/useZoneTime";
import type { Period } from "@/lib/weeks/calendar";
import type { Zone } from "@/lib/zones/zones";

import { DayChart } from "./DayChart";
import { TargetsCard } from "./TargetsCard";
import { TrendChart } from "./TrendChart";
import { WeekWorkouts } from "./WeekWorkouts";
import { ZoneBreakdown } from "./ZoneBreakdown";

interface WeekReportCardsProps {
  report: ZoneTime;
  onOpenWeek: (weeksBack: number) => void;
}

/** A week's cards, with the zone and the day that the runner has chosen among them. */
export const WeekReportCards = memo(function WeekReportCards({
  report,
  onOpenWeek,
}: WeekReportCardsProps): ReactElement {
  const [zone, setZone] = useState<Zone | null>(null);
  const [chosenDay, setDay] = useState<Period | null>(null);
  const day = report.days.find(({ period }) => period.start === chosenDay?.start)?.period ?? null;

  function showAll(): void {
    setDay(null);
    setZone(null);
  }

  return (
    <>
      <ZoneBreakdown report={report} chosen={zone} onChoose={setZone} />
      <DayChart report={report} chosen={day} onChoose={setDay} />
      <TrendChart report={report} zone={zone} onOpen={onOpenWeek} />
      <WeekWorkouts report={report} day={day} zone={zone} onShowAll={showAll} />
      <TargetsCard report={report} />
    </>
  );
});
