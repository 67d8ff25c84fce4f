import type { PropsWithChildren, ReactElement } from "react";
import { Text } from "react-native";

import { FONTS } from "@/constants/fonts";
import { INK_LOOKS } from "@/constants/inks";
import { VALUE_LINE_HEIGHT } from "@/lib/share/cardLayout";
import type { Ink } from "@/lib/share/design";

import { points } from "./cardUnits";

interface CardTextProps extends PropsWithChildren {
  ink: Ink;
  size: number;
  capitals?: boolean;
  unit?: string;
}

const UNIT_SHARE = 0.4;

export function CardText({ ink, size, capitals, unit, children }: CardTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color: INK_LOOKS[ink].colour,
          fontFamily: FONTS.condensed,
          fontSize: points(size),
          lineHeight: points(size * VALUE_LINE_HEIGHT),
        },
        capitals && { textTransform: "uppercase", letterSpacing: points(size / 9) },
      ]}
    >
      {children}
      {unit && (
        <Text style={{ fontSize: points(Math.max(12, size * UNIT_SHARE)) }}>{`\u00A0${unit}`}</Text>
      )}
    </Text>
  );
}
