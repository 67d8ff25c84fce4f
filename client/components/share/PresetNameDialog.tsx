import { t } from "i18next";
import { useState, type ComponentProps, type ReactElement } from "react";

import { Dialog } from "@/components/basics/Dialog";
import { TextField } from "@/components/basics/TextField";
import { usePresets } from "@/hooks/usePresets";
import { reviewPresetName, type Preset } from "@/lib/share/design";

interface PresetNameDialogProps extends Pick<ComponentProps<typeof Dialog>, "change" | "onCancel"> {
  /** The preset to rename. Without one, the name is for a new preset. */
  preset?: Preset;
  onName: (name: string) => void;
}

export function PresetNameDialog({
  preset,
  onName,
  ...dialog
}: PresetNameDialogProps): ReactElement {
  const [typed, setTyped] = useState(preset?.name ?? "");
  const [tried, setTried] = useState(false);
  const others = usePresets().filter(({ id }) => id !== preset?.id);
  const { name, fault } = reviewPresetName(typed, others);
  const submit = (): void => (fault || dialog.change?.isPending ? setTried(true) : onName(name));

  return (
    <Dialog
      title={t(preset ? "presets.renameTitle" : "presets.saveTitle")}
      confirm={{ label: t("common.save"), onPress: submit }}
      {...dialog}
    >
      <TextField
        autoFocus
        label={t("presets.name")}
        value={typed}
        fault={tried ? fault : undefined}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
