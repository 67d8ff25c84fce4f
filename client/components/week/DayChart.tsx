import { format } from "date-fns/format";
import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Card, Heading } from "@/components/basics/Card";
import { spokenMinutes } from "@/components/zones/zoneWords";
import { useNow } from "@/context/contexts";
import type { ZoneTime } from "@/hooks/useZoneTime";
import { roundParts } from "@/lib/numbers/rounding";
import { contains, type Period } from "@/lib/weeks/calendar";
import { effortShares, msInZones } from "@/lib/zones/zoneTimes";

import { ZoneColumns } from "./ZoneColumns";

interface DayChartProps {
  report: ZoneTime;
  chosen: Period | null;
  onChoose: (day: Period | null) => void;
}

export function DayChart({
  report: { days, totals },
  chosen,
  onChoose,
}: DayChartProps): ReactElement {
  const now = useNow().getTime();
  const minutes = roundParts(
    days.map(({ zoneMs }) => msInZones(zoneMs)),
    60_000,
  );
  const spokenDays = days.map(
    ({ period }, i) => `${format(period.start, "EEEE")} ${spokenMinutes(minutes[i])}`,
  );

  return (
    <Card>
      <Heading title={t("zoneTime.byDay")}>
        {msInZones(totals.zoneMs) > 0 && (
          <AppText variant="note" tone="inkSoft" testID="week-effort">
            {t("zoneTime.effort", effortShares(totals.zoneMs))}
          </AppText>
        )}
      </Heading>
      <ZoneColumns
        summary={t("zoneTime.daysSummary", { days: spokenDays.join(", ") })}
        columns={days.map(({ period, zoneMs }, i) => ({
          times: zoneMs,
          minutes: minutes[i],
          label: format(period.start, "EEEEE"),
          spokenName: contains(period, now) ? t("zoneTime.today") : format(period.start, "EEEE"),
          isNow: contains(period, now),
          chosen: period.start === chosen?.start,
          onPress: () => onChoose(period.start === chosen?.start ? null : period),
        }))}
        testID="chart-days"
      />
    </Card>
  );
}
