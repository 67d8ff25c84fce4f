import { t } from "i18next";

import { zoneCode } from "@/components/zones/zoneWords";
import type { Cursor } from "@/hooks/useCursor";
import { inWords, type Format, type Quantity } from "@/hooks/useFormat";
import { PAUSED, WEAK_GPS } from "@/lib/analysis/pace";
import type { Trace } from "@/lib/analysis/trace";
import { formatClock } from "@/lib/numbers/units";

/** What is said of the point under the cursor. Without a route there is no distance or pace. */
export interface PointWords {
  time: string;
  distance?: Quantity;
  pace?: Quantity;
  heartRate: Quantity;
  zone: number;
  zoneLabel: string;
}

export function heartRateWords(timeMs: number, { bpm, zone }: Cursor, format: Format): PointWords {
  return {
    time: formatClock(timeMs / 1000),
    heartRate: format.heartRate(bpm),
    zone,
    zoneLabel: zone > 0 ? zoneCode(zone) : t(bpm > 0 ? "zoneTime.below" : "detail.noReading"),
  };
}

function paceWords(pace: number, format: Format): Quantity {
  if (pace === PAUSED) return { value: t("detail.paused") };
  return pace === WEAK_GPS ? { value: t("detail.weakGps") } : format.pace(pace);
}

export function routePointWords(trace: Trace, cursor: Cursor, format: Format): PointWords {
  return {
    ...heartRateWords(trace.time[cursor.index], cursor, format),
    distance: format.distance(trace.distanceM[cursor.index]),
    pace: paceWords(trace.pace[cursor.index], format),
  };
}

export function spokenPoint({ time, distance, pace, heartRate, zoneLabel }: PointWords): string {
  const figures = [distance, pace, heartRate].flatMap((figure) => (figure ? inWords(figure) : []));
  return [time, ...figures, zoneLabel].join(", ");
}
