import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useLibrary } from "@/context/contexts";

import { useForeground } from "./useForeground";
import { LIBRARY_QUERIES } from "./useLibraryQuery";
import { usePreference } from "./usePreference";

/** Keeps the database in step with the health store, and the screens with the database. */
export function useLibrarySync(): void {
  const { db, importer } = useLibrary();
  const client = useQueryClient();
  const onboardingDone = usePreference("onboardingDone");

  useEffect(
    () => db.onWrite(() => void client.invalidateQueries({ queryKey: LIBRARY_QUERIES })),
    [db, client],
  );
  useEffect(() => {
    if (onboardingDone) void importer.refresh();
  }, [importer, onboardingDone]);
  useForeground(() => void importer.refresh());
}
