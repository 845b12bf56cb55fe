import {
  createTestContext,
  getStoredPaths,
  type TestContext,
} from '@dev/testing/actionHarness';
import fixture from '@dev/testing/fixtures/format-1.json';
import { readSample } from '@dev/testing/sampleFiles';

import { checkGeometry } from './checkProject';
import { renderProject } from './renderProject';

// The fixture is what version 1.0.0 stores, with each value parsed for legibility.
// Never edit it: a format change gets a migration and a fixture of its own.
const getFixtureRecords = (prefix: string): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(fixture)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, { value }]) => [key.slice(prefix.length), value]),
  );

let context: TestContext;

beforeEach(async () => {
  const storageEntries = Object.fromEntries(
    Object.entries(fixture).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
  context = await createTestContext({ storageEntries });
});

describe('stored format 1', () => {
  it.each(['projects', 'settings', 'entitlement'] as const)(
    'opens the %s whole',
    (name) => {
      expect(context[name].getState()).toEqual(getFixtureRecords(`${name}/`));
    },
  );

  it.each([
    ['visa', 'portrait', { width: 400, height: 600 }],
    ['passport', 'passport', { width: 1600 }],
  ] as const)(
    'renders the %s project',
    async (kind, sampleId, expectedSize) => {
      const project = Object.values(context.projects.getState()).find(
        (candidate) => candidate.kind === kind,
      )!;
      context.services.fileSystem.files.set(
        project.sourcePath,
        readSample(sampleId),
      );

      const output = await renderProject(context, project.id);

      expect(output).toMatchObject(expectedSize);
      expect(getStoredPaths(context)).toContain(output.path);
    },
  );

  it('still has the subject of each project in frame', () => {
    const results = Object.values(context.projects.getState()).flatMap(
      checkGeometry,
    );

    expect(results).toMatchObject([
      { status: 'passed' },
      { status: 'passed' },
      { status: 'passed' },
    ]);
  });
});
