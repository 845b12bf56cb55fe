import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { ScaledSize, TextStyle } from 'react-native';

export const FONT_FILES = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

const FONT_FAMILIES = {
  '400': 'PlusJakartaSans_400Regular',
  '600': 'PlusJakartaSans_600SemiBold',
  '700': 'PlusJakartaSans_700Bold',
} as const;

const TEXT_VARIANTS = {
  countdown: { fontSize: 44, lineHeight: 56, weight: '700' },
  display: { fontSize: 28, lineHeight: 38, weight: '700' },
  title: { fontSize: 18, lineHeight: 26, weight: '600' },
  label: { fontSize: 16, lineHeight: 22, weight: '600' },
  body: { fontSize: 16, lineHeight: 24, weight: '400' },
  detailLabel: { fontSize: 14, lineHeight: 20, weight: '600' },
  detail: { fontSize: 14, lineHeight: 20, weight: '400' },
  caption: { fontSize: 13, lineHeight: 18, weight: '600' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Text follows the system's font scale up to this fraction of the window's width. Body text still
 * reaches 250% on the narrowest phone.
 */
const MAX_FONT_SIZE_RATIO = 1 / 8;

/** The screen margins and the padding of a card and of a button inside it, in points. */
const MAX_HORIZONTAL_INSET = 96;

/** Upper estimates of the mean glyph width, as fractions of the font size. */
const GLYPH_WIDTH_RATIO = 0.62;
const CAPITAL_OR_DIGIT_WIDTH_RATIO = 0.75;

/** Latin and Cyrillic words, numbers and host names. CJK text can wrap after any character. */
const WORD_PATTERN = /[\w.\u00C0-\u04FF]+/g;

/** Returns the width as a multiple of the font size. */
const estimateWordWidth = (word: string): number =>
  [...word].reduce(
    (width, glyph) =>
      width +
      (/[A-Z\d]/.test(glyph)
        ? CAPITAL_OR_DIGIT_WIDTH_RATIO
        : GLYPH_WIDTH_RATIO),
    0,
  );

/** Returns the largest font size, in points, at which each word of `text` fits on a line. */
const getMaxFontSize = (text: string, windowWidth: number): number => {
  const wordWidths = text.match(WORD_PATTERN)?.map(estimateWordWidth) ?? [];
  const maxWordWidth = Math.max(1, ...wordWidths);
  return Math.min(
    windowWidth * MAX_FONT_SIZE_RATIO,
    (windowWidth - MAX_HORIZONTAL_INSET) / maxWordWidth,
  );
};

/**
 * Limits the system's enlargement so that no word of `text` breaks. Each bundled weight is its own
 * family; a `fontWeight` on top would make Android fall back.
 */
export const getTextStyle = (
  variant: TextVariant,
  hasBundledFont: boolean,
  { width, fontScale }: Pick<ScaledSize, 'width' | 'fontScale'>,
  text = '',
): TextStyle => {
  const { weight, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const maxFontScale = Math.max(1, getMaxFontSize(text, width) / fontSize);
  const reduction = Math.min(1, maxFontScale / fontScale);
  const metrics = {
    fontSize: fontSize * reduction,
    lineHeight: lineHeight * reduction,
  };
  return hasBundledFont
    ? { ...metrics, fontFamily: FONT_FAMILIES[weight], fontWeight: 'normal' }
    : { ...metrics, fontFamily: 'System', fontWeight: weight };
};
