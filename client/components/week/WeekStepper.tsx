import { clamp } from "es-toolkit/math";
import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { IconButton } from "@/components/basics/Button";
import { Row } from "@/components/basics/Stack";
import { SPACE } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { ZoneTime } from "@/hooks/useZoneTime";

interface WeekStepperProps {
  report: ZoneTime;
  onChange: (update: (weeksBack: number) => number) => void;
}

export function WeekStepper({ report, onChange }: WeekStepperProps): ReactElement {
  const { totals, weeksBack, weeksOfHistory } = report;
  const dates = useFormat().week(totals.period);
  // From the latest wish, so that quick taps all count while a week is still being read.
  const stepBack = (weeks: number): void =>
    onChange((wanted) => clamp(Math.min(wanted, weeksOfHistory) + weeks, 0, weeksOfHistory));
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t("zoneTime.previous")}
        disabled={weeksBack >= weeksOfHistory}
        onPress={() => stepBack(1)}
        testID="button-previous-week"
      />
      <AppText variant="strong" centred fill aria-live="polite" testID="week-dates">
        {weeksBack === 0 ? t("week.thisWeek", { dates }) : dates}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t("zoneTime.next")}
        disabled={weeksBack === 0}
        onPress={() => stepBack(-1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { paddingHorizontal: SPACE.sm, marginTop: -6 } });
