import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { ToastContext, type Action, type ShowToast } from "@/context/contexts";
import { themedStyles } from "@/hooks/themedStyles";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const SHOWN_MS = 4000;
/** Clears the tab bar and a screen's footer. */
const ABOVE_BOTTOM = 132;

export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BOTTOM;
  const [toast, setToast] = useState<{ message: string; action?: Action } | null>(null);

  const show = useCallback<ShowToast>((message, action) => {
    setToast({ message, action });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? 2 * SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Animated.View
          testID="toast"
          entering={FadeInDown}
          role="alert"
          style={[styles.toast, { bottom }]}
        >
          <AppText variant="note" tone="onInk" fill style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={toast.action.onPress} style={styles.action}>
              <AppText variant="noteStrong" tone="onInk" style={styles.link}>
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.ink,
    boxShadow: `0 4px 16px ${palette.shadow}`,
    pointerEvents: "box-none",
  },
  message: { paddingVertical: SPACE.md, pointerEvents: "none" },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  link: { textDecorationLine: "underline" },
}));
