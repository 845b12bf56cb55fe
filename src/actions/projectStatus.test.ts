import {
  addLibraryPhoto,
  addProject,
  changeAdjust,
  createTestContext,
  EXPORT_TARGETS,
  startContext,
} from '@dev/testing/actionHarness';
import { createFaultInjector } from '@dev/testing/faultInjector';
import * as fc from 'fast-check';

import { setByteLimit } from './editProject';
import { exportArchive } from './exportArchive';
import { exportProject } from './exportProject';
import { importPhoto } from './importPhoto';
import { judgeProject } from './judgeProject';
import { rotateSource } from './rotateSource';

const ACTIONS = {
  changeAdjust,
  setByteLimit: (context, id) => setByteLimit(context, id, 'small'),
  rotateSource,
  retakePhoto: (context, id, photo) =>
    importPhoto(context, photo, { kind: 'visa', retakeId: id }),
  judgeProject,
  exportArchive: (context, id) => exportArchive(context, [id]),
  ...Object.fromEntries(
    EXPORT_TARGETS.map((target) => [
      target,
      (context, id) => exportProject(context, id, target),
    ]),
  ),
};

/** Up to three actions run concurrently, under a fault or none, and then the app restarts. */
const stepArbitrary = fc.record({
  actionNames: fc.array(fc.constantFrom('library', ...Object.keys(ACTIONS)), {
    minLength: 1,
    maxLength: 3,
  }),
  canAddPhotos: fc.constantFrom(true, true, false),
  fault: fc.option(
    fc.record({
      kind: fc.constantFrom('error', 'diskFull', 'restart'),
      callIndex: fc.nat(10),
    }),
    { freq: 2 },
  ),
});

const runStep = async (services, id, { actionNames, canAddPhotos, fault }) => {
  const injector = createFaultInjector(services);
  const context = await startContext(injector.services);
  services.photoLibrary.canAddPhotos = canAddPhotos;
  const photo = addLibraryPhoto({ services });
  if (fault) injector.scheduleFault(fault);
  await Promise.race([
    Promise.allSettled(
      actionNames.map(async (name) => ACTIONS[name](context, id, photo)),
    ),
    injector.haltSignal,
  ]);
  services.storage.isDiskFull = false;
  services.fileSystem.isDiskFull = false;
  return (await startContext(services)).projects.getState()[id];
};

const includesBytes = (files, bytes) =>
  files.some((file) => Buffer.from(file.bytes).includes(Buffer.from(bytes)));

describe('a project after any sequence of edits, exports and faults', () => {
  const states = [];

  beforeAll(async () => {
    const sequences = fc.sample(
      fc.array(stepArbitrary, { minLength: 3, maxLength: 6 }),
      { seed: 1, numRuns: 40 },
    );
    for (const steps of sequences) {
      const context = await createTestContext();
      const { fileSystem, photoLibrary, sharing } = context.services;
      const id = await addProject(context);
      for (const step of steps) {
        const project = await runStep(context.services, id, step);
        const bytes = fileSystem.files.get(project.outputPath);
        states.push({
          project,
          isInLibrary:
            Boolean(bytes) && includesBytes(photoLibrary.savedPhotos, bytes),
          wasShared:
            Boolean(bytes) && includesBytes(sharing.sharedFiles, bytes),
        });
      }
    }
  });

  it.each([
    ['saved', 'isInLibrary'],
    ['shared', 'wasShared'],
  ])(
    'has the status %s only when %s is true for its current bytes',
    (status, flagName) => {
      const matchingStates = states.filter(
        ({ project }) => project.status === status,
      );

      expect(matchingStates.length).toBeGreaterThan(10);
      expect(matchingStates.filter((state) => !state[flagName])).toEqual([]);
    },
  );

  it('has a verdict only for the output of its current revision', () => {
    const judgedProjects = states
      .map(({ project }) => project)
      .filter(({ verdict }) => verdict);

    expect(judgedProjects.length).toBeGreaterThan(10);
    for (const { verdict, revision, outputPath } of judgedProjects) {
      expect(verdict.revision).toBe(revision);
      expect(outputPath).toContain(`-output-${revision}.jpg`);
    }
  });
});
