import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Portal, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { ColorSchemeContext } from '@/hooks/useTheme';
import { createPaperTheme } from '@/theme/paperTheme';
import { type ColorScheme, PALETTES } from '@/theme/tokens';

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Applies a scheme to Tailwind's colors, Paper and the status bar. Scopes can nest. */
export const ThemeScope = ({
  scheme,
  children,
}: ThemeScopeProps): ReactNode => {
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(scheme, isMotionReduced),
    [scheme, isMotionReduced],
  );
  const colorVariables = useMemo(() => vars(PALETTES[scheme]), [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={colorVariables}>
        <ThemeProvider theme={paperTheme}>
          <Portal.Host>{children}</Portal.Host>
        </ThemeProvider>
      </View>
    </ColorSchemeContext>
  );
};
