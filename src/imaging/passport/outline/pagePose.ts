import { yieldToEventLoop } from '@/helpers/scheduling';

import { transformPoint } from '../../matrix';
import { type Mrz, reverseMrz } from '../mrz/mrzGeometry';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../passportTargets';
import { isInside, type PixelSource } from '../pixelSource';
import { getMean, getRange } from '../statistics';
import { predictPage } from './pagePrediction';
import { estimateTilt, type TiltEstimate } from './pageTilt';
import { type PageView, samplePageView } from './pageView';

/** Where the page lies, for one reading direction of its MRZ. */
export interface PagePose extends TiltEstimate {
  mrz: Mrz;
  view: PageView;
  /** High when the page lies inside the photo and has side edges. */
  score: number;
}

/** The lead in score that the opposite direction needs to overrule the fillers of a typical MRZ. */
const LEAD_PER_CONFIDENCE = 0.15;
const MIN_LEAD = 0.05;

/** The score of a page with two clear side edges. */
const CLEAR_PAGE_SCORE = 0.8;

const CENTER_LINE_MM = getRange(0.1, 0.9, 0.1).map((fraction) => ({
  x: PAGE_WIDTH_MM / 2,
  y: fraction * PAGE_HEIGHT_MM,
}));

const estimatePose = async (
  source: PixelSource,
  mrz: Mrz,
): Promise<PagePose> => {
  await yieldToEventLoop();
  const view = samplePageView(source, mrz);
  const tilt = estimateTilt(view, mrz, source);
  const pageToSource = predictPage(mrz, source, tilt.tiltDeg);
  const visibleFraction = getMean(
    CENTER_LINE_MM.map((point) =>
      Number(isInside(transformPoint(pageToSource, point), source)),
    ),
  );
  return { ...tilt, mrz, view, score: tilt.scorePerSide * visibleFraction };
};

/** Reverses `mrz` if the page is clearly on its other side, as can happen when it has few fillers. */
export const findPose = async (
  source: PixelSource,
  mrz: Mrz,
): Promise<PagePose> => {
  const pose = await estimatePose(source, mrz);
  const scoreToBeat =
    pose.score + MIN_LEAD + LEAD_PER_CONFIDENCE * mrz.directionConfidence;
  if (scoreToBeat >= CLEAR_PAGE_SCORE) return pose;
  const reversed = await estimatePose(source, reverseMrz(mrz));
  return reversed.score > scoreToBeat ? reversed : pose;
};
