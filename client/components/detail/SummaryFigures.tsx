import { t } from "i18next";
import { memo, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Figure } from "@/components/basics/Figure";
import { Remark } from "@/components/basics/Notice";
import { Row, Stack } from "@/components/basics/Stack";
import { DuplicateOffer } from "@/components/workouts/DuplicateOffer";
import { useFormat } from "@/hooks/useFormat";
import type { Workout } from "@/lib/analysis/workout";

export const SummaryFigures = memo(function SummaryFigures({
  workout,
}: {
  workout: Workout;
}): ReactElement {
  const figures = useFormat().figures(workout);
  const { avgHr, maxHr } = workout;
  return (
    <Stack gap="xs">
      <Row spread wrap align="top">
        {(["distance", "duration", "pace"] as const).map((name) => (
          <Stack key={name} gap="none" accessible>
            <AppText variant="eyebrow" tone="inkSoft">
              {t(`figures.${name}`)}
            </AppText>
            <Figure variant="figureLarge" {...figures[name]} testID={`detail-${name}`} />
          </Stack>
        ))}
      </Row>
      <AppText variant="note" tone="inkSoft" testID="detail-heart-rate">
        {avgHr === null ? t("common.noHeartRate") : t("detail.heartRate", { avgHr, maxHr })}
      </AppText>
      {workout.approximate && <Remark icon="info" text={t("detail.approximate")} />}
      {workout.duplicateOf !== null && <DuplicateOffer {...workout} />}
    </Stack>
  );
});
