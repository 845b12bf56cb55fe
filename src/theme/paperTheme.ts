import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColorScheme, OVERLAY_COLORS, PALETTES } from './tokens';

export const createPaperTheme = (
  scheme: ColorScheme,
  isMotionReduced: boolean,
): MD3Theme => {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      error: palette.error,
      backdrop: OVERLAY_COLORS.scrim,
    },
  };
};
