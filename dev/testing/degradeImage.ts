import { createDegrader } from './createDegrader';
import { graphics } from './graphics';

export const {
  blurImage,
  changeExposure,
  drawOverImage,
  fillRects,
  removeColor,
  tintImage,
} = createDegrader(graphics);
