import { t } from "i18next";
import { useRef, useState, type ReactElement } from "react";
import type { View } from "react-native";

import { Button } from "@/components/basics/Button";
import { Footer } from "@/components/basics/Screen";
import { ScrollBody } from "@/components/basics/ScrollBody";
import { Row } from "@/components/basics/Stack";
import { useCardExport } from "@/hooks/useCardExport";
import type { OpenedWorkout } from "@/hooks/useOpenedWorkout";
import { usePhotoTidying } from "@/hooks/usePresets";
import { useShareCard } from "@/hooks/useShareCard";

import { CardOptions } from "./CardOptions";
import { CardPreview } from "./CardPreview";
import { PresetPicker } from "./PresetPicker";
import { RoutePrivacy } from "./RoutePrivacy";

export function ShareBuilder(opened: OpenedWorkout): ReactElement {
  usePhotoTidying();
  const editor = useShareCard(opened);
  const { card } = editor;
  const face = useRef<View>(null);
  const exporting = useCardExport(card.design.format);

  // A capture does not wait for images, so the buttons do.
  const [shownUri, setShownUri] = useState<string | null>(null);
  if (shownUri !== null && shownUri !== card.imageUri) setShownUri(null);
  const ready = card.design.background === "solid" || shownUri !== null;
  const disabled = !ready || exporting.isPending;

  function send(to: "photos" | "shareSheet"): void {
    if (face.current) exporting.mutate({ card: face.current, to });
  }

  return (
    <>
      <CardPreview
        ref={face}
        card={card}
        workout={opened.workout}
        ready={ready}
        onImageShown={setShownUri}
        onImageFailed={editor.dropImage}
      />
      <ScrollBody>
        {opened.samples?.route && <RoutePrivacy {...editor} />}
        <CardOptions {...editor} />
        <PresetPicker {...editor} />
      </ScrollBody>
      <Footer>
        <Row>
          <Button
            fill

            label={t("share.saveToPhotos")}
            disabled={disabled}
            onPress={() => send("photos")}
            testID="button-save-to-photos"
          />
          <Button
            fill
            kind="main"

            label={t("share.title")}
            disabled={disabled}
            onPress={() => send("shareSheet")}
          />
        </Row>
      </Footer>
    </>
  );
}
