import { t } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Spinner } from "@/components/basics/Loaded";
import { RADIUS, SPACE } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";
import { inWords } from "@/hooks/useFormat";
import { useSize } from "@/hooks/useSize";
import { CARD_SIZE } from "@/lib/share/cardLayout";

import { CardFace, type CardFaceProps } from "./CardFace";
import { points } from "./cardUnits";

/** Shrinks the full-size card to the room there is. */
export function CardPreview({ ready, ...face }: CardFaceProps & { ready: boolean }): ReactElement {
  const styles = useStyles();
  const [room, onLayout] = useSize();
  const { design, figures } = face.card;
  const width = points(CARD_SIZE[design.format].width);
  const height = points(CARD_SIZE[design.format].height);
  const scale = room ? Math.min(room.width / width, room.height / height) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={[t("share.preview"), ...figures.map(inWords)].join(", ")}
      onLayout={onLayout}
      style={styles.room}
    >
      <View aria-hidden style={[styles.window, { width: width * scale, height: height * scale }]}>
        <View style={[styles.shrunk, { width, height, transform: [{ scale }] }]}>
          <CardFace {...face} />
        </View>
      </View>
      {!ready && <Spinner />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  room: {
    flex: 1.1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
  },
  window: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: RADIUS.control,
    boxShadow: `0 0 0 1px ${palette.cardLight}, 0 4px 14px ${palette.shadow}`,
  },
  shrunk: { transformOrigin: "top left" },
}));
