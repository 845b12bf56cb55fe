/** The design tokens. The Paper theme and Tailwind both read this file. */

const LIGHT_PALETTE = {
  background: '#F5F5F3',
  surface: '#FFFFFF',
  raised: '#EAEAE7',
  text: '#171717',
  muted: '#57574F',
  primary: '#066A48',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF3E8',
  warning: '#854A08',
  warningContainer: '#FDF0CF',
  error: '#B01C1C',
  onError: '#FFFFFF',
  errorContainer: '#FDE5E3',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  background: '#0A0A0A',
  surface: '#171717',
  raised: '#262626',
  text: '#FAFAFA',
  muted: '#A8A8A8',
  primary: '#3DDC97',
  onPrimary: '#04281A',
  primaryContainer: '#0F2E22',
  warning: '#FBBF24',
  warningContainer: '#33260A',
  error: '#FCA5A5',
  onError: '#3B1414',
  errorContainer: '#3B1414',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** Colors drawn over photos. They do not follow the theme. */
export const OVERLAY_COLORS = {
  stroke: '#FFFFFF',
  strokeShadow: 'rgba(0, 0, 0, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  label: '#262626',
  band: 'rgba(61, 220, 151, 0.32)',
  accent: DARK_PALETTE.primary,
  warning: DARK_PALETTE.warning,
  paper: '#FFFFFF',
  paperEdge: 'rgba(0, 0, 0, 0.1)',
  paperShadow: '0 4px 16px rgba(0, 0, 0, 0.14)',
};

export const RADII = { card: 20, button: 16, image: 12 };

export const MIN_TOUCH_TARGET = 48;
