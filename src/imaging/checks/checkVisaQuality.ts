import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/helpers/scheduling';
import type {
  CheckResult,
  CheckStatus,
  CheckTopic,
  Warning,
} from '@/types/checks';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { HeadGeometry } from '@/types/visa';

import { MAX_VISA_ENLARGEMENT } from '../visa/visaTargets';
import { checkBackground } from './background/checkBackground';
import { estimateBackgroundColor, sampleScene } from './background/scene';
import { toCheckResult } from './checkResult';
import { checkEyeVisibility } from './eyeVisibility';
import { checkColorCast, checkMonochrome } from './faceColor';
import {
  checkEvenLighting,
  checkOverexposure,
  checkUnderexposure,
} from './faceExposure';
import { measureFace } from './faceMeasures';
import { EYES_RECT, FACE_RECT, getFaceRegion, sampleFace } from './faceSamples';
import { getColorLuma } from './pixelColor';
import { checkResolution } from './resolution';
import { checkBlur } from './sharpness';

export interface VisaQualityInput {
  /** In output pixels. It only says where to look; with null, the checks that need it are skipped. */
  head: HeadGeometry | null;
  /** Output pixels per source pixel. */
  enlargement: number;
}

type Outcome = [warning: Warning, status: CheckStatus, region?: Rect];

const HEAD_TOPICS: CheckTopic[] = [
  'eyes',
  'sharpness',
  'exposure',
  'color',
  'background',
];

/** Returns the first warning of `outcomes`, since the later ones would follow from the same cause. */
const combineOutcomes = (
  topic: CheckTopic,
  outcomes: [Outcome, ...Outcome[]],
): CheckResult => {
  const [warning, status, region] =
    outcomes.find((outcome) => outcome[1] === 'warning') ??
    outcomes.find((outcome) => outcome[1] === 'skipped') ??
    outcomes[0];
  return toCheckResult(topic, status, {
    warning,
    remedy: 'retake',
    ...(region && { region }),
  });
};

const isInsideFrame = ({ left, top, width, height }: Rect): boolean =>
  left >= 0 && top >= 0 && left + width <= 1 && top + height <= 1;

/** Checks `output`, the decoded 400 × 600 px JPG, and returns one result per topic. */
export const checkVisaQuality = async (
  graphics: Graphics,
  output: SkImage,
  { head, enlargement }: VisaQualityInput,
): Promise<CheckResult[]> => {
  const resolution = combineOutcomes('resolution', [
    ['lowResolution', checkResolution(enlargement, MAX_VISA_ENLARGEMENT)],
  ]);
  const size = { width: output.width(), height: output.height() };
  if (!head || !isInsideFrame(getFaceRegion(head, FACE_RECT, size)))
    return [
      resolution,
      ...HEAD_TOPICS.map((topic) => ({ topic, status: 'skipped' as const })),
    ];

  const samples = sampleFace(graphics, output, head);
  const scene = sampleScene(graphics, output, head);
  await yieldToEventLoop();
  // An enlarged photo is soft for that reason alone.
  const blur =
    resolution.status === 'warning' ? 'skipped' : checkBlur(samples.features);
  await yieldToEventLoop();

  const face = measureFace(samples);
  const faceRegion = getFaceRegion(head, FACE_RECT, size);
  const backgroundColor = estimateBackgroundColor(scene);
  const eyes = checkEyeVisibility(face);
  const underexposure = checkUnderexposure(face, getColorLuma(backgroundColor));
  const monochrome = checkMonochrome(face);
  const colorCast =
    monochrome === 'passed' ? checkColorCast(face, backgroundColor) : 'skipped';
  return [
    resolution,
    combineOutcomes('eyes', [
      ['eyesHidden', eyes, getFaceRegion(head, EYES_RECT, size)],
    ]),
    combineOutcomes('sharpness', [['blur', blur]]),
    combineOutcomes('exposure', [
      // Dark lenses hide the sclera, by which the light is judged.
      [
        'underexposed',
        eyes === 'warning' && underexposure === 'warning'
          ? 'skipped'
          : underexposure,
        faceRegion,
      ],
      ['unevenLighting', checkEvenLighting(face), faceRegion],
      ['overexposed', checkOverexposure(face), faceRegion],
    ]),
    combineOutcomes('color', [
      ['notColor', monochrome],
      ['colorCast', colorCast],
    ]),
    await checkBackground(scene, backgroundColor, {
      isDim: underexposure === 'warning',
      isTinted: colorCast === 'warning',
    }),
  ];
};
