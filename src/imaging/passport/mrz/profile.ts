/** Applies the kernel [1 2 1] / 4. The two ends keep their values. */
export const smoothProfile = (values: Float32Array): Float32Array => {
  const smoothed = values.slice();
  for (let index = 1; index < values.length - 1; index++) {
    smoothed[index] =
      (values[index - 1]! + 2 * values[index]! + values[index + 1]!) / 4;
  }
  return smoothed;
};

/** Interpolates linearly at a fractional `index`, which must be below the last one. */
export const interpolateProfile = (
  values: Float32Array,
  index: number,
): number => {
  const lowerIndex = Math.floor(index);
  const lower = values[lowerIndex]!;
  return lower + (values[lowerIndex + 1]! - lower) * (index - lowerIndex);
};
