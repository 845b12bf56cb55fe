import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useLanguage } from '@/hooks/useLanguage';
import { usePalette } from '@/hooks/useTheme';
import { LANGUAGE_DEFINITIONS } from '@/i18n/languages';
import type { ColorName } from '@/theme/tokens';
import { getTextStyle, type TextVariant } from '@/theme/typography';

/** Like the system's own headings, ours grow less than body text at the largest sizes. */
const MAX_HEADING_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode => {
  const palette = usePalette();
  const { isLatinScript } = LANGUAGE_DEFINITIONS[useLanguage()];
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_HEADING_SCALE : undefined
      }
      style={[
        getTextStyle(variant, isLatinScript),
        { color: palette[color], flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
};
