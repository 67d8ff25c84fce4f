import { t } from "i18next";
import type { ReactElement } from "react";

import { Screen } from "@/components/basics/Screen";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { DataSettings } from "@/components/settings/DataSettings";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { PresetSettings } from "@/components/settings/PresetSettings";

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={t("settings.title")}>
      <ScrollBody>
        <DisplaySettings />
        <PresetSettings />
        <DataSettings />
      </ScrollBody>
    </Screen>
  );
}
