import type { UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useLibrary } from "@/context/contexts";
import { storedZones, type StoredZones } from "@/db/zones";
import { draftOf, reviewDraft } from "@/lib/zones/zoneDraft";
import type { ZoneConfig } from "@/lib/zones/zones";
import type { RecomputeStatus } from "@/services/library/ZoneKeeper";

import { useChange, type Change } from "./useChange";
import { useLibraryQuery } from "./useLibraryQuery";

export function useZones(): UseQueryResult<StoredZones> {
  return useLibraryQuery(["zones"], storedZones);
}

export function useSaveZones(): Change<ZoneConfig> {
  const { zones } = useLibrary();
  return useChange((config: ZoneConfig) => zones.save(config));
}

export function useRecomputeStatus(): RecomputeStatus {
  return useStore(useLibrary().zones.status);
}

export function useFinishOnboarding(): Change<number> {
  const { db, zones, preferences } = useLibrary();
  return useChange(async (maxHr: number) => {
    // Onboarding also follows damaged preferences, and then custom zones are there to keep.
    const saved = await db.read(storedZones);
    await zones.save(reviewDraft({ ...draftOf(saved), maxHr: String(maxHr) }, saved).config);
    await preferences.set("onboardingDone", true);
  });
}
