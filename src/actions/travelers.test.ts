import {
  addProject,
  addSampleProject,
  changeAdjust,
  createTestContext,
  getStoredPaths,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { getUnconfirmedHolder } from '@/helpers/passportHolder';

import { getProject } from './context';
import { deleteProject } from './deleteProject';
import { judgeProject } from './judgeProject';
import {
  assignProject,
  deleteTraveler,
  listTravelers,
  renameTraveler,
} from './travelers';

let context: TestContext;
let visaId: string;
let travelerId: string;

beforeEach(async () => {
  context = await createTestContext();
  visaId = await addProject(context);
  ({ travelerId } = getProject(context, visaId));
});

const getNames = () => listTravelers(context).map(({ name }) => name);

const addJudgedPassport = async (): Promise<string> => {
  const id = await addSampleProject(context, 'passport', travelerId);
  await judgeProject(context, id);
  return id;
};

describe('renameTraveler', () => {
  it.each([
    ['  Alex ', 'Alex'],
    ['   ', null],
    ['李/明 🌴', '李/明 🌴'],
  ])('stores "%s" as %s', async (name, expected) => {
    await renameTraveler(context, travelerId, name);

    expect(listTravelers(await restartContext(context))).toMatchObject([
      { typedName: expected },
    ]);
  });
});

describe('deleteTraveler', () => {
  it('deletes only the record, projects and files of travelerId', async () => {
    const otherProject = getProject(context, await addProject(context));

    await deleteTraveler(context, travelerId);

    expect(listTravelers(context)).toMatchObject([
      { projects: [otherProject] },
    ]);
    expect(getStoredPaths(context)).toEqual([otherProject.sourcePath]);
  });
});

describe('assignProject', () => {
  it('moves a project to another traveler', async () => {
    await assignProject(
      context,
      await addProject(context, 'passport'),
      travelerId,
    );

    expect(listTravelers(context)).toMatchObject([
      { id: travelerId, projects: [{}, {}] },
    ]);
  });
});

describe('a passport that was read', () => {
  it('sets the name of its traveler, which an edit preserves', async () => {
    await changeAdjust(context, await addJudgedPassport());

    expect(getNames()).toEqual(['Alex']);
  });

  it('leaves no MRZ text in storage after its deletion', async () => {
    await deleteProject(context, await addJudgedPassport());

    expect([...context.services.storage.entries.values()].join()).not.toMatch(
      /SAMPLE|ALEX/i,
    );
  });
});

describe('a passport with a name other than the typed one', () => {
  let passportId: string;

  beforeEach(async () => {
    await renameTraveler(context, travelerId, 'Kim');
    passportId = await addJudgedPassport();
  });

  it('has an unconfirmed holder', () => {
    expect(getUnconfirmedHolder(getProject(context, passportId))).toMatchObject(
      { givenNames: 'ALEX' },
    );
  });

  it('sets the name of the new traveler that it is assigned to', async () => {
    await assignProject(context, passportId, null);

    expect(getNames()).toEqual(['Kim', 'Alex']);
  });

  it('is confirmed for its own traveler without changing the typed name', async () => {
    await assignProject(context, passportId, travelerId);

    expect(getUnconfirmedHolder(getProject(context, passportId))).toBeNull();
    expect(getNames()).toEqual(['Kim']);
  });
});
