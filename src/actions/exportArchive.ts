import { zipSync } from 'fflate';

import {
  createArchiveEntryName,
  createFileName,
  FILE_NAME_STEMS,
} from '@/helpers/fileName';
import { createPdf } from '@/imaging/pdf';
import type { ExportResult } from '@/types/export';
import type { TravelerProfile } from '@/types/traveler';

import type { ActionContext } from './context';
import { type ExportedFile, runExport } from './runExport';
import { listTravelers } from './travelers';

/**
 * JPEG data does not compress. The entries are marked as Unix files with mode 644, because `unzip`
 * reads the names of MS-DOS entries in code page 437.
 */
const ZIP_OPTIONS = { level: 0, os: 3, attrs: 0o644 << 16 } as const;

const createEntries = async (
  traveler: TravelerProfile,
  { project, output, jpegBytes }: ExportedFile,
): Promise<Record<string, Uint8Array>> => {
  const stem = createArchiveEntryName(traveler, FILE_NAME_STEMS[project.kind]);
  return {
    [`${stem}.jpg`]: jpegBytes,
    ...(project.kind === 'passport' && {
      [`${stem}.pdf`]: await createPdf(jpegBytes, output),
    }),
  };
};

const shareArchive = async (
  context: ActionContext,
  files: ExportedFile[],
): Promise<null> => {
  const { fileSystem, sharing } = context.services;
  const entries: Record<string, Uint8Array> = {};
  const travelerNames = new Map<string, string | null>();
  for (const traveler of listTravelers(context)) {
    for (const file of files) {
      if (file.project.travelerId !== traveler.id) continue;
      Object.assign(entries, await createEntries(traveler, file));
      travelerNames.set(traveler.id, traveler.fullName);
    }
  }
  const [firstName = null] = travelerNames.values();
  const fileName = createFileName({
    prefix: 'visa-files',
    travelerName: travelerNames.size === 1 ? firstName : null,
    date: new Date(),
    extension: 'zip',
  });
  const bytes = zipSync(entries, ZIP_OPTIONS);
  const uri = await fileSystem.writeTemporaryFile(fileName, bytes);
  await sharing.shareFile(uri, 'application/zip');
  return null;
};

/**
 * Shares one ZIP with the current JPG of each project and the PDF of each passport. `projectIds`
 * holds at most one project of each kind per traveler, as `listLatestProjects` returns them.
 */
export const exportArchive = (
  context: ActionContext,
  projectIds: string[],
): Promise<ExportResult> =>
  runExport(context, projectIds, (files) => shareArchive(context, files));
