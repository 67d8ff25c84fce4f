import Slider from "@react-native-community/slider";
import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/basics/Button";
import { Card } from "@/components/basics/Card";
import { ChooseAny, ChooseOne } from "@/components/basics/Chips";
import { Field } from "@/components/basics/Field";
import { TOUCH_TARGET } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import type { ShareCardEditor } from "@/hooks/useShareCard";
import { FORMATS, INKS, LAYOUTS, MAX_OVERLAY_PERCENT } from "@/lib/share/design";

export function CardOptions({
  card: { design, offered },
  change,
  pickPhoto,
}: ShareCardEditor): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      <ChooseOne
        titled
        label={t("share.background")}
        options={offered.backgrounds}
        labelOf={(option) => t(`share.backgrounds.${option}`)}
        value={design.background}
        onChange={(background) =>
          background === "photo" && design.photo === null ? pickPhoto() : change({ background })
        }
      />
      {design.background === "photo" && (
        <Button icon="image" label={t("share.anotherPhoto")} onPress={pickPhoto} />
      )}
      <ChooseAny
        titled
        label={t("share.show")}
        options={offered.tiles}
        labelOf={(option) => t(`share.tiles.${option}`)}
        value={design.tiles}
        onChange={(tiles) => change({ tiles })}
      />
      <ChooseOne
        titled
        label={t("share.format")}
        options={FORMATS}
        labelOf={(option) => t(`share.formats.${option}`)}
        value={design.format}
        onChange={(format) => change({ format })}
      />
      <ChooseOne
        titled
        label={t("share.layout")}
        options={LAYOUTS}
        labelOf={(option) => t(`share.layouts.${option}`)}
        value={design.layout}
        onChange={(layout) => change({ layout })}
      />
      <ChooseOne
        titled
        label={t("share.ink")}
        options={INKS}
        labelOf={(option) => t(`share.inks.${option}`)}
        value={design.ink}
        onChange={(ink) => change({ ink })}
      />
      {design.background !== "solid" && (
        <Field label={`${t("share.overlay")} · ${design.overlayPercent}%`}>
          <Slider
            aria-label={t("share.overlay")}
            aria-valuenow={design.overlayPercent}
            maximumValue={MAX_OVERLAY_PERCENT}
            step={1}
            tapToSeek
            // The slider takes a value of 0 for none, and would leave its thumb where it was.
            value={design.overlayPercent || Number.EPSILON}
            onValueChange={(percent) => change({ overlayPercent: Math.round(percent) })}
            minimumTrackTintColor={palette.ink}
            maximumTrackTintColor={palette.fieldRim}
            thumbTintColor={palette.ink}
            style={styles.slider}
          />
        </Field>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
