import type { Rect, Size } from '@/types/geometry';
import type { ProjectKind } from '@/types/project';

import { PASSPORT_ASPECT } from './passport/passportTargets';
import { VISA_OUTPUT_SIZE } from './visa/visaTargets';

/** The 3:4 viewfinder matches the sensor, so the preview crops nothing from the capture. */
export const VIEWFINDER_ASPECT = 3 / 4;

export const FRAME_ASPECTS: Record<ProjectKind, number> = {
  visa: VISA_OUTPUT_SIZE.width / VISA_OUTPUT_SIZE.height,
  passport: PASSPORT_ASPECT,
};

/** `fill` is the fraction of the viewfinder along its tighter axis; `centerY` of its height. */
const FRAME_LAYOUTS: Record<ProjectKind, { fill: number; centerY: number }> = {
  // A head fills the oval at arm's length, and the crop can zoom out and rotate by 15°.
  visa: { fill: 0.63, centerY: 0.46 },
  // This keeps a wide lens over 20 cm from the page. Pro iPhones cannot focus closer.
  passport: { fill: 0.54, centerY: 0.5 },
};

/** Returns the largest rectangle of `aspect` within `fill` of `container`, centered. */
export const fitRect = (aspect: number, container: Size, fill = 1): Rect => {
  const width = fill * Math.min(container.width, container.height * aspect);
  const height = width / aspect;
  return {
    left: (container.width - width) / 2,
    top: (container.height - height) / 2,
    width,
    height,
  };
};

export const getViewfinderFrame = (
  kind: ProjectKind,
  viewfinderSize: Size,
): Rect => {
  const { fill, centerY } = FRAME_LAYOUTS[kind];
  const frame = fitRect(FRAME_ASPECTS[kind], viewfinderSize, fill);
  return { ...frame, top: centerY * viewfinderSize.height - frame.height / 2 };
};

/**
 * Returns the guide frame in the pixels of a capture. The preview fills the viewfinder about its
 * center, and the frame is centered horizontally, so mirroring does not move it. Returns null for
 * a landscape `captureSize`, because the phone's rotation is then unknown.
 */
export const getCaptureFrame = (
  kind: ProjectKind,
  captureSize: Size,
): Rect | null => {
  if (captureSize.width > captureSize.height) return null;
  const visibleArea = fitRect(VIEWFINDER_ASPECT, captureSize);
  const frame = getViewfinderFrame(kind, visibleArea);
  return {
    ...frame,
    left: visibleArea.left + frame.left,
    top: visibleArea.top + frame.top,
  };
};
