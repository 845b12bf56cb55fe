export const clampValue = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};

export const toRadians = (degrees: number): number => {
  'worklet';
  return (degrees * Math.PI) / 180;
};

export const toDegrees = (radians: number): number => {
  'worklet';
  return (radians * 180) / Math.PI;
};

export const interpolateValue = (
  from: number,
  to: number,
  progress: number,
): number => {
  'worklet';
  return from + (to - from) * progress;
};

/** Returns the integers from 0 to `count - 1`. */
export const createRange = (count: number): number[] => {
  'worklet';
  return Array.from({ length: count }, (_, index) => index);
};
