import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit/array";
import { t } from "i18next";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Card } from "@/components/basics/Card";
import { Figure } from "@/components/basics/Figure";
import { Row, Stack } from "@/components/basics/Stack";
import { Touchable } from "@/components/basics/Touchable";
import { ZoneStack } from "@/components/zones/ZoneStack";
import { spokenZoneTimes } from "@/components/zones/zoneWords";
import { SPACE } from "@/constants/theme";
import { inWords, useFormat } from "@/hooks/useFormat";
import type { Workout } from "@/lib/analysis/workout";
import { formatClock } from "@/lib/numbers/units";
import type { Zone } from "@/lib/zones/zones";

import { DuplicateOffer } from "./DuplicateOffer";
import { WorkoutTypeIcon } from "./WorkoutTypeIcon";

interface WorkoutRowProps {
  workout: Workout;
  /** Also shows the workout's time in this zone. */
  zone?: Zone | null;
}

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  zone,
}: WorkoutRowProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, type, zoneMs } = workout;
  const start = format.start(workout.start);
  const { distance, duration, pace } = format.figures(workout);
  const notes = compact([
    zone && t("workouts.timeInZone", { zone, time: formatClock(zoneMs[zone] / 1000) }),
    workout.measuredMs === 0 && t("common.noHeartRate"),
    workout.approximate && t("workouts.approximate"),
  ]);
  const spoken = [t(`types.${type}`), start, ...[distance, duration, pace].map(inWords)];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[...spoken, spokenZoneTimes(zoneMs), ...notes].join(", ")}
        onPress={() => navigation.navigate("Workout", { id })}
        style={styles.row}
        testID={`row-workout-${id}`}
      >
        <WorkoutTypeIcon type={type} />
        <Stack gap="xs" fill>
          <Row spread wrap align="baseline">
            <AppText variant="strong">{start}</AppText>
            <Figure {...distance} />
          </Row>
          <Row spread wrap style={styles.times}>
            <Figure variant="figureSmall" tone="inkSoft" {...duration} />
            <Figure variant="figureSmall" tone="inkSoft" {...pace} />
          </Row>
          <ZoneStack times={zoneMs} height={4} />
          {notes.length > 0 && (
            <AppText variant="note" tone={zone ? "ink" : "inkSoft"}>
              {notes.join(" · ")}
            </AppText>
          )}
        </Stack>
      </Touchable>
      {workout.duplicateOf !== null && (
        <View style={styles.offer}>
          <DuplicateOffer {...workout} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: 14 },
  times: { marginBottom: SPACE.xs },
  offer: { paddingHorizontal: 14, paddingBottom: SPACE.sm },
});
