import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { toRadians } from '@/helpers/math';
import { getRectCorners, mapQuad } from '@/imaging/geometry';
import { createHomography } from '@/imaging/passport/homography';
import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import { withDisposal } from '@/imaging/raster';
import type { Point, Quad, Rect, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { type CameraPose, createProjection } from './projection';

/** The rest of an open passport. Lengths are millimeters. */
export interface Booklet {
  coverColor: string;
  /** How far the cover extends beyond the pages. */
  coverMargin: number;
  facingColor: string;
  /** The facing page's angle to the table; 0 lies flat. */
  facingAngleDeg: number;
  /** The opacity of the shadow in the fold, from 0 to 1. */
  foldOpacity: number;
  /** The largest height of the data page above its corners. */
  bow: number;
}

export interface Scene extends CameraPose {
  size: Size;
  tableColor: string;
  booklet?: Booklet;
  /** The center of a thumb's tip, in page millimeters. The thumb points toward the page's top. */
  thumb?: Point & { color: string };
}

export interface ScenePhoto {
  /** The caller disposes it. */
  image: SkImage;
  /** The data page's corners, clockwise from its own top-left. */
  corners: Quad;
}

const PAGE_RECT: Rect = {
  left: 0,
  top: 0,
  width: PAGE_WIDTH_MM,
  height: PAGE_HEIGHT_MM,
};

/** A bowed page is drawn as flat strips of this height, in millimeters. */
const STRIP_HEIGHT = 4;

const THUMB_SIZE_MM: Size = { width: 17, height: 60 };

/** A parabola, skewed so that the page is steepest at the fold. */
const getBowElevation = (bow: number, y: number): number => {
  const position = (y / PAGE_HEIGHT_MM) ** 0.75;
  return 4 * bow * position * (1 - position);
};

/** Photographs `page`, the image of a flat data page, in `scene`. */
export const drawScene = (
  { Skia, FilterMode, MipmapMode }: Graphics,
  page: SkImage,
  scene: Scene,
): ScenePhoto => {
  const { size, booklet, thumb } = scene;
  const project = createProjection(size, scene);
  const projectDataPage = (point: Point): Point =>
    project(point, getBowElevation(booklet?.bow ?? 0, point.y));
  const projectFacingPage = ({ x, y }: Point): Point => {
    const angle = toRadians(booklet?.facingAngleDeg ?? 0);
    return project({ x, y: y * Math.cos(angle) }, -y * Math.sin(angle));
  };

  const surface = Skia.Surface.Make(size.width, size.height)!;
  const canvas: SkCanvas = surface.getCanvas();
  const drawInPlane = (rect: Rect, projectPoint: (point: Point) => Point, draw: () => void): void => {
    const corners = getRectCorners(rect);
    canvas.save();
    canvas.concat(createHomography(corners, mapQuad(corners, (corner) => projectPoint(corner))));
    draw();
    canvas.restore();
  };
  const fillRect = (rect: Rect, projectPoint: (point: Point) => Point, color: string, radius = 0): void =>
    withDisposal(Skia.Paint(), (paint) => {
      paint.setColor(Skia.Color(color));
      const bounds = { x: rect.left, y: rect.top, width: rect.width, height: rect.height };
      drawInPlane(rect, projectPoint, () => canvas.drawRRect({ rect: bounds, rx: radius, ry: radius }, paint));
    });

  const drawBooklet = ({ coverColor, coverMargin, facingColor }: Booklet): void => {
    const cover = {
      left: -coverMargin,
      top: 0,
      width: PAGE_WIDTH_MM + 2 * coverMargin,
      height: PAGE_HEIGHT_MM + coverMargin,
    };
    fillRect(cover, project, coverColor);
    fillRect({ ...cover, top: -cover.height }, projectFacingPage, coverColor);
    fillRect({ ...PAGE_RECT, top: -PAGE_HEIGHT_MM }, projectFacingPage, facingColor);
    // Paragraphs of words, down to 6 mm from the fold.
    for (let top = -8; top > -70; top -= 4.5) {
      for (let left = 10, width = 0; left < 105; left += width + 1.5) {
        width = 3 + (Math.abs(left * top) % 7);
        fillRect({ left, top, width, height: 1.6 }, projectFacingPage, '#50305070');
      }
    }
  };

  canvas.clear(Skia.Color(scene.tableColor));
  if (booklet) drawBooklet(booklet);
  for (let top = 0; top < PAGE_HEIGHT_MM; top += STRIP_HEIGHT) {
    const strip = { ...PAGE_RECT, top, height: STRIP_HEIGHT };
    drawInPlane(strip, projectDataPage, () => {
      canvas.clipRect(Skia.XYWHRect(0, top, strip.width, strip.height), 1, false);
      canvas.scale(PAGE_WIDTH_MM / page.width(), PAGE_HEIGHT_MM / page.height());
      canvas.drawImageOptions(page, 0, 0, FilterMode.Linear, MipmapMode.None);
    });
  }
  if (booklet) {
    const fold = { ...PAGE_RECT, top: -0.5, height: 1 };
    fillRect(fold, project, `rgba(0, 0, 0, ${booklet.foldOpacity})`);
  }
  if (thumb) {
    const radius = THUMB_SIZE_MM.width / 2;
    const rect = { left: thumb.x - radius, top: thumb.y - radius, ...THUMB_SIZE_MM };
    fillRect(rect, project, thumb.color, radius);
  }
  return {
    image: withDisposal(surface, () => surface.makeImageSnapshot()),
    corners: mapQuad(getRectCorners(PAGE_RECT), projectDataPage),
  };
};
