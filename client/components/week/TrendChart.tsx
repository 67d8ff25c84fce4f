import { format as formatDate } from "date-fns/format";
import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Card, Heading } from "@/components/basics/Card";
import { useFormat } from "@/hooks/useFormat";
import type { ZoneTime } from "@/hooks/useZoneTime";
import type { Period } from "@/lib/weeks/calendar";
import type { Zone } from "@/lib/zones/zones";
import { minutesInZones, msInZones, type ZoneTimes } from "@/lib/zones/zoneTimes";

import { ZoneColumns } from "./ZoneColumns";

interface TrendChartProps {
  report: ZoneTime;
  /** Shows this zone alone. */
  zone: Zone | null;
  onOpen: (weeksBack: number) => void;
}

/** A month is named under the first week that starts in it. */
function monthLabel({ start }: Period): string {
  return new Date(start).getDate() <= 7 ? formatDate(start, "MMM") : "";
}

export function TrendChart({ report, zone, onOpen }: TrendChartProps): ReactElement {
  const format = useFormat();
  const { trend, totals, average, weeksBack, weeksOfHistory } = report;
  const shown = (times: ZoneTimes): ZoneTimes =>
    zone === null ? times : times.map((ms, index) => (index === zone ? ms : 0));
  const openColumn = trend.findIndex(({ period }) => period.start === totals.period.start);
  const minutes = trend.map(({ zoneMs }) => minutesInZones(shown(zoneMs)));
  const title = zone ? t("zoneTime.trendOfZone", { zone }) : t("zoneTime.trend");

  return (
    <Card>
      <Heading title={title}>
        {average && (
          <AppText variant="note" tone="inkSoft" testID="week-average">
            {t("zoneTime.average", {
              weeks: average.weeks,
              minutes: minutesInZones(shown(average.zoneMs)),
            })}
          </AppText>
        )}
      </Heading>
      <ZoneColumns
        summary={t("zoneTime.trendSummary", { title, minutes: minutes.join(", ") })}
        guideMs={average ? msInZones(shown(average.zoneMs)) : 0}
        columns={trend.map(({ period, zoneMs }, column) => {
          const back = weeksBack + openColumn - column;
          return {
            times: shown(zoneMs),
            minutes: column === openColumn ? minutes[column] : undefined,
            label: monthLabel(period),
            spokenName: format.week(period),
            chosen: column === openColumn,
            onPress: back <= weeksOfHistory ? () => onOpen(back) : undefined,
          };
        })}
        testID="chart-weeks"
      />
    </Card>
  );
}
