import { createProjectRecord } from '@dev/testing/createProjectRecord';

import { getRectCorners } from '@/imaging/geometry';
import type { PassportProject } from '@/types/project';

import {
  getMissingKind,
  getSourceSize,
  getTravelerNames,
  sortNewestFirst,
} from './project';

const createVisa = (travelerName: string | null, day = 1) =>
  createProjectRecord({
    travelerName,
    createdAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
  });

const createPassport = (travelerName: string | null): PassportProject => ({
  ...createVisa(travelerName),
  kind: 'passport',
  adjust: {
    corners: getRectCorners({ left: 0, top: 0, width: 142, height: 100 }),
    quarterTurns: 0,
    brightness: 0,
  },
  detection: null,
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
  const [oldest, middle, newest] = [
    createVisa('A', 2),
    createVisa('B', 10),
    createVisa('C', 40),
  ];

  it('orders by createdAt', () => {
    expect(sortNewestFirst([middle, newest, oldest])).toEqual([
      newest,
      middle,
      oldest,
    ]);
  });

  it('leaves its argument unchanged', () => {
    const projects = [oldest, newest];

    sortNewestFirst(projects);

    expect(projects).toEqual([oldest, newest]);
  });
});

describe('getMissingKind', () => {
  it.each([
    ['passport', createVisa('Alex')],
    ['visa', createPassport('Alex')],
  ])(
    'returns %s for a traveler with only the other kind',
    (expected, project) => {
      expect(getMissingKind(project, [project])).toBe(expected);
    },
  );

  it.each([
    ['Alex', 'ALEX', null],
    [null, null, null],
    ['Alex', 'Sam', 'passport'],
    ['Alex', null, 'passport'],
  ])(
    'for the photo of %s and the passport of %s returns %s',
    (visaName, passportName, expected) => {
      const visa = createVisa(visaName);

      expect(getMissingKind(visa, [visa, createPassport(passportName)])).toBe(
        expected,
      );
    },
  );
});

describe('getTravelerNames', () => {
  it('lists each name once, newest first', () => {
    const projects = [
      createVisa('Alex', 1),
      createVisa('Sam', 2),
      createVisa(null, 3),
      createVisa('Alex', 4),
    ];

    expect(getTravelerNames(projects)).toEqual(['Alex', 'Sam']);
  });
});
