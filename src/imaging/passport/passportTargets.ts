/** An ICAO 9303 TD3 data page, in millimeters. */
export const PAGE_WIDTH_MM = 125;
export const PAGE_HEIGHT_MM = 88;

export const PASSPORT_ASPECT = PAGE_WIDTH_MM / PAGE_HEIGHT_MM;

export const PASSPORT_OUTPUT_LONG_SIDE = 1600;

/** `PassportAdjust.brightness` ranges from `-MAX_BRIGHTNESS` to `MAX_BRIGHTNESS`. */
export const MAX_BRIGHTNESS = 30;

/** The shortest valid side of the corner quadrilateral, in source pixels. */
export const MIN_SIDE_LENGTH = 100;
