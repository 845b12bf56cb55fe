import { createRange } from '@/helpers/math';

import {
  findObjectByColor,
  MIN_OBJECT_AREA,
  type PersonColors,
} from './personColors';
import { getRow, MIN_SHOULDER_DEPTH, type Scene } from './scene';
import type { Segmentation } from './segmentation';
import { getSideStrips, STRIP_WIDTH } from './sideStrips';

/** A shorter run of silhouette pixels in a column is a strand of hair. */
const MIN_RUN_OFFSETS = [0, 1, 2];

/**
 * The top of a sofa, a shelf or a headboard, by its depth and its slope toward the frame's side.
 * Hair is steep beside the eyes. The top of the head and the shoulders are flatter, but never level.
 */
const FURNITURE_EDGES = [
  { minDepth: -0.5, maxDepth: MIN_SHOULDER_DEPTH, maxSlope: 0.5 },
  { minDepth: -Infinity, maxDepth: 0.65, maxSlope: 0.1 },
];

/** Stray hair ends within this height above a traced crown. */
const CROWN_MARGIN = 0.1;

/** `columns` runs inward from a side of the frame. */
const hasFurnitureEdge = (
  { frame, eyeCenter, eyeToChin }: Scene,
  { rowCount, foreground, silhouette }: Segmentation,
  columns: number[],
): boolean => {
  const findTopRow = (column: number): number =>
    createRange(rowCount).find((row) =>
      MIN_RUN_OFFSETS.map(
        (offset) => (row + offset) * frame.width + column,
      ).every((index) => silhouette[index] && foreground[index]),
    ) ?? rowCount;
  const outerRow = findTopRow(columns[0]!);
  const innerRow = findTopRow(columns.at(-1)!);
  const depth = (outerRow - eyeCenter.y) / eyeToChin;
  const slope = (outerRow - innerRow) / columns.length;
  return (
    innerRow > 0 &&
    outerRow < rowCount &&
    FURNITURE_EDGES.some(
      ({ minDepth, maxDepth, maxSlope }) =>
        depth >= minDepth && depth <= maxDepth && slope <= maxSlope,
    )
  );
};

/** Returns the silhouette's pixel indexes in `columns` if they are an object, and otherwise none. */
const findSideObject = (
  scene: Scene,
  segmentation: Segmentation,
  { hair, clothes }: PersonColors,
  columns: number[],
): number[] => {
  const { frame, eyeToChin } = scene;
  const { rowCount, foreground, silhouette } = segmentation;
  const indexes = createRange(rowCount)
    .flatMap((row) => columns.map((column) => row * frame.width + column))
    .filter((index) => silhouette[index] && foreground[index]);
  if (indexes.length < MIN_OBJECT_AREA * eyeToChin ** 2) return [];
  // Hair whose crown is inside the frame cannot fill a top corner.
  const fillsCorner =
    scene.isCrownTraced && scene.crownY > 0 && indexes[0] === columns[0];
  if (fillsCorner || hasFurnitureEdge(scene, segmentation, columns))
    return indexes;

  const hairAndClothes = [...hair, ...clothes];
  const firstShoulderIndex = getRow(scene, MIN_SHOULDER_DEPTH) * frame.width;
  return findObjectByColor(scene, indexes, (index) =>
    index < firstShoulderIndex ? hair : hairAndClothes,
  );
};

/** Returns the silhouette's pixel indexes above the crown if they run off the top of the frame. */
const findTopObject = (
  { frame, eyeToChin, crownY, isCrownTraced }: Scene,
  { silhouette }: Segmentation,
): number[] => {
  const rowCount = Math.floor(crownY - CROWN_MARGIN * eyeToChin);
  if (!isCrownTraced || rowCount < 1) return [];
  const indexes = createRange(rowCount * frame.width).filter(
    (index) => silhouette[index],
  );
  const topRowCount = indexes.filter((index) => index < frame.width).length;
  return topRowCount >= STRIP_WIDTH * eyeToChin ? indexes : [];
};

/** Returns the pixel indexes of each object that joins the person's silhouette and runs off the frame. */
export const findAttachedObjects = (
  scene: Scene,
  segmentation: Segmentation,
  person: PersonColors,
): number[][] =>
  [
    ...getSideStrips(scene).map((columns) =>
      findSideObject(scene, segmentation, person, columns),
    ),
    findTopObject(scene, segmentation),
  ].filter((indexes) => indexes.length > 0);
