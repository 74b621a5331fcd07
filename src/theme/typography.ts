import type { TextStyle } from 'react-native';

import type { Settings } from '../storage/records';

/** One family a weight: Android ignores `fontWeight` on a loaded font. */
export const FONTS = {
  serif: 'Fraunces_400Regular',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
} as const;

export interface TextMetrics extends TextStyle {
  fontSize: number;
  lineHeight: number;
}

const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serif, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 36 },
  subheading: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 31 },
  prompt: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * The limits on the system font scale: for running text, for text that shares a row with an icon
 * or a switch, and for text in a control of fixed size.
 */
export const MAX_FONT_SCALE = { content: 2, row: 1.4, control: 1.25 } as const;

export const SIZE_FACTORS: Record<Settings['fontSize'], number> = { S: 0.92, M: 1, L: 1.12 };

export function getScaledTextStyle(variant: TextVariant, scale: number): TextMetrics {
  const metrics: TextMetrics = TEXT_VARIANTS[variant];
  return {
    ...metrics,
    fontSize: metrics.fontSize * scale,
    lineHeight: metrics.lineHeight * scale,
    letterSpacing: (metrics.letterSpacing ?? 0) * scale,
  };
}

export function getTextStyle(variant: TextVariant, fontSize: Settings['fontSize']): TextMetrics {
  return getScaledTextStyle(variant, SIZE_FACTORS[fontSize]);
}

function getCardBaseSize(characterCount: number): number {
  if (characterCount <= 100) return 29;
  if (characterCount <= 145) return 26;
  return characterCount <= 200 ? 24 : 21;
}

/** A `scale` of 1 suits the Feed on a phone at text size M. Longer text gets a smaller size. */
export function getCardTextStyle(
  text: string,
  cardFont: Settings['cardFont'],
  scale: number,
): TextMetrics {
  const size = getCardBaseSize(text.length) * scale;
  return {
    fontFamily: cardFont === 'serif' ? FONTS.serif : FONTS.regular,
    fontSize: size,
    lineHeight: size * 1.345,
  };
}

/** A generous width of one character of either card font, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;

/** The largest system font scale at which the longest word of `text` fits `lineWidth`. */
export function getMaxFontScale(text: string, fontSize: number, lineWidth: number): number {
  const longestWordLength = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  const fittingScale = lineWidth / (longestWordLength * CHARACTER_WIDTH_RATIO * fontSize);
  return Math.max(1, Math.min(MAX_FONT_SCALE.content, fittingScale));
}
