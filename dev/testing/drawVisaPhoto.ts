import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { checkVisaQuality } from '@/imaging/checks/checkVisaQuality';
import { VISA_OUTPUT_SIZE } from '@/imaging/visa/visaTargets';
import type { CheckResult, CheckTopic } from '@/types/checks';
import type { HeadGeometry } from '@/types/visa';

import { createPaint } from './drawImage';
import {
  type DrawnPortrait,
  drawPortrait,
  type PortraitOptions,
} from './drawPortrait';
import { graphics } from './graphics';

/** From light to dark; the last is tone 10 of the Monk scale. */
export const SKIN_COLORS = ['#ecc0a4', '#a07050', '#604134', '#292420'];

export const EYE_CENTERS = [
  { x: 153, y: 250 },
  { x: 247, y: 250 },
];

/** Draws an output photo at the default framing: crown at y = 76, chin at y = 424, skin from x = 91 to 309. */
export const drawVisaPhoto = (options: PortraitOptions = {}): DrawnPortrait =>
  drawPortrait({
    size: VISA_OUTPUT_SIZE,
    eyeCenter: { x: 200, y: 250 },
    eyeToChin: 174,
    ...options,
  });

export const createRectDrawer =
  (color: string, x: number, y: number, width: number, height: number) =>
  (canvas: SkCanvas): void =>
    canvas.drawRect({ x, y, width, height }, createPaint(color));

/** Runs the quality checks. Returns the warning of each topic, or its status when it has none. */
export const getOutcomes = async (
  image: SkImage,
  head: HeadGeometry | null,
  enlargement = 0.5,
): Promise<Partial<Record<CheckTopic, string>>> => {
  const results = await checkVisaQuality(graphics, image, {
    head,
    enlargement,
  });
  const getOutcome = (result: CheckResult): string =>
    result.status === 'warning' ? result.warning : result.status;
  return Object.fromEntries(
    results.map((result) => [result.topic, getOutcome(result)]),
  );
};
