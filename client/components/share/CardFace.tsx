import { format } from "date-fns/format";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { t } from "i18next";
import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, View } from "react-native";

import { FONTS } from "@/constants/fonts";
import { INK_LOOKS } from "@/constants/inks";
import { usePalette, useServices } from "@/context/contexts";
import type { ShareCard } from "@/hooks/useShareCard";
import type { Workout } from "@/lib/analysis/workout";
import { CARD_SIZE, CREDIT_STRIP } from "@/lib/share/cardLayout";

import { CardRoute } from "./CardRoute";
import { CardText } from "./CardText";
import { placed, points } from "./cardUnits";
import { CardZones } from "./CardZones";

export interface CardFaceProps {
  card: ShareCard;
  workout: Workout;
  onImageShown: (uri: string) => void;
  onImageFailed: () => void;
  ref: Ref<View>;
}

function Attribution({ design }: ShareCard): ReactElement {
  const { width, height } = CARD_SIZE[design.format];
  const strip = { left: 0, right: width - 10, top: height - CREDIT_STRIP, bottom: height };
  const { ink: color } = INK_LOOKS[design.ink].palette;
  return (
    <View style={[placed(strip), styles.attribution]}>
      <Text
        allowFontScaling={false}
        style={{ color, fontFamily: FONTS.text, fontSize: points(11) }}
      >
        {useServices().map.snapshots?.attribution}
      </Text>
    </View>
  );
}

/** The card at its full size: the very view that is captured. */
export function CardFace({
  card,
  workout,
  onImageShown,
  onImageFailed,
  ref,
}: CardFaceProps): ReactElement {
  const { design, layout, figures, imageUri } = card;
  const { ink, background } = design;
  const { width, height } = CARD_SIZE[design.format];
  const backgroundColor = usePalette().poster[INK_LOOKS[ink].palette.scheme];
  const shade = `rgba(0, 0, 0, ${design.overlayPercent / 100})`;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={{ width: points(width), height: points(height), backgroundColor }}
      testID="share-card"
    >
      {imageUri && (
        <>
          <Image
            key={imageUri}
            source={imageUri}
            cachePolicy="none"
            onDisplay={() => onImageShown(imageUri)}
            onError={onImageFailed}
            style={StyleSheet.absoluteFill}
          />
          {/* Over a map the overlay fades out above the provider's logo. */}
          <LinearGradient
            colors={[shade, background === "map" ? "rgba(0, 0, 0, 0)" : shade]}
            locations={[1 - (3 * CREDIT_STRIP) / height, 1 - CREDIT_STRIP / height]}
            style={StyleSheet.absoluteFill}
          />
          {background === "map" && <Attribution {...card} />}
        </>
      )}
      <CardRoute {...card} />
      <View style={[placed(layout.caption), styles.caption]}>
        <CardText ink={ink} size={16} capitals>
          {`${t(`types.${workout.type}`)} · ${format(workout.start, "d MMM yyyy")}`}
        </CardText>
        <CardText ink={ink} size={16} capitals>
          {t("common.appName")}
        </CardText>
      </View>
      {layout.figures.map(({ box, fontSize }, index) => (
        <View key={index} style={[placed(box), layout.centred && styles.centred]}>
          <CardText ink={ink} size={14} capitals>
            {figures[index].label}
          </CardText>
          <CardText ink={ink} size={fontSize} unit={figures[index].unit}>
            {figures[index].value}
          </CardText>
        </View>
      ))}
      {layout.zones && <CardZones times={workout.zoneMs} box={layout.zones} ink={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", justifyContent: "space-between" },
  centred: { alignItems: "center" },
  attribution: { alignItems: "flex-end", justifyContent: "center" },
});
