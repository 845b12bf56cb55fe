import { createI18n } from '@/i18n/createI18n';

import { getPageStatus } from './pageStatus';

const { t } = createI18n('en');

it.each([
  ['pageNotFound', []],
  ['pageCropped', ['Bottom lines inside']],
  ['excessBackground', ['Bottom lines inside']],
  ['mrzCropped', ['Page found']],
  ['pageNotUpright', ['Page found', 'Bottom lines inside']],
] as const)('shows %s beside the passed pills %j', (warning, passedLabels) => {
  const { pills } = getPageStatus(t, [{ warning, remedy: 'adjust' }]);

  expect(pills).toEqual([
    ...passedLabels.map((label) => ({ tone: 'success', label })),
    { tone: 'warning', label: t(`warning.${warning}.title`) },
  ]);
});

it('advises on a retake problem before an adjust problem', () => {
  const { advice } = getPageStatus(t, [
    { warning: 'pageNotUpright', remedy: 'adjust' },
    { warning: 'pageCropped', remedy: 'retake' },
  ]);

  expect(advice).toEqual({ warning: 'pageCropped', remedy: 'retake' });
});
