import { t } from "i18next";
import { useStore } from "zustand";

import { useLibrary, useServices, useToast } from "@/context/contexts";
import { skippedWorkouts, type Skipped } from "@/db/skipped";
import type { ImportStatus } from "@/services/library/Importer";

import { useChange, type Change } from "./useChange";
import { useLibraryQuery } from "./useLibraryQuery";

export function useImportStatus<Key extends keyof ImportStatus>(key: Key): ImportStatus[Key] {
  return useStore(useLibrary().importer.status, (status) => status[key]);
}

export function useSkippedWorkouts(): Skipped[] {
  return useLibraryQuery(["skipped"], skippedWorkouts).data ?? [];
}

/** Asks for access where the system still lets the app ask, then imports. */
export function useConnectHealth(): Change {
  const { health } = useServices();
  const { importer } = useLibrary();
  return useChange(async () => {
    await health.requestAccess();
    void importer.refresh();
  }, t("access.requestFailed"));
}

export function useReimportAll(): Change {
  const { importer } = useLibrary();
  const toast = useToast();
  return useChange(async () => {
    const outcome = await importer.reimportAll();
    if (outcome !== "interrupted") toast(t(`settings.reimportEnded.${outcome}`));
  });
}
