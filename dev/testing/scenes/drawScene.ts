import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { mapQuad } from '@/imaging/geometry';
import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import { withDisposal } from '@/imaging/raster';
import type { Point, Quad, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { CLIP_OP_INTERSECT } from '../passports/paint';
import { type Booklet, drawBooklet, fillRect } from './drawBooklet';
import {
  type CameraPose,
  createPlaneHomography,
  createProjection,
  PAGE_CORNERS_MM,
  PAGE_RECT,
  type Projection,
} from './projection';

export interface Scene extends CameraPose {
  size: Size;
  backgroundColor: string;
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

/** A bowed page is drawn as flat strips of this height, in millimeters. */
const STRIP_HEIGHT = 4;

const THUMB_SIZE_MM: Size = { width: 17, height: 60 };

/** A parabola, skewed so that the page is steepest at the fold. */
const getBowElevation = (bow: number, y: number): number => {
  const position = (y / PAGE_HEIGHT_MM) ** 0.75;
  return 4 * bow * position * (1 - position);
};

const drawDataPage = (
  { Skia, FilterMode, MipmapMode }: Graphics,
  canvas: SkCanvas,
  projectPoint: Projection,
  page: SkImage,
): void => {
  for (let top = 0; top < PAGE_HEIGHT_MM; top += STRIP_HEIGHT) {
    canvas.save();
    canvas.concat(
      createPlaneHomography(projectPoint, {
        ...PAGE_RECT,
        top,
        height: STRIP_HEIGHT,
      }),
    );
    canvas.clipRect(
      Skia.XYWHRect(0, top, PAGE_WIDTH_MM, STRIP_HEIGHT),
      CLIP_OP_INTERSECT,
      false,
    );
    canvas.scale(PAGE_WIDTH_MM / page.width(), PAGE_HEIGHT_MM / page.height());
    canvas.drawImageOptions(page, 0, 0, FilterMode.Linear, MipmapMode.None);
    canvas.restore();
  }
};

/** Renders `page`, the image of a flat data page, in `scene`. */
export const drawScene = (
  graphics: Graphics,
  page: SkImage,
  scene: Scene,
): ScenePhoto => {
  const { size, backgroundColor, booklet, thumb } = scene;
  const projectPoint = createProjection(size, scene);
  const projectDataPage = (point: Point): Point =>
    projectPoint(point, getBowElevation(booklet?.bow ?? 0, point.y));

  const image = withDisposal(
    graphics.Skia.Surface.Make(size.width, size.height)!,
    (surface) => {
      const canvas = surface.getCanvas();
      canvas.clear(graphics.Skia.Color(backgroundColor));
      if (booklet) drawBooklet(graphics, canvas, projectPoint, booklet);
      drawDataPage(graphics, canvas, projectDataPage, page);
      if (booklet) {
        const color = `rgba(0, 0, 0, ${booklet.foldOpacity})`;
        fillRect(graphics, canvas, projectPoint, {
          ...PAGE_RECT,
          top: -0.5,
          height: 1,
          color,
        });
      }
      if (thumb) {
        const radius = THUMB_SIZE_MM.width / 2;
        fillRect(graphics, canvas, projectPoint, {
          ...THUMB_SIZE_MM,
          left: thumb.x - radius,
          top: thumb.y - radius,
          color: thumb.color,
          radius,
        });
      }
      return surface.makeImageSnapshot();
    },
  );
  return {
    image,
    corners: mapQuad(PAGE_CORNERS_MM, projectDataPage),
  };
};
