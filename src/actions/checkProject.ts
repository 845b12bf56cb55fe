import type { SkImage } from '@shopify/react-native-skia';

import { getSourceSize } from '@/helpers/project';
import { yieldToEventLoop } from '@/helpers/scheduling';
import { checkPassportQuality } from '@/imaging/checks/checkPassportQuality';
import { checkVisaQuality } from '@/imaging/checks/checkVisaQuality';
import { decodeImage } from '@/imaging/decode';
import { getPageWarnings } from '@/imaging/passport/pageWarnings';
import { getPassportEnlargement } from '@/imaging/passport/renderPassport';
import { withDisposal } from '@/imaging/raster';
import { getSourceProblem } from '@/imaging/visa/sourceProblem';
import { getVisaEnlargement } from '@/imaging/visa/visaCrop';
import { getFramingWarnings, measureFraming } from '@/imaging/visa/visaFraming';
import { VISA_TARGETS } from '@/imaging/visa/visaTargets';
import type {
  CheckResult,
  CheckTopic,
  QualityCheck,
  QualityWarning,
} from '@/types/checks';
import type { Graphics } from '@/types/graphics';
import type { PassportProject, Project, VisaProject } from '@/types/project';

import type { ActionContext } from './context';

const QUALITY_TOPICS: Record<QualityWarning, CheckTopic> = {
  lowResolution: 'resolution',
  blur: 'sharpness',
  underexposed: 'exposure',
  overexposed: 'exposure',
  backgroundNotPlain: 'background',
  glare: 'glare',
};

const checkFraming = (project: VisaProject): CheckResult[] => {
  const { adjust, detection } = project;
  if (!detection?.head) return [{ topic: 'framing', status: 'skipped' }];
  const sourceSize = getSourceSize(project);
  const warnings = getFramingWarnings(adjust, sourceSize, detection);
  const isFramed = warnings.every((warning) => warning === 'multipleFaces');
  const sourceProblem = isFramed
    ? null
    : getSourceProblem(sourceSize, detection.head);
  // Advice to zoom or drag would mislead when no crop of this source meets the targets.
  const shownWarnings = sourceProblem
    ? [
        ...warnings.filter((warning) => warning === 'multipleFaces'),
        sourceProblem,
      ]
    : warnings;
  return [
    ...shownWarnings.map(
      (warning) => ({ topic: 'framing', status: 'warning', warning }) as const,
    ),
    ...(isFramed ? [{ topic: 'framing', status: 'passed' } as const] : []),
  ];
};

const checkOutline = (project: PassportProject): CheckResult[] => {
  const page = project.detection?.page ?? null;
  const warnings = getPageWarnings(
    project.adjust.corners,
    getSourceSize(project),
    page,
  );
  const checkTopic = (
    topic: CheckTopic,
    warning: 'pageCropped' | 'mrzCropped',
  ): CheckResult =>
    warnings.includes(warning)
      ? { topic, status: 'warning', warning }
      : { topic, status: page ? 'passed' : 'skipped' };
  return [checkTopic('page', 'pageCropped'), checkTopic('mrz', 'mrzCropped')];
};

/** The checks that follow from the project's geometry and need no pixels. */
export const checkGeometry = (project: Project): CheckResult[] =>
  project.kind === 'visa' ? checkFraming(project) : checkOutline(project);

/** Returns whether the head meets the spec's range but exceeds the portal's own guide. */
export const exceedsPortalHeadHeight = (project: Project): boolean => {
  if (project.kind !== 'visa' || !project.detection?.head) return false;
  const { headHeight } = measureFraming(
    project.adjust,
    getSourceSize(project),
    project.detection.head,
  );
  return (
    headHeight > VISA_TARGETS.headHeight.portalMax &&
    headHeight <= VISA_TARGETS.headHeight.max
  );
};

/** A topic passes only when all of its checks have passed. */
const groupByTopic = (checks: QualityCheck[]): CheckResult[] =>
  [...new Set(checks.map(({ id }) => QUALITY_TOPICS[id]))].map((topic) => {
    const topicChecks = checks.filter(({ id }) => QUALITY_TOPICS[id] === topic);
    const failedCheck = topicChecks.find(({ status }) => status === 'warning');
    if (failedCheck)
      return { topic, status: 'warning', warning: failedCheck.id };
    const hasPassed = topicChecks.every(({ status }) => status === 'passed');
    return { topic, status: hasPassed ? 'passed' : 'skipped' };
  });

const measureQuality = (
  graphics: Graphics,
  project: Project,
  output: SkImage,
): QualityCheck[] =>
  project.kind === 'visa'
    ? checkVisaQuality(
        graphics,
        output,
        getVisaEnlargement(project.adjust, getSourceSize(project)),
      )
    : checkPassportQuality(
        graphics,
        output,
        getPassportEnlargement(project.adjust, getSourceSize(project)),
      );

/** The checks that read the rendered JPG. When they cannot run, the result says so. */
export const checkQuality = async (
  { services: { fileSystem, graphics } }: ActionContext,
  project: Project,
  outputPath: string,
): Promise<CheckResult[]> => {
  try {
    const bytes = await fileSystem.readFile(outputPath);
    await yieldToEventLoop();
    return withDisposal(decodeImage(graphics, bytes, 'srgb'), (output) =>
      groupByTopic(measureQuality(graphics, project, output)),
    );
  } catch {
    return [{ topic: 'quality', status: 'skipped' }];
  }
};
