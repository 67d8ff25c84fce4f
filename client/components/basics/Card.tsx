import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Row } from "./Stack";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <LinearGradient colors={usePalette().card} style={[useStyles().card, style]} {...props} />;
}

export function Heading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row spread wrap>
      <AppText variant="eyebrow" tone="inkSoft" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardRim,
    borderTopColor: palette.cardLight,
    backgroundColor: palette.card[1],
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
  rule: { height: 1, backgroundColor: palette.rule },
}));
