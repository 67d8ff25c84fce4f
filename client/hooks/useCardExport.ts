import { t } from "i18next";
import type { View } from "react-native";

import { useServices, useToast } from "@/context/contexts";
import { CARD_SIZE, PIXELS_PER_UNIT } from "@/lib/share/cardLayout";
import type { Format } from "@/lib/share/design";

import { useChange, type Change } from "./useChange";

export function useCardExport(format: Format): Change<{ card: View; to: "photos" | "shareSheet" }> {
  const { photos } = useServices();
  const toast = useToast();
  const { width, height } = CARD_SIZE[format];

  return useChange(async ({ card, to }) => {
    const pixels = { width: width * PIXELS_PER_UNIT, height: height * PIXELS_PER_UNIT };
    const uri = await photos.capture(card, pixels);
    // The sheet ends alike whether the card was shared or not, so nothing is announced.
    if (to === "shareSheet") return photos.share(uri);
    if ((await photos.save(uri)) === "saved") return toast(t("share.saved"));
    toast(t("share.denied"), {
      label: t("common.openSettings"),
      onPress: () => void photos.openSettings(),
    });
  }, t("share.exportFailed"));
}
