import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ApprovalToast } from '@/components/paywall/ApprovalToast';
import { ToastProvider } from '@/components/ToastProvider';
import { useActiveScheme } from '@/hooks/useTheme';
import { PALETTES } from '@/theme/tokens';

export const RootStack = (): ReactNode => {
  const scheme = useActiveScheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: PALETTES[scheme].background },
    };
  }, [scheme]);
  const modalAnimation = isMotionReduced ? 'fade' : 'slide_from_bottom';

  return (
    <ThemeProvider value={navigationTheme}>
      <ToastProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'default',
          }}
        >
          <Stack.Screen name="index" />
          <Stack.Screen
            name="source"
            options={{ presentation: 'transparentModal', animation: 'fade' }}
          />
          <Stack.Screen name="camera" options={{ animation: modalAnimation }} />
          <Stack.Screen
            name="paywall"
            options={{ animation: modalAnimation }}
          />
          {/* On iOS 26 the back swipe spans the whole screen and would conflict with editor drags. */}
          <Stack.Screen
            name="editor/[id]"
            options={{ gestureEnabled: false }}
          />
        </Stack>
        <ApprovalToast />
      </ToastProvider>
    </ThemeProvider>
  );
};
