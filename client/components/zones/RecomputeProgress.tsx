import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Card } from "@/components/basics/Card";
import { Meter } from "@/components/basics/Meter";
import { Notice } from "@/components/basics/Notice";
import { useLibrary, usePalette } from "@/context/contexts";
import { useRecomputeStatus } from "@/hooks/useZones";

/** Shows while the totals are behind the zones. */
export function RecomputeProgress(): ReactElement | null {
  const { zones } = useLibrary();
  const { progress, failed } = useRecomputeStatus();
  const { ink } = usePalette();

  if (failed) {
    return (
      <Notice
        title={t("zones.recomputeFailed")}
        body={t("zones.recomputeFailedBody")}
        actions={[{ label: t("common.retry"), onPress: () => void zones.catchUp() }]}
      />
    );
  }
  if (progress === null) return null;
  return (
    <Card
      role="progressbar"
      aria-label={t("zones.recomputing")}
      aria-valuenow={Math.round(progress * 100)}
      testID="recompute-progress"
    >
      <AppText variant="note">{t("zones.recomputing")}</AppText>
      <Meter share={progress} colour={ink} />
    </Card>
  );
}
