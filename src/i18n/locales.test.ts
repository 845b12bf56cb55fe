import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/types/settings';

import { LANGUAGE_DEFINITIONS } from './languages';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const CONTEXT_SUFFIX = /_[a-zA-Z]+$/;

/** Returns the `[dottedKey, message]` entries of a nested locale object. */
const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );

const getMessages = (language) =>
  Object.fromEntries(flattenMessages(LANGUAGE_DEFINITIONS[language].messages));

const ENGLISH_MESSAGES = getMessages('en');
const ENGLISH_KEYS = Object.keys(ENGLISH_MESSAGES);

/** Returns the English keys, with one plural suffix per plural category of `language`. */
const getExpectedKeys = (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = ENGLISH_KEYS.flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)];
};

const getPlaceholders = (message = '') =>
  (message.match(/{{.*?}}/g) ?? []).sort();

const readSourceCode = () =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');

/** Returns a pattern per template string passed to `t`; each `${…}` matches within one key segment. */
const findKeyFamilies = (sourceCode) =>
  [...sourceCode.matchAll(/\bt\(\s*`([^`]+)`/g)].map(([, template]) => {
    const pattern = template
      .replaceAll('.', '\\.')
      .replace(/\$\{.*?\}/g, '\\w+');
    return new RegExp(`^${pattern}$`);
  });

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = getMessages(language);
  const keys = Object.keys(messages);

  it('has exactly the English keys, with its own plural categories', () => {
    expect([...keys].sort()).toEqual(getExpectedKeys(language).sort());
  });

  it('has the English placeholders in every message', () => {
    for (const key of keys) {
      const englishKey = key.replace(PLURAL_SUFFIX, '_other');

      expect({ [key]: getPlaceholders(messages[key]) }).toEqual({
        [key]: getPlaceholders(ENGLISH_MESSAGES[englishKey]),
      });
    }
  });

  it('has no empty message', () => {
    expect(keys.filter((key) => messages[key].trim() === '')).toEqual([]);
  });
});

describe('every English key', () => {
  it('is a string literal in the source or belongs to a key family', () => {
    const sourceCode = readSourceCode();
    const keyFamilies = findKeyFamilies(sourceCode);
    const isKeyUsed = (key) =>
      sourceCode.includes(`'${key}'`) ||
      keyFamilies.some((family) => family.test(key));

    const baseKeys = ENGLISH_KEYS.map((key) =>
      key.replace(PLURAL_SUFFIX, '').replace(CONTEXT_SUFFIX, ''),
    );

    expect(baseKeys.filter((key) => !isKeyUsed(key))).toEqual([]);
  });
});
