import type { Matrix, Point } from '@/types/geometry';

/** Returns the matrix that applies `second` after `first`. */
export const composeMatrices = (first: Matrix, second: Matrix): Matrix => {
  'worklet';
  const [a, b, c, d, e, f, g, h, i] = second;
  const [j, k, l, m, n, o, p, q, r] = first;
  // prettier-ignore
  return [
    a * j + b * m + c * p, a * k + b * n + c * q, a * l + b * o + c * r,
    d * j + e * m + f * p, d * k + e * n + f * q, d * l + e * o + f * r,
    g * j + h * m + i * p, g * k + h * n + i * q, g * l + h * o + i * r,
  ];
};

export const invertMatrix = ([a, b, c, d, e, f, g, h, i]: Matrix): Matrix => {
  'worklet';
  const determinant =
    a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  // prettier-ignore
  return [
    (e * i - f * h) / determinant, (c * h - b * i) / determinant, (b * f - c * e) / determinant,
    (f * g - d * i) / determinant, (a * i - c * g) / determinant, (c * d - a * f) / determinant,
    (d * h - e * g) / determinant, (b * g - a * h) / determinant, (a * e - b * d) / determinant,
  ];
};

export const transformPoint = (matrix: Matrix, { x, y }: Point): Point => {
  'worklet';
  const w = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / w,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / w,
  };
};

export const createScaleMatrix = (scaleX: number, scaleY: number): Matrix => {
  'worklet';
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
};

export const createTranslationMatrix = (x: number, y: number): Matrix => {
  'worklet';
  return [1, 0, x, 0, 1, y, 0, 0, 1];
};

/** A positive angle rotates clockwise on screen, about the origin. */
export const createRotationMatrix = (radians: number): Matrix => {
  'worklet';
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
};
