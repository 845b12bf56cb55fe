import { yieldToEventLoop } from '@/helpers/scheduling';

import { transformPoint } from '../../matrix';
import { getMean, getRange } from '../../statistics';
import { type Mrz, reverseMrz } from '../mrz/mrzGeometry';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../passportTargets';
import { isInBounds, type PixelSource } from '../pixelSource';
import { DEVIATION_COST } from './edgeFit';
import { estimateViewpoint, type ViewpointEstimate } from './estimateViewpoint';
import { predictPage } from './pagePrediction';
import { type PageView, samplePageView } from './pageView';

/** The page's pose for one reading direction of its MRZ. */
export interface PagePose extends ViewpointEstimate {
  mrz: Mrz;
  view: PageView;
  /** High when the page lies inside the photo and has side edges. */
  score: number;
}

/** The score margin that the reversed direction needs at least: one standard deviation's cost. */
const MIN_SCORE_MARGIN = DEVIATION_COST;

/**
 * The additional margin per unit of `directionConfidence`. A typical MRZ is reversed only when
 * the other direction has about one more clear side edge.
 */
const MARGIN_PER_CONFIDENCE = 0.15;

/** The score of a page with two clear side edges. A higher threshold skips the second estimate. */
const CLEAR_PAGE_SCORE = 0.8;

/** The points at which the page is tested for lying inside the photo. */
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
  const estimate = estimateViewpoint(view, mrz, source);
  const pageToSource = predictPage(mrz, source, estimate.viewpoint);
  const visibleFraction = getMean(
    CENTER_LINE_MM.map((point) =>
      Number(isInBounds(transformPoint(pageToSource, point), source)),
    ),
  );
  return {
    ...estimate,
    mrz,
    view,
    score: estimate.scorePerSide * visibleFraction,
  };
};

/** Reverses `mrz` if the page is clearly on its other side, as can happen when it has few fillers. */
export const findPose = async (
  source: PixelSource,
  mrz: Mrz,
): Promise<PagePose> => {
  const pose = await estimatePose(source, mrz);
  const reversalThreshold =
    pose.score +
    MIN_SCORE_MARGIN +
    MARGIN_PER_CONFIDENCE * mrz.directionConfidence;
  if (reversalThreshold >= CLEAR_PAGE_SCORE) return pose;
  const reversedPose = await estimatePose(source, reverseMrz(mrz));
  return reversedPose.score > reversalThreshold ? reversedPose : pose;
};
