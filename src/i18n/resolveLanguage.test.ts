import { resolveLanguage } from './resolveLanguage';

describe('resolveLanguage', () => {
  it.each([
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-CN', 'zh-Hans'],
  ])('infers the Chinese script from the region of %s', (tag, expected) => {
    expect(resolveLanguage([tag])).toBe(expected);
  });

  it.each([
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-Hant-CN', 'zh-Hant'],
  ])('prefers the script subtag of %s to its region', (tag, expected) => {
    expect(resolveLanguage([tag])).toBe(expected);
  });

  it('matches a regional tag by its language subtag', () => {
    // The second tag distinguishes a match from the English fallback.
    expect(resolveLanguage(['en-AU', 'de-DE'])).toBe('en');
  });

  it.each(['in', 'in-ID'])('maps the legacy tag %s to Indonesian', (tag) => {
    expect(resolveLanguage([tag])).toBe('id');
  });

  it('returns the first supported language after an unsupported one', () => {
    expect(resolveLanguage(['pt-BR', 'fr-CA', 'de-DE'])).toBe('fr');
  });

  it('falls back to English when no tag is supported', () => {
    expect(resolveLanguage(['pt-BR', 'th-TH'])).toBe('en');
  });

  it('falls back to English when there are no tags', () => {
    expect(resolveLanguage([])).toBe('en');
  });
});
