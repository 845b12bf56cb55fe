import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { toRadians } from '@/helpers/math';
import type { Point, Size } from '@/types/geometry';
import type { DetectedFace, HeadGeometry } from '@/types/visa';

import { createPaint, drawImage } from './drawImage';

export interface PortraitOptions {
  size?: Size;
  eyeCenter?: Point;
  eyeToChin?: number;
  rollDeg?: number;
  /** Eyes to crown, as a multiple of `eyeToChin`. */
  crownHeight?: number;
  /** `bun` is a narrow knot on short hair; `full` is one dome, also used for a covering. */
  hairstyle?: 'full' | 'bun' | 'bald';
  /** Of a `full` hairstyle, as a multiple of `eyeToChin`. */
  hairWidth?: number;
  /** Eyes to hairline, as a multiple of `eyeToChin`. */
  hairlineHeight?: number;
  hairColor?: string;
  skinColor?: string;
  wallColor?: string;
  drawBackground?: (canvas: SkCanvas) => void;
}

export interface DrawnPortrait {
  image: SkImage;
  size: Size;
  /** What a perfect face detector would report. */
  face: DetectedFace;
  /** What a perfect `detectHeads` would report. */
  head: HeadGeometry;
}

/** Axis to the center of an eye, as a multiple of `eyeToChin`. */
const EYE_OFFSET = 0.27;

/** Draws a schematic head with known landmarks. */
export const drawPortrait = ({
  size = { width: 900, height: 1200 },
  eyeCenter = { x: 450, y: 560 },
  eyeToChin = 200,
  rollDeg = 0,
  crownHeight = 1,
  hairstyle = 'full',
  hairWidth = 1.55,
  hairlineHeight = 0.65,
  hairColor = '#33231d',
  skinColor = '#dba37e',
  wallColor = '#e8e7e3',
  drawBackground,
}: PortraitOptions = {}): DrawnPortrait => {
  const image = drawImage(size, wallColor, (canvas) => {
    drawBackground?.(canvas);
    canvas.translate(eyeCenter.x, eyeCenter.y);
    canvas.rotate(rollDeg, 0, 0);
    canvas.scale(eyeToChin, eyeToChin);
    const drawOval = (
      color: string,
      width: number,
      top: number,
      bottom: number,
      centerX = 0,
    ) =>
      canvas.drawOval(
        { x: centerX - width / 2, y: top, width, height: bottom - top },
        createPaint(color),
      );
    drawOval(skinColor, 0.85, 0, 2);
    drawOval('#2f5563', 3.6, 1.2, 5);
    if (hairstyle === 'full') drawOval(hairColor, hairWidth, -crownHeight, 0.7);
    if (hairstyle === 'bun') {
      drawOval(hairColor, 1.5, -0.95, 0.6);
      drawOval(hairColor, 0.8, -crownHeight, -0.7);
    }
    drawOval(
      skinColor,
      1.25,
      hairstyle === 'bald' ? -crownHeight : -hairlineHeight,
      1,
    );
    for (const centerX of [-EYE_OFFSET, EYE_OFFSET]) {
      drawOval('#f2efe9', 0.21, -0.045, 0.045, centerX);
      drawOval('#2a1c14', 0.08, -0.04, 0.04, centerX);
    }
  });

  const roll = toRadians(rollDeg);
  const toSource = (x: number, y: number): Point => ({
    x: eyeCenter.x + eyeToChin * (x * Math.cos(roll) - y * Math.sin(roll)),
    y: eyeCenter.y + eyeToChin * (x * Math.sin(roll) + y * Math.cos(roll)),
  });
  const face: DetectedFace = {
    box: {
      left: eyeCenter.x - 0.75 * eyeToChin,
      top: eyeCenter.y - 0.5 * eyeToChin,
      width: 1.5 * eyeToChin,
      height: 1.5 * eyeToChin,
    },
    eyes: [toSource(-EYE_OFFSET, 0), toSource(EYE_OFFSET, 0)],
    chin: toSource(0, 1),
    yawDeg: 0,
    pitchDeg: 0,
  };
  const head: HeadGeometry = {
    crown: toSource(0, -crownHeight),
    crownStatus: 'traced',
    eyeCenter,
    chin: toSource(0, 1),
    sides: [toSource(-hairWidth / 2, 0), toSource(hairWidth / 2, 0)],
    rollDeg,
    yawDeg: 0,
    pitchDeg: 0,
  };
  return { image, size, face, head };
};
