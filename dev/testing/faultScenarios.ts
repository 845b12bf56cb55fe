import { type ActionContext, getProject } from '@/actions/context';
import { deleteAllProjects, deleteProject } from '@/actions/deleteProject';
import { setTravelerName } from '@/actions/editProject';
import { exportProject } from '@/actions/exportProject';
import { importPhoto } from '@/actions/importPhoto';
import { purchaseUnlock, restoreUnlock } from '@/actions/purchaseUnlock';
import { refreshThumbnail, renderProject } from '@/actions/renderProject';
import type { PhotoSource } from '@/types/services';

import { changeAdjust, EXPORT_TARGETS } from './actionHarness';
import type { TestServicesOptions } from './createTestServices';

export interface ScenarioInput {
  /** A project that has been rendered and never exported. */
  renderedId: string;
  /** A project that has never been rendered. */
  draftId: string;
  photo: PhotoSource;
}

export interface FaultScenario {
  name: string;
  options?: TestServicesOptions;
  /** Rejects, or resolves to false, when the action reports a failure. */
  runAction(context: ActionContext, input: ScenarioInput): Promise<unknown>;
  /** Whether the action's result is in place. */
  isComplete(context: ActionContext, input: ScenarioInput): boolean;
  /** Whether the action is meant to remove the project. */
  removesProject?(projectId: string, input: ScenarioInput): boolean;
}

const hasNewSource = (context: ActionContext, projectId: string): boolean =>
  !getProject(context, projectId).sourcePath.endsWith('source-0.jpg');

const isUnlocked = ({ entitlement }: ActionContext): boolean =>
  entitlement.getState().unlock.unlocked;

/** The rendered project, the draft and one exported project. */
const INITIAL_PROJECT_COUNT = 3;

const getProjectCount = ({ projects }: ActionContext): number =>
  Object.keys(projects.getState()).length;

const exportScenarios = EXPORT_TARGETS.map((target): FaultScenario => ({
  name: `export to ${target.type}`,
  runAction: async (context, { renderedId }) => {
    const result = await exportProject(context, renderedId, target);
    return result.outcome !== 'locked' && result.isRecorded;
  },
  isComplete: (context, { renderedId }) =>
    getProject(context, renderedId).firstExportedAt !== null,
}));

export const FAULT_SCENARIOS: FaultScenario[] = [
  {
    name: 'import',
    runAction: (context, { photo }) =>
      importPhoto(context, photo, { kind: 'visa' }),
    isComplete: (context) => getProjectCount(context) > INITIAL_PROJECT_COUNT,
  },
  {
    name: 'retake',
    runAction: (context, { photo, renderedId }) =>
      importPhoto(context, photo, { kind: 'visa', previousId: renderedId }),
    isComplete: (context, { renderedId }) => hasNewSource(context, renderedId),
  },
  {
    name: 'retake during an autosave',
    runAction: (context, { photo, renderedId }) =>
      Promise.all([
        importPhoto(context, photo, { kind: 'visa', previousId: renderedId }),
        changeAdjust(context, renderedId),
      ]),
    isComplete: (context, { renderedId }) => hasNewSource(context, renderedId),
  },
  {
    name: 'autosave',
    runAction: (context, { renderedId }) => changeAdjust(context, renderedId),
    isComplete: (context, { renderedId }) =>
      getProject(context, renderedId).revision === 1,
  },
  {
    name: 'traveler name',
    runAction: (context, { draftId }) =>
      setTravelerName(context, draftId, 'Alex'),
    isComplete: (context, { draftId }) =>
      getProject(context, draftId).travelerName === 'Alex',
  },
  {
    name: 'render',
    runAction: (context, { draftId }) => renderProject(context, draftId),
    isComplete: (context, { draftId }) =>
      getProject(context, draftId).outputPath !== null,
  },
  {
    name: 'thumbnail',
    runAction: (context, { draftId }) => refreshThumbnail(context, draftId),
    isComplete: (context, { draftId }) =>
      getProject(context, draftId).thumbnailPath !== null,
  },
  ...exportScenarios,
  {
    name: 'delete',
    runAction: (context, { renderedId }) => deleteProject(context, renderedId),
    isComplete: ({ projects }, { renderedId }) =>
      !projects.getState()[renderedId],
    removesProject: (projectId, { renderedId }) => projectId === renderedId,
  },
  {
    name: 'delete all',
    runAction: deleteAllProjects,
    isComplete: (context) => getProjectCount(context) === 0,
    removesProject: () => true,
  },
  {
    name: 'purchase',
    runAction: async (context) =>
      (await purchaseUnlock(context)) === 'unlocked',
    isComplete: isUnlocked,
  },
  {
    name: 'restore',
    options: { billing: { purchaseState: 'restorable' } },
    runAction: async (context) => (await restoreUnlock(context)) === 'unlocked',
    isComplete: isUnlocked,
  },
];
