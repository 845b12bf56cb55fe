import type { SkImage } from '@shopify/react-native-skia';

import { getMrzHolder, isExpectedHolder } from '@/helpers/passportHolder';
import { getSourceSize } from '@/helpers/project';
import { yieldToEventLoop } from '@/helpers/scheduling';
import { CHECKS_VERSION, getCurrentVerdict } from '@/helpers/verdict';
import { decodeImage } from '@/imaging/decode';
import { inspectPassport } from '@/imaging/passport/inspectPassport';
import { inspectVisa } from '@/imaging/visa/inspectVisa';
import type { Inspection, Verdict } from '@/types/checks';
import type { Graphics } from '@/types/graphics';
import type { Project } from '@/types/project';

import type { ActionContext } from './context';
import { ensureDetection } from './detectSubject';
import { ensureOutput } from './renderProject';
import { listTravelers } from './travelers';

const isPageMissing = ({ checks }: Inspection): boolean =>
  checks.some(
    (check) => check.status === 'warning' && check.warning === 'pageNotFound',
  );

const inspectImage = async (
  graphics: Graphics,
  output: SkImage,
  project: Project,
): Promise<Inspection> => {
  const sourceSize = getSourceSize(project);
  if (project.kind === 'visa') {
    const { adjust, detection } = project;
    const heads = detection.status === 'done' ? detection.heads : null;
    return inspectVisa(graphics, output, { adjust, sourceSize, heads });
  }
  const { adjust, detection } = project;
  const page = detection.status === 'done' ? detection.page : null;
  const inspection = await inspectPassport(graphics, output, {
    adjust,
    sourceSize,
    page,
  });
  // `pageNotFound` is valid only after a completed detection.
  return detection.status !== 'done' && isPageMissing(inspection)
    ? { checks: [{ topic: 'page', status: 'skipped' }] }
    : inspection;
};

const inspectFile = async (
  { services: { fileSystem, graphics } }: ActionContext,
  project: Project,
  outputPath: string,
): Promise<Inspection> => {
  const bytes = await fileSystem.readFile(outputPath);
  await yieldToEventLoop();
  const output = decodeImage(graphics, bytes, 'srgb');
  try {
    return await inspectImage(graphics, output, project);
  } finally {
    output.dispose();
  }
};

/** Sets `project.holder` to an expected MRZ holder. Any other needs `assignProject`. */
const acceptExpectedHolder = (
  context: ActionContext,
  project: Project,
): Project => {
  const holder = getMrzHolder(project);
  return project.kind === 'passport' &&
    holder &&
    isExpectedHolder(listTravelers(context), project.travelerId, holder)
    ? { ...project, holder }
    : project;
};

/**
 * Returns the verdict on the project's current JPG and stores it. It first detects and renders
 * if necessary.
 */
export const judgeProject = (
  context: ActionContext,
  projectId: string,
): Promise<Verdict> =>
  context.projectQueue.runTask(projectId, async () => {
    const project = await ensureDetection(context, projectId);
    const output = await ensureOutput(context, projectId);
    const storedVerdict = getCurrentVerdict(project);
    if (storedVerdict) return storedVerdict;
    const verdict = {
      ...(await inspectFile(context, project, output.path)),
      revision: output.revision,
      checksVersion: CHECKS_VERSION,
    };
    await context.projects.updateProject(projectId, (current) =>
      acceptExpectedHolder(context, { ...current, verdict }),
    );
    return verdict;
  });
