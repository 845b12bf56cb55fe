import type { SkCanvas } from '@shopify/react-native-skia';

import {
  COLUMN_PITCH_MM,
  LAST_COLUMN,
  ROW_SPACING_MM,
} from '@/imaging/passport/mrz/mrzGeometry';
import type { Point } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import GLYPHS from './glyphs.json';
import { fillPolygons } from './paint';
import type { Random } from './random';

/** How an issuer prints its MRZ. Lengths without a unit are fractions of the pitch. */
export interface MrzStyle {
  font: keyof typeof GLYPHS;
  color: string;
  /** Added to each side of a stroke, which is 0.14 wide. */
  strokeOffset: number;
  scaleX: number;
  scaleY: number;
  /** The size of `<`, which differs most between cuts of the font. */
  fillerScale: number;
  /** The amplitude of a smooth distortion, different for each character, that imitates another cut of the font. */
  distortion: number;
  distortionPhase: number;
  /** The center of the first character, from the page's top-left. */
  originMm: Point;
  rowSpacingMm: number;
  /** How far the middle of a row lies below its ends. */
  bowMm: number;
}

export const STANDARD_STYLE: MrzStyle = {
  font: 'ocrB',
  color: '#1a1a1a',
  strokeOffset: 0,
  scaleX: 1,
  scaleY: 1,
  fillerScale: 1,
  distortion: 0,
  distortionPhase: 0,
  originMm: { x: 7.9, y: 72.9 },
  rowSpacingMm: ROW_SPACING_MM,
  bowMm: 0,
};

/** The units of glyphs.json per pitch. */
const GLYPH_UNITS = 100;

export const createRandomStyle = (random: Random): MrzStyle => {
  const scale = random.nextFloat(0.9, 1.06);
  return {
    font: random.nextItem(['ocrB', 'ocrBSharp'] as const),
    color: `hsl(${random.nextInteger(0, 359)}, 10%, ${random.nextInteger(5, 35)}%)`,
    strokeOffset: random.nextFloat(-0.025, 0.04),
    scaleX: scale + random.nextOffset(0.04),
    scaleY: scale + random.nextOffset(0.04),
    fillerScale: random.nextFloat(0.8, 1.05),
    distortion: random.nextFloat(0, 0.025),
    distortionPhase: random.nextFloat(0, 1000),
    originMm: { x: random.nextFloat(6, 9), y: random.nextFloat(72, 75) },
    rowSpacingMm: random.nextFloat(5.6, 7),
    bowMm: random.nextOffset(0.5),
  };
};

/** Returns the center of a character in page millimeters. */
export const getCharacterCenter = (
  { originMm, rowSpacingMm, bowMm }: MrzStyle,
  row: number,
  column: number,
): Point => ({
  x: originMm.x + column * COLUMN_PITCH_MM,
  y:
    originMm.y +
    row * rowSpacingMm +
    bowMm * Math.sin((Math.PI * column) / LAST_COLUMN),
});

const parsePolygon = (text: string): Point[] =>
  text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map((value) => Number(value) / GLYPH_UNITS);
    return { x: x!, y: y! };
  });

/** Moves each vertex of a clockwise `polygon` outward by `distance`. */
const offsetPolygon = (polygon: Point[], distance: number): Point[] =>
  polygon.map(({ x, y }, index) => {
    const previous = polygon.at(index - 1)!;
    const next = polygon[(index + 1) % polygon.length]!;
    const tangent = { x: next.x - previous.x, y: next.y - previous.y };
    const scale = distance / Math.hypot(tangent.x, tangent.y);
    return { x: x + scale * tangent.y, y: y - scale * tangent.x };
  });

/** Returns the outline of `character` in page millimeters; none for a space. */
export const getGlyphPolygons = (
  style: MrzStyle,
  character: string,
  center: Point,
): Point[][] => {
  const glyphs: Record<string, string[]> = GLYPHS[style.font];
  const phase = style.distortionPhase * character.charCodeAt(0);
  // Sine waves along both axes, with a period of about one and a half characters.
  const getDisplacement = ({ x, y }: Point, axis: number): number =>
    style.distortion *
    (Math.sin(4 * x + (axis + 1) * phase) +
      Math.sin(4 * y + (axis + 3) * phase));
  const sizeMm = COLUMN_PITCH_MM * (character === '<' ? style.fillerScale : 1);
  const toPage = (point: Point): Point => ({
    x: center.x + sizeMm * style.scaleX * (point.x + getDisplacement(point, 0)),
    y: center.y + sizeMm * style.scaleY * (point.y + getDisplacement(point, 1)),
  });
  return (glyphs[character] ?? []).map((text) =>
    offsetPolygon(parsePolygon(text), style.strokeOffset).map(toPage),
  );
};

/** Draws any number of `lines` of any length, in page millimeters. */
export const drawMrz = (
  graphics: Graphics,
  canvas: SkCanvas,
  lines: string[],
  style = STANDARD_STYLE,
): void =>
  fillPolygons(
    graphics,
    canvas,
    lines.flatMap((line, row) =>
      [...line].flatMap((character, column) =>
        getGlyphPolygons(
          style,
          character,
          getCharacterCenter(style, row, column),
        ),
      ),
    ),
    style.color,
  );
