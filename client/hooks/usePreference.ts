import { useStore } from "zustand";

import { useLibrary } from "@/context/contexts";
import type { PreferenceValues } from "@/services/library/preferences";

import { useChange } from "./useChange";

export function usePreference<Name extends keyof PreferenceValues>(
  name: Name,
): PreferenceValues[Name] {
  return useStore(useLibrary().preferences.values, (values) => values[name]);
}

export function useSetPreference<Name extends keyof PreferenceValues>(
  name: Name,
): (value: PreferenceValues[Name]) => void {
  const { preferences } = useLibrary();
  const { mutate } = useChange(({ value }: { value: PreferenceValues[Name] }) =>
    preferences.set(name, value),
  );
  return (value) => mutate({ value });
}
