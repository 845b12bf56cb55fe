import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange } from '@/helpers/math';
import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import type { Graphics } from '@/types/graphics';

import { drawMrz, STANDARD_STYLE } from './drawMrz';
import { CLIP_OP_INTERSECT, drawSpot, fillPolygons, withPaint } from './paint';
import type { Random } from './random';

const PAGE_RECT = { x: 0, y: 0, width: PAGE_WIDTH_MM, height: PAGE_HEIGHT_MM };
const PORTRAIT_RECT = { x: 6, y: 16, width: 32, height: 43 };

/** The printed fields as `[x, y, scale]`, in page millimeters: the heading, then the holder's data. */
const FIELD_LAYOUTS = [
  [8, 6, 1.4],
  [45, 19, 0.8],
  [45, 28, 0.8],
  [45, 37, 0.8],
  [45, 46, 0.8],
  [45, 55, 0.8],
  [92, 19, 0.8],
] as const;

const createTint = (random: Random, min: number, max: number): string =>
  `hsl(${random.nextInteger(0, 359)}, ${random.nextInteger(5, 50)}%, ${random.nextInteger(min, max)}%)`;

/** Draws a family of thin sine waves from `topMm` to the page's bottom. */
const drawGuilloche = (
  graphics: Graphics,
  canvas: SkCanvas,
  random: Random,
  topMm: number,
): void => {
  const amplitude = random.nextFloat(0.5, 4);
  const frequency = random.nextFloat(0.1, 0.7);
  const spacing = random.nextFloat(1, 5);
  const thickness = random.nextFloat(0.06, 0.25);
  const waves = [];
  for (let y = topMm; y < PAGE_HEIGHT_MM; y += spacing) {
    const wave = createRange(64).map((index) => ({
      x: 2 * index,
      y: y + amplitude * Math.sin(2 * index * frequency + y),
    }));
    const lowerEdge = wave.map(({ x, y }) => ({ x, y: y + thickness }));
    waves.push([...wave, ...lowerEdge.reverse()]);
  }
  fillPolygons(graphics, canvas, waves, createTint(random, 55, 85));
};

/** Draws tinted paper with security printing from `topMm` down, in page millimeters. */
export const drawPaper = (
  graphics: Graphics,
  canvas: SkCanvas,
  random: Random,
  topMm = 0,
): void => {
  canvas.save();
  canvas.clipRect(PAGE_RECT, CLIP_OP_INTERSECT, true);
  canvas.drawColor(graphics.Skia.Color(createTint(random, 80, 94)));
  drawSpot(graphics, canvas, {
    center: { x: random.nextFloat(0, PAGE_WIDTH_MM), y: PAGE_HEIGHT_MM },
    radiusX: random.nextFloat(5, 40),
    radiusY: random.nextFloat(15, 60),
    coreFraction: random.nextFloat(0, 0.99),
    color: createTint(random, 65, 90),
  });
  for (let count = random.nextInteger(0, 2); count > 0; count--) {
    drawGuilloche(graphics, canvas, random, topMm);
  }
  canvas.restore();
};

/** Draws a data page of 125 × 88 units, one per millimeter, whose MRZ is `lines`. */
export const drawPassportPage = (
  graphics: Graphics,
  canvas: SkCanvas,
  lines: string[],
  random: Random,
  style = STANDARD_STYLE,
): void => {
  drawPaper(graphics, canvas, random);
  withPaint(graphics, createTint(random, 70, 90), (paint) =>
    canvas.drawRect(PORTRAIT_RECT, paint),
  );
  withPaint(graphics, createTint(random, 20, 50), (paint) => {
    canvas.drawOval({ x: 13, y: 21, width: 18, height: 25 }, paint);
    canvas.drawRect({ x: 9, y: 49, width: 26, height: 10 }, paint);
  });
  const words = ['PASSPORT SPECIMEN', ...lines.join('').match(/\w{2,9}/g)!];
  FIELD_LAYOUTS.forEach(([x, y, scale], index) => {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    drawMrz(graphics, canvas, [words[index % words.length]!], {
      ...STANDARD_STYLE,
      font: 'liberationSans',
      originMm: { x: 0, y: 0 },
    });
    canvas.restore();
  });
  drawMrz(graphics, canvas, lines, style);
};
