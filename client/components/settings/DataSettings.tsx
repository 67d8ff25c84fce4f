import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Card, Heading } from "@/components/basics/Card";
import { Dialog } from "@/components/basics/Dialog";
import { ImportProgress } from "@/components/workouts/ImportProgress";
import { useEraseAll } from "@/hooks/useEraseAll";
import { useReimportAll } from "@/hooks/useImport";

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const reimport = useReimportAll();
  const erase = useEraseAll();
  const [confirming, setConfirming] = useState(false);

  return (
    <Card>
      <Heading title={t("settings.data")}>
        <ImportProgress testID="reimport-progress" />
      </Heading>
      <AppText variant="note" tone="inkSoft">
        {t("settings.dataBody")}
      </AppText>
      <Button
        icon="refresh-cw"
        label={t("settings.reimport")}
        disabled={reimport.isPending}
        onPress={() => reimport.mutate()}
      />
      <Button
        icon="shield"
        label={t("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
      <Button
        kind="danger"
        icon="trash-2"
        label={t("settings.erase")}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Dialog
          destructive
          title={t("settings.eraseTitle")}
          confirm={{ label: t("common.delete"), onPress: () => erase.mutate() }}
          change={erase}
          onCancel={() => setConfirming(false)}
        >
          <AppText tone="inkSoft">{t("settings.eraseBody")}</AppText>
        </Dialog>
      )}
    </Card>
  );
}
