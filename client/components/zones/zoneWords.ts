import { t } from "i18next";

import { ZONES, type Zone } from "@/lib/zones/zones";
import { zoneMinutes, type ZoneTimes } from "@/lib/zones/zoneTimes";

export function zoneCode(zone: number): string {
  return t("zones.code", { zone });
}

export function zoneName(zone: Zone): string {
  return t(`zones.names.${zone}`);
}

/** For screen readers: "Z2 30 minutes, Z3 5 minutes". */
export function spokenZoneTimes(times: ZoneTimes): string {
  const minutes = zoneMinutes(times);
  const parts = ZONES.filter((zone) => minutes[zone - 1] > 0).map(
    (zone) => `${zoneCode(zone)} ${t("common.minutes", { count: minutes[zone - 1] })}`,
  );
  return parts.join(", ") || t("zones.noTime");
}
