import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Rule } from "@/components/basics/Card";
import { Chip } from "@/components/basics/Chips";
import { FaultText } from "@/components/basics/Field";
import { Remark } from "@/components/basics/Notice";
import { Row, Stack } from "@/components/basics/Stack";
import { Tag } from "@/components/basics/Tag";
import { Input } from "@/components/basics/TextField";
import type { RowEdit, ZoneFault } from "@/lib/zones/zoneDraft";
import { overlapsIn, reservePercent, type Zone, type ZoneConfig } from "@/lib/zones/zones";

import { ZoneDot } from "./ZoneDot";
import { zoneCode, zoneName } from "./zoneWords";

interface ZoneRowEditorProps {
  zone: Zone;
  config: ZoneConfig;
  edit: RowEdit;
  fault?: ZoneFault;
  onEdit: (edit: RowEdit) => void;
}

export function ZoneRowEditor({
  zone,
  config,
  edit,
  fault,
  onEdit,
}: ZoneRowEditorProps): ReactElement {
  const { maxHr, restingHr, zones } = config;
  const { lowBpm, highBpm, isCustom } = zones[zone - 1];
  const text = typeof edit === "object" ? edit : { low: String(lowBpm), high: String(highBpm) };
  const overlapped = overlapsIn(zones).flatMap((pair) =>
    pair.includes(zone) ? pair.filter((other) => other !== zone) : [],
  );

  return (
    <Stack gap="sm" testID={`zone-row-${zone}`}>
      <Rule />
      <Row style={styles.row}>
        <ZoneDot zone={zone} />
        <Stack gap="none" fill>
          <AppText>
            <AppText variant="strong">{zoneCode(zone)}</AppText> {zoneName(zone)}
          </AppText>
          {restingHr !== null && restingHr < maxHr && (
            <AppText variant="tiny" tone="inkSoft">
              {t("zones.ofReserve", {
                low: reservePercent(lowBpm, maxHr, restingHr),
                high: reservePercent(highBpm, maxHr, restingHr),
              })}
            </AppText>
          )}
        </Stack>
        {(["low", "high"] as const).map((bound) => (
          <View key={bound} style={styles.bound}>
            <Input
              label={t(`zones.${bound}`, { zone })}
              inputMode="numeric"
              value={text[bound]}
              invalid={fault !== undefined}
              onChangeText={(typed) => onEdit({ ...text, [bound]: typed })}
            />
          </View>
        ))}
      </Row>
      <FaultText fault={fault} />
      {isCustom && !fault && overlapped.length > 0 && (
        <Remark
          icon="alert-triangle"
          text={t("zones.overlaps", { others: overlapped.map(zoneCode).join(", ") })}
        />
      )}
      {isCustom && (
        <Row spread wrap>
          <Tag label={t("zones.custom")} />
          <Chip label={t("zones.reset")} onPress={() => onEdit("reset")} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 4 }, bound: { width: 68 } });
