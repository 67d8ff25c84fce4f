import { t } from "i18next";
import type { ReactElement } from "react";

import { Chip } from "@/components/basics/Chips";
import { Remark } from "@/components/basics/Notice";
import { Row } from "@/components/basics/Stack";
import { useCountInstead } from "@/hooks/useZoneTime";

export function DuplicateOffer({ id }: { id: string }): ReactElement {
  const countInstead = useCountInstead();
  return (
    <Row spread wrap testID={`duplicate-${id}`}>
      <Remark icon="copy" text={t("workouts.duplicate")} />
      <Chip label={t("workouts.countInstead")} onPress={() => countInstead.mutate(id)} />
    </Row>
  );
}
