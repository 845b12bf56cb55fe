import { createProjectRecord } from '@dev/testing/createProjectRecord';

import { isExpectedHolder } from './passportHolder';
import { getNextStep, getTravelerProfiles } from './travelers';

const ALEX = { surname: 'SAMPLE', givenNames: 'ALEX', birthDate: '1990-01-01' };
const KIM = { ...ALEX, givenNames: 'KIM' };

/** Each entry is one traveler, with a project per item of `projects`. */
const createProfiles = (...entries) => {
  const travelers = entries.map(({ typedName = null }, index) => ({
    id: `traveler-${index + 1}`,
    createdAt: new Date(index).toISOString(),
    typedName,
  }));
  const projects = entries.flatMap(({ projects = [{}] }, index) =>
    projects.map((fields) =>
      createProjectRecord({ travelerId: travelers[index].id, ...fields }),
    ),
  );
  return getTravelerProfiles(
    Object.fromEntries(travelers.map((traveler) => [traveler.id, traveler])),
    { ...projects },
  );
};

const createPassportEntry = (holder) => ({
  projects: [{ kind: 'passport', holder }],
});

const getNames = (...entries) =>
  createProfiles(...entries).map(({ name }) => name);

describe('getTravelerProfiles', () => {
  it('derives name from holder.givenNames', () => {
    expect(getNames(createPassportEntry(ALEX))).toEqual(['Alex']);
  });

  it('derives name from holder.surname when givenNames is empty', () => {
    expect(getNames(createPassportEntry({ ...ALEX, givenNames: '' }))).toEqual([
      'Sample',
    ]);
  });

  it('prefers typedName to holder', () => {
    expect(
      getNames({ ...createPassportEntry(ALEX), typedName: 'Mum' }),
    ).toEqual(['Mum']);
  });

  it('adds the surname to equal given names', () => {
    expect(
      getNames(
        createPassportEntry(ALEX),
        createPassportEntry({ ...ALEX, surname: 'OTHER' }),
      ),
    ).toEqual(['Alex Sample', 'Alex Other']);
  });

  it('adds the number to equal full names', () => {
    expect(getNames({ typedName: 'Kim' }, { typedName: 'Kim' })).toEqual([
      'Kim (1)',
      'Kim (2)',
    ]);
  });

  it('lists a traveler without projects only with a typed name', () => {
    expect(
      getNames({ projects: [] }, { projects: [], typedName: 'Kim' }),
    ).toEqual(['Kim']);
  });

  it('lists the traveler of a project whose traveler record is missing', () => {
    const project = createProjectRecord();

    expect(getTravelerProfiles({}, { [project.id]: project })).toMatchObject([
      { id: project.travelerId, projects: [project] },
    ]);
  });
});

describe('getNextStep', () => {
  it.each([
    [[{ status: 'draft' }], { type: 'finish' }],
    [[{ status: 'saved' }], { type: 'create', kind: 'passport' }],
    [
      [{ kind: 'passport', status: 'shared' }],
      { type: 'create', kind: 'visa' },
    ],
    [
      [{ status: 'saved' }, { kind: 'passport', status: 'shared' }],
      { type: 'formGuide' },
    ],
  ])('for the projects %j returns %j', (projects, expected) => {
    expect(getNextStep(createProfiles({ projects })[0])).toMatchObject(
      expected,
    );
  });
});

describe('isExpectedHolder for the first traveler', () => {
  it.each([
    ['no holder and no typedName', [{}], true],
    ['the same holder', [createPassportEntry(ALEX)], true],
    ['another name', [createPassportEntry(KIM)], false],
    [
      'another birth date',
      [createPassportEntry({ ...ALEX, birthDate: '2015-01-01' })],
      false,
    ],
    ['a matching typed name', [{ typedName: 'Álex' }], true],
    [
      'a typed name with only the surname in common',
      [{ typedName: 'Kim Sample' }],
      false,
    ],
    ['a typed prefix of the surname', [{ typedName: 'Sam' }], false],
    ['a typed name in another script', [{ typedName: 'Алекс' }], true],
    ['the holder of another traveler', [{}, createPassportEntry(ALEX)], false],
  ])(
    'returns the expected result with %s',
    (_description, entries, expected) => {
      expect(
        isExpectedHolder(createProfiles(...entries), 'traveler-1', ALEX),
      ).toBe(expected);
    },
  );
});
