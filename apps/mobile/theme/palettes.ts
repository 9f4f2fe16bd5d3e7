export type TintName = "neutral" | "purple" | "blue" | "green" | "orange" | "gold" | "pink" | "red";

export interface Tint {
  readonly foreground: string;
  readonly background: string;
}

/** Playing cards, the active seat and the Daily card look the same in both themes. */
const SHARED_COLORS = {
  cardFace: "#fdfcfa",
  cardEdge: "#cfcbc5",
  cardBack: "#1d5f92",
  cardShadow: "#00000040",
  cardOutline: { legal: "#3d9be0", correct: "#6fb52c", incorrect: "#f0503a", winner: "#e0a010" },
  cardInk: { black: "#141414", red: "#c40f2e", blue: "#0b57c8", green: "#14702f" },
  dimmedCardInk: { black: "#141414", red: "#850a1e", blue: "#063a94", green: "#0b4a1e" },
  pointBadge: "#f0c674",
  /** Brighter than the text tints, which look muddy as a wide stroke on a light page. */
  ring: { green: "#8cc44c", orange: "#f28c45", red: "#f0503a" },
  active: "#1b6fae",
  onActive: "#ffffff",
  hero: { center: "#1a5531", edge: "#08200f", text: "#ffffff", secondaryText: "#d3e8d9" },
  scrim: "#000000a6",
  transparent: "#00000000",
};

const DARK_TINTS: Record<TintName, Tint> = {
  neutral: { foreground: "#f2f0ee", background: "#262626" },
  purple: { foreground: "#c9a7f5", background: "#33274a" },
  blue: { foreground: "#78bfea", background: "#1b3345" },
  green: { foreground: "#a3d468", background: "#29391c" },
  orange: { foreground: "#f9a471", background: "#432b1a" },
  gold: { foreground: "#f0c674", background: "#3a2f16" },
  pink: { foreground: "#e9a0d3", background: "#40233a" },
  red: { foreground: "#ff8a7a", background: "#411e1a" },
};

export const DARK_PALETTE = {
  ...SHARED_COLORS,
  page: "#000000",
  surface: "#171717",
  inset: "#0b0b0b",
  tablePanel: "#0c110e",
  border: "#2c2c2c",
  strongBorder: "#6b6866",
  text: "#f2f0ee",
  secondaryText: "#b8b5b2",
  primary: "#fcfcfc",
  onPrimary: "#171717",
  dimmedCardFace: "#b4b4b0",
  felt: {
    center: "#0f3a22",
    edge: "#051409",
    rim: "#15361f",
    highlight: "#164c2c",
    shade: "#0a2714",
  },
  /** Calendar days, from a few answers to many. */
  activity: {
    low: { foreground: "#f2f0ee", background: "#35501f" },
    medium: { foreground: "#0b0b0b", background: "#699a33" },
    high: { foreground: "#0b0b0b", background: "#a3d468" },
  },
  tints: DARK_TINTS,
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  cardEdge: "#aaa59e",
  page: "#faf9f7",
  surface: "#ffffff",
  inset: "#f2f0ec",
  tablePanel: "#ffffff",
  border: "#e2e0dd",
  strongBorder: "#8f8b87",
  text: "#242220",
  secondaryText: "#5c5957",
  primary: "#242220",
  onPrimary: "#ffffff",
  dimmedCardFace: "#d3d6d1",
  felt: {
    center: "#cfe8d6",
    edge: "#eef6f0",
    rim: "#a9d1b5",
    highlight: "#dff1e4",
    shade: "#c3e2cc",
  },
  activity: {
    low: { foreground: "#242220", background: "#cbe5aa" },
    medium: { foreground: "#242220", background: "#8cbb55" },
    high: { foreground: "#ffffff", background: "#39650d" },
  },
  tints: {
    neutral: { foreground: "#242220", background: "#eceae6" },
    purple: { foreground: "#5433a8", background: "#e9e2fa" },
    blue: { foreground: "#155d8f", background: "#deedf8" },
    green: { foreground: "#39650d", background: "#e7f4d8" },
    orange: { foreground: "#933d05", background: "#fdebdd" },
    gold: { foreground: "#735104", background: "#faefd2" },
    pink: { foreground: "#8c2569", background: "#f9e2f1" },
    red: { foreground: "#ad2c19", background: "#fce5e0" },
  },
};
