import { chunk } from "es-toolkit/array";
import { sum } from "es-toolkit/math";

import type { Size } from "@/lib/map/camera";
import type { Box } from "@/lib/map/projection";

import type { Format, Layout } from "./design";

/** Cards are laid out in units of two pixels, which are also the map snapshot's. */
export const PIXELS_PER_UNIT = 2;
export const CARD_SIZE: Record<Format, Size> = {
  story: { width: 540, height: 960 },
  square: { width: 540, height: 540 },
};
/** The bottom edge holds the map's logo and attribution, and nothing may cover it. */
export const CREDIT_STRIP = 34;

// A story's top and bottom lie under the controls of the apps that show it.
const MARGINS: Record<Format, { top: number; bottom: number }> = {
  story: { top: 96, bottom: 110 },
  square: { top: 32, bottom: 46 },
};
const SIDE = 40;
const GAP = 22;
const CAPTION_HEIGHT = 24;
const ZONE_STRIP_HEIGHT = 62;
const ZONE_CHART_HEIGHT = 260;
const LABEL_HEIGHT = 20;
export const VALUE_LINE_HEIGHT = 1.25;

export interface CardContents {
  /** How wide each figure is, in ems of its value. */
  figureEms: number[];
  zones: boolean;
  /** Whether a route, a map or a photo needs room to be seen. */
  picture: boolean;
}

export interface PlacedFigure {
  box: Box;
  fontSize: number;
}

export interface CardLayout {
  caption: Box;
  figures: PlacedFigure[];
  centred: boolean;
  zones: Box | null;
  /** The room that is left for the route. */
  picture: Box;
}

const heightOf = (fontSize: number): number => LABEL_HEIGHT + fontSize * VALUE_LINE_HEIGHT;

/** Rows of figures, all of one size: the largest that fits, up to `largest`. */
function grid(
  ems: number[],
  room: Box,
  { columns, largest, sink }: { columns: number; largest: number; sink: 0 | 0.5 | 1 },
): PlacedFigure[] {
  if (ems.length === 0) return [];
  const rows = chunk(ems, columns);
  const widest = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column] ?? 0)));
  const perEm = (room.right - room.left - GAP * (widest.length - 1)) / sum(widest);
  const rowHeight = (room.bottom - room.top + GAP) / rows.length - GAP;
  const fontSize = Math.floor(
    Math.min(largest, perEm, (rowHeight - LABEL_HEIGHT) / VALUE_LINE_HEIGHT),
  );
  const pitch = heightOf(fontSize) + GAP;
  const firstTop = room.top + sink * (room.bottom - room.top + GAP - rows.length * pitch);

  return rows.flatMap((row, line) => {
    let right = room.left - GAP;
    return row.map((_, column) => {
      const left = right + GAP;
      right = left + widest[column] * perEm;
      const top = firstTop + line * pitch;
      return { fontSize, box: { left, right, top, bottom: top + heightOf(fontSize) } };
    });
  });
}

type Arrangement = Pick<CardLayout, "figures" | "picture">;

/** `alone` is true when the figures have the card to themselves. */
const ARRANGE: Record<
  Layout,
  (ems: number[], room: Box, tall: boolean, alone: boolean) => Arrangement
> = {
  classic(ems, room, tall, alone) {
    const paired = ems.length === 4 && (tall ? !alone : alone);
    const columns = paired ? 2 : alone ? 1 : ems.length;
    const largest = alone ? 104 : tall ? 68 : 46;
    const figures = grid(ems, room, { columns, largest, sink: alone ? 0.5 : 1 });
    const bottom = figures.length > 0 ? figures[0].box.top - GAP : room.bottom;
    return { figures, picture: { ...room, bottom } };
  },

  headline(ems, room, tall, alone) {
    const below = (above: PlacedFigure[]): Box => ({
      ...room,
      top: Math.max(room.top, ...above.map(({ box }) => box.bottom + GAP)),
    });
    const middle = (room.top + room.bottom) / 2;
    const leadRoom = alone && ems.length > 1 ? { ...room, bottom: middle + 3 * GAP } : room;
    const lead = grid(ems.slice(0, 1), leadRoom, {
      columns: 1,
      largest: tall || alone ? 140 : 72,
      sink: alone ? (ems.length > 1 ? 1 : 0.5) : 0,
    });
    const rest = grid(ems.slice(1), below(lead), {
      columns: 3,
      largest: tall || alone ? 42 : 28,
      sink: 0,
    });
    return { figures: [...lead, ...rest], picture: below([...lead, ...rest]) };
  },

  column(ems, room, tall, alone) {
    const right = alone ? room.right : room.left + 170;
    const largest = alone ? 104 : tall ? 56 : 44;
    return {
      figures: grid(ems, { ...room, right }, { columns: 1, largest, sink: 0.5 }),
      picture: ems.length > 0 && !alone ? { ...room, left: right + GAP } : room,
    };
  },
};

export function layOutCard(format: Format, layout: Layout, contents: CardContents): CardLayout {
  const { width, height } = CARD_SIZE[format];
  const { top } = MARGINS[format];
  const page = { left: SIDE, right: width - SIDE, top, bottom: height - MARGINS[format].bottom };
  const caption = { ...page, bottom: top + CAPTION_HEIGHT };
  const strip =
    contents.zones && contents.picture ? { ...page, top: page.bottom - ZONE_STRIP_HEIGHT } : null;
  const room = {
    ...page,
    top: caption.bottom + GAP,
    bottom: strip ? strip.top - GAP : page.bottom,
  };
  const alone = !contents.picture && !contents.zones;
  const { figures, picture } = ARRANGE[layout](contents.figureEms, room, format === "story", alone);

  // With nothing else to look at, the zones become the picture.
  const spare = Math.max(0, picture.bottom - picture.top - ZONE_CHART_HEIGHT) / 2;
  const chart = { ...picture, top: picture.top + spare, bottom: picture.bottom - spare };
  const zones = strip ?? (contents.zones ? chart : null);
  return { caption, figures, centred: layout === "classic", zones, picture };
}
