import { isCoveringEdge } from './coveringEdge';
import {
  closeLuma,
  dilateMask,
  erodeMask,
  findComponents,
  getPixelBounds,
  invertMask,
  type Mask,
} from './masks';
import { type Findings, getRow, type Scene } from './scene';
import type { Segmentation } from './segmentation';

/** Distances from the silhouette that its blurred outline and loose strands of hair reach. */
export const MARGINS = { outline: 0.14, strands: 0.41 };

/** Shoulders in a light shirt can reach this depth. */
const MAX_DEPTH = 0.6;

/** The second difference of luma over `EDGE_DISTANCE` pixels, to which a gradient of light adds nothing. */
const EDGE_DISTANCE = 3;
export const MIN_EDGE_STRENGTH = 20;

/**
 * How much darker than both its sides a line is. A faint line counts only when it runs off the frame,
 * as a joint between tiles does and a crease in a sheet rarely does.
 */
const MIN_LINE_CONTRAST = { faint: 6, strong: 25 };

/** Diagonals. A nail or a stain is under 3.5 cm; a shape that runs off the frame may show less. */
export const MIN_OBJECT_SIZE = 0.3;
const MIN_CROPPED_SHAPE_SIZE = 0.2;

/** Returns the pixels above the shoulders that are at least `margin` from the solid part of the silhouette. */
export const findClearPixels = (
  scene: Scene,
  { silhouette }: Segmentation,
  margin: number,
): Mask => {
  const { width } = scene.frame;
  const solid = erodeMask(silhouette, width, 1);
  const radius = Math.round(margin * scene.eyeToChin);
  return invertMask(
    dilateMask(solid, width, radius).subarray(
      0,
      getRow(scene, MAX_DEPTH) * width,
    ),
  );
};

export const isEdge = (
  luma: Uint8Array,
  width: number,
  index: number,
): boolean => {
  const x = index % width;
  const rowOffset = EDGE_DISTANCE * width;
  const center = 2 * luma[index]!;
  return (
    (x >= EDGE_DISTANCE &&
      x < width - EDGE_DISTANCE &&
      Math.abs(
        center - luma[index - EDGE_DISTANCE]! - luma[index + EDGE_DISTANCE]!,
      ) >= MIN_EDGE_STRENGTH) ||
    (index >= rowOffset &&
      index + rowOffset < luma.length &&
      Math.abs(center - luma[index - rowOffset]! - luma[index + rowOffset]!) >=
        MIN_EDGE_STRENGTH)
  );
};

/** Looks for objects, lines and patterns that lie clear of the person. */
export const inspectDetachedShapes = (
  scene: Scene,
  segmentation: Segmentation,
): Findings => {
  const { width } = scene.frame;
  const { luma, foreground } = segmentation;
  const outsideOutline = findClearPixels(scene, segmentation, MARGINS.outline);
  const outsideStrands = findClearPixels(scene, segmentation, MARGINS.strands);
  const lumaWithoutLines = closeLuma(luma, width);
  const getLineContrast = (index: number): number =>
    lumaWithoutLines[index]! - luma[index]!;
  const isOnBorder = (index: number): boolean =>
    index < width || index % width === 0 || index % width === width - 1;

  const shapes = new Uint8Array(outsideOutline.length);
  const shapesAndLines = new Uint8Array(outsideOutline.length);
  for (let index = 0; index < outsideOutline.length; index++) {
    if (!outsideOutline[index]) continue;
    const isLine = getLineContrast(index) >= MIN_LINE_CONTRAST.faint;
    const isShape =
      (foreground[index] && !isLine) || isEdge(lumaWithoutLines, width, index);
    if (isShape) shapes[index] = 1;
    if (isShape || isLine) shapesAndLines[index] = 1;
  }

  const findLargeComponents = (
    mask: Mask,
    minCroppedSize: number,
  ): number[][] =>
    findComponents(mask, width).filter((component) => {
      const bounds = getPixelBounds(component, width);
      const minSize = component.some(isOnBorder)
        ? minCroppedSize
        : MIN_OBJECT_SIZE;
      // A source's outermost row is often darker than the rest.
      return (
        Math.hypot(bounds.width, bounds.height) >= minSize * scene.eyeToChin &&
        !component.every(isOnBorder)
      );
    });
  const isBackgroundLine = (index: number): boolean =>
    outsideStrands[index] === 1 &&
    (isOnBorder(index) || getLineContrast(index) >= MIN_LINE_CONTRAST.strong);
  const components = [
    ...findLargeComponents(shapes, MIN_CROPPED_SHAPE_SIZE),
    ...findLargeComponents(shapesAndLines, MIN_OBJECT_SIZE).filter(
      (component) => component.some(isBackgroundLine),
    ),
  ];
  return {
    objects: components.filter(
      (indexes) => !isCoveringEdge(scene, outsideStrands, indexes),
    ),
    isAmbiguous: components.length > 0,
  };
};
