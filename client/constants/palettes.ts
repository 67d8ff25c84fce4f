// Free of React Native, so that tests can hold these colours to their contrast figures.

export const THEME_CHOICES = ["system", "light", "dark", "trail", "contrast"] as const;
export type ThemeName = Exclude<(typeof THEME_CHOICES)[number], "system">;

type Gradient = readonly [top: string, bottom: string];

export interface Palette {
  scheme: "light" | "dark";
  backdrop: Gradient;
  card: Gradient;
  /** The lit top edge of a card, and its other three. */
  cardLight: string;
  cardRim: string;
  shadow: string;
  tabBar: string;
  /** Idle chips, quiet buttons and the empty part of a bar. */
  control: string;
  controlRim: string;
  field: string;
  fieldRim: string;
  rule: string;
  ink: string;
  inkSoft: string;
  onInk: string;
  danger: string;
  map: string;
  routeCasing: string;
  /** The solid background of a share card, under light and under dark text. */
  poster: { dark: string; light: string };
  /** Zone 0 to Z5. */
  zones: string[];
  /** From gentle to hard, each in one hue that no zone has. */
  paceRamp: string[];
  heartRateRamp: string[];
}

const onDark = {
  scheme: "dark",
  shadow: "rgba(0, 0, 0, 0.32)",
  danger: "#FFA3A3",
  zones: ["#788492", "#5AA0FF", "#62DCC3", "#FBE768", "#F79A2E", "#F0445A"],
  paceRamp: ["#8262EE", "#997EF4", "#B09BF8", "#C7B7FB", "#DED4FD", "#F6F3FF"],
  heartRateRamp: ["#BE45C4", "#CD68D1", "#DB8ADE", "#E8ACEA", "#F4CFF5", "#FEF2FF"],
} satisfies Partial<Palette>;

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    scheme: "light",
    backdrop: ["#F1F0EA", "#E3E1DA"],
    card: ["#FFFFFF", "#FAFAF7"],
    cardLight: "#FFFFFF",
    cardRim: "#E6E4DD",
    shadow: "rgba(52, 46, 30, 0.1)",
    tabBar: "#F6F5F0",
    control: "#D9D8D3",
    controlRim: "#D9D8D3",
    field: "#F4F3EE",
    fieldRim: "#7C838D",
    rule: "#E0DFDA",
    ink: "#15181C",
    inkSoft: "#50565F",
    onInk: "#FFFFFF",
    danger: "#A3162B",
    map: "#E9EAEB",
    routeCasing: "#FFFFFF",
    poster: { dark: "#2F3946", light: "#F1F0EA" },
    zones: ["#7C838D", "#2F6FE8", "#06745A", "#A07E00", "#AD3400", "#760A46"],
    paceRamp: ["#8F6FEA", "#7753D8", "#603ABE", "#4A279B", "#351872", "#1F0B47"],
    heartRateRamp: ["#C553CC", "#AC38B4", "#902599", "#72177B", "#540D5C", "#35063B"],
  },
  dark: {
    ...onDark,
    backdrop: ["#1F242B", "#101215"],
    card: ["#292E37", "#21252C"],
    cardLight: "#414750",
    cardRim: "#2F343C",
    tabBar: "#0F1114",
    control: "#3A3F47",
    controlRim: "#3A3F47",
    field: "#191C21",
    fieldRim: "#78808B",
    rule: "#383D45",
    ink: "#F0F2F4",
    inkSoft: "#B2BAC4",
    onInk: "#15181C",
    map: "#292D33",
    routeCasing: "#14171B",
    poster: { dark: "#1B2027", light: "#E7EAEE" },
  },
  trail: {
    ...onDark,
    backdrop: ["#1C2A20", "#0E1510"],
    card: ["#243226", "#1D291F"],
    cardLight: "#44543F",
    cardRim: "#2C3A2C",
    tabBar: "#0C120D",
    control: "#384636",
    controlRim: "#384636",
    field: "#151F17",
    fieldRim: "#7C886F",
    rule: "#374536",
    ink: "#F3EBD5",
    inkSoft: "#BFC3A6",
    onInk: "#182219",
    map: "#272E28",
    routeCasing: "#101711",
    poster: { dark: "#1E3324", light: "#EBE2C8" },
  },
  contrast: {
    ...onDark,
    backdrop: ["#000000", "#000000"],
    card: ["#000000", "#000000"],
    cardLight: "#FFFFFF",
    cardRim: "#FFFFFF",
    tabBar: "#000000",
    control: "#2B2B2B",
    controlRim: "#FFFFFF",
    field: "#000000",
    fieldRim: "#FFFFFF",
    rule: "#8A8A8A",
    ink: "#FFFFFF",
    inkSoft: "#EDEDED",
    onInk: "#000000",
    map: "#141414",
    routeCasing: "#000000",
    poster: { dark: "#000000", light: "#FFFFFF" },
  },
};
