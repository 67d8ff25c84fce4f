import { clamp } from "es-toolkit/math";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/basics/AppText";
import { Figure } from "@/components/basics/Figure";
import { Row } from "@/components/basics/Stack";
import { ZoneDot } from "@/components/zones/ZoneDot";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";
import { useSize } from "@/hooks/useSize";
import type { Size } from "@/lib/map/camera";
import type { Point } from "@/lib/map/projection";

import type { PointWords } from "./pointWords";

const FROM_MARKER = 20;
/** The map's logo and attribution must stay uncovered, and its buttons lie on top. */
const CLEAR_OF = { top: 32, right: TOUCH_TARGET + SPACE.md };

export function PointFigures({ point }: { point: PointWords }): ReactElement {
  const { time, distance, pace, heartRate, zone, zoneLabel } = point;
  const small = { variant: "figureSmall", tone: "inkSoft" } as const;
  return (
    <View>
      <Row gap="md">
        <Figure {...small} value={time} testID="callout-time" />
        {distance && <Figure {...small} {...distance} testID="callout-distance" />}
      </Row>
      <Row wrap>
        {pace && <Figure {...pace} testID="callout-pace" />}
        <Figure {...heartRate} testID="callout-hr" />
        <Row gap="xs">
          <ZoneDot zone={zone} />
          <AppText variant={zone > 0 ? "strong" : "noteStrong"} testID="callout-zone">
            {zoneLabel}
          </AppText>
        </Row>
      </Row>
    </View>
  );
}

interface CalloutProps {
  point: PointWords;
  marker: Point;
  map: Size;
}

/** Floats above the marker, where the finger does not hide it, or below when there is no room. */
export function Callout({ point, marker, map }: CalloutProps): ReactElement {
  const [size, onLayout] = useSize();
  const { width = 0, height = 0 } = size ?? {};
  const above = marker.y - FROM_MARKER - height;
  const maxWidth = map.width - SPACE.sm - CLEAR_OF.right;
  const place = {
    maxWidth,
    opacity: size ? 1 : 0,
    transform: [
      { translateX: clamp(marker.x - width / 2, SPACE.sm, SPACE.sm + maxWidth - width) },
      {
        translateY: clamp(
          above >= CLEAR_OF.top ? above : marker.y + FROM_MARKER,
          CLEAR_OF.top,
          map.height - height - SPACE.sm,
        ),
      },
    ],
  };
  return (
    <View onLayout={onLayout} style={[useStyles().callout, place]}>
      <PointFigures point={point} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  callout: {
    position: "absolute",
    left: 0,
    top: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.cardLight,
    backgroundColor: palette.card[1],
    boxShadow: `0 4px 14px ${palette.shadow}`,
    pointerEvents: "none",
  },
}));
