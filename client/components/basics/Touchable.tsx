import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

export type TouchableProps = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** Anything that can be tapped. It dims while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.35 } });
