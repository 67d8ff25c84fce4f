import type { Workout } from "@/lib/analysis/workout";
import { fitCamera, type Viewport } from "@/lib/map/camera";
import { msInZones } from "@/lib/zones/zoneTimes";

import { CARD_SIZE, layOutCard, type CardLayout } from "./cardLayout";
import {
  BACKGROUNDS,
  FIGURE_TILES,
  TILES,
  type Background,
  type CardDesign,
  type FigureTile,
  type Tile,
} from "./design";
import type { SharedRoute } from "./sharedRoute";

export interface CardFigure {
  label: string;
  value: string;
  unit?: string;
}

/** What a card can be made from. */
export interface Makings {
  workout: Workout;
  route: SharedRoute | null;
  hasMaps: boolean;
  /** "title" stands in when nothing else would be on the card. */
  figureFor: (tile: FigureTile | "title") => CardFigure;
}

/** A design fitted to what one workout has. */
export interface Composition {
  design: CardDesign;
  offered: { tiles: Tile[]; backgrounds: Background[] };
  layout: CardLayout;
  figures: CardFigure[];
  route: (SharedRoute & { viewport: Viewport }) | null;
}

function offersOf({ workout, route, hasMaps }: Makings): Composition["offered"] {
  const has: Record<Tile, boolean> = {
    distance: workout.distanceM > 0,
    pace: workout.avgPaceSecPerKm !== null,
    duration: true,
    heartRate: workout.avgHr !== null,
    zones: msInZones(workout.zoneMs) > 0,
    route: route !== null,
  };
  return {
    tiles: TILES.filter((tile) => has[tile]),
    backgrounds: BACKGROUNDS.filter((kind) => kind !== "map" || (has.route && hasMaps)),
  };
}

/** Generous widths in the condensed face. Even the shortest figure needs room for its label. */
const EMS = { digit: 0.56, unitLetter: 0.22, space: 0.13, least: 2.4 };

function emsOf({ value, unit }: CardFigure): number {
  return Math.max(
    EMS.least,
    EMS.digit * value.length + (unit ? EMS.space + EMS.unitLetter * unit.length : 0),
  );
}

export function compose(wanted: CardDesign, makings: Makings): Composition {
  const offered = offersOf(makings);
  const tiles = offered.tiles.filter((tile) => wanted.tiles.includes(tile));
  const background = offered.backgrounds.includes(wanted.background) ? wanted.background : "solid";
  const figures =
    tiles.length === 0 && background === "solid"
      ? [makings.figureFor("title")]
      : FIGURE_TILES.filter((tile) => tiles.includes(tile)).map(makings.figureFor);
  const layout = layOutCard(wanted.format, wanted.layout, {
    figureEms: figures.map(emsOf),
    zones: tiles.includes("zones"),
    picture: tiles.includes("route") || background !== "solid",
  });
  const size = CARD_SIZE[wanted.format];
  const route = makings.route && {
    ...makings.route,
    viewport: { size, camera: fitCamera(makings.route.box, layout.picture, size) },
  };
  return { design: { ...wanted, tiles, background }, offered, layout, figures, route };
}
