import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Card, Rule } from "@/components/basics/Card";
import { Figure } from "@/components/basics/Figure";
import { Icon } from "@/components/basics/Icon";
import { Remark } from "@/components/basics/Notice";
import { Row, Stack } from "@/components/basics/Stack";
import { Touchable } from "@/components/basics/Touchable";
import { ZoneKey } from "@/components/zones/ZoneKey";
import { ZoneStack } from "@/components/zones/ZoneStack";
import { SPACE } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { WeekSoFar } from "@/hooks/useThisWeek";
import { minutesInZones, zoneMinutes } from "@/lib/zones/zoneTimes";

import { TargetProgress } from "./TargetProgress";
import { WeekRemarks } from "./WeekRemarks";

function comparison({ totals, lastWeek, minutesAhead }: WeekSoFar): string {
  if (totals.workouts === 0)
    return t("week.lastWeek", { minutes: minutesInZones(lastWeek.zoneMs) });
  if (minutesAhead === 0) return t("week.level");
  return t(minutesAhead > 0 ? "week.ahead" : "week.behind", { minutes: Math.abs(minutesAhead) });
}

export function WeekCard({ week }: { week: WeekSoFar }): ReactElement {
  const navigation = useNavigation();
  const { totals, targets, zonesOverlap } = week;
  return (
    <Touchable
      accessibilityHint={t("week.hint")}
      onPress={() => navigation.navigate("ZoneTime")}
      testID="card-week"
    >
      <Card>
        <Row>
          <AppText variant="eyebrow" tone="inkSoft" fill>
            {t("week.thisWeek", { dates: useFormat().week(totals.period) })}
          </AppText>
          <Icon name="chevron-right" tone="inkSoft" />
        </Row>
        <Row spread wrap align="baseline" style={styles.total}>
          <Row gap="none" align="baseline" testID="week-total">
            <AppText variant="hero">{minutesInZones(totals.zoneMs)}</AppText>
            <AppText variant="note" tone="inkSoft">{` ${t("week.minInZones")}`}</AppText>
          </Row>
          <AppText variant="note" tone="inkSoft" testID="week-comparison">
            {comparison(week)}
          </AppText>
        </Row>
        <ZoneStack times={totals.zoneMs} height={16} />
        <Row spread wrap gap="xs">
          {zoneMinutes(totals.zoneMs).map((minutes, index) => (
            <Stack key={index} gap="none">
              <ZoneKey zone={index + 1} />
              <Figure
                value={`${minutes}`}
                unit={t("common.min")}
                testID={`week-minutes-${index + 1}`}
              />
            </Stack>
          ))}
        </Row>
        {totals.workouts === 0 && <Remark icon="sunrise" text={t("week.notStarted")} />}
        <WeekRemarks totals={totals} />
        {zonesOverlap && <Remark icon="alert-triangle" text={t("week.zonesOverlap")} />}
        {targets.some(Boolean) && <Rule />}
        <TargetProgress targets={targets} times={totals.zoneMs} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ total: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs } });
