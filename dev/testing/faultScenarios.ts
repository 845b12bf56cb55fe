import { type ActionContext, getProject } from '@/actions/context';
import { deleteAllProjects, deleteProject } from '@/actions/deleteProject';
import { detectSubject } from '@/actions/detectSubject';
import { setByteLimit } from '@/actions/editProject';
import { exportArchive } from '@/actions/exportArchive';
import { exportProject } from '@/actions/exportProject';
import { importPhoto } from '@/actions/importPhoto';
import { judgeProject } from '@/actions/judgeProject';
import { refreshThumbnail, renderProject } from '@/actions/renderProject';
import { rotateSource } from '@/actions/rotateSource';
import {
  assignProject,
  deleteTraveler,
  getTraveler,
  renameTraveler,
} from '@/actions/travelers';
import type { ExportResult } from '@/types/export';
import type { PhotoSource } from '@/types/services';

import { changeAdjust, EXPORT_TARGETS } from './actionHarness';

export interface ScenarioInput {
  /** A project that has been rendered and never exported. */
  renderedId: string;
  /** A project that has never been rendered. */
  draftId: string;
  /** The traveler whose only project is `draftId`. */
  draftTravelerId: string;
  exportedId: string;
  photo: PhotoSource;
}

export interface FaultScenario {
  name: string;
  /** Rejects, or resolves to false, when the action reports a failure. */
  runAction(context: ActionContext, input: ScenarioInput): Promise<unknown>;
  /** Whether `context` contains the action's result. */
  isComplete(context: ActionContext, input: ScenarioInput): boolean;
  /** Whether the action is expected to remove the project. */
  removesProject?(projectId: string, input: ScenarioInput): boolean;
}

const hasNewSource = (context: ActionContext, projectId: string): boolean =>
  !getProject(context, projectId).sourcePath.endsWith('source-0.jpg');

/** The rendered project, the draft and one exported project. */
const INITIAL_PROJECT_COUNT = 3;

const getProjectCount = ({ projects }: ActionContext): number =>
  Object.keys(projects.getState()).length;

const isRecorded = (result: ExportResult): boolean =>
  result.outcome !== 'locked' && result.isRecorded;

const exportScenarios = EXPORT_TARGETS.map((target): FaultScenario => ({
  name: `export to ${target}`,
  runAction: (context, { renderedId }) =>
    exportProject(context, renderedId, target).then(isRecorded),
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
      importPhoto(context, photo, { kind: 'visa', retakeId: renderedId }),
    isComplete: (context, { renderedId }) => hasNewSource(context, renderedId),
  },
  {
    name: 'retake during an autosave',
    runAction: (context, { photo, renderedId }) =>
      Promise.all([
        importPhoto(context, photo, { kind: 'visa', retakeId: renderedId }),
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
    name: 'byte limit',
    runAction: (context, { renderedId }) =>
      setByteLimit(context, renderedId, 'small'),
    isComplete: (context, { renderedId }) =>
      getProject(context, renderedId).byteLimit === 'small',
  },
  {
    name: 'rotate source',
    runAction: (context, { renderedId }) => rotateSource(context, renderedId),
    isComplete: (context, { renderedId }) => hasNewSource(context, renderedId),
  },
  {
    name: 'detect',
    runAction: async (context, { draftId }) =>
      (await detectSubject(context, draftId)).detection.status === 'done',
    isComplete: (context, { draftId }) =>
      getProject(context, draftId).detection.status === 'done',
  },
  {
    name: 'judge',
    runAction: (context, { renderedId }) => judgeProject(context, renderedId),
    isComplete: (context, { renderedId }) =>
      getProject(context, renderedId).verdict !== null,
  },
  {
    name: 'rename traveler',
    runAction: (context, { draftTravelerId }) =>
      renameTraveler(context, draftTravelerId, 'Alex'),
    isComplete: (context, { draftTravelerId }) =>
      getTraveler(context, draftTravelerId).name === 'Alex',
  },
  {
    name: 'assign to a new traveler',
    runAction: (context, { draftId }) => assignProject(context, draftId, null),
    isComplete: (context, { draftId, draftTravelerId }) =>
      getProject(context, draftId).travelerId !== draftTravelerId,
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
    name: 'export archive',
    runAction: (context, { renderedId, exportedId }) =>
      exportArchive(context, [renderedId, exportedId]).then(isRecorded),
    isComplete: (context, { renderedId }) =>
      getProject(context, renderedId).status === 'shared',
  },
  {
    name: 'delete traveler',
    runAction: (context, { draftTravelerId }) =>
      deleteTraveler(context, draftTravelerId),
    isComplete: ({ projects, travelers }, { draftId, draftTravelerId }) =>
      !projects.getState()[draftId] && !travelers.getState()[draftTravelerId],
    removesProject: (projectId, { draftId }) => projectId === draftId,
  },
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
];
