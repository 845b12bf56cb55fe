import type { HeadGeometry } from '@/types/visa';

import { getSourceProblem } from './sourceProblem';

const SOURCE_SIZE = { width: 1200, height: 1600 };

const createHead = (
  x: number,
  crownY: number,
  chinY: number,
): HeadGeometry => ({
  crown: { x, y: crownY },
  eyeCenter: { x, y: (crownY + chinY) / 2 },
  chin: { x, y: chinY },
  rollDeg: 0,
});

describe('getSourceProblem', () => {
  it('is null for a head with room around it', () => {
    expect(
      getSourceProblem(SOURCE_SIZE, createHead(600, 400, 1000)),
    ).toBeNull();
  });

  it.each([
    ['fills the source', createHead(600, 150, 1500)],
    ['touches the top edge', createHead(600, 0, 600)],
    ['is at the left edge', createHead(150, 400, 1000)],
  ])('is sourceTooTight for a head that %s', (_description, head) => {
    expect(getSourceProblem(SOURCE_SIZE, head)).toBe('sourceTooTight');
  });

  it('is sourceTooDistant for a head that the maximum scale leaves too small', () => {
    expect(getSourceProblem(SOURCE_SIZE, createHead(600, 700, 780))).toBe(
      'sourceTooDistant',
    );
  });
});
