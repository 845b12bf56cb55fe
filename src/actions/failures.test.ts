import {
  addLibraryPhoto,
  addProject,
  createTestContext,
  drawJpeg,
  getDeliveredCount,
  getReferencedPaths,
  getStoredPaths,
  restartContext,
  startContext,
} from '@dev/testing/actionHarness';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  createFaultInjector,
  type Fault,
  FAULT_KINDS,
} from '@dev/testing/faultInjector';
import {
  FAULT_SCENARIOS,
  type FaultScenario,
} from '@dev/testing/faultScenarios';

import { isDeepEqual } from '@/helpers/equality';
import { MIN_SOURCE_SIDE } from '@/helpers/importLimits';
import { yieldToEventLoop } from '@/helpers/scheduling';
import { AppError } from '@/types/errors';

import { getProject } from './context';
import { exportProject } from './exportProject';
import { purchaseUnlock, restoreUnlock } from './purchaseUnlock';
import { refreshThumbnail, renderProject } from './renderProject';

const INITIAL_EXPORT_COUNT = 1;

const createSnapshot = async () => {
  const context = await createTestContext();
  const exportedId = await addProject(context);
  await exportProject(context, exportedId, 'library');
  const renderedId = await addProject(context);
  await renderProject(context, renderedId);
  await refreshThumbnail(context, renderedId);
  const draftId = await addProject(context);
  const draftTravelerId = getProject(context, draftId).travelerId;
  return {
    ids: { renderedId, exportedId, draftId, draftTravelerId },
    photoBytes: drawJpeg({ width: MIN_SOURCE_SIDE, height: MIN_SOURCE_SIDE }),
    storageEntries: Object.fromEntries(context.services.storage.entries),
    files: context.services.fileSystem.files,
  };
};

let snapshot: Awaited<ReturnType<typeof createSnapshot>>;

beforeAll(async () => {
  snapshot = await createSnapshot();
});

const prepareApp = async () => {
  const { ids, photoBytes, storageEntries, files } = snapshot;
  const initial = await createTestContext({ storageEntries });
  files.forEach((bytes, path) =>
    initial.services.fileSystem.files.set(path, bytes),
  );
  const photo = addLibraryPhoto(initial, photoBytes);
  return { initial, input: { ...ids, photo } };
};

/** Runs the action under `fault` and restarts. Returns null when the action has no such call. */
const runWithFault = async (scenario: FaultScenario, fault: Fault) => {
  const { initial, input } = await prepareApp();
  const injector = createFaultInjector(initial.services);
  const faulted = await startContext(injector.services);
  injector.scheduleFault(fault);
  let error: unknown = null;
  const report = await Promise.race([
    scenario.runAction(faulted, input).then(
      (result) => (result === false ? 'failure' : 'success'),
      (cause: unknown) => {
        error = cause;
        return 'failure';
      },
    ),
    injector.halted.then(() => 'none'),
  ]);
  await yieldToEventLoop();
  const call = injector.getFaultedCall();
  if (!call) return null;

  initial.services.fileSystem.isDiskFull = false;
  initial.services.storage.isDiskFull = false;
  const restarted = await restartContext(initial);
  const label = `call ${fault.callIndex}, ${call}`;
  return { label, input, initial, faulted, restarted, report, error };
};

type FaultRun = NonNullable<Awaited<ReturnType<typeof runWithFault>>>;

describe.each(FAULT_SCENARIOS)('$name', (scenario) => {
  describe.each(FAULT_KINDS)('with %s at each call', (kind) => {
    const runs: FaultRun[] = [];

    /** Returns the labels of the runs in which `invariant` is false. */
    const findViolations = (invariant: (run: FaultRun) => boolean): string[] =>
      runs.filter((run) => !invariant(run)).map(({ label }) => label);

    beforeAll(async () => {
      for (let callIndex = 0; ; callIndex += 1) {
        const run = await runWithFault(scenario, { kind, callIndex });
        if (!run) break;
        runs.push(run);
      }
      if (runs.length === 0) throw new Error(`${scenario.name} made no call`);
    });

    it('loses no project', () => {
      expect(
        findViolations(({ initial, restarted, input }) =>
          Object.keys(initial.projects.getState()).every(
            (id) =>
              id in restarted.projects.getState() ||
              scenario.removesProject?.(id, input),
          ),
        ),
      ).toEqual([]);
    });

    it('has exactly the referenced files after the next start', () => {
      expect(
        findViolations(
          ({ restarted }) =>
            getStoredPaths(restarted).join() ===
            getReferencedPaths(restarted).join(),
        ),
      ).toEqual([]);
    });

    it('has a traveler record for exactly the travelers of the projects', () => {
      expect(
        findViolations(({ restarted: { projects, travelers } }) =>
          isDeepEqual(
            Object.keys(travelers.getState()).sort(),
            Object.values(projects.getState())
              .map(({ travelerId }) => travelerId)
              .sort(),
          ),
        ),
      ).toEqual([]);
    });

    it('counts a free export exactly when the project is marked as exported', () => {
      expect(
        findViolations(({ restarted: { projects, settings }, input }) => {
          const isMarked = Boolean(
            projects.getState()[input.renderedId]?.firstExportedAt,
          );
          return (
            settings.getState().freeExportsUsed ===
            INITIAL_EXPORT_COUNT + Number(isMarked)
          );
        }),
      ).toEqual([]);
    });

    it('counts no export whose file was not delivered', () => {
      expect(
        findViolations(
          ({ restarted }) =>
            restarted.settings.getState().freeExportsUsed <=
            INITIAL_EXPORT_COUNT + getDeliveredCount(restarted),
        ),
      ).toEqual([]);
    });

    it('shows the projects as they are stored', () => {
      expect(
        findViolations(
          ({ faulted, restarted, report }) =>
            report === 'none' ||
            isDeepEqual(
              faulted.projects.getState(),
              restarted.projects.getState(),
            ),
        ),
      ).toEqual([]);
    });

    it('reports success only when the result is stored', () => {
      expect(
        findViolations(
          ({ report, restarted, input }) =>
            report !== 'success' || scenario.isComplete(restarted, input),
        ),
      ).toEqual([]);
    });

    if (kind === 'diskFull') {
      it('rejects only with storageFull', () => {
        expect(
          findViolations(
            ({ error }) =>
              error === null ||
              (error instanceof AppError && error.code === 'storageFull'),
          ),
        ).toEqual([]);
      });
    }
  });
});

describe.each([
  ['purchaseUnlock', purchaseUnlock, 'none'],
  ['restoreUnlock', restoreUnlock, 'restorable'],
])('%s', (_name, runAction, purchaseState) => {
  const isUnlocked = ({ entitlement }) =>
    entitlement.getState().unlock.unlocked;

  const runWithDisk = async (isDiskFull: boolean) => {
    const context = await startContext(
      createTestServices({ billing: { purchaseState } }),
    );
    context.services.storage.isDiskFull = isDiskFull;
    await runAction(context);
    context.services.storage.isDiskFull = false;
    return context;
  };

  it('stores the unlock for a start without the store', async () => {
    const context = await runWithDisk(false);
    context.services.billing.behavior = 'unavailable';

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });

  it('unlocks the running app when the disk is full', async () => {
    expect(isUnlocked(await runWithDisk(true))).toBe(true);
  });

  it('stores the unlock at the next start after a full disk', async () => {
    const context = await restartContext(await runWithDisk(true));
    context.services.billing.behavior = 'unavailable';

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });
});
