import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";

/** Room under the focused field for its error and its button. */
const ABOVE_KEYBOARD = 130;

/** A column of cards that scrolls, and keeps the focused field above the keyboard. */
export function ScrollBody(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const paddingBottom = SPACE.xl + useSafeAreaInsets().bottom;
  return (
    <View style={styles.body}>
      <KeyboardAwareScrollView
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
