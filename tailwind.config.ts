import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { PALETTES, RADII } from './src/theme/tokens';

export default {
  content: {
    relative: true,
    files: ['./{app,src}/**/*.tsx', '!./src/**/*.test.tsx'],
  },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeScope sets these variables from the active palette.
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]),
      ),
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
