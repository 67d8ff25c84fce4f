import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Card, Heading, Rule } from "@/components/basics/Card";
import { Figure } from "@/components/basics/Figure";
import { Meter } from "@/components/basics/Meter";
import { Row, Stack } from "@/components/basics/Stack";
import { Touchable } from "@/components/basics/Touchable";
import { bpmRange, zoneCode, zoneName } from "@/components/zones/zoneWords";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";
import type { ZoneTime } from "@/hooks/useZoneTime";
import { formatClock } from "@/lib/numbers/units";
import { accountFor } from "@/lib/weeks/totals";
import { ZONES, type Zone } from "@/lib/zones/zones";
import { zoneShares } from "@/lib/zones/zoneTimes";

import { WeekRemarks } from "./WeekRemarks";

interface ZoneBreakdownProps {
  report: ZoneTime;
  chosen: Zone | null;
  onChoose: (zone: Zone | null) => void;
}

export function ZoneBreakdown({ report, chosen, onChoose }: ZoneBreakdownProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { totals, zones } = report;
  const account = accountFor(totals);
  const shares = zoneShares(totals.zoneMs);

  return (
    <Card>
      <Heading title={t("common.timeInZones")}>
        <Figure variant="figureLarge" value={formatClock(account.inZones)} testID="week-in-zones" />
      </Heading>
      <Stack gap="none">
        {ZONES.map((zone, index) => (
          <Touchable
            key={zone}
            role="checkbox"
            aria-checked={zone === chosen}
            accessibilityHint={t("zoneTime.zoneHint")}
            onPress={() => onChoose(zone === chosen ? null : zone)}
            style={[styles.zone, zone === chosen && styles.chosen]}
            testID={`week-zone-${zone}`}
          >
            <Row align="baseline">
              <AppText fill>
                <AppText variant="strong">{zoneCode(zone)}</AppText> {zoneName(zone)}{" "}
                <AppText variant="unit" tone="inkSoft" style={styles.range}>
                  {bpmRange(zones[index])}
                </AppText>
              </AppText>
              <Figure
                value={formatClock(account.zones[index])}
                style={styles.time}
                testID={`week-time-${zone}`}
              />
              <AppText variant="note" tone="inkSoft" style={styles.share}>
                {`${shares[index]}%`}
              </AppText>
            </Row>
            <Meter
              share={account.zones[index] / Math.max(...account.zones)}
              colour={palette.zones[zone]}
            />
          </Touchable>
        ))}
      </Stack>
      <Rule />
      <Row spread wrap>
        {(["below", "unmeasured", "total"] as const).map((part) => (
          <Stack key={part} gap="none" accessible>
            <AppText variant="note" tone="inkSoft">
              {t(`zoneTime.${part}`)}
            </AppText>
            <Figure
              value={formatClock(account[part])}
              style={styles.time}
              testID={`week-time-${part}`}
            />
          </Stack>
        ))}
      </Row>
      <WeekRemarks totals={totals} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  zone: {
    gap: SPACE.xs,
    marginHorizontal: -SPACE.sm - 1,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { borderColor: palette.fieldRim, backgroundColor: palette.field },
  range: { fontSize: 13 },
  time: { flexShrink: 0, fontSize: 15 },
  share: { flexShrink: 0, minWidth: 34, textAlign: "right" },
}));
