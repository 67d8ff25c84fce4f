import { t } from "i18next";
import type { ReactElement } from "react";

import { Chip } from "@/components/basics/Chips";
import { Remark } from "@/components/basics/Notice";
import { Row, Stack } from "@/components/basics/Stack";
import { useCountInstead } from "@/hooks/useZoneTime";
import type { Workout } from "@/lib/analysis/workout";

export function DuplicateOffer({ id, sourceName }: Workout): ReactElement {
  const countInstead = useCountInstead();
  return (
    <Stack gap="xs" testID={`duplicate-${id}`}>
      <Remark icon="copy" text={`${t("workouts.duplicate")} · ${sourceName}`} />
      <Row>
        <Chip label={t("workouts.countInstead")} onPress={() => countInstead.mutate(id)} />
      </Row>
    </Stack>
  );
}
