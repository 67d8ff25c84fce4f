import { t } from "i18next";
import { useMemo, useState } from "react";

import { useServices, useToast } from "@/context/contexts";
import { compose, type Composition } from "@/lib/share/compose";
import { STARTING_DESIGN, type CardDesign } from "@/lib/share/design";
import { sharedRoute } from "@/lib/share/sharedRoute";

import { useChange } from "./useChange";
import { useFormat } from "./useFormat";
import { useMapSnapshot } from "./useMapSnapshot";
import type { OpenedWorkout } from "./useOpenedWorkout";

export interface ShareCard extends Composition {
  /** Null on a solid background, and while the map is on its way. */
  imageUri: string | null;
}

export interface ShareCardEditor {
  card: ShareCard;
  hideEnds: boolean;
  setHideEnds: (hide: boolean) => void;
  change: (changes: Partial<CardDesign>) => void;
  pickPhoto: () => void;
  applyPreset: (design: CardDesign) => void;
  /** Falls back to the solid colour when the map or the photo cannot be shown. */
  dropImage: () => void;
}

export function useShareCard({ workout, zones, samples }: OpenedWorkout): ShareCardEditor {
  const { map, photos } = useServices();
  const toast = useToast();
  const figures = useFormat().figures(workout);
  const [wanted, setWanted] = useState(STARTING_DESIGN);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  // Not part of a design, so that no preset can ever switch it off.
  const [hideEnds, setHideEnds] = useState(true);
  const change: ShareCardEditor["change"] = (changes) =>
    setWanted((now) => ({ ...now, ...changes }));

  const whole = samples?.route ?? null;
  const route = useMemo(
    () => whole && sharedRoute(whole, zones, hideEnds),
    [whole, zones, hideEnds],
  );
  const composition = compose(wanted, {
    workout,
    route,
    hasMaps: map.snapshots !== undefined,
    figureFor: (tile) =>
      tile === "title"
        ? { label: "", value: t(`types.${workout.type}`) }
        : { label: t(`figures.${tile}`), ...figures[tile] },
  });
  const { background } = composition.design;

  function dropImage(): void {
    change(background === "photo" ? { background: "solid", photo: null } : { background: "solid" });
    toast(t(background === "photo" ? "share.photoFailed" : "share.mapFailed"));
  }
  const mapUri = useMapSnapshot(composition, dropImage);

  const pick = useChange(async () => {
    const photo = await photos.pick();
    if (photo === null) return;
    setPhotoUri(await photos.uriOf(photo));
    change({ background: "photo", photo });
  }, t("share.photoFailed"));

  const apply = useChange(async (design: CardDesign) => {
    const uri = design.photo === null ? null : await photos.uriOf(design.photo);
    const photoIsGone = design.background === "photo" && uri === null;
    setPhotoUri(uri);
    setWanted(photoIsGone ? { ...design, background: "map", photo: null } : design);
    if (photoIsGone) toast(t("share.photoGone"));
  }, t("share.photoFailed"));

  return {
    card: { ...composition, imageUri: background === "photo" ? photoUri : mapUri },
    hideEnds,
    setHideEnds,
    change,
    pickPhoto: () => pick.mutate(),
    applyPreset: apply.mutate,
    dropImage,
  };
}
