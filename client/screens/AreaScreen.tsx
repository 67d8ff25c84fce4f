import { t } from "i18next";
import type { ReactElement } from "react";

import { Loaded } from "@/components/basics/Loaded";
import { Placeholder } from "@/components/basics/Placeholder";
import { Screen } from "@/components/basics/Screen";
import { AreaPicker } from "@/components/search/AreaPicker";
import { usePins } from "@/hooks/useSearch";
import type { StackProps } from "@/navigation/routes";

export function AreaScreen({ navigation, route }: StackProps<"Area">): ReactElement {
  return (
    <Screen back title={t("search.drawArea")}>
      <Loaded query={usePins()}>
        {(pins) =>
          pins.length === 0 ? (
            <Placeholder icon="map" text={t("area.noRoutes")} />
          ) : (
            <AreaPicker
              pins={pins}
              area={route.params.area}
              onPick={(area) => navigation.popTo("Tabs", { screen: "Search", params: { area } })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
