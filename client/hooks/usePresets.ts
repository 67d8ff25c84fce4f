import { useEffect } from "react";

import { useLibrary, useServices } from "@/context/contexts";
import type { Database } from "@/db/database";
import { addPreset, deletePreset, renamePreset, storedPresets } from "@/db/presets";
import type { Preset } from "@/lib/share/design";
import type { PhotoService } from "@/services/photos/PhotoService";

import { useChange, useLibraryChange, type Change } from "./useChange";
import { useLibraryQuery } from "./useLibraryQuery";

async function dropUnusedPhotos(db: Database, photos: PhotoService): Promise<void> {
  const presets = await db.read(storedPresets);
  await photos.keepOnly(presets.flatMap(({ design }) => design.photo ?? []));
}

export function usePresets(): Preset[] {
  return useLibraryQuery(["presets"], storedPresets).data ?? [];
}

export function useAddPreset(): Change<Omit<Preset, "id">> {
  return useLibraryChange((db, { name, design }) =>
    addPreset(db, name, design.background === "photo" ? design : { ...design, photo: null }),
  );
}

export function useRenamePreset(): Change<Omit<Preset, "design">> {
  return useLibraryChange((db, { id, name }) => renamePreset(db, id, name));
}

export function useDeletePreset(): Change<number> {
  const { db } = useLibrary();
  const { photos } = useServices();
  return useChange(async (id: number) => {
    await db.write((sql) => deletePreset(sql, id));
    await dropUnusedPhotos(db, photos);
  });
}

/** On leaving, deletes the copies of photos that were tried but not kept in a preset. */
export function usePhotoTidying(): void {
  const { db } = useLibrary();
  const { photos } = useServices();
  useEffect(() => () => void dropUnusedPhotos(db, photos), [db, photos]);
}
