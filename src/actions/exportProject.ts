import type { RefObject } from 'react';
import type { View } from 'react-native';

import { createFileName } from '@/helpers/fileName';
import { createPdf } from '@/imaging/pdf';
import type { ExportResult } from '@/types/export';
import type { Project, ProjectKind } from '@/types/project';

import { type ActionContext, getProject } from './context';
import {
  type ExportCost,
  getExportCost,
  getFreeExportsUsed,
  storeFreeExportsUsed,
} from './freeExports';
import { renderProject } from './renderProject';

export type ExportTarget =
  | { type: 'library' | 'shareJpg' | 'sharePdf' }
  | { type: 'sharePrint'; view: RefObject<View | null> };

const FILE_NAME_PREFIXES: Record<ProjectKind, string> = {
  visa: 'visa-photo',
  passport: 'passport-page',
};

const getExportBytes = async (
  context: ActionContext,
  projectId: string,
  target: ExportTarget,
): Promise<Uint8Array> => {
  const { fileSystem, viewCapture } = context.services;
  if (target.type === 'sharePrint') return viewCapture.captureView(target.view);
  const output = await renderProject(context, projectId);
  const jpegBytes = await fileSystem.readFile(output.path);
  return target.type === 'sharePdf' ? createPdf(jpegBytes, output) : jpegBytes;
};

/** Hands the file to the system and returns its asset id, or null when it was shared. */
const deliverFile = async (
  context: ActionContext,
  { kind, travelerName }: Project,
  target: ExportTarget,
  bytes: Uint8Array,
): Promise<string | null> => {
  const { fileSystem, photoLibrary, sharing } = context.services;
  const isPdf = target.type === 'sharePdf';
  const fileName = createFileName({
    prefix:
      target.type === 'sharePrint' ? 'print-preview' : FILE_NAME_PREFIXES[kind],
    travelerName,
    date: new Date(),
    extension: isPdf ? 'pdf' : 'jpg',
  });
  const uri = await fileSystem.writeTemporaryFile(fileName, bytes);
  if (
    target.type === 'library' &&
    (await photoLibrary.requestAddPermission())
  ) {
    return photoLibrary.savePhoto(uri);
  }
  await sharing.shareFile(uri, isPdf ? 'application/pdf' : 'image/jpeg');
  return null;
};

const getCurrentCost = (context: ActionContext, project: Project): ExportCost =>
  getExportCost(
    project,
    {
      ...context.settings.getState(),
      freeExportsUsed: getFreeExportsUsed(context),
    },
    context.entitlement.getState().unlock,
  );

/** One write marks the project and uses the free export, so no restart separates the two. */
const recordExport = async (
  context: ActionContext,
  { id, revision }: Project,
  target: ExportTarget,
  assetId: string | null,
): Promise<void> => {
  const now = new Date().toISOString();
  await context.projects.updateProject(id, (current) => {
    const isCurrentOutput =
      target.type !== 'sharePrint' && current.revision === revision;
    return {
      ...current,
      status: isCurrentOutput ? 'saved' : current.status,
      savedAssetId: assetId ?? current.savedAssetId,
      firstExportedAt: current.firstExportedAt ?? now,
      freeExportNumber:
        getCurrentCost(context, current) === 'freeExport'
          ? getFreeExportsUsed(context) + 1
          : current.freeExportNumber,
      updatedAt: now,
    };
  });
  await storeFreeExportsUsed(context);
};

const runExport = async (
  context: ActionContext,
  projectId: string,
  target: ExportTarget,
): Promise<ExportResult> => {
  if (getCurrentCost(context, getProject(context, projectId)) === 'locked')
    return { outcome: 'locked' };

  const bytes = await getExportBytes(context, projectId, target);
  // Rendering waits for the project's queued edits, which include the traveler name.
  const project = getProject(context, projectId);
  const assetId = await deliverFile(context, project, target, bytes);
  const outcome = assetId === null ? 'shared' : 'saved';
  try {
    await context.projectQueue.runTask(projectId, () =>
      recordExport(context, project, target, assetId),
    );
    return { outcome, isRecorded: true };
  } catch {
    return { outcome, isRecorded: false };
  }
};

/**
 * The one way out of the app for every target. The file goes before the record, so an interruption
 * never counts an export that did not happen. A repeated call, as from a double tap, shares the
 * result of the one in progress.
 */
export const exportProject = (
  context: ActionContext,
  projectId: string,
  target: ExportTarget,
): Promise<ExportResult> => {
  const { pendingExports } = context;
  const key = `${projectId}/${target.type}`;
  const result =
    pendingExports.get(key) ??
    runExport(context, projectId, target).finally(() =>
      pendingExports.delete(key),
    );
  pendingExports.set(key, result);
  return result;
};
