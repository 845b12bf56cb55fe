import type { RefObject } from 'react';
import type { View } from 'react-native';

import { createFileName } from '@/helpers/fileName';
import { createPdf } from '@/imaging/pdf';
import type { Project, ProjectKind } from '@/types/project';

import { type ActionContext, getProject } from './context';
import { getExportCost } from './freeExports';
import { renderProject } from './renderProject';

export type ExportTarget =
  | { type: 'library' | 'shareJpg' | 'sharePdf' }
  | { type: 'sharePrint'; view: RefObject<View | null> };

export type ExportResult =
  | { outcome: 'locked' }
  | {
      outcome: 'saved' | 'shared';
      /** False when the file has left the app but the project's record could not be updated. */
      isRecorded: boolean;
    };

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
  { id, kind, travelerName }: Project,
  target: ExportTarget,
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
  const uri = await fileSystem.writeTemporaryFile(
    fileName,
    await getExportBytes(context, id, target),
  );
  if (
    target.type === 'library' &&
    (await photoLibrary.requestAddPermission())
  ) {
    return photoLibrary.savePhoto(uri);
  }
  await sharing.shareFile(uri, isPdf ? 'application/pdf' : 'image/jpeg');
  return null;
};

/**
 * The one way out of the app for every target. The file goes first, then `firstExportedAt`, then
 * the count, so an interruption at any point can only leave an export uncounted.
 */
export const exportProject = async (
  context: ActionContext,
  projectId: string,
  target: ExportTarget,
): Promise<ExportResult> => {
  const project = getProject(context, projectId);
  const cost = getExportCost(
    project,
    context.settings.getState(),
    context.entitlement.getState().unlock,
  );
  if (cost === 'locked') return { outcome: 'locked' };

  const assetId = await deliverFile(context, project, target);
  const outcome = assetId === null ? 'shared' : 'saved';
  const now = new Date().toISOString();
  try {
    await context.projects.updateProject(projectId, (current) => ({
      ...current,
      status: target.type === 'sharePrint' ? current.status : 'saved',
      savedAssetId: assetId ?? current.savedAssetId,
      firstExportedAt: current.firstExportedAt ?? now,
      updatedAt: now,
    }));
    if (cost === 'freeExport') await context.settings.countFreeExport();
    return { outcome, isRecorded: true };
  } catch {
    return { outcome, isRecorded: false };
  }
};
