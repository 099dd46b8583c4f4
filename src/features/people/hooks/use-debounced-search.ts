import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** Returns `SearchField` props, and the field's trimmed text as `search` once typing pauses. */
export function useDebouncedSearch() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const nextSearch = text.trim();

  useEffect(() => {
    if (nextSearch === search) {
      return undefined;
    }
    const delayMs = nextSearch === '' ? 0 : DEBOUNCE_DELAY_MS;
    const timeout = setTimeout(() => setSearch(nextSearch), delayMs);
    return () => clearTimeout(timeout);
  }, [nextSearch, search]);

  return {
    search,
    fieldProps: { value: text, onChangeText: setText, maxLength: MAX_SEARCH_LENGTH },
  };
}
