import { resources } from '@/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.+?\}\}/g;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join();
}

const englishTexts = new Map(flattenEntries(resources.en.translation));

/** Expands each plural key to the CLDR forms of `language`, plus `_zero` if English has it. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...englishTexts.keys()].flatMap((key) => {
    const forms = key.endsWith('_zero') ? ['zero', ...pluralCategories] : pluralCategories;
    return forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`));
  });
}

describe.each(Object.keys(resources))('%s', (language) => {
  const texts = new Map(flattenEntries(resources[language].translation));
  const keys = [...texts.keys()];
  const expectedKeys = new Set(getExpectedKeys(language));

  it('has every key and plural form', () => {
    expect([...expectedKeys].filter((key) => !texts.has(key))).toEqual([]);
  });

  it('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('has no empty value', () => {
    expect(keys.filter((key) => texts.get(key).trim() === '')).toEqual([]);
  });
});

it('has the same placeholders and formats in Vietnamese as in English', () => {
  const mismatchedEntries = flattenEntries(resources.vi.translation).filter(
    ([key, text]) => getPlaceholders(text) !== getPlaceholders(englishTexts.get(key) ?? ''),
  );

  expect(mismatchedEntries).toEqual([]);
});
