import { createProjectRecord } from '@dev/testing/createProjectRecord';

import { getSourceSize, sortNewestFirst } from './project';

const createProjectOnDay = (day: number) =>
  createProjectRecord({
    createdAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
  });

describe('getSourceSize', () => {
  it("returns the source's width and height", () => {
    expect(getSourceSize({ sourceWidth: 3, sourceHeight: 4 })).toEqual({
      width: 3,
      height: 4,
    });
  });
});

describe('sortNewestFirst', () => {
  const [oldest, middle, newest] = [2, 10, 40].map(createProjectOnDay);

  it('orders by createdAt', () => {
    expect(sortNewestFirst([middle, newest, oldest])).toEqual([
      newest,
      middle,
      oldest,
    ]);
  });

  it('does not mutate its argument', () => {
    const projects = [oldest, newest];

    sortNewestFirst(projects);

    expect(projects).toEqual([oldest, newest]);
  });
});
