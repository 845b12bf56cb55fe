import { createRange } from '@/helpers/math';

import type { Color } from '../pixelColor';
import { isEdge, MIN_EDGE_STRENGTH, MIN_OBJECT_SIZE } from './detachedObjects';
import { closeLuma, findComponents, getPixelBounds } from './masks';
import { findObjectByColor, type PersonColors } from './personColors';
import { type Findings, getHeadHalfWidth, getRow, type Scene } from './scene';
import {
  type Classification,
  classifyPixels,
  type Segmentation,
} from './segmentation';
import { getSideStrips } from './sideStrips';

/** The rows of the frame beside the jaw and the neck. Indexes count from its first row. */
interface NeckBand extends Classification {
  firstRow: number;
  rowCount: number;
}

/** From the nose to the base of the neck. */
const BAND_DEPTHS = { min: 0.4, max: 1.3 };

/** Relaxed shoulders slope by 0.25 or more. A raised one can be level, but not both above the chin. */
const MAX_LEVEL_SLOPE = 0.1;
const CHIN_DEPTH = 1;

/** An edge completes within this many rows. */
const EDGE_HEIGHT = 2;

/** A fragment of a light shirt's outline is more elongated than this, or begins below the chin. */
const MAX_SHAPE_ASPECT_RATIO = 2;

/** Hair that reaches the shoulders covers these points beside the jaw, which an ear does not. */
const LONG_HAIR = { offset: 0.75, depths: [0.4, 0.55, 0.7] };

const classifyBand = (scene: Scene, background: Color): NeckBand => {
  const { data, width } = scene.frame;
  const firstRow = getRow(scene, BAND_DEPTHS.min);
  const rowCount = getRow(scene, BAND_DEPTHS.max) - firstRow;
  const pixels = {
    data: data.subarray(firstRow * width * 4),
    width,
    height: rowCount,
  };
  return { ...classifyPixels(pixels, background), firstRow, rowCount };
};

/** Returns the pixel indexes of the edge at which the background ends in `columns`, if it is level. */
const findLevelEdge = (
  scene: Scene,
  { luma, foreground, rowCount }: NeckBand,
  columns: number[],
): number[] => {
  const { width } = scene.frame;
  const rows = createRange(rowCount - EDGE_HEIGHT);
  const edgeRows = columns.map((column) =>
    foreground[column]
      ? -1
      : rows.findIndex(
          (row) =>
            Math.abs(
              luma[row * width + column]! -
                luma[(row + EDGE_HEIGHT) * width + column]!,
            ) >= MIN_EDGE_STRENGTH,
        ),
  );
  const isLevel =
    !edgeRows.includes(-1) &&
    Math.max(...edgeRows) - Math.min(...edgeRows) <=
      MAX_LEVEL_SLOPE * columns.length;
  return isLevel
    ? columns.map((column, position) => edgeRows[position]! * width + column)
    : [];
};

/** Returns the pixel indexes of each shape that the background separates from the head and the body. */
const findEnclosedShapes = (
  scene: Scene,
  { luma, foreground, firstRow, rowCount }: NeckBand,
): number[][] => {
  const { frame, eyeCenter, eyeToChin } = scene;
  const lumaWithoutLines = closeLuma(luma, frame.width);
  const shapes = foreground.map((value, index) =>
    value || isEdge(lumaWithoutLines, frame.width, index) ? 1 : 0,
  );
  const headHalfWidth = getHeadHalfWidth(scene, firstRow);
  return findComponents(shapes, frame.width).filter((component) => {
    const { left, top, width, height } = getPixelBounds(component, frame.width);
    return (
      top > 0 &&
      firstRow + top < getRow(scene, CHIN_DEPTH) &&
      top + height < rowCount &&
      (left + width < eyeCenter.x - headHalfWidth ||
        left > eyeCenter.x + headHalfWidth) &&
      Math.max(width, height) <=
        MAX_SHAPE_ASPECT_RATIO * Math.min(width, height) &&
      Math.hypot(width, height) >= MIN_OBJECT_SIZE * eyeToChin
    );
  });
};

/** Returns whether hair hangs beside the jaw, on the side of `columns`. */
const hasLongHair = (
  scene: Scene,
  { foreground }: Segmentation,
  columns: number[],
): boolean => {
  const { frame, eyeCenter, eyeToChin } = scene;
  const step = Math.sign(columns[0]! - eyeCenter.x);
  const x = Math.round(eyeCenter.x + step * LONG_HAIR.offset * eyeToChin);
  return LONG_HAIR.depths.every(
    (depth) => foreground[getRow(scene, depth) * frame.width + x],
  );
};

/** Looks beside the neck for what cannot be hair or clothes. */
export const inspectNeckBand = (
  scene: Scene,
  segmentation: Segmentation,
  { hair, clothes, chest }: PersonColors,
): Findings => {
  const { width } = scene.frame;
  const band = classifyBand(scene, segmentation.background);
  const strips = getSideStrips(scene);
  const toFrameIndexes = (indexes: number[]): number[] =>
    indexes.map((index) => band.firstRow * width + index);
  const findOtherColor = (columns: number[], palette: Color[]): number[] => {
    const indexes = createRange(band.rowCount)
      .flatMap((row) => columns.map((column) => row * width + column))
      .filter((index) => band.foreground[index]);
    return findObjectByColor(scene, toFrameIndexes(indexes), () => palette);
  };

  const coloredObjects = strips
    .map((columns) => findOtherColor(columns, [...hair, ...clothes]))
    .filter((indexes) => indexes.length > 0);
  // A color that the chest lacks is a sleeve or a low object.
  const differsFromChest = (columns: number[]): boolean =>
    findOtherColor(
      columns,
      hasLongHair(scene, segmentation, columns) ? [...chest, ...hair] : chest,
    ).length > 0;

  const levelEdges = strips
    .map((columns) => toFrameIndexes(findLevelEdge(scene, band, columns)))
    .filter((indexes) => indexes.length > 0);
  const firstChinIndex = getRow(scene, CHIN_DEPTH) * width;
  const highEdges = levelEdges.filter(([index]) => index! < firstChinIndex);
  return {
    objects: [
      ...findEnclosedShapes(scene, band).map(toFrameIndexes),
      ...coloredObjects,
      ...(highEdges.length === 2 ? [highEdges.flat()] : []),
    ],
    isAmbiguous: levelEdges.length > 0 || strips.some(differsFromChest),
  };
};
