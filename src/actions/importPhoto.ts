import { UNRENDERED_FIELDS } from '@/helpers/project';
import { getCaptureFrame } from '@/imaging/guideFrame';
import { proposePassportAdjust } from '@/imaging/passport/passportProposal';
import { proposeVisaAdjust } from '@/imaging/visa/visaProposal';
import type { Project, ProjectKind } from '@/types/project';
import type { ImportedImage, PhotoSource } from '@/types/services';

import type { ActionContext } from './context';
import { getPathStem, withFileCleanup } from './projectFiles';
import { createTraveler } from './travelers';

export interface ImportRequest {
  kind: ProjectKind;
  /** A new traveler is created when both this and `retakeId` are absent. */
  travelerId?: string;
  /** The project to retake. Its source is replaced only if it was never exported. */
  retakeId?: string;
}

type ProjectIdentity = Pick<Project, 'id' | 'revision' | 'travelerId'>;

const createProject = (
  identity: ProjectIdentity,
  kind: ProjectKind,
  image: ImportedImage,
  origin: PhotoSource['origin'],
): Project => {
  const guideFrame = origin === 'camera' ? getCaptureFrame(kind, image) : null;
  const now = new Date().toISOString();
  const commonFields = {
    ...identity,
    ...UNRENDERED_FIELDS,
    createdAt: now,
    updatedAt: now,
    byteLimit: 'default',
    sourcePath: image.path,
    sourceWidth: image.width,
    sourceHeight: image.height,
    sourceColorSpace: image.colorSpace,
    guideFrame,
    detection: { status: 'pending' },
    thumbnailPath: null,
    firstExportedAt: null,
    freeExportNumber: null,
  } as const;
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
        holder: null,
      };
};

/** Returns `newProject` with the `createdAt`, `byteLimit` and `holder` of `previousProject`. */
const mergeRetake = (
  previousProject: Project,
  newProject: Project,
): Project => ({
  ...newProject,
  createdAt: previousProject.createdAt,
  byteLimit: previousProject.byteLimit,
  ...(previousProject.kind === 'passport' && {
    holder: previousProject.holder,
  }),
});

/**
 * Copies a photo into a project and returns the project's id. It returns null when `signal` was
 * aborted before the project was stored. An abort or a failure changes no project.
 */
export const importPhoto = (
  context: ActionContext,
  source: PhotoSource,
  { kind, travelerId, retakeId }: ImportRequest,
  signal?: AbortSignal,
): Promise<string | null> => {
  const { projects, projectQueue, services } = context;
  const newId = services.device.createId();
  return projectQueue.runTask(retakeId ?? newId, async () => {
    const previousProject = retakeId
      ? projects.getState()[retakeId]
      : undefined;
    const replacedProject =
      previousProject?.kind === kind && previousProject.firstExportedAt === null
        ? previousProject
        : undefined;
    const id = replacedProject?.id ?? newId;
    const revision = replacedProject ? replacedProject.revision + 1 : 0;
    const image = await services.imageImport.importImage(
      source,
      getPathStem({ id, revision }, 'source'),
    );
    const isAborted = signal?.aborted;
    await withFileCleanup(
      context,
      { projectId: id, newPath: image.path },
      async () => {
        if (isAborted) return;
        const identity = {
          id,
          revision,
          travelerId:
            previousProject?.travelerId ??
            travelerId ??
            (await createTraveler(context)),
        };
        const project = createProject(identity, kind, image, source.origin);
        await projects.saveProject(
          replacedProject ? mergeRetake(replacedProject, project) : project,
        );
      },
    );
    return isAborted ? null : id;
  });
};
