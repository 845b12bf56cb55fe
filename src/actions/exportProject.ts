import type { RefObject } from 'react';
import type { View } from 'react-native';

import { createFileName, FILE_NAME_STEMS } from '@/helpers/fileName';
import { createPdf } from '@/imaging/pdf';
import type { ExportResult, ExportTarget } from '@/types/export';
import type { Project } from '@/types/project';

import { type ActionContext, getProject } from './context';
import { type ExportedFile, runExport } from './runExport';
import { getTraveler } from './travelers';

const writeNamedFile = (
  context: ActionContext,
  { travelerId }: Project,
  name: { prefix: string; extension: 'jpg' | 'pdf' },
  bytes: Uint8Array,
): Promise<string> => {
  const travelerName = getTraveler(context, travelerId).fullName;
  const fileName = createFileName({ ...name, travelerName, date: new Date() });
  return context.services.fileSystem.writeTemporaryFile(fileName, bytes);
};

const deliverFile = async (
  context: ActionContext,
  { project, output, jpegBytes }: ExportedFile,
  target: ExportTarget,
): Promise<string | null> => {
  const { photoLibrary, sharing } = context.services;
  const isPdf = target === 'sharePdf';
  const uri = await writeNamedFile(
    context,
    project,
    { prefix: FILE_NAME_STEMS[project.kind], extension: isPdf ? 'pdf' : 'jpg' },
    isPdf ? await createPdf(jpegBytes, output) : jpegBytes,
  );
  if (target === 'library' && (await photoLibrary.requestAddPermission()))
    return photoLibrary.savePhoto(uri);
  await sharing.shareFile(uri, isPdf ? 'application/pdf' : 'image/jpeg');
  return null;
};

/** Exports the current JPG of `projectId` to `target`. */
export const exportProject = (
  context: ActionContext,
  projectId: string,
  target: ExportTarget,
): Promise<ExportResult> =>
  runExport(context, [projectId], ([file]) =>
    deliverFile(context, file as ExportedFile, target),
  );

/** Shares a capture of the print mock. It is too small to upload, so it is free and not recorded. */
export const sharePrintPreview = async (
  context: ActionContext,
  projectId: string,
  view: RefObject<View | null>,
): Promise<void> => {
  const { sharing, viewCapture } = context.services;
  const uri = await writeNamedFile(
    context,
    getProject(context, projectId),
    { prefix: 'print-preview', extension: 'jpg' },
    await viewCapture.captureView(view),
  );
  await sharing.shareFile(uri, 'image/jpeg');
};
