import { isDeepEqual } from '@/helpers/equality';
import { getSourceSize, reviseProject } from '@/helpers/project';
import { detectPassportPage } from '@/imaging/passport/detectPassportPage';
import { proposePassportAdjust } from '@/imaging/passport/passportProposal';
import { detectHeads } from '@/imaging/visa/detectHeads';
import { proposeVisaAdjust } from '@/imaging/visa/visaProposal';
import type { Project } from '@/types/project';

import { type ActionContext, getProject } from './context';
import { withFileCleanup } from './projectFiles';

/** Returns the adjustment derived from `project.detection`. Reset restores it. */
export const proposeAdjust = <Proposed extends Project>(
  project: Proposed,
): Proposed['adjust'] => {
  const sourceSize = getSourceSize(project);
  if (project.kind === 'visa') {
    const { detection } = project;
    const [head = null] = detection.status === 'done' ? detection.heads : [];
    return proposeVisaAdjust(sourceSize, head, project.guideFrame);
  }
  const { detection } = project;
  const page = detection.status === 'done' ? detection.page : null;
  return proposePassportAdjust(sourceSize, page, project.guideFrame);
};

const runDetector = (
  { services: { faceDetection, graphics }, sourceImages }: ActionContext,
  project: Project,
): Promise<Project> =>
  sourceImages.withImage(project, async (image): Promise<Project> => {
    if (project.kind === 'passport') {
      const page = await detectPassportPage(graphics, image);
      return { ...project, detection: { status: 'done', page } };
    }
    const faces = await faceDetection.detectFaces(project.sourcePath);
    const heads = await detectHeads(graphics, image, faces);
    return { ...project, detection: { status: 'done', heads } };
  });

/** Returns whether `project.adjust` is the unmodified proposal and has no rendered output. */
const hasProvisionalAdjust = (project: Project): boolean =>
  project.outputPath === null &&
  isDeepEqual(project.adjust, proposeAdjust(project));

const applyDetection = (
  previousProject: Project,
  detectedProject: Project,
): Project => {
  const adjust = proposeAdjust(detectedProject);
  return hasProvisionalAdjust(previousProject) &&
    !isDeepEqual(adjust, previousProject.adjust)
    ? reviseProject(detectedProject, { adjust } as Partial<Project>)
    : { ...detectedProject, verdict: null };
};

/** `detectSubject` for a caller that is already in a task of `projectQueue`. */
export const ensureDetection = async (
  context: ActionContext,
  projectId: string,
): Promise<Project> => {
  const project = getProject(context, projectId);
  if (project.detection.status === 'done') return project;
  const updatedProject = await runDetector(context, project).then(
    (detectedProject) => applyDetection(project, detectedProject),
    (error: unknown): Project => {
      context.services.errorLog.recordError(`detect.${project.kind}`, error);
      return { ...project, detection: { status: 'failed' } };
    },
  );
  await withFileCleanup(context, { projectId }, () =>
    context.projects.updateProject(projectId, () => updatedProject),
  );
  return updatedProject;
};

/**
 * Finds the faces or the page, unless that is done, and returns the stored project. The proposal
 * replaces only a provisional adjustment. A detector error is stored as `failed`, and the next
 * call retries; only a storage failure rejects.
 */
export const detectSubject = (
  context: ActionContext,
  projectId: string,
): Promise<Project> =>
  context.projectQueue.runTask(projectId, () =>
    ensureDetection(context, projectId),
  );
