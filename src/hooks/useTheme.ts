import { createContext, use } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/theme/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useActiveScheme = (): ColorScheme => use(ColorSchemeContext);

export const usePalette = (): Palette => PALETTES[useActiveScheme()];
