import type { Ink } from "@/lib/share/design";

import { PALETTES, type Palette } from "./palettes";

/** A share card's text colours, each with the palette whose zones and map suit it. */
export const INK_LOOKS: Record<Ink, { colour: string; palette: Palette }> = {
  white: { colour: "#FFFFFF", palette: PALETTES.dark },
  sand: { colour: "#F6E3B4", palette: PALETTES.dark },
  mint: { colour: "#C9F5E2", palette: PALETTES.dark },
  black: { colour: "#101215", palette: PALETTES.light },
};
