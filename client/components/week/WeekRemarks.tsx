import { t } from "i18next";
import type { ReactElement } from "react";

import { Remark } from "@/components/basics/Notice";
import type { Totals } from "@/lib/weeks/totals";
import { msInZones } from "@/lib/zones/zoneTimes";

/** What a runner needs to know to trust a week's figure. */
export function WeekRemarks({ totals }: { totals: Totals }): ReactElement {
  const { workouts: count, zoneMs, approximate } = totals;
  return (
    <>
      {count > 0 && msInZones(zoneMs) === 0 && (
        <Remark
          icon="heart"
          text={t(zoneMs[0] > 0 ? "week.allBelow" : "week.noHeartRate", { count })}
        />
      )}
      {approximate && <Remark icon="info" text={t("week.approximate")} />}
    </>
  );
}
