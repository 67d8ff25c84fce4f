import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";

/** A form's buttons: above the tab bar, or above the keyboard when that covers it. */
export function TabFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardStickyView offset={{ opened: useBottomTabBarHeight() }} style={useStyles().footer}>
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.backdrop[1],
  },
}));
