import type { TextStyle } from "react-native";

import { FONTS } from "./fonts";

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };
export const RADIUS = { control: 14, card: 22, round: 999 };
export const TOUCH_TARGET = 44;

const capitals = { fontFamily: FONTS.condensed, textTransform: "uppercase" } as const;

export const TYPE = {
  hero: { fontFamily: FONTS.condensed, fontSize: 44, lineHeight: 56 },
  headline: { ...capitals, fontSize: 30, lineHeight: 39, letterSpacing: 0.4 },
  title: { ...capitals, fontSize: 20, lineHeight: 27, letterSpacing: 0.6 },
  eyebrow: { ...capitals, fontSize: 12, lineHeight: 17, letterSpacing: 1.2 },
  body: { fontFamily: FONTS.text, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.textStrong, fontSize: 15, lineHeight: 22 },
  note: { fontFamily: FONTS.text, fontSize: 13, lineHeight: 18 },
  noteStrong: { fontFamily: FONTS.textStrong, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.text, fontSize: 11, lineHeight: 14 },
  figureLarge: { fontFamily: FONTS.figuresStrong, fontSize: 21, lineHeight: 28 },
  figure: { fontFamily: FONTS.figuresStrong, fontSize: 17, lineHeight: 22 },
  figureSmall: { fontFamily: FONTS.figures, fontSize: 13, lineHeight: 18 },
  // For text inside text, where Android would give a line height of its own to the whole line.
  unit: { fontFamily: FONTS.text, fontSize: 11 },
} satisfies Record<string, TextStyle>;
