import { type Language, LANGUAGES } from '@/types/settings';

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

const resolveChinese = (subtags: string[]): Language => {
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = subtags.some(
    (subtag) =>
      subtag === 'hant' || TRADITIONAL_CHINESE_REGIONS.includes(subtag),
  );
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
};

const matchLanguage = (tag: string): Language | undefined => {
  const [languageCode, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (languageCode === 'zh') return resolveChinese(subtags);
  // Older Android versions report Indonesian by its withdrawn ISO 639 code.
  if (languageCode === 'in') return 'id';
  return LANGUAGES.find((language) => language === languageCode);
};

/** Returns the first supported language among the BCP 47 `tags`, or English. */
export const resolveLanguage = (tags: string[]): Language =>
  tags.map(matchLanguage).find(Boolean) ?? 'en';
