import { t } from "i18next";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Card, Heading } from "@/components/basics/Card";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { Row } from "@/components/basics/Stack";
import { TabFooter } from "@/components/basics/TabFooter";
import { TextField } from "@/components/basics/TextField";
import { useToast } from "@/context/contexts";
import { useSaveZones } from "@/hooks/useZones";
import { draftOf, reviewDraft, type ZoneDraft } from "@/lib/zones/zoneDraft";
import { ZONES, type ZoneConfig } from "@/lib/zones/zones";

import { RecomputeProgress } from "./RecomputeProgress";
import { ZoneRowEditor } from "./ZoneRowEditor";

export function ZonesForm({ stored }: { stored: ZoneConfig }): ReactElement {
  const toast = useToast();
  const save = useSaveZones();
  const [edited, setEdited] = useState<ZoneDraft | null>(null);
  // The stored zones are read again a moment after a save, and the old ones must not flash back.
  const saved = save.isSuccess ? save.variables : stored;
  const draft = edited ?? draftOf(saved);
  const review = reviewDraft(draft, saved);

  function submit(): void {
    Keyboard.dismiss();
    save.mutate(review.config, {
      onSuccess: () => {
        setEdited((latest) => (latest === draft ? null : latest));
        toast(t("zones.saved"));
      },
    });
  }

  return (
    <>
      <ScrollBody>
        <Card>
          <Heading title={t("zones.yourHeart")} />
          <Row gap="md" align="top">
            <TextField
              fill
              label={t("zones.maxHr")}
              unit={t("common.bpm")}
              inputMode="numeric"
              value={draft.maxHr}
              fault={review.maxHrFault}
              onChangeText={(maxHr) => setEdited({ ...draft, maxHr })}
            />
            <TextField
              fill
              label={t("zones.restingHr")}
              placeholder={t("zones.optional")}
              unit={draft.restingHr ? t("common.bpm") : undefined}
              inputMode="numeric"
              value={draft.restingHr}
              fault={review.restingHrFault}
              onChangeText={(restingHr) => setEdited({ ...draft, restingHr })}
            />
          </Row>
          <AppText variant="note" tone="inkSoft">
            {t("zones.explanation")}
          </AppText>
        </Card>
        <Card>
          <Heading title={t("zones.ranges")}>
            <AppText variant="note" tone="inkSoft">
              {t("zones.rangesUnit")}
            </AppText>
          </Heading>
          {ZONES.map((zone, index) => (
            <ZoneRowEditor
              key={zone}
              zone={zone}
              config={review.config}
              edit={draft.rows[index]}
              fault={review.rowFaults[index]}
              onEdit={(edit) =>
                setEdited({
                  ...draft,
                  rows: draft.rows.map((row, i) => (i === index ? edit : row)),
                })
              }
            />
          ))}
        </Card>
      </ScrollBody>
      <TabFooter>
        <RecomputeProgress />
        <Row>
          {edited && <Button fill label={t("zones.discard")} onPress={() => setEdited(null)} />}
          <Button
            fill
            kind="main"
            label={t("zones.save")}
            disabled={!edited || !review.canSave}
            onPress={submit}
          />
        </Row>
      </TabFooter>
    </>
  );
}
