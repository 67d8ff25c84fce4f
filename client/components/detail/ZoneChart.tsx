import { t } from "i18next";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Heading } from "@/components/basics/Card";
import { Figure } from "@/components/basics/Figure";
import { Meter } from "@/components/basics/Meter";
import { Row, Stack } from "@/components/basics/Stack";
import { bpmRange, spokenZoneTimes, zoneCode } from "@/components/zones/zoneWords";
import { usePalette } from "@/context/contexts";
import { useFormat } from "@/hooks/useFormat";
import type { OpenedWorkout } from "@/hooks/useOpenedWorkout";
import { formatClock } from "@/lib/numbers/units";
import { accountFor } from "@/lib/weeks/totals";
import { ZONES } from "@/lib/zones/zones";
import { zoneMinutes } from "@/lib/zones/zoneTimes";

export const ZoneChart = memo(function ZoneChart({
  workout,
  zones,
}: Omit<OpenedWorkout, "samples">): ReactElement {
  const palette = usePalette();
  const { zoneMs } = workout;
  const minutes = zoneMinutes(zoneMs);
  const account = accountFor(workout);
  const outside = (["below", "unmeasured"] as const)
    .filter((part) => account[part] > 0)
    .map((part) => `${t(`zoneTime.${part}`)} ${formatClock(account[part])}`);

  return (
    <Stack gap="sm">
      <Heading title={t("common.timeInZones")} />
      <Stack gap="sm" accessible role="img" aria-label={spokenZoneTimes(zoneMs)}>
        {ZONES.map((zone, index) => (
          <Row key={zone}>
            <AppText variant="figureSmall" style={styles.zone}>
              {zoneCode(zone)}
              <AppText variant="figureSmall" tone="inkSoft">
                {` ${bpmRange(zones[index])}`}
              </AppText>
            </AppText>
            <Stack fill>
              <Meter
                share={zoneMs[zone] / Math.max(...zoneMs.slice(1))}
                colour={palette.zones[zone]}
              />
            </Stack>
            <Figure
              variant="figureSmall"
              value={`${minutes[index]}`}
              unit={t("common.min")}
              style={styles.minutes}
              testID={`detail-minutes-${zone}`}
            />
          </Row>
        ))}
      </Stack>
      {outside.length > 0 && (
        <AppText variant="note" tone="inkSoft">
          {outside.join(" · ")}
        </AppText>
      )}
      <AppText variant="note" tone="inkSoft">
        {t("detail.recordedBy", {
          source: workout.sourceName,
          start: useFormat().start(workout.start),
        })}
      </AppText>
    </Stack>
  );
});

const styles = StyleSheet.create({
  zone: { minWidth: 82 },
  minutes: { minWidth: 52, textAlign: "right" },
});
