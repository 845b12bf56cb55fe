export type ColorSpace = 'srgb' | 'display-p3';
