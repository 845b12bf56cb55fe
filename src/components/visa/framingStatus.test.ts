import { createI18n } from '@/i18n/createI18n';

import { type FramingResult, getFramingStatus } from './framingStatus';

const { t } = createI18n('en');

const getStatus = (result: Partial<FramingResult>, faceCount = 1) =>
  getFramingStatus(
    t,
    { warnings: [], hints: [], sourceProblem: null, ...result },
    faceCount,
  );

const getLabels = (result: Partial<FramingResult>, faceCount?: number) =>
  getStatus(result, faceCount).pills.map(({ label }) => label);

describe('pills', () => {
  it('has no success pill for head size or margin with crownGuessed', () => {
    const { pills } = getStatus({ hints: ['crownGuessed'] });

    expect(pills.filter(({ tone }) => tone === 'success')).toEqual([
      { tone: 'success', label: 'Centered' },
    ]);
  });

  it('omits head size and margin for headCropped', () => {
    expect(getLabels({ warnings: ['headCropped'] })).toEqual([
      'Head is cut off',
      'Centered',
    ]);
  });

  it.each(['headTilted', 'headTurned'] as const)('includes %s', (warning) => {
    expect(getLabels({ warnings: [warning] })).toContain(
      t(`warning.${warning}.title`),
    );
  });

  it('distinguishes a face outside the window from no face', () => {
    expect(getLabels({ warnings: ['faceNotFound'] }, 2)).toEqual([
      'No face in the frame',
    ]);
  });
});

describe('advice', () => {
  it('follows the warning precedence', () => {
    const { advice } = getStatus({ warnings: ['offCenter', 'headTilted'] });

    expect(advice).toEqual({ warning: 'headTilted', remedy: 'adjust' });
  });

  it('prefers a framing warning to the multipleFaces notice', () => {
    const { advice } = getStatus(
      { warnings: ['multipleFaces', 'offCenter'] },
      2,
    );

    expect(advice).toEqual({ warning: 'offCenter', remedy: 'adjust' });
  });

  it('names the limit for the nearLimit hint', () => {
    const { advice } = getStatus({ hints: ['nearLimit'] });

    expect(advice).toBe(t('visaEditor.nearLimit'));
  });

  it('is a retake when sourceProblem is set', () => {
    const { advice } = getStatus({
      warnings: ['headTooLarge'],
      sourceProblem: 'sourceTooTight',
    });

    expect(advice).toEqual({ warning: 'sourceTooTight', remedy: 'retake' });
  });

  it('is a rotation for the sideways hint, even with a sourceProblem', () => {
    const { advice } = getStatus({
      warnings: ['headTilted'],
      hints: ['sideways'],
      sourceProblem: 'headTilted',
    });

    expect(advice).toBe(t('visaEditor.sideways.advice'));
  });
});
