import { createI18n } from './createI18n';

const RUSSIAN_PLURALS = [
  [1, 'Осталось 1\u00a0бесплатное сохранение'],
  [2, 'Осталось 2\u00a0бесплатных сохранения'],
  [5, 'Осталось 5\u00a0бесплатных сохранений'],
  [11, 'Осталось 11\u00a0бесплатных сохранений'],
  [21, 'Осталось 21\u00a0бесплатное сохранение'],
];

describe('createI18n', () => {
  it.each(RUSSIAN_PLURALS)(
    'selects the Russian plural for %i',
    (count, expected) => {
      expect(createI18n('ru').t('freeSaves.left', { count })).toBe(expected);
    },
  );

  it('groups digits with a period in German', () => {
    const { t } = createI18n('de');

    expect(t('preview.fileSize', { kilobytes: 1234 })).toBe('1.234\u00a0KB');
  });
});

describe('createI18n without Intl.PluralRules, as on Hermes', () => {
  const nodeIntl = Intl;
  let createHermesI18n;

  beforeEach(() => {
    // The members that Hermes documents for both iOS and Android.
    const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } =
      nodeIntl;
    globalThis.Intl = {
      Collator,
      DateTimeFormat,
      NumberFormat,
      getCanonicalLocales,
    };
    // The polyfill installs itself on import, so the module must load again.
    jest.isolateModules(() => {
      createHermesI18n = jest.requireActual('./createI18n').createI18n;
    });
  });

  afterEach(() => {
    globalThis.Intl = nodeIntl;
  });

  it.each(RUSSIAN_PLURALS)(
    'selects the Russian plural for %i',
    (count, expected) => {
      const { t } = createHermesI18n('ru');

      expect(t('freeSaves.left', { count })).toBe(expected);
    },
  );

  it('selects the plural for a language with a script subtag', () => {
    const { t } = createHermesI18n('zh-Hant');

    expect(t('freeSaves.left', { count: 1 })).toBe('還可免費儲存 1\u00a0次');
  });
});
