import type { Option } from './option-row';

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');
}

/**
 * Returns the options that contain every word of `query`, ignoring case and diacritics.
 * Options whose label starts with `query` come first.
 */
export function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const normalizedQuery = normalizeText(query).trim();
  const words = normalizedQuery.split(/\s+/);

  const matches = options.filter(({ label, description, keywords = [] }) => {
    const searchText = normalizeText([label, description, ...keywords].join(' '));
    return words.every((word) => searchText.includes(word));
  });
  const hasPrefix = ({ label }: Option) => normalizeText(label).startsWith(normalizedQuery);

  return [...matches.filter(hasPrefix), ...matches.filter((option) => !hasPrefix(option))];
}
