import type { LumaImage } from './luma';

const SPAN = 4;
const MIN_CONTRAST = 12;

/** Returns the mean width of the horizontal edges in pixels, or null without edges. */
export const measureEdgeWidth = ({
  data,
  width,
  height,
}: LumaImage): number | null => {
  let wideEnergy = 0;
  let narrowEnergy = 0;
  for (let y = 0; y < height; y += 2) {
    for (let x = SPAN; x < width - SPAN; x++) {
      const index = y * width + x;
      const contrast = Math.abs(data[index + SPAN]! - data[index - SPAN]!);
      if (contrast < MIN_CONTRAST) continue;
      wideEnergy += contrast ** 2;
      narrowEnergy += (data[index + 1]! - data[index - 1]!) ** 2;
    }
  }
  return narrowEnergy > 0 ? Math.sqrt(wideEnergy / narrowEnergy) : null;
};
