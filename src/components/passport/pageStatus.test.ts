import { createI18n } from '@/i18n/createI18n';

import { getPageStatus } from './pageStatus';

const { t } = createI18n('en');

it.each([
  'pageNotFound',
  'pageNotUpright',
  'mrzCropped',
  'pageCropped',
  'excessBackground',
] as const)('shows %s and no passed pill', (warning) => {
  const { pills } = getPageStatus(t, [{ warning, remedy: 'adjust' }]);

  expect(pills).toEqual([
    { tone: 'warning', label: t(`warning.${warning}.title`) },
  ]);
});

it('returns the retake advice for pageCropped', () => {
  const problem = { warning: 'pageCropped', remedy: 'retake' } as const;

  expect(getPageStatus(t, [problem]).advice).toEqual(problem);
});
