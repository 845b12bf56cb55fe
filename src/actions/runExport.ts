import type { ExportResult } from '@/types/export';
import type { Project, ProjectStatus } from '@/types/project';
import type { Settings } from '@/types/settings';

import { type ActionContext, getProject } from './context';
import {
  canExportProjects,
  getExportCost,
  getFreeExportsUsed,
  storeFreeExportsUsed,
} from './freeExports';
import { ensureOutput, type RenderedOutput } from './renderProject';

/** A project with the JPG of the same revision. */
export interface ExportedFile {
  project: Project;
  output: RenderedOutput;
  jpegBytes: Uint8Array;
}

/** Hands the files to the system. Returns the library's asset id, or null after a share. */
type DeliverFiles = (files: ExportedFile[]) => Promise<string | null>;

const getCurrentSettings = (context: ActionContext): Settings => ({
  ...context.settings.getState(),
  freeExportsUsed: getFreeExportsUsed(context),
});

const readExportedFile = (
  context: ActionContext,
  projectId: string,
): Promise<ExportedFile> =>
  context.projectQueue.runTask(projectId, async () => {
    const output = await ensureOutput(context, projectId);
    const jpegBytes = await context.services.fileSystem.readFile(output.path);
    return { project: getProject(context, projectId), output, jpegBytes };
  });

const getExportedStatus = (
  { status }: Project,
  assetId: string | null,
): ProjectStatus =>
  assetId !== null || status === 'saved' ? 'saved' : 'shared';

/** One write marks the project and uses the free export, so no restart separates the two. */
const recordExport = (
  context: ActionContext,
  { id, revision }: Project,
  assetId: string | null,
): Promise<void> =>
  context.projectQueue.runTask(id, () =>
    context.projects.updateProject(id, (current) => {
      const now = new Date().toISOString();
      const settings = getCurrentSettings(context);
      const { unlock } = context.entitlement.getState();
      return {
        ...current,
        // After an edit during the export, the delivered JPG is no longer the current one.
        ...(current.revision === revision && {
          status: getExportedStatus(current, assetId),
          savedAssetId: assetId ?? current.savedAssetId,
        }),
        ...(getExportCost(current, settings, unlock) === 'freeExport' && {
          freeExportNumber: settings.freeExportsUsed + 1,
        }),
        firstExportedAt: current.firstExportedAt ?? now,
        updatedAt: now,
      };
    }),
  );

const deliverAndRecord = async (
  context: ActionContext,
  projectIds: string[],
  deliverFiles: DeliverFiles,
): Promise<ExportResult> => {
  const files: ExportedFile[] = [];
  // One at a time, since each render holds a decoded source of up to 64 MB.
  for (const id of projectIds) files.push(await readExportedFile(context, id));
  const assetId = await deliverFiles(files);
  const outcome = assetId === null ? 'shared' : 'saved';
  try {
    for (const { project } of files)
      await recordExport(context, project, assetId);
    await storeFreeExportsUsed(context);
    return { outcome, isRecorded: true };
  } catch (error) {
    context.services.errorLog.recordError('recordExport', error);
    return { outcome, isRecorded: false };
  }
};

/**
 * Checks the free limit for all of `projectIds`, delivers their JPGs and records the export. The
 * files go before the records, so an interruption never counts an export that did not happen.
 */
export const runExport = async (
  context: ActionContext,
  projectIds: string[],
  deliverFiles: DeliverFiles,
): Promise<ExportResult> => {
  const { entitlement, projects, runningExports } = context;
  const claimedIds = new Set([projectIds, ...runningExports].flat());
  const isAllowed = canExportProjects(
    [...claimedIds].flatMap((id) => projects.getState()[id] ?? []),
    getCurrentSettings(context),
    entitlement.getState().unlock,
  );
  if (!isAllowed) return { outcome: 'locked' };
  runningExports.add(projectIds);
  try {
    return await deliverAndRecord(context, projectIds, deliverFiles);
  } finally {
    runningExports.delete(projectIds);
  }
};
