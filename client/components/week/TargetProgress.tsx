import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Icon } from "@/components/basics/Icon";
import { Meter } from "@/components/basics/Meter";
import { Row, Stack } from "@/components/basics/Stack";
import { usePalette } from "@/context/contexts";
import type { Targets } from "@/lib/weeks/targets";
import { zoneMinutes, type ZoneTimes } from "@/lib/zones/zoneTimes";

export function TargetProgress({
  targets,
  times,
}: {
  targets: Targets;
  times: ZoneTimes;
}): ReactElement[] {
  const palette = usePalette();
  return zoneMinutes(times).flatMap((minutes, index) => {
    const zone = index + 1;
    const target = targets[index];
    if (target === null) return [];
    return (
      <Stack key={zone} gap="xs" testID={`target-${zone}`}>
        <Row wrap>
          <AppText variant="note" fill>
            {t("targets.name", { zone })}
          </AppText>
          {minutes >= target && <Icon name="check" size={15} />}
          <AppText variant="figureSmall">{t("targets.progress", { minutes, target })}</AppText>
        </Row>
        <Meter share={minutes / target} colour={palette.zones[zone]} />
      </Stack>
    );
  });
}
