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
  /** Without it and without `retakeId`, the project gets a new traveler. */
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

/** Keeps what a retake does not change: the project's age, its byte limit and whose it is. */
const mergeRetake = (previous: Project, retake: Project): Project => ({
  ...retake,
  createdAt: previous.createdAt,
  byteLimit: previous.byteLimit,
  ...(previous.kind === 'passport' && { holder: previous.holder }),
});

/**
 * Copies a photo into a project and returns the project's id. It returns null when `signal` was
 * aborted before the project was stored. That, like a failure, changes no project.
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
    const previous = retakeId ? projects.getState()[retakeId] : undefined;
    const replaced =
      previous?.kind === kind && previous.firstExportedAt === null
        ? previous
        : undefined;
    const id = replaced?.id ?? newId;
    const revision = replaced ? replaced.revision + 1 : 0;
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
            previous?.travelerId ??
            travelerId ??
            (await createTraveler(context)),
        };
        const project = createProject(identity, kind, image, source.origin);
        await projects.saveProject(
          replaced ? mergeRetake(replaced, project) : project,
        );
      },
    );
    return isAborted ? null : id;
  });
};
