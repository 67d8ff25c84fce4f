import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Card } from "@/components/basics/Card";
import { Remark } from "@/components/basics/Notice";
import { Toggle } from "@/components/basics/Toggle";
import { inWords, useFormat } from "@/hooks/useFormat";
import type { ShareCardEditor } from "@/hooks/useShareCard";
import { HIDDEN_RADIUS_M } from "@/lib/share/sharedRoute";

export function RoutePrivacy({ card, hideEnds, setHideEnds }: ShareCardEditor): ReactElement {
  const radius = inWords(useFormat().height(HIDDEN_RADIUS_M));
  return (
    <Card>
      <Toggle label={t("share.hideEnds")} on={hideEnds} onChange={setHideEnds}>
        <AppText variant="note" tone="inkSoft">
          {t(hideEnds ? "share.endsHidden" : "share.endsShown", { radius })}
        </AppText>
      </Toggle>
      {hideEnds && !card.route && (
        <Remark icon="eye-off" text={t("share.nothingLeft", { radius })} />
      )}
    </Card>
  );
}
