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
 * Text follows the system's font scale up to this fraction of the window's width. Beyond it a word
 * of ten letters no longer fits on a line. Body text still reaches 250% on the narrowest phone.
 */
const MAX_FONT_SIZE_RATIO = 1 / 8;

/** Each bundled weight is its own family; a `fontWeight` on top would make Android fall back. */
export const getTextStyle = (
  variant: TextVariant,
  hasBundledFont: boolean,
  { width, fontScale }: Pick<ScaledSize, 'width' | 'fontScale'>,
): TextStyle => {
  const { weight, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const reduction = Math.min(
    1,
    (width * MAX_FONT_SIZE_RATIO) / (fontSize * fontScale),
  );
  const metrics = {
    fontSize: fontSize * reduction,
    lineHeight: lineHeight * reduction,
  };
  return hasBundledFont
    ? { ...metrics, fontFamily: FONT_FAMILIES[weight], fontWeight: 'normal' }
    : { ...metrics, fontFamily: 'System', fontWeight: weight };
};
