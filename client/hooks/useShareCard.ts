import { skipToken, useQuery } from "@tanstack/react-query";
import { t } from "i18next";
import { useMemo, useState } from "react";

import { INK_LOOKS } from "@/constants/inks";
import { useServices, useToast } from "@/context/contexts";
import { fitCamera, type Viewport } from "@/lib/map/camera";
import { shadingOf } from "@/lib/map/shading";
import { CARD_SIZE, layOutCard, type CardLayout } from "@/lib/share/cardLayout";
import {
  BACKGROUNDS,
  FIGURE_TILES,
  STARTING_DESIGN,
  TILES,
  type Background,
  type CardDesign,
  type Tile,
} from "@/lib/share/design";
import { sharedRoute, type SharedRoute } from "@/lib/share/sharedRoute";
import { msInZones } from "@/lib/zones/zoneTimes";

import { useChange } from "./useChange";
import { useFormat, type Quantity } from "./useFormat";
import type { OpenedWorkout } from "./useOpenedWorkout";

export interface CardFigure extends Quantity {
  label: string;
}

/** A design fitted to what one workout has, ready to draw. */
export interface ShareCard {
  design: CardDesign;
  layout: CardLayout;
  figures: CardFigure[];
  route: (SharedRoute & { viewport: Viewport }) | null;
  /** Null on a solid background, and while the map is on its way. */
  imageUri: string | null;
}

export interface ShareCardEditor {
  card: ShareCard;
  offered: { tiles: Tile[]; backgrounds: Background[] };
  hideEnds: boolean;
  setHideEnds: (hide: boolean) => void;
  change: (changes: Partial<CardDesign>) => void;
  pickPhoto: () => void;
  applyPreset: (design: CardDesign) => void;
  /** Falls back to the solid colour when the map or the photo cannot be shown. */
  dropImage: () => void;
}

/** Generous widths of the condensed face, in ems: a digit, and a letter of the smaller unit. */
function emsOf({ value, unit = "" }: CardFigure): number {
  return Math.max(2.4, 0.56 * value.length + (unit ? 0.22 * (unit.length + 0.6) : 0));
}

export function useShareCard({ workout, zones, samples }: OpenedWorkout): ShareCardEditor {
  const { map, photos } = useServices();
  const toast = useToast();
  const format = useFormat();
  const [wanted, setWanted] = useState(STARTING_DESIGN);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [hideEnds, setHideEnds] = useState(true);
  const change: ShareCardEditor["change"] = (changes) =>
    setWanted((now) => ({ ...now, ...changes }));

  const whole = samples?.route;
  const route = useMemo(
    () => whole && sharedRoute(whole.shape, shadingOf(whole.trace, "zone", zones).shades, hideEnds),
    [whole, zones, hideEnds],
  );

  const has: Record<Tile, unknown> = {
    distance: workout.distanceM,
    pace: workout.avgPaceSecPerKm,
    duration: true,
    heartRate: workout.avgHr,
    zones: msInZones(workout.zoneMs),
    route,
  };
  const offered = {
    tiles: TILES.filter((tile) => has[tile]),
    backgrounds: BACKGROUNDS.filter((kind) => kind !== "map" || (route && map.snapshots)),
  };
  const tiles = offered.tiles.filter((tile) => wanted.tiles.includes(tile));
  const background = offered.backgrounds.includes(wanted.background) ? wanted.background : "solid";

  const quantities = format.figures(workout);
  const figures: CardFigure[] =
    tiles.length === 0 && background === "solid"
      ? [{ label: "", value: t(`types.${workout.type}`) }]
      : FIGURE_TILES.filter((tile) => tiles.includes(tile)).map((tile) => ({
          label: t(`figures.${tile}`),
          ...quantities[tile],
        }));
  const layout = layOutCard(wanted.format, wanted.layout, {
    figureEms: figures.map(emsOf),
    zones: tiles.includes("zones"),
    picture: tiles.includes("route") || background !== "solid",
  });
  const size = CARD_SIZE[wanted.format];
  const viewport = route && { size, camera: fitCamera(route.box, layout.picture, size) };

  function dropImage(): void {
    setWanted((now) => (now.background === background ? { ...now, background: "solid" } : now));
    toast(t(background === "map" ? "share.mapFailed" : "share.photoFailed"));
  }

  const { snapshots } = map;
  const request = background === "map" &&
    viewport && { ...viewport, scheme: INK_LOOKS[wanted.ink].palette.scheme };
  const snapshot = useQuery({
    queryKey: ["snapshot", request],
    queryFn:
      request && snapshots
        ? ({ signal }) =>
            snapshots.take(request).catch((error: unknown) => {
              if (!signal.aborted) dropImage();
              throw error;
            })
        : skipToken,
  });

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
    card: {
      design: { ...wanted, tiles, background },
      layout,
      figures,
      route: route && viewport ? { ...route, viewport } : null,
      imageUri: background === "photo" ? photoUri : (snapshot.data ?? null),
    },
    offered,
    hideEnds,
    setHideEnds,
    change,
    pickPhoto: () => pick.mutate(),
    applyPreset: apply.mutate,
    dropImage,
  };
}
