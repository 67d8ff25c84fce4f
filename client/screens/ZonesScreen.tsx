import { t } from "i18next";
import type { ReactElement } from "react";

import { Loaded } from "@/components/basics/Loaded";
import { Screen } from "@/components/basics/Screen";
import { ZonesForm } from "@/components/zones/ZonesForm";
import { useZones } from "@/hooks/useZones";

export function ZonesScreen(): ReactElement {
  return (
    <Screen title={t("zones.title")}>
      <Loaded query={useZones()}>{(stored) => <ZonesForm stored={stored} />}</Loaded>
    </Screen>
  );
}
