import { getCaptureFrame } from '@/imaging/guideFrame';
import { proposePassportAdjust } from '@/imaging/passport/passportProposal';
import { proposeVisaAdjust } from '@/imaging/visa/visaProposal';
import type { Project, ProjectKind } from '@/types/project';
import type { ImportedImage, PhotoSource } from '@/types/services';

import type { ActionContext } from './context';
import { getPathStem, withFileCleanup } from './projectFiles';

export interface ImportRequest {
  kind: ProjectKind;
  /**
   * The project that the user came from. The result takes its traveler name and, for a retake of
   * a project that was never exported, its id.
   */
  previousId?: string;
}

type ProjectIdentity = Pick<
  Project,
  'id' | 'revision' | 'createdAt' | 'travelerName'
>;

const createProject = (
  identity: ProjectIdentity,
  kind: ProjectKind,
  image: ImportedImage,
  origin: PhotoSource['origin'],
): Project => {
  const guideFrame = origin === 'camera' ? getCaptureFrame(kind, image) : null;
  const commonFields = {
    ...identity,
    updatedAt: new Date().toISOString(),
    status: 'draft' as const,
    sourcePath: image.path,
    sourceWidth: image.width,
    sourceHeight: image.height,
    sourceColorSpace: image.colorSpace,
    guideFrame,
    detection: null,
    thumbnailPath: null,
    outputPath: null,
    outputWidth: null,
    outputHeight: null,
    outputBytes: null,
    savedAssetId: null,
    firstExportedAt: null,
    freeExportNumber: null,
  };
  return kind === 'visa'
    ? {
        ...commonFields,
        kind,
        adjust: proposeVisaAdjust(image, null, guideFrame),
      }
    : {
        ...commonFields,
        kind,
        adjust: proposePassportAdjust(image, null, guideFrame),
      };
};

const getIdentity = (
  { projects }: ActionContext,
  { kind, previousId }: ImportRequest,
  newId: string,
): ProjectIdentity => {
  const previous = previousId ? projects.getState()[previousId] : undefined;
  const travelerName = previous?.travelerName ?? null;
  if (previous?.kind === kind && previous.firstExportedAt === null) {
    const { id, revision, createdAt } = previous;
    return { id, revision: revision + 1, createdAt, travelerName };
  }
  return {
    id: newId,
    revision: 0,
    createdAt: new Date().toISOString(),
    travelerName,
  };
};

const storePhoto = async (
  context: ActionContext,
  source: PhotoSource,
  request: ImportRequest,
  newId: string,
): Promise<string> => {
  const identity = getIdentity(context, request, newId);
  const image = await context.services.imageImport.importImage(
    source,
    getPathStem(identity, 'source'),
  );
  await withFileCleanup(
    context,
    { projectId: identity.id, newPath: image.path },
    () =>
      context.projects.saveProject(
        createProject(identity, request.kind, image, source.origin),
      ),
  );
  return identity.id;
};

/** Copies a photo into a project and returns the project's id. A failure changes nothing. */
export const importPhoto = (
  context: ActionContext,
  source: PhotoSource,
  request: ImportRequest,
): Promise<string> => {
  const newId = context.services.device.createId();
  return context.projectQueue.runTask(request.previousId ?? newId, () =>
    storePhoto(context, source, request, newId),
  );
};
