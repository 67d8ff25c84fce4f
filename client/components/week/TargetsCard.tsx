import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Card, Heading } from "@/components/basics/Card";
import type { ZoneTime } from "@/hooks/useZoneTime";

import { TargetProgress } from "./TargetProgress";
import { TargetsDialog } from "./TargetsDialog";

export function TargetsCard({ report: { targets, totals } }: { report: ZoneTime }): ReactElement {
  const [editing, setEditing] = useState(false);
  const anySet = targets.some(Boolean);
  return (
    <Card>
      <Heading title={t("targets.title")} />
      <TargetProgress targets={targets} times={totals.zoneMs} />
      {!anySet && (
        <AppText variant="note" tone="inkSoft">
          {t("targets.none")}
        </AppText>
      )}
      <Button
        icon="target"
        label={t(anySet ? "targets.edit" : "targets.set")}
        onPress={() => setEditing(true)}
      />
      {editing && <TargetsDialog targets={targets} onClose={() => setEditing(false)} />}
    </Card>
  );
}
