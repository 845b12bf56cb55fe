import { toRadians } from '@/helpers/math';
import { getRectCorners, mapQuad } from '@/imaging/geometry';
import { createHomography } from '@/imaging/passport/homography';
import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import type { Matrix, Point, Rect, Size } from '@/types/geometry';

export interface CameraPose {
  /** The page's center, in image pixels. */
  center: Point;
  /** The page's width in image pixels before any tilt. */
  width: number;
  /** Clockwise rotation within the page's plane. */
  rollDeg?: number;
  /** Tilt about the image's horizontal axis; positive moves the top away from the camera. */
  pitchDeg?: number;
  /** Tilt about the image's vertical axis; positive moves the right away from the camera. */
  yawDeg?: number;
  /** As a fraction of the image's long side. */
  focalLengthRatio?: number;
}

/** Maps a point in page millimeters, `elevation` millimeters above the page's plane, to image pixels. */
export type Projection = (point: Point, elevation?: number) => Point;

export const PAGE_RECT: Rect = {
  left: 0,
  top: 0,
  width: PAGE_WIDTH_MM,
  height: PAGE_HEIGHT_MM,
};

export const PAGE_CORNERS_MM = getRectCorners(PAGE_RECT);

const rotateVector = (
  x: number,
  y: number,
  degrees: number,
): [number, number] => {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [x * cosine - y * sine, x * sine + y * cosine];
};

/** Returns the projection of a pinhole camera whose principal point is the image's center. */
export const createProjection = (
  imageSize: Size,
  {
    center,
    width,
    rollDeg = 0,
    pitchDeg = 0,
    yawDeg = 0,
    focalLengthRatio = 0.8,
  }: CameraPose,
): Projection => {
  const focalLength =
    focalLengthRatio * Math.max(imageSize.width, imageSize.height);
  const pixelsPerMm = width / PAGE_WIDTH_MM;
  const [axisX, axisY] = [imageSize.width / 2, imageSize.height / 2];

  return (point, elevation = 0) => {
    const [planeX, planeY] = rotateVector(
      point.x - PAGE_WIDTH_MM / 2,
      point.y - PAGE_HEIGHT_MM / 2,
      rollDeg,
    );
    const [y, pitchedZ] = rotateVector(planeY, -elevation, -pitchDeg);
    const [x, z] = rotateVector(planeX, pitchedZ, yawDeg);
    const depthRatio = 1 + (z * pixelsPerMm) / focalLength;
    return {
      x: axisX + (center.x - axisX + x * pixelsPerMm) / depthRatio,
      y: axisY + (center.y - axisY + y * pixelsPerMm) / depthRatio,
    };
  };
};

/** Returns `projectPoint` as a matrix, for the plane through the corners of `rect`. */
export const createPlaneHomography = (
  projectPoint: Projection,
  rect = PAGE_RECT,
): Matrix => {
  const corners = getRectCorners(rect);
  return createHomography(
    corners,
    mapQuad(corners, (corner) => projectPoint(corner)),
  );
};
