import { yieldToEventLoop } from '@/helpers/scheduling';

import { transformPoint } from '../../matrix';
import { type Mrz, reverseMrz } from '../mrz/mrzGeometry';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../passportTargets';
import { isInside, type PixelSource } from '../pixelSource';
import { getMean, getRange } from '../statistics';
import { predictPage } from './pagePrediction';
import { estimateTilt } from './pageTilt';
import { samplePageView } from './pageView';

/** The lead that the opposite direction needs to overrule the fillers. */
const MIN_SCORE_LEAD = 0.05;

const CENTER_LINE_MM = getRange(0.1, 0.9, 0.1).map((fraction) => ({
  x: PAGE_WIDTH_MM / 2,
  y: fraction * PAGE_HEIGHT_MM,
}));

/** High when the page that `mrz` predicts lies inside the photo and has side edges. */
const scoreDirection = async (
  source: PixelSource,
  mrz: Mrz,
): Promise<number> => {
  await yieldToEventLoop();
  const view = samplePageView(source, mrz);
  const { tiltDeg, scorePerSide } = estimateTilt(view, mrz, source);
  const pageToSource = predictPage(mrz, source, tiltDeg);
  const visibleFraction = getMean(
    CENTER_LINE_MM.map((point) =>
      Number(isInside(transformPoint(pageToSource, point), source)),
    ),
  );
  return scorePerSide * visibleFraction;
};

/** Settles the reading direction of an MRZ with few fillers by the side on which the page lies. */
export const orientMrz = async (
  source: PixelSource,
  mrz: Mrz,
): Promise<Mrz> => {
  if (mrz.isDirectionCertain) return mrz;
  const reversed = reverseMrz(mrz);
  const lead =
    (await scoreDirection(source, reversed)) -
    (await scoreDirection(source, mrz));
  return lead > MIN_SCORE_LEAD ? reversed : mrz;
};
