import {
  createTestContext,
  restartContext,
  startContext,
} from '@dev/testing/actionHarness';
import { createTestServices } from '@dev/testing/createTestServices';
import { createFaultInjector, FAULT_KINDS } from '@dev/testing/faultInjector';
import format1 from '@dev/testing/fixtures/format-1.json';
import format1Family from '@dev/testing/fixtures/format-1-family.json';
import format2 from '@dev/testing/fixtures/format-2.json';
import { SAMPLE_FACES } from '@dev/testing/sampleFaces';
import { readSample } from '@dev/testing/sampleFiles';

import { getProject } from './context';
import { judgeProject } from './judgeProject';
import { listTravelers } from './travelers';

// A fixture holds the storage entries of a release, with each value parsed for legibility.
// Never edit one: a format change gets a migration and a fixture of its own.

const toStorageEntries = (fixture) =>
  Object.fromEntries(
    Object.entries(fixture).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );

const getRecords = (fixture, storeName) =>
  Object.fromEntries(
    Object.entries(fixture)
      .filter(([key]) => key.startsWith(`${storeName}/`))
      .map(([key, { value }]) => [key.split('/')[1], value]),
  );

const loadFixture = (fixture) =>
  createTestContext({ storageEntries: toStorageEntries(fixture) });

const getStates = ({ projects, travelers, settings, entitlement }) =>
  [projects, travelers, settings, entitlement].map((store) => store.getState());

describe.each([
  ['format-1', format1],
  ['format-1-family', format1Family],
])('the fixture %s', (_name, fixture) => {
  it.each(['settings', 'entitlement'])(
    'loads every field of the %s records',
    async (storeName) => {
      const context = await loadFixture(fixture);

      expect(context[storeName].getState()).toMatchObject(
        getRecords(fixture, storeName),
      );
    },
  );

  it('keeps every field that format 2 shares with format 1', async () => {
    const context = await loadFixture(fixture);

    for (const [id, record] of Object.entries(
      getRecords(fixture, 'projects'),
    )) {
      const {
        travelerName: _name,
        detection: _detection,
        status: _status,
        ...expected
      } = record;
      expect(getProject(context, id)).toMatchObject(expected);
    }
  });

  it('loads the same state on the second start', async () => {
    const context = await loadFixture(fixture);

    expect(getStates(await restartContext(context))).toEqual(
      getStates(context),
    );
  });
});

describe.each([
  ['visa', 'portrait', 'framing'],
  ['passport', 'passport', 'page'],
])('the format 1 %s project', (kind, sampleId, topic) => {
  let context;
  let project;
  let verdict;

  beforeAll(async () => {
    context = await loadFixture(format1);
    project = Object.values(context.projects.getState()).find(
      (candidate) => candidate.kind === kind,
    );
    const { fileSystem, faceDetection } = context.services;
    fileSystem.files.set(project.sourcePath, readSample(sampleId));
    faceDetection.facesByPath.set(project.sourcePath, SAMPLE_FACES[sampleId]);
    verdict = await judgeProject(context, project.id);
  });

  it(`passes the ${topic} check`, () => {
    expect(verdict.checks).toContainEqual({ topic, status: 'passed' });
  });

  it('keeps its adjustment and status after the new detection', () => {
    expect(getProject(context, project.id)).toMatchObject({
      adjust: project.adjust,
      status: project.status,
    });
  });
});

describe('the migration from format 1', () => {
  it('groups projects by name, ignoring case, and the unnamed ones together', async () => {
    const travelers = listTravelers(await loadFixture(format1Family));

    expect(
      travelers.map(({ name, projects }) => [name, projects.length]),
    ).toEqual([
      ['Alex', 2],
      ['Sam', 1],
      [null, 2],
      ['Émile', 2],
    ]);
  });

  it('sets status to shared for a project without savedAssetId', async () => {
    const [alex] = listTravelers(await loadFixture(format1Family));

    expect(alex.latestProjects).toMatchObject({
      visa: { status: 'saved' },
      passport: { status: 'shared' },
    });
  });

  it('leaves the entitlement record unchanged', async () => {
    const { services } = await loadFixture(format1Family);

    expect(
      JSON.parse(services.storage.entries.get('entitlement/unlock')),
    ).toEqual(format1Family['entitlement/unlock']);
  });

  it.each(FAULT_KINDS)(
    'produces the same records after %s at any call',
    async (kind) => {
      const expectedStates = getStates(await loadFixture(format1Family));
      const faultedCalls = [];

      for (let callIndex = 0; ; callIndex += 1) {
        const services = createTestServices({
          storageEntries: toStorageEntries(format1Family),
        });
        const injector = createFaultInjector(services);
        injector.scheduleFault({ kind, callIndex });
        await Promise.race([
          Promise.allSettled([startContext(injector.services)]),
          injector.haltSignal,
        ]);
        if (!injector.getFaultedCall()) break;
        faultedCalls.push(injector.getFaultedCall());
        services.storage.isDiskFull = false;

        expect(getStates(await startContext(services))).toEqual(expectedStates);
      }

      // Seven projects and four travelers.
      expect(
        faultedCalls.filter((call) => call === 'storage.setItem').length,
      ).toBeGreaterThanOrEqual(11);
    },
  );
});

describe('the fixture format-2', () => {
  it.each(['projects', 'travelers', 'settings', 'entitlement'])(
    'loads every field of the %s records',
    async (storeName) => {
      const context = await loadFixture(format2);

      expect(context[storeName].getState()).toMatchObject(
        getRecords(format2, storeName),
      );
    },
  );
});
