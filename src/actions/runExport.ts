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

/** Passes `files` to the photo library or the share sheet. Returns the asset id, or null after a share. */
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

/** Sets `firstExportedAt` and `freeExportNumber` in one atomic write. */
const recordExport = (
  context: ActionContext,
  { id, revision }: Project,
  assetId: string | null,
): Promise<void> =>
  context.projectQueue.runTask(id, () =>
    context.projects.updateProject(id, (currentProject) => {
      const now = new Date().toISOString();
      const settings = getCurrentSettings(context);
      const { unlock } = context.entitlement.getState();
      return {
        ...currentProject,
        // After an edit during the export, the delivered JPG is no longer the current one.
        ...(currentProject.revision === revision && {
          status: getExportedStatus(currentProject, assetId),
          savedAssetId: assetId ?? currentProject.savedAssetId,
        }),
        ...(getExportCost(currentProject, settings, unlock) ===
          'freeExport' && {
          freeExportNumber: settings.freeExportsUsed + 1,
        }),
        firstExportedAt: currentProject.firstExportedAt ?? now,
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
  // Sequential, since each render holds a decoded source of up to 64 MB.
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
 * Checks the free limit for all of `projectIds`, delivers their JPGs and records the export. Delivery
 * precedes the records, so an interruption never counts an undelivered export.
 */
export const runExport = async (
  context: ActionContext,
  projectIds: string[],
  deliverFiles: DeliverFiles,
): Promise<ExportResult> => {
  const { entitlement, projects, runningExports } = context;
  const reservedIds = new Set([projectIds, ...runningExports].flat());
  const canExport = canExportProjects(
    [...reservedIds].flatMap((id) => projects.getState()[id] ?? []),
    getCurrentSettings(context),
    entitlement.getState().unlock,
  );
  if (!canExport) return { outcome: 'locked' };
  runningExports.add(projectIds);
  try {
    return await deliverAndRecord(context, projectIds, deliverFiles);
  } finally {
    runningExports.delete(projectIds);
  }
};
