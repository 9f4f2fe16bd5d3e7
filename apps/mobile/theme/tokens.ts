export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { card: 6, chip: 8, button: 12, panel: 16, sheet: 24, round: 999 } as const;

export const layout = {
  pageMargin: spacing.lg,
  minTouchSize: 44,
  buttonHeight: 52,
  /** Wider windows show a centered column. */
  maxColumnWidth: 640,
  /** Text and pictures are this much larger in the column. */
  wideScale: 1.3,
  /** Narrower or shorter safe areas get tighter layouts. */
  narrowWidth: 360,
  tallHeight: 740,
  shortHeight: 700,
  veryShortHeight: 600,
} as const;

/** One family a weight: Android drops a runtime-loaded font when `fontWeight` is set. */
export const fonts = {
  regular: "LeagueSpartan_400Regular",
  bold: "LeagueSpartan_700Bold",
  suits: "TenaceSuits",
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 54 },
  title: { fontFamily: fonts.bold, fontSize: 31, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 29 },
  subheading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 23 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 19 },
  detailBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 19 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Limits on the system text size, for text inside a drawing, a fixed grid or a pinned button. */
export const maxFontScale = { fixed: 1, grid: 1.3, button: 1.5, text: 2 } as const;

/** Headings stop growing here, so that a long word still fits a narrow screen. */
export const MAX_SCALED_FONT_SIZE = 40;

export const motion = {
  pressMs: 100,
  pressScale: 0.97,
  spring: { damping: 22, stiffness: 260, mass: 1, energyThreshold: 1e-5 },
} as const;
