export const getBrightnessGain = (brightness: number): number => {
  'worklet';
  return 1 + brightness / 100;
};

/**
 * Returns a 4 × 5 color matrix that scales RGB by `brightness` percent. Unlike an offset, a gain
 * keeps black print black.
 */
export const getBrightnessMatrix = (brightness: number): number[] => {
  'worklet';
  const gain = getBrightnessGain(brightness);
  // prettier-ignore
  return [
    gain, 0, 0, 0, 0,
    0, gain, 0, 0, 0,
    0, 0, gain, 0, 0,
    0, 0, 0, 1, 0,
  ];
};
