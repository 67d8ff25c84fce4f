import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { TYPE } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";

export type Tone = "ink" | "inkSoft" | "onInk" | "danger";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
  /** Takes the free room in a row, and wraps before it pushes its neighbours out. */
  fill?: boolean;
}

export function AppText({
  variant = "body",
  tone = "ink",
  centred,
  fill,
  style,
  ...props
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      // Text that is large already needs to grow less.
      maxFontSizeMultiplier={TYPE[variant].fontSize >= 20 ? 1.3 : 1.8}
      style={[
        variants[variant],
        styles[tone],
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const useStyles = themedStyles((palette) => ({
  ink: { color: palette.ink },
  inkSoft: { color: palette.inkSoft },
  onInk: { color: palette.onInk },
  danger: { color: palette.danger },
  centred: { textAlign: "center" },
  fill: { flexGrow: 1, flexShrink: 1 },
}));
