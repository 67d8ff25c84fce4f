import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Dialog } from "@/components/basics/Dialog";
import { FaultText } from "@/components/basics/Field";
import { Row, Stack } from "@/components/basics/Stack";
import { Input } from "@/components/basics/TextField";
import { ZoneDot } from "@/components/zones/ZoneDot";
import { zoneCode, zoneName } from "@/components/zones/zoneWords";
import { useSaveTargets } from "@/hooks/useZoneTime";
import { parseOptionalNumber } from "@/lib/numbers/parseNumber";
import { TARGET_LIMITS, type Targets } from "@/lib/weeks/targets";
import { ZONES } from "@/lib/zones/zones";

interface TargetsDialogProps {
  targets: Targets;
  onClose: () => void;
}

export function TargetsDialog({ targets, onClose }: TargetsDialogProps): ReactElement {
  const save = useSaveTargets();
  const [texts, setTexts] = useState(() => targets.map((minutes) => String(minutes ?? "")));
  const parsed = texts.map((text) => parseOptionalNumber(text, TARGET_LIMITS));

  function submit(): void {
    if (parsed.some(({ fault }) => fault)) return;
    save.mutate(
      parsed.map(({ value }) => value || null),
      { onSuccess: onClose },
    );
  }

  return (
    <Dialog
      title={t("targets.title")}
      confirm={{ label: t("common.save"), onPress: submit }}
      change={save}
      onCancel={onClose}
    >
      <AppText variant="note" tone="inkSoft">
        {t("targets.help")}
      </AppText>
      {ZONES.map((zone, index) => (
        <Stack key={zone} gap="xs">
          <Row>
            <ZoneDot zone={zone} />
            <Stack fill>
              <AppText>{`${zoneCode(zone)} ${zoneName(zone)}`}</AppText>
            </Stack>
            <Stack fill>
              <Input
                label={t("targets.name", { zone })}
                unit={t("common.min")}
                inputMode="numeric"
                value={texts[index]}
                invalid={parsed[index].fault !== undefined}
                onChangeText={(typed) =>
                  setTexts(texts.map((text, i) => (i === index ? typed : text)))
                }
              />
            </Stack>
          </Row>
          <FaultText fault={parsed[index].fault} />
        </Stack>
      ))}
    </Dialog>
  );
}
