import type { SkImage } from '@shopify/react-native-skia';

import type {
  CheckResult,
  CheckStatus,
  CheckTopic,
  Inspection,
  Warning,
} from '@/types/checks';
import type { Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { DetectedPage, PassportAdjust } from '@/types/passport';

import { samplePassport } from '../checks/checkPassportQuality';
import { checkGlare } from '../checks/glare';
import { checkBlur } from '../checks/sharpness';
import { getPageProblems } from './pageProblems';

export interface PassportContext {
  adjust: PassportAdjust;
  sourceSize: Size;
  page: DetectedPage | null;
}

const createResult = (
  topic: CheckTopic,
  warning: Warning,
  status: CheckStatus,
): CheckResult =>
  status === 'warning'
    ? { topic, status, warning, remedy: 'retake' }
    : { topic, status };

/** Returns every check result for `output`, the decoded JPG of a page. */
export const inspectPassport = async (
  graphics: Graphics,
  output: SkImage,
  { adjust, sourceSize, page }: PassportContext,
): Promise<Inspection> => {
  const checks = getPageProblems(adjust, sourceSize, page).map(({warning}) =>
    createResult('page', warning, 'warning'),
  );
  if (!page) return { checks };
  const samples = samplePassport(graphics, output);
  return {
    checks: [
      ...checks,
      createResult('sharpness', 'blur', checkBlur(samples.print)),
      createResult('glare', 'glare', checkGlare(samples.page)),
    ],
  };
};
