import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useTextStyle } from '@/hooks/useTextStyle';
import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';
import { type TextVariant } from '@/theme/typography';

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
  children,
  ...textProps
}: AppTextProps): ReactNode => {
  const palette = usePalette();
  const textStyle = useTextStyle(
    variant,
    typeof children === 'string' ? children : undefined,
  );
  return (
    <Text
      // By default iOS wraps Korean inside words.
      lineBreakStrategyIOS="hangul-word"
      style={[
        textStyle,
        { color: palette[color], flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
};
