import { TONES } from '@/components/tones';

import { type ColorName, OVERLAY_COLORS, PALETTES } from './tokens';

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;

/** The text and icon colors that the components draw on each background. */
const FOREGROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  background: ['text', 'muted', 'primary'],
  surface: ['text', 'muted', 'primary', 'warning', 'error'],
  // Tonal and disabled buttons, camera controls and the toast of the dark theme.
  raised: ['text', 'muted', 'primary', 'warning', 'error'],
  primary: ['onPrimary'],
  error: ['onError'],
};

const COLOR_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ...Object.entries(FOREGROUNDS).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground): [ColorName, ColorName] => [
      foreground,
      background as ColorName,
    ]),
  ),
  // A pill has its tone's color; a notice has body text and may have a text button.
  ...Object.values(TONES).flatMap(({ content, container }) =>
    [...new Set<ColorName>([content, 'text', 'primary'])].map(
      (foreground): [ColorName, ColorName] => [foreground, container],
    ),
  ),
];

/** WCAG's relative luminance of a `#RRGGBB` color. */
const getLuminance = (color: string): number => {
  const getLinearChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getLinearChannel(1) +
    0.7152 * getLinearChannel(3) +
    0.0722 * getLinearChannel(5)
  );
};

const getContrastRatio = (first: string, second: string): number => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe('getContrastRatio', () => {
  it.each([
    ['#000000', 21],
    ['#767676', 4.54],
  ])('of %s on white is %d', (color, expected) => {
    expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected, 2);
  });
});

describe.each(Object.entries(PALETTES))('the %s theme', (_scheme, palette) => {
  it.each(COLOR_PAIRS)(
    'has a contrast ratio of at least 4.5 for %s on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

describe('OVERLAY_COLORS.label', () => {
  it.each([
    ['GuideLabel', OVERLAY_COLORS.stroke],
    ['CountdownBadge', PALETTES.dark.text],
  ])('has a contrast ratio of at least 4.5 for %s', (_label, color) => {
    expect(
      getContrastRatio(color, OVERLAY_COLORS.label),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
