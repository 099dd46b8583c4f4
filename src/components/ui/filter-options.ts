import type { Option } from './option-row';

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');
}

/** Returns the options that contain every word of `query`, ignoring case and diacritics. */
export function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const words = normalizeText(query).split(/\s+/);

  return options.filter(({ label, description, keywords = [] }) => {
    const searchText = normalizeText([label, description, ...keywords].join(' '));
    return words.every((word) => searchText.includes(word));
  });
}
