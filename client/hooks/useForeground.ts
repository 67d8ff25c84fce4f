import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onReturn` each time the app comes back to the foreground. */
export function useForeground(onReturn: () => void): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") returned();
    });
    return () => subscription.remove();
  }, []);
}
