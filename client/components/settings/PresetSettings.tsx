import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { IconButton } from "@/components/basics/Button";
import { Card, Heading } from "@/components/basics/Card";
import { Dialog } from "@/components/basics/Dialog";
import { Row } from "@/components/basics/Stack";
import { PresetNameDialog } from "@/components/share/PresetNameDialog";
import { useDeletePreset, usePresets, useRenamePreset } from "@/hooks/usePresets";
import type { Preset } from "@/lib/share/design";

function PresetRow({ preset }: { preset: Preset }): ReactElement {
  const rename = useRenamePreset();
  const remove = useDeletePreset();
  const [dialog, setDialog] = useState<"rename" | "delete" | null>(null);
  const close = (): void => setDialog(null);
  const { id, name } = preset;

  return (
    <Row gap="none">
      <AppText fill>{name}</AppText>
      <IconButton
        icon="edit-2"
        label={`${t("presets.rename")} ${name}`}
        onPress={() => setDialog("rename")}
      />
      <IconButton
        icon="trash-2"
        label={`${t("common.delete")} ${name}`}
        onPress={() => setDialog("delete")}
      />
      {dialog === "rename" && (
        <PresetNameDialog
          preset={preset}
          change={rename}
          onName={(typed) => rename.mutate({ id, name: typed }, { onSuccess: close })}
          onCancel={close}
        />
      )}
      {dialog === "delete" && (
        <Dialog
          destructive
          title={t("presets.deleteTitle")}
          confirm={{ label: t("common.delete"), onPress: () => remove.mutate(id) }}
          change={remove}
          onCancel={close}
        >
          <AppText>{name}</AppText>
        </Dialog>
      )}
    </Row>
  );
}

export function PresetSettings(): ReactElement {
  const presets = usePresets();
  return (
    <Card>
      <Heading title={t("settings.presets")} />
      {presets.map((preset) => (
        <PresetRow key={preset.id} preset={preset} />
      ))}
      {presets.length === 0 && (
        <AppText variant="note" tone="inkSoft">
          {t("settings.noPresets")}
        </AppText>
      )}
    </Card>
  );
}
