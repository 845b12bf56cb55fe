import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformPoint,
} from './matrix';

const PERSPECTIVE = [2, 0.5, 10, -0.3, 1.5, 20, 0.001, 0.002, 1];

describe('matrix', () => {
  it('composeMatrices applies the first matrix before the second', () => {
    const matrix = composeMatrices(
      createTranslationMatrix(1, 2),
      createScaleMatrix(10, 100),
    );
    expect(transformPoint(matrix, { x: 0, y: 0 })).toEqual({ x: 10, y: 200 });
  });

  it('createRotationMatrix rotates clockwise on screen for a positive angle', () => {
    expect(
      transformPoint(createRotationMatrix(Math.PI / 2), { x: 1, y: 0 }),
    ).toEqual({ x: expect.closeTo(0), y: 1 });
  });

  it('transformPoint divides by the perspective term', () => {
    expect(
      transformPoint([1, 0, 0, 0, 1, 0, 0.01, 0, 1], { x: 100, y: 40 }),
    ).toEqual({ x: 50, y: 20 });
  });

  it('invertMatrix inverts a perspective matrix', () => {
    const mapped = transformPoint(PERSPECTIVE, { x: 30, y: 70 });
    expect(transformPoint(invertMatrix(PERSPECTIVE), mapped)).toEqual({
      x: expect.closeTo(30),
      y: expect.closeTo(70),
    });
  });
});
