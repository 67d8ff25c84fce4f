import { memoize } from "es-toolkit/function";
import { t } from "i18next";

import { ZONES, type Zone, type ZoneRange } from "@/lib/zones/zones";
import { zoneMinutes, type ZoneTimes } from "@/lib/zones/zoneTimes";

// Remembered, because the Zone time screen needs these two some hundred times for each week.
export const zoneCode = memoize((zone: number): string => t("zones.code", { zone }));
export const spokenMinutes = memoize((count: number): string => t("common.minutes", { count }));

export function zoneName(zone: Zone): string {
  return t(`zones.names.${zone}`);
}

export function bpmRange({ lowBpm, highBpm }: ZoneRange): string {
  return `${lowBpm}–${highBpm}`;
}

/** For screen readers: "Z2 30 minutes, Z3 5 minutes". */
export function spokenZoneTimes(times: ZoneTimes): string {
  const minutes = zoneMinutes(times);
  const parts = ZONES.filter((zone) => minutes[zone - 1] > 0).map(
    (zone) => `${zoneCode(zone)} ${spokenMinutes(minutes[zone - 1])}`,
  );
  return parts.join(", ") || t("zones.noTime");
}
