import { type TextStyle, useWindowDimensions } from 'react-native';

import { LANGUAGE_DEFINITIONS } from '@/i18n/languages';
import { getTextStyle, type TextVariant } from '@/theme/typography';

import { useLanguage } from './useLanguage';

export const useTextStyle = (variant: TextVariant, text?: string): TextStyle =>
  getTextStyle(
    variant,
    LANGUAGE_DEFINITIONS[useLanguage()].isLatinScript,
    useWindowDimensions(),
    text,
  );
