import type { TextStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 22;
export const PILL_RADIUS = 28;
export const TOUCH_TARGET = 44;

/** PostScript names of the bundled font files. */
export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
};

export type FontWeight = keyof typeof FONTS;

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.extrabold, fontSize: 72, lineHeight: 82, letterSpacing: -2 },
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 43, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extrabold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  value: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Like the system's own styles, large text grows less than small text under Dynamic Type. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  hero: 1.2,
  display: 1.4,
  title: 1.4,
  value: 1.5,
  heading: 1.6,
  body: 2,
  callout: 2,
  caption: 2,
};
