export const FORMATS = ["story", "square"] as const;
export const BACKGROUNDS = ["map", "photo", "solid"] as const;
export const LAYOUTS = ["classic", "headline", "column"] as const;
export const FIGURE_TILES = ["distance", "pace", "duration", "heartRate"] as const;
export const TILES = [...FIGURE_TILES, "zones", "route"] as const;
export const INKS = ["white", "sand", "mint", "black"] as const;

export type Format = (typeof FORMATS)[number];
export type Background = (typeof BACKGROUNDS)[number];
export type Layout = (typeof LAYOUTS)[number];
export type FigureTile = (typeof FIGURE_TILES)[number];
export type Tile = (typeof TILES)[number];
export type Ink = (typeof INKS)[number];

export const MAX_OVERLAY_PERCENT = 80;

export interface CardDesign {
  format: Format;
  background: Background;
  /** The name of the app's own copy of the photo. */
  photo: string | null;
  layout: Layout;
  tiles: Tile[];
  ink: Ink;
  overlayPercent: number;
}

export const STARTING_DESIGN: CardDesign = {
  format: "story",
  background: "map",
  photo: null,
  layout: "classic",
  tiles: ["distance", "pace", "duration", "route"],
  ink: "white",
  overlayPercent: 20,
};

export interface Preset {
  id: number;
  name: string;
  design: CardDesign;
}

const LONGEST_NAME = 40;

export type NameFault = { kind: "noName" | "nameTaken" } | { kind: "nameTooLong"; max: number };

export function reviewPresetName(
  typed: string,
  others: Preset[],
): { name: string; fault?: NameFault } {
  const name = typed.normalize("NFC").replace(/\s+/g, " ").trim();
  if (name === "") return { name, fault: { kind: "noName" } };
  if (name.length > LONGEST_NAME)
    return { name, fault: { kind: "nameTooLong", max: LONGEST_NAME } };
  const taken = others.some((other) => other.name.toLowerCase() === name.toLowerCase());
  return { name, fault: taken ? { kind: "nameTaken" } : undefined };
}
