import palette from './palette.json';

/** Returns the `#RRGGBB` value `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const COLORS = {
  ...palette,
  border: applyOpacity(palette.gold, 0.17),
  borderField: applyOpacity(palette.gold, 0.28),
  borderStrong: applyOpacity(palette.gold, 0.42),
  divider: applyOpacity(palette.text, 0.08),
  track: applyOpacity(palette.text, 0.12),
  backdrop: applyOpacity(palette.background, 0.78),
  transparent: applyOpacity(palette.background, 0),
};

export const GRADIENTS = {
  surface: [palette.surfaceStart, palette.surfaceEnd],
  hero: [palette.heroStart, palette.heroEnd],
  gold: [palette.goldLight, palette.gold, palette.goldDark],
  medallion: [palette.goldPale, palette.gold, palette.goldDark],
  destructive: [palette.rose, palette.rose],
  progress: [palette.violet, palette.goldLight],
};

/** Accent color by Vibe score. */
export const SCORE_COLORS = {
  1: palette.rose,
  2: palette.rose,
  3: palette.goldLight,
  4: palette.green,
  5: palette.green,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, card: 20, xl: 24 };

export const RADII = { badge: 11, control: 16, card: 22, pill: 999 };

export const SIZES = { touchTarget: 44, button: 54, maxContentWidth: 680 };

export const TAB_BAR = { height: 68, radius: 30, margin: 14, medallion: 56, medallionOffset: 26 };

export const MOTION = { staggerMs: 60, entranceMs: 320, pressedScale: 0.97 };

export const FONTS = {
  heading: 'Fraunces_400Regular',
  body: 'DMSans_400Regular',
  bodyStrong: 'DMSans_600SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.heading, fontSize: 42, lineHeight: 52 },
  title: { fontFamily: FONTS.heading, fontSize: 27, lineHeight: 33 },
  heading: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: FONTS.body, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.bodyStrong, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bodyStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bodyStrong, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bodyStrong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
};

/** How far the system's text size may enlarge each kind of text. */
export const MAX_FONT_SCALES = { body: 2, heading: 1.5, dense: 1.15 };
