import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/basics/Button";
import { Card, Heading } from "@/components/basics/Card";
import { Chip } from "@/components/basics/Chips";
import { Row } from "@/components/basics/Stack";
import { useAddPreset, usePresets } from "@/hooks/usePresets";
import type { ShareCardEditor } from "@/hooks/useShareCard";

import { PresetNameDialog } from "./PresetNameDialog";

export function PresetPicker({ card: { design }, applyPreset }: ShareCardEditor): ReactElement {
  const presets = usePresets();
  const add = useAddPreset();
  const [naming, setNaming] = useState(false);
  const close = (): void => setNaming(false);

  return (
    <Card>
      <Heading title={t("presets.title")} />
      {presets.length > 0 && (
        <Row wrap>
          {presets.map((preset) => (
            <Chip key={preset.id} label={preset.name} onPress={() => applyPreset(preset.design)} />
          ))}
        </Row>
      )}
      <Button icon="bookmark" label={t("presets.saveTitle")} onPress={() => setNaming(true)} />
      {naming && (
        <PresetNameDialog
          change={add}
          onName={(name) => add.mutate({ name, design }, { onSuccess: close })}
          onCancel={close}
        />
      )}
    </Card>
  );
}
