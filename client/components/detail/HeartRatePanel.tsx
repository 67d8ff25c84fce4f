import { t } from "i18next";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Card, Heading } from "@/components/basics/Card";
import { TOUCH_TARGET } from "@/constants/theme";
import { useCursor } from "@/hooks/useCursor";
import { useFormat } from "@/hooks/useFormat";
import type { OpenedWorkout } from "@/hooks/useOpenedWorkout";
import { heartRateOverTime } from "@/lib/charts/workoutCharts";
import type { HeartRate } from "@/lib/recording/samples";

import { PointFigures } from "./Callout";
import { heartRateWords } from "./pointWords";
import { ScrubChart } from "./ScrubChart";

export function HeartRatePanel({
  workout,
  zones,
  heartRate,
}: OpenedWorkout & { heartRate: HeartRate }): ReactElement {
  const format = useFormat();
  const data = useMemo(() => heartRateOverTime(heartRate), [heartRate]);
  const [cursor, onMove] = useCursor(data.line.values, zones);
  const point = cursor && heartRateWords(data.along.values[cursor.index], cursor, format);

  return (
    <Card>
      <Heading title={t("detail.colourings.heartRate")}>
        <View style={styles.readout}>
          {point ? (
            <PointFigures point={point} />
          ) : (
            <AppText variant="note" tone="inkSoft">
              {t("detail.dragHint")}
            </AppText>
          )}
        </View>
      </Heading>
      <ScrubChart
        data={data}
        summary={t("detail.heartRateSummary", { avgHr: workout.avgHr, maxHr: workout.maxHr })}
        index={cursor?.index}
        point={point}
        onMove={onMove}
      />
    </Card>
  );
}

// As tall with the hint as with the figures, so the chart does not move under the finger.
const styles = StyleSheet.create({
  readout: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
