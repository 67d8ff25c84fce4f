import { t } from "i18next";
import type { ReactElement } from "react";

import { Card, Heading } from "@/components/basics/Card";
import { ChooseOne } from "@/components/basics/Chips";
import { THEME_CHOICES } from "@/constants/palettes";
import { useUnits } from "@/hooks/useFormat";
import { usePreference, useSetPreference } from "@/hooks/usePreference";
import { UNITS } from "@/lib/numbers/units";
import { WEEK_STARTS } from "@/lib/weeks/calendar";

export function DisplaySettings(): ReactElement {
  return (
    <Card>
      <Heading title={t("settings.display")} />
      <ChooseOne
        titled
        label={t("settings.units")}
        options={UNITS}
        labelOf={(option) => t(`settings.unitNames.${option}`)}
        value={useUnits()}
        onChange={useSetPreference("units")}
      />
      <ChooseOne
        titled
        label={t("settings.theme")}
        options={THEME_CHOICES}
        labelOf={(option) => t(`settings.themes.${option}`)}
        value={usePreference("theme")}
        onChange={useSetPreference("theme")}
      />
      <ChooseOne
        titled
        label={t("settings.weekStart")}
        options={WEEK_STARTS}
        labelOf={(option) => t(`settings.weekStarts.${option}`)}
        value={usePreference("weekStart")}
        onChange={useSetPreference("weekStart")}
      />
    </Card>
  );
}
