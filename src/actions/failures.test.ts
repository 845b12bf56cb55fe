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

const restoreSnapshot = async () => {
  const { ids, photoBytes, storageEntries, files } = snapshot;
  const initialContext = await createTestContext({ storageEntries });
  files.forEach((bytes, path) =>
    initialContext.services.fileSystem.files.set(path, bytes),
  );
  const photo = addLibraryPhoto(initialContext, photoBytes);
  return { initialContext, input: { ...ids, photo } };
};

/** Runs the action under `fault` and restarts. Returns null when the action has no such call. */
const runWithFault = async (scenario: FaultScenario, fault: Fault) => {
  const { initialContext, input } = await restoreSnapshot();
  const injector = createFaultInjector(initialContext.services);
  const faultedContext = await startContext(injector.services);
  injector.scheduleFault(fault);
  let error: unknown = null;
  const outcome = await Promise.race([
    scenario.runAction(faultedContext, input).then(
      (result) => (result === false ? 'failure' : 'success'),
      (cause: unknown) => {
        error = cause;
        return 'failure';
      },
    ),
    injector.haltSignal.then(() => 'halted'),
  ]);
  await yieldToEventLoop();
  const faultedCall = injector.getFaultedCall();
  if (!faultedCall) return null;

  initialContext.services.fileSystem.isDiskFull = false;
  initialContext.services.storage.isDiskFull = false;
  const restartedContext = await restartContext(initialContext);
  const label = `call ${fault.callIndex}, ${faultedCall}`;
  return {
    label,
    input,
    initialContext,
    faultedContext,
    restartedContext,
    outcome,
    error,
  };
};

type FaultRun = NonNullable<Awaited<ReturnType<typeof runWithFault>>>;

describe.each(FAULT_SCENARIOS)('$name', (scenario) => {
  describe.each(FAULT_KINDS)('with %s at each call', (kind) => {
    const runs: FaultRun[] = [];

    /** Returns the labels of the runs for which `isValid` returns false. */
    const findViolations = (isValid: (run: FaultRun) => boolean): string[] =>
      runs.filter((run) => !isValid(run)).map(({ label }) => label);

    beforeAll(async () => {
      for (let callIndex = 0; ; callIndex += 1) {
        const run = await runWithFault(scenario, { kind, callIndex });
        if (!run) break;
        runs.push(run);
      }
      if (runs.length === 0)
        throw new Error(`${scenario.name} made no service call`);
    });

    it('keeps every project that the action does not remove', () => {
      expect(
        findViolations(({ initialContext, restartedContext, input }) =>
          Object.keys(initialContext.projects.getState()).every(
            (id) =>
              id in restartedContext.projects.getState() ||
              scenario.removesProject?.(id, input),
          ),
        ),
      ).toEqual([]);
    });

    it('has exactly the referenced files after the next start', () => {
      expect(
        findViolations(
          ({ restartedContext }) =>
            getStoredPaths(restartedContext).join() ===
            getReferencedPaths(restartedContext).join(),
        ),
      ).toEqual([]);
    });

    it('has a traveler record for exactly the travelers of the projects', () => {
      expect(
        findViolations(({ restartedContext: { projects, travelers } }) =>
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
        findViolations(
          ({ restartedContext: { projects, settings }, input }) => {
            const isMarked = Boolean(
              projects.getState()[input.renderedId]?.firstExportedAt,
            );
            return (
              settings.getState().freeExportsUsed ===
              INITIAL_EXPORT_COUNT + Number(isMarked)
            );
          },
        ),
      ).toEqual([]);
    });

    it('counts no export whose file was not delivered', () => {
      expect(
        findViolations(
          ({ restartedContext }) =>
            restartedContext.settings.getState().freeExportsUsed <=
            INITIAL_EXPORT_COUNT + getDeliveredCount(restartedContext),
        ),
      ).toEqual([]);
    });

    it('keeps the state equal to the stored projects', () => {
      expect(
        findViolations(
          ({ faultedContext, restartedContext, outcome }) =>
            outcome === 'halted' ||
            isDeepEqual(
              faultedContext.projects.getState(),
              restartedContext.projects.getState(),
            ),
        ),
      ).toEqual([]);
    });

    it('succeeds only when the result is stored', () => {
      expect(
        findViolations(
          ({ outcome, restartedContext, input }) =>
            outcome !== 'success' ||
            scenario.isComplete(restartedContext, input),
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

  const runUnlockAction = async (isDiskFull: boolean) => {
    const context = await startContext(
      createTestServices({ billing: { purchaseState } }),
    );
    context.services.storage.isDiskFull = isDiskFull;
    await runAction(context);
    context.services.storage.isDiskFull = false;
    return context;
  };

  it('stores the unlock for a start while billing is unavailable', async () => {
    const context = await runUnlockAction(false);
    context.services.billing.behavior = 'unavailable';

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });

  it('unlocks the running app when the disk is full', async () => {
    expect(isUnlocked(await runUnlockAction(true))).toBe(true);
  });

  it('stores the unlock at the next start after a full disk', async () => {
    const context = await restartContext(await runUnlockAction(true));
    context.services.billing.behavior = 'unavailable';

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });
});
